/** A view that rises into place as its overlay shows, unless reduced motion is on. */
import { use } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ShownContext } from './Prompt';

export const RISE_HEIGHT = 96;

const RISE = {
    animationName: { from: { transform: [{ translateY: RISE_HEIGHT }] } },
    animationDuration: 180,
    animationTimingFunction: 'ease-out',
} as const;

export default function Rising({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
    const still = useReducedMotion();
    return <Animated.View style={[style, use(ShownContext) && !still && RISE]}>{children}</Animated.View>;
}
