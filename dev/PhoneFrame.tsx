/** Holds the preview to a phone's width in a desktop browser. */
import { StyleSheet, View } from 'react-native';

import App from '../App';
import type { Services } from '../src/models/services';
import { colours } from '../src/theme/tokens';

export default function PhoneFrame({ services }: { services: Services }) {
    return (
        <View style={styles.desk}>
            <View style={styles.phone}>
                <App services={services} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    desk: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#07090B' },
    phone: { flex: 1, width: '100%', maxWidth: 430, maxHeight: 932, overflow: 'hidden', backgroundColor: colours.page },
});
