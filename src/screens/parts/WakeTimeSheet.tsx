/** Changes the wake time. The reminder follows by itself. */
import { useState } from 'react';

import WakeTimeField from '../../components/recovery/WakeTimeField';
import Button from '../../components/ui/Button';
import DiscardConfirm from '../../components/ui/DiscardConfirm';
import FieldGroup from '../../components/ui/FieldGroup';
import Problem from '../../components/ui/Problem';
import Sheet from '../../components/ui/Sheet';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useProfile } from '../../hooks/usePlayer';
import type { ClockTime } from '../../models/time';
import { wakeTimeForm } from '../../rules/forms';
import { clockEntry } from '../../utils/format';

export default function WakeTimeSheet({ wakeTime, onClose }: { wakeTime: ClockTime; onClose(): void }) {
    const { change } = useProfile();
    const form = useCheckedForm(wakeTimeForm, { wakeTime: clockEntry(wakeTime) }, (values) =>
        change(values).then(onClose),
    );
    const { isDirty } = form.formState;
    const [leaving, setLeaving] = useState(false);

    if (leaving) return <DiscardConfirm onConfirm={onClose} onCancel={() => setLeaving(false)} />;
    return (
        <Sheet title="When do you wake?" onClose={isDirty ? () => setLeaving(true) : onClose}>
            <FieldGroup>
                <WakeTimeField form={form} />
                <Problem message={form.problem} />
                <Button label="Save" busy={form.busy} onPress={form.submit} />
            </FieldGroup>
        </Sheet>
    );
}
