/** Tells the player when some of their stored data could not be used. */
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Line from '../../components/ui/Line';
import { useAction } from '../../hooks/useAction';
import { useStorageFaults } from '../../hooks/useStorageFaults';
import type { StorageFault } from '../../models/storage';

const WORDS: Record<StorageFault, { title: string; detail: string }> = {
    unreadable: {
        title: 'Some of your data could not be read',
        detail: 'It has not been changed. Until it loads, your score may be missing something.',
    },
    damaged: {
        title: 'Some of your data is damaged',
        detail: 'The rest has loaded, so your score may be missing something. Setting it aside keeps a copy and lets you log again.',
    },
    newer: {
        title: 'Some of your data needs a newer Limberday',
        detail: 'It has not been changed. Update the app to see it. Until then, your score may be missing something.',
    },
};

export default function StorageNotices() {
    const { faults, retry, setDamagedAside } = useStorageFaults();
    const setAside = useAction(setDamagedAside);
    return faults.map((fault) => (
        <Card key={fault}>
            <Line icon="database-alert-outline" tone="amber" {...WORDS[fault]} />
            {fault === 'unreadable' && <Button kind="tonal" label="Try again" onPress={retry} />}
            {fault === 'damaged' && (
                <Button kind="tonal" label="Set it aside" busy={setAside.busy} onPress={setAside.run} />
            )}
        </Card>
    ));
}
