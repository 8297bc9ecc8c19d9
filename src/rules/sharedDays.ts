/** What a club is told about a day. Each field is picked by name, so that no note or raw reading can slip in. */
import type { SharedDay } from '../../contract/club';
import type { Assessment } from '../models/assessment';
import type { Body } from '../models/body';
import type { HealthDay } from '../models/healthDay';
import type { LocalDate } from '../models/time';
import { inDaysBefore, shiftDate } from '../utils/dates';
import { assess, weekOfData } from './assessment';
import { type WatchedSpot, watchedSpots } from './episodes';
import { type Effort, loadOf } from './load';

interface History {
    days: readonly HealthDay[];
    sessions: readonly Effort[];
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

/** The days whose scores can still change, leaving out any before `since`, when the player agreed. */
export function sharedDaysOf({ days, sessions, body }: History, since: LocalDate, today: LocalDate): SharedDay[] {
    return weekOfData(days, sessions, today)
        .filter(({ date }) => date >= since)
        .map((data) => {
            const day = assess(data, body.marks, today);
            const spots = watchedSpots(day.date === today ? body : bodyOn(day, body), day.date);
            return sharedDayOf(day, spots, loadOf(inDaysBefore(sessions, shiftDate(day.date, 1), 7)));
        });
}
