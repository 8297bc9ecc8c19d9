/** The score in a header, with a small pulse when it moves. */
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { colours, GUTTER, radius, space, type Tone } from '../../theme/tokens';
import Text from '../ui/Text';

export default function ScorePill({ score, tone }: { score: number | undefined; tone: Tone }) {
    const shown = useRef(score);
    const scale = useSharedValue(1);
    useEffect(() => {
        if (shown.current !== score) scale.set(withSequence(withTiming(1.12, { duration: 120 }), withTiming(1)));
        shown.current = score;
    }, [scale, score]);
    const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    return (
        <Animated.View aria-live="polite" style={[styles.pill, pulse]}>
            <Text variant="detail" tone="text">
                {score === undefined ? 'No score yet' : 'Readiness '}
                <Text variant="strong" tone={tone}>
                    {score}
                </Text>
            </Text>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    pill: {
        paddingVertical: space.sm,
        paddingHorizontal: GUTTER,
        borderRadius: radius.round,
        backgroundColor: colours.control,
    },
});
