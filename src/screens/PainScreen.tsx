/** The pain flow: where, what kind, how bad. The third tap saves. */
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import Screen from '../components/ui/Screen';
import Steps from '../components/ui/Steps';
import { useAction } from '../hooks/useAction';
import { useMarkActions } from '../hooks/useMarks';
import { useAssessment } from '../hooks/useReadiness';
import type { PainType } from '../models/body';
import type { ScreenProps } from '../models/routes';
import DetailStep from './pain/DetailStep';
import PainResult, { type SavedPain } from './pain/PainResult';
import RegionStep from './pain/RegionStep';
import DiscardGuard from './parts/DiscardGuard';

export default function PainScreen({ navigation, route }: ScreenProps<'Pain'>) {
    const { marks, readiness } = useAssessment();
    const actions = useMarkActions();
    const [region, setRegion] = useState(route.params?.region);
    const [painType, setPainType] = useState<PainType>();
    const [saved, setSaved] = useState<SavedPain>();

    // Every way of going back, Android's button included, takes back one tap.
    const hasEarlierStep = painType !== undefined || region !== route.params?.region;
    usePreventRemove(hasEarlierStep && !saved, () => (painType ? setPainType(undefined) : setRegion(undefined)));

    const save = useAction(async (severity: number) => {
        if (!region) return;
        const earlier = marks.find((mark) => mark.region === region && mark.feel === 'pain');
        const note = (route.params?.note ?? earlier?.note) || undefined;
        setSaved({
            ...(await actions.mark({ region, feel: 'pain', painType, severity, note })),
            scoreBefore: readiness?.score,
        });
    });

    if (saved) return <PainResult {...saved} score={readiness?.score} />;
    const step = 1 + [region, painType].filter(Boolean).length;
    return (
        <Screen title="Something hurts" onBack={navigation.goBack} top={<Steps step={step} of={3} />}>
            {region ? (
                <DetailStep key={step} region={region} painType={painType} onType={setPainType} onSeverity={save.run} />
            ) : (
                <RegionStep onPick={setRegion} />
            )}
            <DiscardGuard unsaved={Boolean(route.params?.note) && !hasEarlierStep} />
        </Screen>
    );
}
