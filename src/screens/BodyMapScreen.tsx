/** The body, front and back. Two taps mark a spot, and the score moves with it. */
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RegionId } from '../../contract/regions';
import BodyPicker from '../components/body/BodyPicker';
import Legend from '../components/body/Legend';
import ListToggle from '../components/body/ListToggle';
import MarkRow from '../components/body/MarkRow';
import RegionList from '../components/body/RegionList';
import ScorePill from '../components/readiness/ScorePill';
import Button from '../components/ui/Button';
import Pills from '../components/ui/Pills';
import Screen from '../components/ui/Screen';
import { useSettled } from '../components/ui/useSettled';
import { DRAWINGS } from '../data/figures';
import { viewOf } from '../data/regions';
import { useAction } from '../hooks/useAction';
import { useBodyState } from '../hooks/useMarks';
import { useProfile } from '../hooks/usePlayer';
import { useAssessment } from '../hooks/useReadiness';
import { BODY_VIEWS, type BodyView } from '../models/body';
import type { ScreenProps } from '../models/routes';
import { scoreTone } from '../rules/verdict';
import { capitalise } from '../utils/words';
import SpotSheet, { type Spot } from './body/SpotSheet';

const VIEWS = BODY_VIEWS.map((value) => ({ value, label: capitalise(value) }));

export default function BodyMapScreen({ navigation }: ScreenProps<'BodyMap'>) {
    const { date, marks, readiness } = useAssessment();
    const body = useBodyState();
    const { profile, change } = useProfile();
    const settled = useSettled();
    const [view, setView] = useState<BodyView>(marks[0] ? viewOf(marks[0].region) : 'front');
    const [listed, setListed] = useState(false);
    const [spot, setSpot] = useState<Spot>();

    const otherFigure = profile.figure === 'male' ? 'female' : 'male';
    const switchFigure = useAction(() => change({ figure: otherFigure }));
    const close = useCallback(() => setSpot(undefined), []);

    function pick(region: RegionId, startOnPain = false) {
        const own = marks.filter((mark) => mark.region === region);
        setSpot({
            region,
            mark: own.find(({ feel }) => feel !== 'pain'),
            pain: own.find(({ feel }) => feel === 'pain'),
            recovering: body[region].status === 'recovering',
            startOnPain,
        });
    }

    return (
        <Screen
            title="Body map"
            onBack={navigation.goBack}
            action={<ScorePill score={readiness?.score} tone={scoreTone(readiness)} />}
            top={<Pills tabs label="View" options={VIEWS} value={view} onChange={setView} />}
            footer={
                <>
                    <MarkRow marks={marks} today={date} onPick={({ region, feel }) => pick(region, feel === 'pain')} />
                    <Button label="Hurts" disabled={!settled} onPress={() => navigation.navigate('Pain')} />
                </>
            }
        >
            {listed ? (
                <>
                    <ListToggle listed onChange={setListed} />
                    <RegionList view={view} body={body} marks={marks} onPick={pick} />
                </>
            ) : (
                <>
                    <View style={styles.stage}>
                        <BodyPicker
                            drawing={DRAWINGS[profile.figure][view]}
                            view={view}
                            body={body}
                            picked={spot?.region}
                            disabled={!settled}
                            onPick={pick}
                        />
                        <View style={styles.corners}>
                            <View style={styles.clearOfFeet}>
                                <Button
                                    kind="text"
                                    tone="soft"
                                    icon="swap-horizontal"
                                    label={capitalise(otherFigure)}
                                    spoken={`Use the ${otherFigure} figure`}
                                    onPress={switchFigure.run}
                                />
                            </View>
                            <ListToggle listed={false} onChange={setListed} />
                        </View>
                    </View>
                    <Legend full pain={marks.some(({ feel }) => feel === 'pain')} />
                </>
            )}
            {spot && <SpotSheet spot={spot} onClose={close} />}
        </Screen>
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
