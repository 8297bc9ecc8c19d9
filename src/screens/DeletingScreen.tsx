/** An account deletion under way, or stopped and waiting for the player. */
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import Loading from '../components/ui/Loading';
import Problem from '../components/ui/Problem';
import Screen from '../components/ui/Screen';
import { useAction } from '../hooks/useAction';
import { useAccount } from '../hooks/useApp';

export default function DeletingScreen() {
    const { stage, resumeDeletion, keepAccount } = useAccount();
    const choice = useAction((chosen: () => Promise<void>) => chosen());
    const { problem, canKeep } = stage.name === 'deleting' ? stage : {};

    if (!problem) {
        return (
            <Screen title="Limberday" footer={<Loading />}>
                <EmptyState
                    icon="trash-can-outline"
                    tone="amber"
                    title="Deleting your account"
                    text="First from the server, then from this phone."
                />
            </Screen>
        );
    }

    const footer = (
        <>
            <Problem message={problem} />
            <Button label="Try again" onPress={() => choice.run(resumeDeletion)} />
            {canKeep && <Button kind="text" label="Keep my account" onPress={() => choice.run(keepAccount)} />}
        </>
    );
    return (
        <Screen title="Limberday" footer={footer}>
            <EmptyState
                icon="alert-circle-outline"
                tone="amber"
                title="Deletion has not finished"
                text={
                    canKeep
                        ? 'The server has not confirmed it. This phone is wiped only once it has.'
                        : 'Your account is gone from the server, but some of your data may still be on this phone.'
                }
            />
        </Screen>
    );
}
