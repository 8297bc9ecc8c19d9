/** A calendar for picking a past day. */
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';

import type { LocalDate } from '../../models/time';
import { dateOf, instantOf } from '../../utils/dates';

registerTranslation('en-GB', enGB);

interface Props {
    value: LocalDate;
    latest: LocalDate;
    onPick(date: LocalDate): void;
    onClose(): void;
}

export default function CalendarSheet({ value, latest, onPick, onClose }: Props) {
    const pick = ({ date }: { date: Date | undefined }) => onPick(date ? dateOf(date) : value);
    return (
        <DatePickerModal
            visible
            mode="single"
            locale="en-GB"
            startWeekOnMonday
            inputEnabled={false}
            allowEditing={false}
            date={instantOf(value, '12:00')}
            validRange={{ endDate: instantOf(latest, '12:00') }}
            onChange={pick}
            onConfirm={pick}
            onDismiss={onClose}
        />
    );
}
