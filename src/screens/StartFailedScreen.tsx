/** Shown when the phone's storage cannot be read at all. */
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import Screen from '../components/ui/Screen';
import { useAction } from '../hooks/useAction';
import { useAccount } from '../hooks/useApp';

export default function StartFailedScreen() {
    const retry = useAction(useAccount().start);
    return (
        <Screen title="Limberday" footer={<Button label="Try again" busy={retry.busy} onPress={retry.run} />}>
            <EmptyState
                icon="alert-circle-outline"
                tone="amber"
                title="Your data could not be read"
                text="Nothing has been changed. Try again, and if this keeps happening, restart your phone or update Limberday."
            />
        </Screen>
    );
}
