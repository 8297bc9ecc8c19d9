/** Arithmetic on local dates and clock times. */
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { ClockTime, LocalDate } from '../models/time';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const DAY_MINUTES = 24 * 60;

/** The day that an instant falls on, where the phone is now. */
export function dateOf(instant: Date | number): LocalDate {
    return formatISO(instant, { representation: 'date' });
}

/** The instant at which the phone's clock shows `time` on `date`. */
export function instantOf(date: LocalDate, time: ClockTime = '00:00'): Date {
    return parseISO(`${date}T${time}`);
}

// A bare date parses as UTC, where every day is the same length, so these two do not depend on the phone's zone.
export function shiftDate(date: LocalDate, days: number): LocalDate {
    return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(earlier: LocalDate, later: LocalDate): number {
    return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

export const earliest = (a: LocalDate, b: LocalDate) => (a < b ? a : b);
export const latest = (a: LocalDate, b: LocalDate) => (a > b ? a : b);

/** The `count` days that end on `last`, oldest first. */
export function datesEnding(last: LocalDate, count: number): LocalDate[] {
    return Array.from({ length: count }, (_, index) => shiftDate(last, index + 1 - count));
}

/** YYYY-MM. */
export function monthOf(date: LocalDate): string {
    return date.slice(0, 7);
}

export function byDate(a: { date: LocalDate }, b: { date: LocalDate }): number {
    return a.date < b.date ? -1 : Number(a.date > b.date);
}

/** The rows dated in the `count` days before `date`, not counting `date` itself. */
export function inDaysBefore<Row extends { date: LocalDate }>(rows: readonly Row[], date: LocalDate, count: number) {
    const first = shiftDate(date, -count);
    return rows.filter((row) => row.date >= first && row.date < date);
}

export function minutesOf(time: ClockTime): number {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Minutes after midnight as a clock time, wrapped into one day. */
export function clockOf(minutes: number): ClockTime {
    const wrapped = ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
    return [Math.floor(wrapped / 60), wrapped % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
