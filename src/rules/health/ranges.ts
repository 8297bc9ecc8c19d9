/** Which days to read from the health store, in what order, and over which instants. */
import type { HealthKind, Span } from '../../models/health';
import type { Bookmark, DayRange, HealthLog } from '../../models/healthLog';
import type { LocalDate } from '../../models/time';
import { datesEnding, daysBetween, instantOf, shiftDate } from '../../utils/dates';

export const FIRST_READ_WEEKS = 13;

/** Wearables write late and rewrite, so this many days are read every time. */
export const REREAD_DAYS = 7;

/** The newest batch holds all that today's score is measured against, so older batches do not move it. */
const NEWEST_BATCH_DAYS = 35;
const BATCH_DAYS = 28;

/**
 * Days read on either side of a range. Two cover a night that began earlier or was recorded in a distant zone.
 * Workouts are sparse and look further back, because only an older one shows that a missing one was deleted.
 */
const MARGINS: Record<HealthKind, { before: number; after: number }> = {
    sleep: { before: 2, after: 2 },
    restingHr: { before: 2, after: 2 },
    hrv: { before: 2, after: 2 },
    steps: { before: 0, after: 0 },
    workouts: { before: 28, after: 2 },
};

export const inRange = (date: LocalDate, range: DayRange) => date >= range.first && date <= range.last;

export const datesIn = ({ first, last }: DayRange) => datesEnding(last, daysBetween(first, last) + 1);

const firstReadStart = (today: LocalDate) => shiftDate(today, 1 - FIRST_READ_WEEKS * 7);

/** The batches of days to read for one kind, newest first. */
export function batchesToRead(bookmark: Bookmark | undefined, today: LocalDate): DayRange[] {
    const { since, owed } = bookmark ?? { since: firstReadStart(today), owed: [] };
    const total = Math.max(REREAD_DAYS, daysBetween(since, today) + 1);
    const batches: DayRange[] = [];
    for (let done = 0; done < total;) {
        const reach = Math.min(total, done + (done === 0 ? NEWEST_BATCH_DAYS : BATCH_DAYS));
        batches.push({ first: shiftDate(today, 1 - reach), last: shiftDate(today, -done) });
        done = reach;
    }
    return [...batches, ...owed];
}

/** Finding nothing may be a hidden refusal, so up to 13 weeks stay due in case access is given later. */
export function bookmarkAfterNothing(bookmark: Bookmark | undefined, today: LocalDate): Bookmark {
    const since = firstReadStart(today);
    return bookmark && bookmark.since >= since ? bookmark : { since, owed: [] };
}

/** A new grant may reach further back, so 13 weeks are due again, along with anything older that still was. */
export function bookmarksAfterGrant(bookmarks: HealthLog['bookmarks'], today: LocalDate): HealthLog['bookmarks'] {
    return Object.fromEntries(
        Object.entries(bookmarks)
            .map(([kind, { since, owed }]) => [kind, { since: owed.at(-1)?.first ?? since, owed: [] }] as const)
            .filter(([, { since }]) => since < firstReadStart(today)),
    );
}

export function withMargins(kind: HealthKind, { first, last }: DayRange): DayRange {
    return { first: shiftDate(first, -MARGINS[kind].before), last: shiftDate(last, MARGINS[kind].after) };
}

/** Whole local days, up to now at most. Undefined when that leaves no time at all, which stores reject. */
export function spanToRead(kind: HealthKind, range: DayRange, now: number): Span | undefined {
    const { first, last } = withMargins(kind, range);
    const start = instantOf(first).getTime();
    const end = Math.min(now, instantOf(shiftDate(last, 1)).getTime());
    return start < end ? { start, end } : undefined;
}
