/** Two things at opposite ends of a line, stacked when they do not fit. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';

export default function Ends({ children }: { children: ReactNode }) {
    return <View style={styles.ends}>{children}</View>;
}

const styles = StyleSheet.create({
    ends: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: space.sm,
    },
});
