/** A tile holding one line. With `onPress` it leads somewhere; with `toggle` the whole tile is a switch. */
import { StyleSheet, View } from 'react-native';

import { colours, GUTTER, radius, space } from '../../theme/tokens';
import Icon from './Icon';
import Line, { type LineProps } from './Line';
import Text from './Text';
import Touchable from './Touchable';

interface Props extends Omit<LineProps, 'end'> {
    value?: string;
    onPress?(): void;
    toggle?: { on: boolean; onChange(on: boolean): void };
}

export default function Row({ value, onPress, toggle, ...line }: Props) {
    if (toggle) {
        const { on, onChange } = toggle;
        const track = (
            <View style={[styles.track, on && [styles.trackOn, { backgroundColor: colours[line.tone ?? 'accent'] }]]}>
                <View style={[styles.thumb, on && styles.thumbOn]} />
            </View>
        );
        return (
            <Touchable role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.tile}>
                <Line {...line} end={track} />
            </Touchable>
        );
    }

    const shown = value === undefined ? null : <Text variant="strong">{value}</Text>;
    if (!onPress) {
        return (
            <View style={styles.tile}>
                <Line {...line} end={shown} />
            </View>
        );
    }
    const end = (
        <>
            {shown}
            <Icon name="chevron-right" />
        </>
    );
    return (
        <Touchable onPress={() => onPress()} style={styles.tile}>
            <Line {...line} end={end} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        paddingVertical: GUTTER,
        paddingHorizontal: space.md,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: colours.border,
        backgroundColor: colours.card,
    },
    track: { width: 48, padding: 2, borderRadius: radius.round, borderWidth: 2, borderColor: colours.outline },
    trackOn: { alignItems: 'flex-end', borderColor: 'transparent' },
    thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colours.soft },
    thumbOn: { backgroundColor: colours.page },
});
