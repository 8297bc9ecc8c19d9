/** Weekly training load, against the player's own previous 12 weeks. */
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { LocalDate } from '../models/time';
import { dateOf, daysBetween, inDaysBefore, instantOf, shiftDate } from '../utils/dates';
import { median } from '../utils/numbers';
import { type Effort, loadOf } from './load';

const PREVIOUS_WEEKS = 12;
export const WEEKS_FOR_NORMAL = 4;

export interface WeeklyLoad {
    /** Oldest first, ending with this week so far. A week before the first session has no load. */
    weeks: { monday: LocalDate; load?: number }[];
    soFar: number;
    /** Whole weeks since the first session. */
    weeksKnown: number;
    /** The median of the previous weeks, and how many there were. Absent while it is being built. */
    normal?: { load: number; from: number };
}

/** Weeks run from Monday in every locale, which keeps a weekend's matches together. */
export function firstChartedDay(today: LocalDate): LocalDate {
    return shiftDate(dateOf(startOfISOWeek(instantOf(today))), -7 * PREVIOUS_WEEKS);
}

/** `sessions` holds all since `firstChartedDay`, and one earlier if there is any. */
export function weeklyLoadOn(sessions: readonly Effort[], today: LocalDate): WeeklyLoad {
    const began = sessions.reduce((first, { date }) => (date < first ? date : first), today);
    const firstMonday = firstChartedDay(today);
    const weeks = Array.from({ length: PREVIOUS_WEEKS + 1 }, (_, index) => {
        const monday = shiftDate(firstMonday, 7 * index);
        const next = shiftDate(monday, 7);
        return { monday, load: began < next ? loadOf(inDaysBefore(sessions, next, 7)) : undefined };
    });

    // The week in which the history began may be missing its first days, and would pull the normal down.
    const whole = weeks.slice(0, -1).filter(({ monday }) => monday >= began);
    const middle = median(whole.map(({ load }) => load ?? 0)) ?? 0;
    const weeksKnown = Math.floor(daysBetween(began, today) / 7);
    return {
        weeks,
        soFar: weeks.at(-1)?.load ?? 0,
        weeksKnown,
        normal: weeksKnown < WEEKS_FOR_NORMAL ? undefined : { load: Math.round(middle), from: whole.length },
    };
}
