/** A number from 1 to 10 in one tap, for severity and effort. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Ends from './Ends';
import Text from './Text';
import Tile from './Tile';

interface Props {
    label: string;
    /** What 1 and 10 mean. */
    ends: readonly [string, string];
    value?: number;
    onChange(value: number): void;
    disabled?: boolean;
}

const ROWS = [
    [1, 2, 3, 4, 5],
    [6, 7, 8, 9, 10],
];

export default memo(function TenPills({ label, ends, value, onChange, disabled }: Props) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {ROWS.map((row) => (
                <View key={row[0]} style={styles.row}>
                    {row.map((number) => (
                        <Tile
                            key={number}
                            label={String(number)}
                            chosen={number === value}
                            disabled={disabled}
                            onPress={() => onChange(number)}
                            style={styles.tile}
                        />
                    ))}
                </View>
            ))}
            <Ends>
                <Text variant="detail">1 {ends[0]}</Text>
                <Text variant="detail">10 {ends[1]}</Text>
            </Ends>
        </View>
    );
});

const styles = StyleSheet.create({
    grid: { gap: space.sm },
    row: { flexDirection: 'row', gap: space.sm },
    tile: { flex: 1 },
});
