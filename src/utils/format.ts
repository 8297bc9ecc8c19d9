/** Dates, times and numbers as the phone's locale writes them. */
import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

import type { ClockTime, LocalDate } from '../models/time';
import { clockOf, dateOf, daysBetween } from './dates';
import { readClock } from './typing';

const locale = getLocales()[0].languageTag;
const { uses24hourClock, firstWeekday } = getCalendars()[0];

/** From 0 for Sunday, where the phone counts from 1. Monday if it does not say. */
export const weekStartsOn = ((firstWeekday ?? 2) - 1) as Day;

// A formatter keeps the zone that it was made in, so each is given wall-clock values as UTC and survives travel.
function formatter(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (date: LocalDate, time: ClockTime = '00:00') => {
        format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
        return format.format(new Date(`${date}T${time}:00Z`));
    };
}

type DateFormat = (date: LocalDate) => string;

export const longDate: DateFormat = formatter({ weekday: 'long', day: 'numeric', month: 'short' });
export const shortDate: DateFormat = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
export const dayAndMonth: DateFormat = formatter({ day: 'numeric', month: 'short' });
export const weekdayLetter: DateFormat = formatter({ weekday: 'narrow' });
const dateWithYear: DateFormat = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

const monthAndYear = formatter({ month: 'long', year: 'numeric' });

/** `month` is YYYY-MM. */
export const monthText = (month: string) => monthAndYear(`${month}-01`);

/** The phone's own setting, or the locale's habit where there is none. */
const twelveHours =
    uses24hourClock === null
        ? new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12
        : !uses24hourClock;

const timeFormat = formatter(
    twelveHours
        ? { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }
        : { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
);

export function clockText(time: ClockTime): string {
    return timeFormat('2000-01-01', time);
}

/** A time to put in a field: as the phone writes it, if that can be read back. */
export function clockEntry(time: ClockTime): string {
    const text = clockText(time);
    return readClock(text) === time ? text : time;
}

/** "Today", "Yesterday", "Tomorrow", or the date. */
export function dayText(date: LocalDate, today: LocalDate): string {
    const days = daysBetween(today, date);
    return (
        ['Yesterday', 'Today', 'Tomorrow'][days + 1] ?? (Math.abs(days) > 300 ? dateWithYear(date) : shortDate(date))
    );
}

/** For what has already happened, which can be dated tomorrow after a flight across the date line. */
export function pastDayText(date: LocalDate, today: LocalDate): string {
    return date > today ? shortDate(date) : dayText(date, today);
}

/** An instant where the phone is now: "Tomorrow, 15:00". */
export function instantText(instant: string | number, today: LocalDate): string {
    const at = new Date(instant);
    return `${dayText(dateOf(at), today)}, ${clockText(clockOf(at.getHours() * 60 + at.getMinutes()))}`;
}

export function numberText(value: number): string {
    return value.toLocaleString(locale);
}
