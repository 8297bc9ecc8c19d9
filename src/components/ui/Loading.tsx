/** Shown while something that has no cached copy is fetched. */
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { space } from '../../theme/tokens';

export default function Loading() {
    return <ActivityIndicator aria-label="Loading" style={styles.loading} />;
}

const styles = StyleSheet.create({
    loading: { flexGrow: 1, padding: space.xl },
});
