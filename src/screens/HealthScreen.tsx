/** How the link to the health store stands, and what to do about it. A player who said no connects here. */
import { View } from 'react-native';

import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import Line from '../components/ui/Line';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { useAction } from '../hooks/useAction';
import { useToday } from '../hooks/useClock';
import { useHealth } from '../hooks/useHealth';
import type { ScreenProps } from '../models/routes';
import { type Remedy, standingOf } from './health/healthWords';
import KindList from './health/KindList';
import ReadProgress from './health/ReadProgress';

export default function HealthScreen({ navigation }: ScreenProps<'Health'>) {
    const health = useHealth();
    const today = useToday();
    const { title, brief, full = brief, remedies } = standingOf(health);
    const action = useAction(({ does }: Remedy) => health[does]());
    const working = health.status === 'ok';

    const buttons = remedies.map((remedy, index) => (
        <Button
            key={remedy.label}
            kind={index === 0 ? 'main' : 'text'}
            label={remedy.label}
            busy={remedy.does !== 'openSettings' && (action.busy || health.reading)}
            onPress={() => action.run(remedy)}
        />
    ));
    return (
        <Screen title="Health data" onBack={navigation.goBack} footer={buttons}>
            {health.progress === undefined ? (
                <Card>
                    <Line icon={working ? 'check' : 'heart-pulse'} tone={working ? 'accent' : 'amber'} title={title} />
                    <View aria-live="polite">
                        <Text variant="detail">{full}</Text>
                    </View>
                </Card>
            ) : (
                <ReadProgress progress={health.progress} />
            )}
            {!working && (
                <Row
                    icon="bed-outline"
                    title="Log last night"
                    detail="Typed nights give a score too, with no wearable."
                    onPress={() => navigation.replace('LogNight', { date: today })}
                />
            )}
            <KindList report={health} />
        </Screen>
    );
}
