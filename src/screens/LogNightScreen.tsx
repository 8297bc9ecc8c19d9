/** Logs or corrects one night by hand. */
import { useState } from 'react';

import Button from '../components/ui/Button';
import Columns from '../components/ui/Columns';
import Field from '../components/ui/Field';
import Row from '../components/ui/Row';
import Section from '../components/ui/Section';
import Text from '../components/ui/Text';
import { useAction } from '../hooks/useAction';
import { useNow, useToday } from '../hooks/useClock';
import { useNightForm } from '../hooks/useNightForm';
import type { ScreenProps } from '../models/routes';
import { shiftDate } from '../utils/dates';
import { longDate } from '../utils/format';
import FormScreen from './parts/FormScreen';

/** Before this hour, "last night" may well mean the sleep that ended yesterday. */
const EARLIEST_MORNING = 4;

export default function LogNightScreen({ navigation, route }: ScreenProps<'LogNight'>) {
    const { date } = route.params;
    const today = useToday();
    const smallHours = new Date(useNow()).getHours() < EARLIEST_MORNING;
    const { form, hasSleep, hasTyped, hasRead, remove } = useNightForm(date);
    const [deleted, setDeleted] = useState(false);
    const erase = useAction(() => remove().then(() => setDeleted(true)));
    const number = {
        control: form.control,
        inputMode: 'decimal',
        selectTextOnFocus: true,
        onSubmitEditing: form.submit,
    } as const;

    return (
        <FormScreen
            title={date === today ? 'Last night' : 'Earlier night'}
            form={form}
            submitLabel="Save"
            finished={deleted}
        >
            {smallHours && date === today && !hasSleep && (
                <Row
                    icon="weather-night"
                    tone="amber"
                    title="Not been to bed yet?"
                    detail="It is past midnight, so log the sleep that ended yesterday."
                    onPress={() => navigation.replace('LogNight', { date: shiftDate(date, -1) })}
                />
            )}
            <Text variant="detail">
                The sleep that ended on {longDate(date)}.
                {hasRead && ' What you type here wins over what your device recorded.'}
            </Text>
            <Section title="Time asleep" tone="accent">
                <Columns least={120}>
                    <Field {...number} name="hours" label="Hours" autoFocus={!hasTyped && !hasRead} />
                    <Field {...number} name="minutes" label="Minutes" />
                </Columns>
            </Section>
            <Section title="If you know them">
                <Field {...number} name="restingHr" label="Resting heart rate (bpm)" />
                <Field
                    {...number}
                    name="hrvMs"
                    label="HRV (ms)"
                    hint="Typed HRV is compared only with other typed HRV"
                />
            </Section>
            {hasTyped && (
                <Button kind="text" tone="amber" icon="trash-can-outline" label="Delete my entry" onPress={erase.run} />
            )}
        </FormScreen>
    );
}
