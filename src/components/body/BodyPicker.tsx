/** A figure that can be tapped. One handler covers it all, so a tap near a small region still picks that region. */
import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { RegionId } from '../../../contract/regions';
import type { BodyView } from '../../models/body';
import { regionAt } from '../../rules/regionAt';
import { space } from '../../theme/tokens';
import FixedText from '../ui/FixedText';
import BodyFigure, { type FigureProps } from './BodyFigure';

interface Props extends FigureProps {
    view: BodyView;
    disabled?: boolean;
    onPick(region: RegionId): void;
}

/** A finger that moves further than this was swiping. */
const LONGEST_SLIP = 16;

const pointOf = ({ nativeEvent }: GestureResponderEvent) => ({ x: nativeEvent.locationX, y: nativeEvent.locationY });

export default function BodyPicker({ view, disabled, onPick, ...figure }: Props) {
    const frame = useRef<View>(null);
    const pressed = useRef({ x: 0, y: 0 });
    const sides = figure.small ? ['Left', 'Right'] : ['Your left', 'Your right'];

    function pick(event: GestureResponderEvent) {
        const { x, y } = pointOf(event);
        if (Math.hypot(x - pressed.current.x, y - pressed.current.y) > LONGEST_SLIP) return;
        const region =
            frame.current && regionAt(figure.drawing, frame.current.getBoundingClientRect(), pressed.current);
        if (region) onPick(region);
    }

    return (
        <View
            ref={frame}
            accessible
            role="img"
            aria-label={`Your body from the ${view}. The list has every region.`}
            aria-disabled={disabled}
            onStartShouldSetResponder={() => !disabled}
            onResponderGrant={(event) => void (pressed.current = pointOf(event))}
            onResponderRelease={pick}
            style={styles.frame}
        >
            <BodyFigure {...figure} />
            <View style={styles.sides}>
                {(view === 'back' ? sides : sides.reverse()).map((side) => (
                    <FixedText key={side} text={side} variant="caption" tone="soft" largest={1.3} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, cursor: 'pointer' },
    sides: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space.sm, pointerEvents: 'none' },
});
