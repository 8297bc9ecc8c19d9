/** Segmented progress through a short flow. */
import { StyleSheet, View } from 'react-native';

import { colours, radius, space } from '../../theme/tokens';

export default function Steps({ step, of }: { step: number; of: number }) {
    return (
        <View accessible role="img" aria-label={`Step ${step} of ${of}`} style={styles.steps}>
            {Array.from({ length: of }, (_, index) => (
                <View key={index} style={[styles.step, index < step && styles.reached]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    steps: { flexDirection: 'row', gap: space.sm, marginBottom: space.sm },
    step: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colours.control },
    reached: { backgroundColor: colours.accent },
});
