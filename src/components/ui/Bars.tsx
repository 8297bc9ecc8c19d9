/** Rounded bars across the available width, the last one bright, with a dashed guide. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { colours, radius, space, type Tone } from '../../theme/tokens';
import Text from './Text';

interface Props {
    /** A missing value leaves a blank, and zero leaves a stub. */
    values: readonly (number | undefined)[];
    /** One for each bar, or else a few to spread along the axis. */
    labels: readonly string[];
    guide?: number;
    tone?: Tone;
    /** The chart in words, for screen readers. */
    spoken: string;
}

const HEIGHT = 128;
const BAR_SHARE = 0.68;
const STUB = 3;

export default function Bars({ values, labels, guide, tone = 'accent', spoken }: Props) {
    const [width, setWidth] = useState(0);
    const slot = width / values.length;
    const top = Math.max(1, guide ?? 0, ...values.map((value) => value ?? 0));
    const data = values.map((value, index) => ({
        value: value === undefined ? 0 : Math.max(value, (top * STUB) / HEIGHT),
        frontColor: colours[tone] + (index === values.length - 1 ? '' : '80'),
    }));
    const perBar = labels.length === values.length;

    return (
        <View
            accessible
            role="img"
            aria-label={spoken}
            style={styles.chart}
            onLayout={(event) => setWidth((known) => event.nativeEvent.layout.width || known)}
        >
            <View style={[styles.plot, { paddingLeft: (slot * (1 - BAR_SHARE)) / 2 }]}>
                {width > 0 && (
                    <BarChart
                        data={data}
                        width={width}
                        height={HEIGHT}
                        maxValue={top}
                        noOfSections={1}
                        barWidth={slot * BAR_SHARE}
                        spacing={slot * (1 - BAR_SHARE)}
                        initialSpacing={0}
                        endSpacing={0}
                        barBorderRadius={Math.min(radius.sm, slot / 4)}
                        yAxisExtraHeight={0}
                        yAxisLabelWidth={0}
                        yAxisThickness={0}
                        xAxisThickness={0}
                        hideAxesAndRules
                        disablePress
                        disableScroll
                    />
                )}
                {guide !== undefined && (
                    <View style={[styles.guide, { bottom: (guide / top) * HEIGHT }]}>
                        <View style={styles.dashes} />
                    </View>
                )}
            </View>
            <View style={styles.axis}>
                {labels.map((label, index) => (
                    <Text key={index} variant="caption" centred style={perBar && styles.barLabel}>
                        {label}
                    </Text>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { gap: space.sm },
    plot: { height: HEIGHT + 1, overflow: 'hidden', pointerEvents: 'none' },
    // Phones dash only a whole border, so this shows the top edge of one.
    guide: { position: 'absolute', left: 0, right: 0, height: 1, overflow: 'hidden' },
    dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colours.text },
    axis: { flexDirection: 'row', justifyContent: 'space-between' },
    barLabel: { flex: 1 },
});
