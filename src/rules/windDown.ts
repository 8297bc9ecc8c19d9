/** Tonight's wind-down time, counted back from the player's own wake time and usual sleep. */
import type { HealthDay } from '../models/healthDay';
import type { ClockTime, LocalDate } from '../models/time';
import { clockOf, inDaysBefore, minutesOf, shiftDate } from '../utils/dates';
import { sum } from '../utils/numbers';
import { signalOn, USUAL_DAYS } from './signals';

export const SETTLE_MINUTES = 30;
const ASSUMED_SLEEP_MINUTES = 8 * 60;
const SHORT_USUAL_MINUTES = 7 * 60;
/** Wakings further apart than this belong to different routines, such as early shifts and nights. */
const ROUTINE_MINUTES = 60;
const DEFAULT_WAKE_TIME: ClockTime = '07:00';

export interface WindDown {
    time: ClockTime;
    asleepAt: ClockTime;
    wakeTime: ClockTime;
    sleepMinutes: number;
    basis: 'usual' | 'shortUsual' | 'assumed';
}

export function windDownOn(days: readonly HealthDay[], date: LocalDate, wakeTime: ClockTime): WindDown {
    const { usual } = signalOn('sleep', days, date);
    const sleepMinutes = Math.round(usual ?? ASSUMED_SLEEP_MINUTES);
    const asleep = minutesOf(wakeTime) - sleepMinutes;
    const known = sleepMinutes < SHORT_USUAL_MINUTES ? 'shortUsual' : 'usual';
    return {
        time: clockOf(asleep - SETTLE_MINUTES),
        asleepAt: clockOf(asleep),
        wakeTime,
        sleepMinutes,
        basis: usual === undefined ? 'assumed' : known,
    };
}

/** The middle waking of the commonest recent routine, to five minutes. A plain median would break across midnight. */
export function suggestedWakeTime(days: readonly HealthDay[], today: LocalDate): ClockTime {
    const wakings = inDaysBefore(days, shiftDate(today, 1), USUAL_DAYS).flatMap(({ wakeTime }) =>
        wakeTime ? minutesOf(wakeTime) : [],
    );
    const apart = (a: number, b: number) =>
        Math.min(ROUTINE_MINUTES, minutesOf(clockOf(a - b)), minutesOf(clockOf(b - a)));
    const [typical] = wakings
        .map((minutes) => ({ minutes, distance: sum(wakings.map((other) => apart(minutes, other))) }))
        .sort((a, b) => a.distance - b.distance);
    return typical ? clockOf(Math.round(typical.minutes / 5) * 5) : DEFAULT_WAKE_TIME;
}

/** A shift worker's wind-down can fall in the daytime, where "tonight" would be wrong. */
export function isDaytime(time: ClockTime): boolean {
    return time >= '05:00' && time < '17:00';
}
