/** Today or yesterday in one tap, or any earlier day from a calendar. */
import { memo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { LocalDate } from '../../models/time';
import { shiftDate } from '../../utils/dates';
import { pastDayText } from '../../utils/format';
import Pills from '../ui/Pills';
import CalendarSheet from './CalendarSheet';

interface Props {
    today: LocalDate;
    value: LocalDate;
    onChange(date: LocalDate): void;
}

export default memo(function DayPicker({ today, value, onChange }: Props) {
    const [picking, setPicking] = useState(false);
    const recent = [today, shiftDate(today, -1)];
    const earlier = !recent.includes(value);
    const options = [
        ...recent.map((date) => ({ value: date, label: pastDayText(date, today) })),
        { value: 'earlier', label: earlier ? pastDayText(value, today) : 'Earlier…' },
    ];

    function openCalendar() {
        Keyboard.dismiss();
        setPicking(true);
    }

    function pick(date: LocalDate) {
        onChange(date);
        setPicking(false);
    }

    return (
        <>
            <Pills
                label="Date"
                options={options}
                value={earlier ? 'earlier' : value}
                onChange={(choice) => (choice === 'earlier' ? openCalendar() : onChange(choice))}
            />
            {picking && <CalendarSheet value={value} today={today} onPick={pick} onClose={() => setPicking(false)} />}
        </>
    );
});
