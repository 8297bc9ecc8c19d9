/** A month at a time, for picking a day up to today. One tap picks. */
import { type DPDay, useCalendars, useDatePickerState } from '@rehookify/datepicker';
import { addMonths } from 'date-fns/addMonths';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../models/time';
import { colours, radius, TARGET } from '../../theme/tokens';
import { dateOf, instantOf, monthOf } from '../../utils/dates';
import { longDate, monthText, numberText, weekdayLetter, weekStartsOn } from '../../utils/format';
import IconButton from '../ui/IconButton';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { useSettled } from '../ui/useSettled';

interface Props {
    value: LocalDate;
    today: LocalDate;
    onPick(date: LocalDate): void;
    onClose(): void;
}

/** Seven columns cannot wrap, so their text stops growing here. */
const LARGEST_TEXT = 1.5;

export default function CalendarSheet({ value, today, onPick, onClose }: Props) {
    const settled = useSettled();
    const [shown, setShown] = useState(() => instantOf(value));
    const { calendars } = useCalendars(
        useDatePickerState({
            selectedDates: [instantOf(value)],
            onDatesChange: ([date]) => date && onPick(dateOf(date)),
            offsetDate: shown,
            onOffsetChange: setShown,
            dates: { maxDate: instantOf(today) },
            calendar: { startDay: weekStartsOn },
        }),
    );
    const days = calendars[0]?.days ?? [];
    const month = monthOf(dateOf(shown));

    function dayButton({ $date, selected, disabled }: DPDay) {
        const date = dateOf($date);
        return (
            <Touchable
                role="radio"
                aria-label={longDate(date)}
                aria-checked={selected}
                disabled={disabled || !settled}
                onPress={() => onPick(date)}
                style={[styles.day, date === today && styles.today, selected && styles.chosen]}
            >
                <Text
                    variant="strong"
                    tone={selected ? 'page' : disabled ? 'outline' : 'text'}
                    maxFontSizeMultiplier={LARGEST_TEXT}
                    centred
                    style={styles.number}
                >
                    {numberText($date.getDate())}
                </Text>
            </Touchable>
        );
    }

    return (
        <Sheet title="Which day?" onClose={onClose}>
            <View style={styles.month}>
                <IconButton
                    icon="chevron-left"
                    label="Previous month"
                    tone="text"
                    onPress={() => setShown(addMonths(shown, -1))}
                />
                <View aria-live="polite" style={styles.monthName}>
                    <Text variant="strong" centred>
                        {monthText(month)}
                    </Text>
                </View>
                <IconButton
                    icon="chevron-right"
                    label="Next month"
                    tone={month < monthOf(today) ? 'text' : 'outline'}
                    disabled={month >= monthOf(today)}
                    onPress={() => setShown(addMonths(shown, 1))}
                />
            </View>
            <View aria-hidden style={styles.grid}>
                {days.slice(0, 7).map(({ $date }, index) => (
                    <Text key={index} variant="tag" maxFontSizeMultiplier={LARGEST_TEXT} centred style={styles.column}>
                        {weekdayLetter(dateOf($date))}
                    </Text>
                ))}
            </View>
            <View role="radiogroup" aria-label={monthText(month)} style={styles.grid}>
                {days.map((day) => (
                    <View key={day.$date.getTime()} style={[styles.column, styles.cell]}>
                        {day.inCurrentMonth && dayButton(day)}
                    </View>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    month: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
    monthName: { flex: 1 },
    // Reaches into the margins, so that seven thumb-sized days fit the narrowest phone.
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -15 },
    column: { width: '14.25%' },
    // Empty cells keep their height, so that the arrows stay under the thumb from month to month.
    cell: { height: TARGET, alignItems: 'center' },
    day: { width: TARGET, borderRadius: radius.round },
    // Large figures may run over today's ring.
    number: { margin: -2 },
    today: { borderWidth: 2, borderColor: colours.accent },
    chosen: { backgroundColor: colours.accent },
});
