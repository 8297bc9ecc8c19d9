/** The wake time, typed or nudged a quarter of an hour at a time. */
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ClockTime } from '../../models/time';
import { space } from '../../theme/tokens';
import { clockOf, minutesOf } from '../../utils/dates';
import { clockEntry } from '../../utils/format';
import { readClock } from '../../utils/typing';
import Button from '../ui/Button';
import Columns from '../ui/Columns';
import Field from '../ui/Field';

type Form = UseFormReturn<{ wakeTime: string }, unknown, { wakeTime: ClockTime }> & { submit(): void };

const NUDGE_MINUTES = 15;

export default function WakeTimeField({ form }: { form: Form }) {
    function nudge(minutes: number) {
        const time = readClock(form.getValues('wakeTime'));
        if (time) form.setValue('wakeTime', clockEntry(clockOf(minutesOf(time) + minutes)), { shouldDirty: true });
        void form.trigger();
    }

    return (
        <View style={styles.field}>
            <Field
                control={form.control}
                name="wakeTime"
                label="Wake time"
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
                selectTextOnFocus
                onSubmitEditing={form.submit}
            />
            <Columns>
                <Button
                    kind="tonal"
                    icon="minus"
                    label="15 min"
                    spoken="15 minutes earlier"
                    onPress={() => nudge(-NUDGE_MINUTES)}
                />
                <Button
                    kind="tonal"
                    icon="plus"
                    label="15 min"
                    spoken="15 minutes later"
                    onPress={() => nudge(NUDGE_MINUTES)}
                />
            </Columns>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.sm },
});
