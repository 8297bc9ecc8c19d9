/** What every kind of raw sample needs: grouping, overlap and the clock that it was recorded by. */
import type { Sample, Span } from '../../models/health';
import type { LocalDate } from '../../models/time';
import { MINUTE_MS } from '../../utils/dates';

export const byStart = (a: Span, b: Span) => a.start - b.start;
export const lengthOf = (span: Span) => span.end - span.start;
export const middleOf = (span: Span) => (span.start + span.end) / 2;

/** Negative when they are apart. */
export const overlapOf = (a: Span, b: Span) => Math.min(a.end, b.end) - Math.max(a.start, b.start);

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

/** Minutes ahead of UTC at an instant, in the zone where the phone is now. */
export function phoneOffset(instant: number): number {
    return 0 - new Date(instant).getTimezoneOffset();
}

/** An instant moved so that, read as UTC, it shows what the clock showed where the sample was recorded. */
export function wallTime(instant: number, { offsetMinutes }: Pick<Sample, 'offsetMinutes'>): number {
    return instant + (offsetMinutes ?? phoneOffset(instant)) * MINUTE_MS;
}

export function wallDate(wall: number): LocalDate {
    return new Date(wall).toISOString().slice(0, 10);
}
