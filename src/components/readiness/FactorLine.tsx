/** One factor on the sheet: its reading against the usual, and its signed points. */
import { StyleSheet, View } from 'react-native';

import { FACTOR_WORDS } from '../../data/factors';
import type { DataFactor } from '../../models/assessment';
import type { FactorRow } from '../../rules/breakdown';
import { colours, radius, space } from '../../theme/tokens';
import { capitalise, signed } from '../../utils/words';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

interface Props {
    row: FactorRow;
    onChart(factor: DataFactor): void;
}

const HALF_TRACK = 32;
const FULL_POINTS = 20;

export default function FactorLine({ row: { name, detail, points, chart }, onChart }: Props) {
    const title = capitalise(FACTOR_WORDS[name]);
    const tone = points > 0 ? 'accent' : 'amber';
    const width = Math.max(4, Math.min(1, Math.abs(points) / FULL_POINTS) * HALF_TRACK);

    const content = (
        <>
            <View style={styles.words}>
                <View style={styles.title}>
                    <Text variant="strong">{title}</Text>
                    {chart && <Icon name="chevron-right" size={18} />}
                </View>
                <Text variant="detail">{detail}</Text>
            </View>
            {points !== 0 && (
                <View style={styles.track}>
                    <View
                        style={[
                            styles.bar,
                            { width, left: HALF_TRACK - (points < 0 ? width : 0), backgroundColor: colours[tone] },
                        ]}
                    />
                </View>
            )}
            <Text testID="points" variant="strong" tone={points === 0 ? 'soft' : tone} style={styles.points}>
                {signed(points)}
            </Text>
        </>
    );
    if (!chart) {
        return (
            <View accessible style={styles.line}>
                {content}
            </View>
        );
    }
    return (
        <Touchable accessibilityHint="Shows the last 28 days" onPress={() => onChart(chart)} style={styles.line}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1 },
    title: { flexDirection: 'row', alignItems: 'center' },
    track: { width: 2 * HALF_TRACK, height: 8, borderRadius: radius.round, backgroundColor: colours.control },
    bar: { height: 8, borderRadius: radius.round },
    points: { minWidth: 36, flexShrink: 0, textAlign: 'right' },
});
