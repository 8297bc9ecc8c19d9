/** The first-run step that explains the five kinds of health data and asks for them. */
import Button from '../components/ui/Button';
import Problem from '../components/ui/Problem';
import Screen from '../components/ui/Screen';
import Steps from '../components/ui/Steps';
import Text from '../components/ui/Text';
import { useSettled } from '../components/ui/useSettled';
import { useAction } from '../hooks/useAction';
import { useHealth } from '../hooks/useHealth';
import { useProfile } from '../hooks/usePlayer';
import KindList from './health/KindList';

export default function HealthPermissionScreen() {
    const { storeName, connect } = useHealth();
    const { change } = useProfile();
    const settled = useSettled();
    const answer = useAction(
        async (agreed: boolean) => {
            if (agreed) await connect();
            await change({ setup: 'club' });
        },
        { inline: true },
    );

    return (
        <Screen
            title="Your health data"
            top={<Steps step={1} of={2} />}
            footer={
                <>
                    <Problem message={answer.problem} />
                    <Button label="Connect" busy={answer.busy} disabled={!settled} onPress={() => answer.run(true)} />
                    <Button kind="text" label="Not now" disabled={!settled} onPress={() => answer.run(false)} />
                </>
            }
        >
            <Text>Connect {storeName} and your score is ready each morning. No wearable? You can log by hand.</Text>
            <KindList />
        </Screen>
    );
}
