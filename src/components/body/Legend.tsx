/** What the figure's colours and patterns mean. */
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colours, GUTTER, space, type Tone } from '../../theme/tokens';
import Text from '../ui/Text';
import Hatches, { hatchFill } from './Hatches';

interface KeyProps {
    label: string;
    tone: Tone;
    hatched?: boolean;
    outlined?: boolean;
}

const SWATCH = { x: 1, y: 1, width: 12, height: 12, rx: 3 };

function Key({ label, tone, hatched, outlined }: KeyProps) {
    const hatchId = useId().replace(/\W/g, '');
    return (
        <View style={styles.key}>
            <Svg width={14} height={14} style={styles.swatch}>
                {hatched && <Hatches id={hatchId} size={6} />}
                <Rect {...SWATCH} fill={colours[tone]} stroke={outlined ? colours.text : 'none'} strokeWidth={1.5} />
                {hatched && <Rect {...SWATCH} fill={hatchFill(hatchId, tone === 'pain')} />}
            </Svg>
            <Text variant="caption">{label}</Text>
        </View>
    );
}

interface Props {
    /** The pain colour shows only while pain is logged. */
    pain: boolean;
    /** Also explains the outline and what ready means. */
    full?: boolean;
}

export default memo(function Legend({ pain, full }: Props) {
    return (
        <View style={styles.legend}>
            <View style={full && styles.ownLine}>
                <Key label={full ? 'Ready: no hard session in the last 48 hours' : 'Ready'} tone="ready" />
            </View>
            <Key label="Recovering" tone="recovering" />
            <Key label="Sore" tone="soft" hatched />
            {pain && <Key label="Pain" tone="pain" hatched />}
            {full && <Key label="Today" tone="page" outlined />}
        </View>
    );
});

const styles = StyleSheet.create({
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: GUTTER,
        rowGap: 2,
        maxWidth: '100%',
    },
    swatch: { flexShrink: 0 },
    ownLine: { width: '100%', alignItems: 'center' },
    key: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
