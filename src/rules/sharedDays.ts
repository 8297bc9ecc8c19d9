/** What a club is told about a day. Each field is picked by name, so that no note or raw reading can slip in. */
import type { SharedDay } from '../../contract/club';
import type { Assessment } from '../models/assessment';
import type { Body } from '../models/body';
import type { Consent } from '../models/club';
import type { HealthDay } from '../models/healthDay';
import type { Readiness } from '../models/readiness';
import type { LocalDate } from '../models/time';
import { datesEnding, daysBetween, earliest, inDaysBefore, latest, shiftDate } from '../utils/dates';
import { assess, firstRescoredDay } from './assessment';
import { type WatchedSpot, watchedSpots } from './episodes';
import { type Effort, loadOf } from './load';
import { bodyDataOn } from './readiness';

/** Marks stay out of the archive while their days are due, so a server that never answers cannot slow the app. */
const MOST_DAYS_DUE = 13 * 7;

interface History {
    days: readonly HealthDay[];
    sessions: readonly Effort[];
    scores: readonly Readiness[];
    body: Body;
}

function sharedDayOf({ date, readiness, marks }: Assessment, spots: WatchedSpot[], weeklyLoad: number): SharedDay {
    return {
        date,
        score: readiness?.score ?? null,
        factors: readiness?.factors.map(({ name, delta }) => ({ name, delta })) ?? [],
        marks: marks.map(({ region, feel, severity }) => ({ region, feel, severity })),
        flags: spots.flatMap(({ region, flagged, showPhysio }) => [
            ...(flagged ? [{ region, kind: 'slowRecovery' as const }] : []),
            ...(showPhysio ? [{ region, kind: 'showPhysio' as const }] : []),
        ]),
        weeklyLoad,
    };
}

/** The body as it stood when an earlier day ended. */
function bodyOn({ date, marks: open }: Assessment, body: Body): Body {
    const made = body.marks.filter((mark) => mark.date <= date);
    return { ...body, marks: made.map((mark) => open.find(({ id }) => id === mark.id) ?? mark) };
}

/** The first day to upload, which is never before the player agreed. */
export function firstDayDue({ since, dueFrom }: Consent, today: LocalDate): LocalDate {
    const owed = earliest(dueFrom ?? today, firstRescoredDay(today));
    return latest(owed, latest(since, shiftDate(today, 1 - MOST_DAYS_DUE)));
}

/** Each day from `first` to today. One too old to be rescored keeps the score that the player saw, if they saw one. */
export function sharedDaysOf({ days, sessions, scores, body }: History, first: LocalDate, today: LocalDate) {
    const settled = scores.filter(({ date }) => date < firstRescoredDay(today));
    return datesEnding(today, daysBetween(first, today) + 1).map((date) => {
        const day = assess({ date, ...bodyDataOn(days, sessions, date) }, body.marks, today);
        const readiness = settled.find((score) => score.date === date) ?? day.readiness;
        const spots = watchedSpots(date === today ? body : bodyOn(day, body), date);
        return sharedDayOf({ ...day, readiness }, spots, loadOf(inDaysBefore(sessions, shiftDate(date, 1), 7)));
    });
}
