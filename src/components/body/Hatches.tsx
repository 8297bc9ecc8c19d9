/** The two hatch patterns: lines for sore and a mesh for pain, so that they differ without colour. */
import { memo } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';

import { colours } from '../../theme/tokens';

export function hatchFill(id: string, pain: boolean): string {
    return `url(#${id}${pain ? 'pain' : 'sore'})`;
}

export default memo(function Hatches({ id, size }: { id: string; size: number }) {
    // Each line is drawn through the neighbouring tiles too, so that it has no notch at the corners.
    const offsets = [-size, 0, size];
    const rising = offsets.map((offset) => `M${offset - size} ${2 * size}l${3 * size} ${-3 * size}`).join('');
    const falling = offsets.map((offset) => `M${offset - size} ${-size}l${3 * size} ${3 * size}`).join('');
    return (
        <Defs>
            <Pattern id={`${id}sore`} patternUnits="userSpaceOnUse" width={size} height={size}>
                <Path d={rising} stroke={colours.page} strokeWidth={size * 0.22} />
            </Pattern>
            <Pattern id={`${id}pain`} patternUnits="userSpaceOnUse" width={size} height={size}>
                <Path d={rising + falling} stroke={colours.page} strokeWidth={size * 0.14} />
            </Pattern>
        </Defs>
    );
});
