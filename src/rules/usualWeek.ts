/** The band that each weekday usually is for this player. */
import type { Band } from '../data/bands';
import type { LocalDate } from '../models/time';
import { daysBetween, inDaysBefore, shiftDate } from '../utils/dates';
import { sum } from '../utils/numbers';
import { CHRONIC_DAYS, type Effort, loadOf } from './load';
import { HARD_RPE } from './muscles';

/** A weekday is a training day once it has been one this often in four weeks. */
const REPEATS = 2;
const MODERATE_RPE = 5;

function bandOf(sessions: readonly Effort[]): Band {
    if (new Set(sessions.map(({ date }) => date)).size < REPEATS) return 'rest';
    const effort = Math.round(loadOf(sessions) / sum(sessions.map(({ minutes }) => minutes)));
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
