/** The sheet for the spot that was tapped: its feel, or its open pain. */
import { memo, useState } from 'react';

import type { RegionId } from '../../../contract/regions';
import { useRoutes } from '../../hooks/useRoutes';
import type { BodyMark } from '../../models/body';
import FeelSheet from './FeelSheet';
import PainSheet from './PainSheet';

/** A region as it was when it was tapped, so that saving a mark does not redraw the sheet that is closing. */
export interface Spot {
    region: RegionId;
    mark: BodyMark | undefined;
    pain: BodyMark | undefined;
    recovering: boolean;
    startOnPain: boolean;
}

export default memo(function SpotSheet({ spot, onClose }: { spot: Spot; onClose(): void }) {
    const { startOnPain, ...feel } = spot;
    const routes = useRoutes();
    const [onPain, setOnPain] = useState(startOnPain);

    const logPain = (note?: string) => routes.navigate('Pain', { region: spot.region, note });

    if (onPain && spot.pain) {
        return <PainSheet mark={spot.pain} onChange={logPain} onFeel={() => setOnPain(false)} onClose={onClose} />;
    }
    return <FeelSheet {...feel} onHurts={logPain} onPain={() => setOnPain(true)} onClose={onClose} />;
});
