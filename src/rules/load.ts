/** Training load, and the last week's load against the last four. */
import type { Load } from '../models/assessment';
import type { Session } from '../models/session';
import type { LocalDate } from '../models/time';
import { inDaysBefore, shiftDate } from '../utils/dates';
import { sum } from '../utils/numbers';

export type Effort = Pick<Session, 'date' | 'minutes' | 'rpe'>;

export const CHRONIC_DAYS = 28;
const ACUTE_DAYS = 7;
/** Under this, one workout would swing the ratio. */
const LEAST_CHRONIC_LOAD = 400;
const SPIKE_RATIO = 1.5;

export function loadOf(sessions: readonly Effort[]): number {
    return sum(sessions.map(({ minutes, rpe }) => minutes * rpe));
}

export function isLoadSpike({ ratio }: { ratio?: number }): boolean {
    return ratio !== undefined && ratio > SPIKE_RATIO;
}

/** A day's own sessions count from the next day, so that playing never raises the score. */
export function loadOn(sessions: readonly Effort[], date: LocalDate): Load {
    const fourWeeksAgo = shiftDate(date, -CHRONIC_DAYS);
    if (!sessions.some((session) => session.date <= date)) return { points: 0, lacks: 'sessions' };
    if (!sessions.some((session) => session.date <= fourWeeksAgo)) return { points: 0, lacks: 'weeks' };

    const recent = inDaysBefore(sessions, date, CHRONIC_DAYS);
    const chronic = loadOf(recent);
    if (chronic < LEAST_CHRONIC_LOAD) return { points: 0, lacks: 'volume' };

    // One division of whole numbers, so that a ratio of exactly 1.3 is not read as just over.
    const ratio = (loadOf(inDaysBefore(recent, date, ACUTE_DAYS)) * CHRONIC_DAYS) / (chronic * ACUTE_DAYS);
    if (isLoadSpike({ ratio })) return { ratio, points: -20 };
    return { ratio, points: ratio >= 0.8 && ratio <= 1.3 ? 5 : 0 };
}
