/** One view of the body, as large as fits its parent. */
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { RegionId } from '../../../contract/regions';
import type { Drawing, Outline } from '../../data/figures';
import type { BodyState, RegionState } from '../../rules/muscles';
import { colours } from '../../theme/tokens';
import Hatches, { hatchFill } from './Hatches';

export interface FigureProps {
    drawing: Drawing;
    body: BodyState;
    picked?: RegionId;
    /** Coarser hatching and outlines, which stay visible on a small figure. */
    small?: boolean;
}

interface ShapeProps extends RegionState, Outline {
    picked: boolean;
    hatchId: string;
    line: number;
}

const Shape = memo(function Shape({
    region,
    path,
    hair,
    status,
    hatched,
    outlined,
    picked,
    hatchId,
    line,
}: ShapeProps) {
    // The outline goes underneath, so that it takes none of a thin muscle's colour.
    return (
        <>
            {outlined && (
                <Path
                    testID={`${region} outline`}
                    d={path}
                    stroke={colours.text}
                    strokeWidth={2 * line}
                    strokeLinejoin="round"
                />
            )}
            <Path
                testID={region}
                d={path}
                fill={colours[picked ? 'text' : status]}
                stroke={hair ? colours.page : undefined}
                strokeWidth={2}
            />
            {hatched && !picked && (
                <Path testID={`${region} hatch`} d={path} fill={hatchFill(hatchId, status === 'pain')} />
            )}
        </>
    );
});

export default function BodyFigure({ drawing: { box, shapes }, body, picked, small }: FigureProps) {
    const hatchId = useId().replace(/\W/g, '');
    return (
        <View aria-hidden style={styles.fill}>
            <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
                <Hatches id={hatchId} size={small ? 40 : 22} />
                {shapes.map((shape, index) => (
                    <Shape
                        key={index}
                        {...shape}
                        {...body[shape.region]}
                        picked={shape.region === picked}
                        hatchId={hatchId}
                        line={small ? 6 : 4}
                    />
                ))}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
