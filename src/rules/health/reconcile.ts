/** Brings imported sessions into line with the health store, keeping whatever the player decided about them. */
import { SESSION_TYPES } from '../../data/sessionTypes';
import type { Span, WorkoutSample } from '../../models/health';
import type { DayRange } from '../../models/healthLog';
import type { Session } from '../../models/session';
import type { LocalDate } from '../../models/time';
import { MINUTE_MS, monthOf } from '../../utils/dates';
import { inRange } from './ranges';
import { unlessSame, withoutBlanks } from './rows';
import { wallDate, wallTime } from './samples';
import { distinctWorkouts, isSameWorkout, storeRating, workoutMinutes } from './workouts';

export interface WorkoutRead {
    workouts: readonly WorkoutSample[];
    range: DayRange;
    /** The store is known to have hidden nothing from this day on. */
    sureFrom?: LocalDate;
}

function spanOf({ startedAt, endedAt, minutes }: Session): Span {
    return { start: startedAt ?? endedAt - minutes * MINUTE_MS, end: endedAt };
}

function effortOf(workout: WorkoutSample, type: Session['type'], earlier: readonly Session[]) {
    const rated = earlier.find((session) => session.rpeFrom === 'player');
    if (rated) return { rpe: rated.rpe, rpeFrom: 'player' } as const;
    // Effort has its own permission, so a rating that stops coming is kept like any other hidden data.
    const rpe = storeRating(workout) ?? earlier.find((session) => session.rpeFrom === 'store')?.rpe;
    if (rpe) return { rpe, rpeFrom: 'store' } as const;
    return { rpe: SESSION_TYPES[type].defaultRpe, rpeFrom: 'estimate' } as const;
}

/**
 * `earlier` is what this workout was stored as. If the store has split one session in two, both halves take its
 * effort and deletion, but only the first is its heir and takes its id and its edited minutes.
 */
function sessionFrom(workout: WorkoutSample, earlier: readonly Session[], inherited: readonly Session[]): Session {
    const [previous] = inherited;
    const date = previous?.startedAt === workout.start ? previous.date : wallDate(wallTime(workout.start, workout));
    const elsewhere = (session: Session) => monthOf(session.date) !== monthOf(date);
    const edited = inherited.find((session) => session.edited);
    const type = edited?.type ?? workout.type;

    return withoutBlanks<Session>({
        // A move takes two writes. One id throughout keeps a move that is cut short from counting twice.
        id: previous && inherited.some(elsewhere) ? previous.id : workout.id,
        date,
        type,
        minutes: edited?.minutes ?? workoutMinutes(workout),
        ...effortOf(workout, type, earlier),
        source: 'health',
        startedAt: workout.start,
        endedAt: workout.end,
        moves: previous && elsewhere(previous) ? (previous.moves ?? 0) + 1 : previous?.moves,
        edited: edited?.edited,
        deleted: (earlier.length > 0 && earlier.every((session) => session.deleted)) || undefined,
        separate: earlier.some((session) => session.separate) || undefined,
    });
}

/**
 * One month's sessions after a read, or the same array if nothing changed. `everyMonth` holds these rows and their
 * neighbours. A session leaves a month only once its new month has it, so each month takes two turns.
 */
export function reconcileMonth(
    month: string,
    stored: Session[],
    everyMonth: readonly Session[],
    read: WorkoutRead,
): Session[] {
    const workouts = distinctWorkouts(read.workouts);
    const ids = new Set(workouts.map((workout) => workout.id));
    const imported = [...stored, ...everyMonth.filter((session) => monthOf(session.date) !== month)]
        .filter((session) => session.source === 'health')
        .sort((a, b) => (b.moves ?? 0) - (a.moves ?? 0) || a.endedAt - b.endedAt);
    const matched = new Set<Session>();
    const replaced = new Set<Session>();
    const arrivals: Session[] = [];

    for (const workout of workouts) {
        const copies = imported.filter((each) =>
            ids.has(each.id) ? each.id === workout.id : isSameWorkout(spanOf(each), workout),
        );
        const current = copies.filter((each) => each === copies.find(({ id }) => id === each.id));
        const unclaimed = copies.filter((each) => !matched.has(each));
        const session = sessionFrom(workout, current, unclaimed);
        if (![session, ...copies].some(({ date }) => inRange(date, read.range))) continue;

        const belongsHere = monthOf(session.date) === month;
        const hasArrived = copies.some(({ id, date, moves }) => {
            return id === session.id && date === session.date && moves === session.moves;
        });
        if (belongsHere) arrivals.push(session);
        for (const copy of unclaimed) {
            matched.add(copy);
            if (belongsHere || hasArrived) replaced.add(copy);
        }
    }

    // Withdrawn access and limited history hide workouts too. An older one shows that this one is really gone.
    const visibleFrom = read.workouts.reduce((oldest, workout) => Math.min(oldest, workout.start), Infinity);
    const isGone = (session: Session) =>
        session.source === 'health' &&
        !matched.has(session) &&
        inRange(session.date, read.range) &&
        (session.endedAt > visibleFrom || (read.sureFrom !== undefined && session.date >= read.sureFrom));
    const playerDecided = (session: Session) => session.deleted || session.edited || session.rpeFrom === 'player';

    const kept = stored.filter((session) => !replaced.has(session) && (playerDecided(session) || !isGone(session)));
    return unlessSame(
        stored,
        [...kept, ...arrivals].sort((a, b) => a.endedAt - b.endedAt),
    );
}
