/** The score in a ring. A dim arc runs on to what body data alone supports. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colours, type Tone } from '../../theme/tokens';
import FixedText from '../ui/FixedText';

interface Props {
    score: number;
    dataScore: number;
    tone: Tone;
}

const SIZE = 116;
const STROKE = 10;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, fill: 'none', strokeWidth: STROKE };
const LENGTH = 2 * Math.PI * RING.r;
const ARC = { ...RING, strokeDasharray: LENGTH, strokeLinecap: 'round' } as const;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export default function ScoreRing({ score, dataScore, tone }: Props) {
    const drawn = useSharedValue(score);
    const focused = useIsFocused();
    // It waits to be seen before it moves. Reanimated skips the movement under reduced motion.
    useEffect(() => {
        if (focused) drawn.set(withTiming(score, { duration: 600 }));
    }, [drawn, focused, score]);
    const arc = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - drawn.get() / 100) }));

    return (
        <View accessible role="img" aria-label={`Readiness ${score} of 100`} style={styles.ring}>
            <Svg width={SIZE} height={SIZE} style={styles.arcs}>
                <Circle {...RING} stroke={colours.control} />
                <Circle
                    {...ARC}
                    stroke={colours[tone]}
                    strokeOpacity={0.28}
                    strokeDashoffset={LENGTH * (1 - dataScore / 100)}
                />
                <AnimatedCircle {...ARC} stroke={colours[tone]} animatedProps={arc} />
            </Svg>
            <FixedText text={String(score)} variant="score" />
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
