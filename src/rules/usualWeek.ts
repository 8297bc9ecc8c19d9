/** The band that each weekday usually is for this player. */
import type { Band } from '../data/bands';
import type { LocalDate } from '../models/time';
import { daysBetween, inDaysBefore, shiftDate } from '../utils/dates';
import { median } from '../utils/numbers';
import { CHRONIC_DAYS, type Effort, loadOf } from './load';
import { HARD_RPE } from './muscles';

/** A weekday is a training day once it has been one this often in four weeks. */
const REPEATS = 2;
const MODERATE_RPE = 5;

/** A day goes by its biggest session, so that the walks that a watch records do not water a hard one down. */
function bandOf(sessions: readonly Effort[]): Band {
    const biggestLast = [...sessions].sort((a, b) => loadOf([a]) - loadOf([b]));
    const efforts = new Map(biggestLast.map(({ date, rpe }) => [date, rpe]));
    if (efforts.size < REPEATS) return 'rest';
    const effort = Math.round(median([...efforts.values()]) ?? 0);
    if (effort >= HARD_RPE) return 'hard';
    return effort >= MODERATE_RPE ? 'moderate' : 'light';
}

/** A band for each of `dates`, or none while the history is too short or too scattered to show a habit. */
export function usualBands(sessions: readonly Effort[], today: LocalDate, dates: readonly LocalDate[]) {
    const longEnoughAgo = shiftDate(today, -7 * REPEATS);
    if (!sessions.some(({ date }) => date <= longEnoughAgo)) return undefined;

    const recent = inDaysBefore(sessions, today, CHRONIC_DAYS);
    const bands = dates.map((day) => bandOf(recent.filter(({ date }) => daysBetween(date, day) % 7 === 0)));
    return bands.some((band) => band !== 'rest') ? bands : undefined;
}
