/** One view of the body, as large as fits its parent. */
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { RegionId } from '../../../contract/regions';
import type { Drawing } from '../../data/figures';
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

interface ShapeProps extends RegionState {
    region: RegionId;
    path: string;
    picked: boolean;
    hatchId: string;
    line: number;
}

const Shape = memo(function Shape({ region, path, status, hatched, outlined, picked, hatchId, line }: ShapeProps) {
    return (
        <>
            <Path
                testID={region}
                d={path}
                fill={colours[picked ? 'text' : status]}
                stroke={region === 'head' ? colours.page : undefined}
                strokeWidth={line / 2}
            />
            {!picked && (hatched || outlined) && (
                <Path
                    testID={`${region} mark`}
                    d={path}
                    fill={hatched ? hatchFill(hatchId, status === 'pain') : 'none'}
                    stroke={outlined ? colours.text : 'none'}
                    strokeWidth={line}
                    strokeLinejoin="round"
                />
            )}
        </>
    );
});

export default function BodyFigure({ drawing: { box, shapes }, body, picked, small }: FigureProps) {
    const hatchId = useId().replace(/\W/g, '');
    return (
        <View aria-hidden style={styles.fill}>
            <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
                <Hatches id={hatchId} size={small ? 32 : 20} />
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
