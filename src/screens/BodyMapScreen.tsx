/** The body, front and back. Each part reads the marks by itself, so that a tap redraws only what it changes. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import MarkRow from '../components/body/MarkRow';
import ScorePill from '../components/readiness/ScorePill';
import Button from '../components/ui/Button';
import Pills from '../components/ui/Pills';
import Screen from '../components/ui/Screen';
import Shield from '../components/ui/Shield';
import { viewOf } from '../data/regions';
import { useToday } from '../hooks/useClock';
import { useOpenMarks } from '../hooks/useMarks';
import { useAssessment } from '../hooks/useReadiness';
import { BODY_VIEWS, type BodyMark } from '../models/body';
import type { ScreenProps } from '../models/routes';
import { scoreTone } from '../rules/verdict';
import { capitalise } from '../utils/words';
import SpotPicker, { type SpotOpener } from './body/SpotPicker';

const VIEWS = BODY_VIEWS.map((value) => ({ value, label: capitalise(value) }));

function Score() {
    const { readiness } = useAssessment();
    return <ScorePill score={readiness?.score} tone={scoreTone(readiness)} />;
}

function Marks({ onPick }: { onPick(mark: BodyMark): void }) {
    return <MarkRow marks={useOpenMarks()} today={useToday()} onPick={onPick} />;
}

const ShieldOnArrival = () => useIsFocused() && <Shield />;

export default function BodyMapScreen({ navigation, route }: ScreenProps<'BodyMap'>) {
    const { region, picked } = route.params ?? {};
    const [view, setView] = useState(viewOf(region ?? 'head'));
    const spots = useRef<SpotOpener>(null);
    useEffect(() => {
        if (region && picked) spots.current?.open(region);
    }, [region, picked]);

    return (
        <>
            <Screen
                title="Body map"
                onBack={navigation.goBack}
                action={<Score />}
                top={<Pills tabs label="View" options={VIEWS} value={view} onChange={setView} />}
                footer={
                    <>
                        <Marks onPick={(mark) => spots.current?.open(mark.region, mark.feel === 'pain')} />
                        <Button label="Hurts" onPress={() => navigation.navigate('Pain')} />
                    </>
                }
            >
                <SpotPicker ref={spots} view={view} />
            </Screen>
            <ShieldOnArrival />
        </>
    );
}
