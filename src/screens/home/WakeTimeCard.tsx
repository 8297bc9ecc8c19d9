/** Asks once for the wake time, and turns the reminder on. */
import { useEffect } from 'react';

import WakeTimeField from '../../components/recovery/WakeTimeField';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import FieldGroup from '../../components/ui/FieldGroup';
import Line from '../../components/ui/Line';
import Problem from '../../components/ui/Problem';
import { useAction } from '../../hooks/useAction';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { usePlayer, useProfile } from '../../hooks/usePlayer';
import { useRoutes } from '../../hooks/useRoutes';
import { useToast } from '../../hooks/useToast';
import { useWindDown } from '../../hooks/useWindDown';
import { wakeTimeForm } from '../../rules/forms';
import { clockEntry, clockText } from '../../utils/format';

function Question() {
    const { reminder } = usePlayer();
    const { change } = useProfile();
    const routes = useRoutes();
    const toast = useToast();
    const suggested = clockEntry(useWindDown().wakeTime);

    const form = useCheckedForm(wakeTimeForm, { wakeTime: suggested }, async ({ wakeTime }) => {
        await reminder.getState().turnOn(wakeTime);
        const { setFor } = reminder.getState();
        // Where it could not be set, the Recovery room says why and what to do.
        if (setFor) toast({ text: `Reminder set for around ${clockText(setFor)}` });
        else routes.navigate('Recovery');
    });

    // The first health read can bring a better suggestion after the card has appeared.
    const {
        reset,
        formState: { isDirty },
    } = form;
    useEffect(() => {
        if (!isDirty) reset({ wakeTime: suggested });
    }, [isDirty, reset, suggested]);

    // A time that was typed still sets the wind-down time in the Recovery room.
    const decline = useAction(() =>
        change({ reminderOn: false, ...(isDirty && wakeTimeForm.safeParse(form.getValues()).data) }),
    );

    return (
        <Card label="Wind-down reminder" tone="recovery">
            <Line title="When do you wake up?" detail="Recovery counts back from it and reminds you each night." />
            <FieldGroup>
                <WakeTimeField form={form} />
                <Problem message={form.problem} />
                <Button label="Turn on reminder" busy={form.busy} onPress={form.submit} />
            </FieldGroup>
            <Button kind="text" tone="soft" label="No reminder" onPress={decline.run} />
        </Card>
    );
}

export default function WakeTimeCard() {
    const { profile, known } = useProfile();
    return known && profile.reminderOn === undefined ? <Question /> : null;
}
