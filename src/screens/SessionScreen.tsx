/** Adds a workout by hand, or corrects one. */
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import DayPicker from '../components/training/DayPicker';
import Labelled from '../components/training/Labelled';
import TypePicker from '../components/training/TypePicker';
import Button from '../components/ui/Button';
import Field from '../components/ui/Field';
import TenPills from '../components/ui/TenPills';
import Text from '../components/ui/Text';
import { useSettled } from '../components/ui/useSettled';
import { useAction } from '../hooks/useAction';
import { useToday } from '../hooks/useClock';
import { useSessionForm } from '../hooks/useSessionForm';
import type { ScreenProps } from '../models/routes';
import { pastDayText } from '../utils/format';
import FormScreen from './parts/FormScreen';

const EFFORT_ENDS = ['very easy', 'all out'] as const;

export default function SessionScreen({ route }: ScreenProps<'Session'>) {
    const session = route.params?.session;
    const today = useToday();
    const settled = useSettled();
    const { form, likelyTypes, remove } = useSessionForm(session);
    const [deleted, setDeleted] = useState(false);
    const erase = useAction(() => remove().then(() => setDeleted(true)));

    const { control } = form;
    const type = useController({ control, name: 'type' });
    const date = useController({ control, name: 'date' });
    const rpe = useController({ control, name: 'rpe' });

    function submit() {
        // The keypad covers the effort pills, and would hide their error.
        Keyboard.dismiss();
        form.submit();
    }

    return (
        <FormScreen
            title={session ? 'Edit workout' : 'Add a workout'}
            form={{ ...form, submit }}
            submitLabel="Save"
            disabled={!settled}
            finished={deleted}
        >
            <Labelled label="Type" problem={type.fieldState.error?.message}>
                <TypePicker likely={likelyTypes} value={type.field.value} onChange={type.field.onChange} />
            </Labelled>
            <Labelled label="Date" problem={date.fieldState.error?.message}>
                {session?.source === 'health' ? (
                    <Text tone="soft">{pastDayText(session.date, today)}, as your device recorded it</Text>
                ) : (
                    <DayPicker today={today} value={date.field.value} onChange={date.field.onChange} />
                )}
            </Labelled>
            <Field
                control={control}
                name="minutes"
                label="Minutes"
                inputMode="numeric"
                returnKeyType="done"
                selectTextOnFocus
            />
            <Labelled
                label={
                    session?.rpeFrom === 'estimate' && !rpe.fieldState.isDirty
                        ? 'Effort (RPE), estimated'
                        : 'Effort (RPE)'
                }
                problem={rpe.fieldState.error?.message}
            >
                <TenPills
                    label="Effort"
                    ends={EFFORT_ENDS}
                    value={rpe.field.value}
                    disabled={!settled}
                    onChange={rpe.field.onChange}
                />
            </Labelled>
            {session && (
                <Button
                    kind="text"
                    tone="amber"
                    icon="trash-can-outline"
                    label="Delete workout"
                    disabled={!settled}
                    onPress={erase.run}
                />
            )}
        </FormScreen>
    );
}
