/** Adds a workout by hand, or corrects one. */
import { useState } from 'react';
import { useController } from 'react-hook-form';

import DayPicker from '../components/training/DayPicker';
import TypePicker from '../components/training/TypePicker';
import Button from '../components/ui/Button';
import Field from '../components/ui/Field';
import Problem from '../components/ui/Problem';
import Section from '../components/ui/Section';
import TenPills from '../components/ui/TenPills';
import Text from '../components/ui/Text';
import { useAction } from '../hooks/useAction';
import { useToday } from '../hooks/useClock';
import { useSessionForm } from '../hooks/useSessionForm';
import type { ScreenProps } from '../models/routes';
import { dayText } from '../utils/format';
import FormScreen from './parts/FormScreen';

export default function SessionScreen({ route }: ScreenProps<'Session'>) {
    const session = route.params?.session;
    const today = useToday();
    const { form, likelyTypes, remove } = useSessionForm(session);
    const [deleted, setDeleted] = useState(false);
    const erase = useAction(() => remove().then(() => setDeleted(true)));

    const { control } = form;
    const type = useController({ control, name: 'type' });
    const date = useController({ control, name: 'date' });
    const rpe = useController({ control, name: 'rpe' });

    return (
        <FormScreen
            title={session ? 'Edit workout' : 'Add a workout'}
            form={form}
            submitLabel="Save"
            finished={deleted}
        >
            <Section title="Type">
                <TypePicker likely={likelyTypes} value={type.field.value} onChange={type.field.onChange} />
                <Problem message={type.fieldState.error?.message} />
            </Section>
            <Section title="Date">
                {session?.source === 'health' ? (
                    <Text>{dayText(session.date, today)}, as your device recorded it</Text>
                ) : (
                    <DayPicker today={today} value={date.field.value} onChange={date.field.onChange} />
                )}
                <Problem message={date.fieldState.error?.message} />
            </Section>
            <Field
                control={control}
                name="minutes"
                label="Minutes"
                inputMode="numeric"
                returnKeyType="done"
                selectTextOnFocus
            />
            <Section title={session?.rpeFrom === 'estimate' ? 'Effort (RPE), estimated' : 'Effort (RPE)'}>
                <Problem message={rpe.fieldState.error?.message} />
                <TenPills
                    label="Effort"
                    ends={['very easy', 'all out']}
                    value={rpe.field.value}
                    onChange={rpe.field.onChange}
                />
            </Section>
            {session && (
                <Button kind="text" tone="amber" icon="trash-can-outline" label="Delete workout" onPress={erase.run} />
            )}
        </FormScreen>
    );
}
