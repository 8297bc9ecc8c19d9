/** A figure or word in a place that cannot grow. It is drawn, so large text leaves it whole. Its parent names it. */
import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { colours, type Tone, typeScale } from '../../theme/tokens';

interface Props {
    text: string;
    variant: keyof typeof typeScale;
    tone?: Tone;
    /** Starts at the left edge, in place of being centred. */
    flush?: boolean;
    /** How far it may follow the phone's text size. */
    largest?: number;
}

export default memo(function FixedText({ text, variant, tone = 'text', flush, largest = 1 }: Props) {
    const { fontFamily, fontSize } = typeScale[variant];
    const size = fontSize * Math.min(largest, Math.max(1, PixelRatio.getFontScale()));
    // Roomy for our typeface. Where the place is narrower, the drawing shrinks to fit.
    const width = Math.ceil(size * (1 + 0.53 * text.length));
    const height = Math.ceil(size * 1.3);

    return (
        <View aria-hidden style={[styles.place, { width, height }]}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
                <SvgText
                    x={flush ? 0 : width / 2}
                    y={size}
                    textAnchor={flush ? 'start' : 'middle'}
                    fontFamily={fontFamily}
                    fontSize={size}
                    fill={colours[tone]}
                >
                    {text}
                </SvgText>
            </Svg>
        </View>
    );
});

const styles = StyleSheet.create({
    place: { maxWidth: '100%', pointerEvents: 'none' },
});
