/** Children side by side, sharing the width, and stacked when large text or a small phone leaves no room. */
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';

interface Props {
    /** Makes the columns equal, each at least this wide. Without it each starts as wide as its content. */
    least?: number;
    children: ReactNode;
}

export default function Columns({ least, children }: Props) {
    return (
        <View style={styles.columns}>
            {Children.map(
                children,
                (child) => child && <View style={[styles.column, { flexBasis: least }]}>{child}</View>,
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    column: { flexGrow: 1, maxWidth: '100%' },
});
