/** One view of the body, as a figure or a list, and the sheet for the spot that is tapped. */
import { memo, type Ref, useCallback, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RegionId } from '../../../contract/regions';
import BodyPicker from '../../components/body/BodyPicker';
import Legend from '../../components/body/Legend';
import ListToggle from '../../components/body/ListToggle';
import RegionList from '../../components/body/RegionList';
import Button from '../../components/ui/Button';
import { DRAWINGS } from '../../data/figures';
import { useAction } from '../../hooks/useAction';
import { useBodyState, useOpenMarks } from '../../hooks/useMarks';
import { useProfile } from '../../hooks/usePlayer';
import type { BodyView } from '../../models/body';
import { capitalise } from '../../utils/words';
import SpotSheet, { type Spot } from './SpotSheet';

export interface SpotOpener {
    /** A region that is in pain opens on its pain, unless told otherwise. */
    open(region: RegionId, startOnPain?: boolean): void;
}

interface Props {
    ref: Ref<SpotOpener>;
    view: BodyView;
}

const Corners = memo(function Corners({ onList }: { onList(listed: boolean): void }) {
    const { profile, change } = useProfile();
    const other = profile.figure === 'male' ? 'female' : 'male';
    const swap = useAction(() => change({ figure: other }));
    return (
        <View style={styles.corners}>
            <View style={styles.clearOfFeet}>
                <Button
                    kind="text"
                    tone="soft"
                    icon="swap-horizontal"
                    label={capitalise(other)}
                    spoken={`Use the ${other} figure`}
                    onPress={swap.run}
                />
            </View>
            <ListToggle listed={false} onChange={onList} />
        </View>
    );
});

export default function SpotPicker({ ref, view }: Props) {
    const marks = useOpenMarks();
    const body = useBodyState();
    const { figure } = useProfile().profile;
    const [listed, setListed] = useState(false);
    const [spot, setSpot] = useState<Spot>();
    const close = useCallback(() => setSpot(undefined), []);

    const open = useCallback(
        (region: RegionId, startOnPain = true) => {
            const own = marks.filter((mark) => mark.region === region);
            setSpot({
                region,
                mark: own.find(({ feel }) => feel !== 'pain'),
                pain: own.find(({ feel }) => feel === 'pain'),
                recovering: body[region].status === 'recovering',
                startOnPain,
            });
        },
        [marks, body],
    );
    useImperativeHandle(ref, () => ({ open }));

    return (
        <>
            {listed ? (
                <>
                    <ListToggle listed onChange={setListed} />
                    <RegionList view={view} body={body} marks={marks} onPick={open} />
                </>
            ) : (
                <>
                    <View style={styles.stage}>
                        <BodyPicker
                            drawing={DRAWINGS[figure][view]}
                            view={view}
                            body={body}
                            picked={spot?.region}
                            onPick={open}
                        />
                        <Corners onList={setListed} />
                    </View>
                    <Legend full pain={marks.some(({ feel }) => feel === 'pain')} />
                </>
            )}
            {spot && <SpotSheet spot={spot} onClose={close} />}
        </>
    );
}

const styles = StyleSheet.create({
    stage: { flexGrow: 1, minHeight: 250 },
    clearOfFeet: { maxWidth: '42%' },
    corners: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        pointerEvents: 'box-none',
    },
});
