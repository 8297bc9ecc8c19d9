/** Which marks are open, and how marking, resolving and removing change them. */
import type { Feel } from '../../contract/vocabulary';
import type { BodyMark } from '../models/body';
import type { LocalDate } from '../models/time';
import { byDate, shiftDate } from '../utils/dates';

const SORE_GRACE_DAYS = 3;
const NEVER: LocalDate = '9999-12-31';

/** Sore and pain stay open past their day, and are the ones that are hatched. */
export function lingers({ feel }: { feel: Feel }): boolean {
    return feel === 'sore' || feel === 'pain';
}

/** The last day on which a mark counts: the day it was resolved, or else the day before it lapses. */
export function lastDayOf(mark: BodyMark): LocalDate {
    if (mark.resolvedAt) return mark.resolvedAt.slice(0, 10);
    if (mark.feel === 'pain') return NEVER;
    return mark.feel === 'sore' ? shiftDate(mark.date, SORE_GRACE_DAYS) : mark.date;
}

/** A mark can be dated tomorrow after a flight west. It counts as today's. */
export function isFromToday(mark: BodyMark, today: LocalDate): boolean {
    return mark.date >= today;
}

export function isLive(mark: BodyMark, today: LocalDate): boolean {
    return !mark.resolvedAt && lastDayOf(mark) >= today;
}

/** A region has one feel and, apart from that, one pain. */
function spotOf({ region, feel }: BodyMark): string {
    return feel === 'pain' ? `${region} pain` : region;
}

/** The latest live mark of each spot: the newest day first, and within a day the latest made first. */
export function openMarks(marks: readonly BodyMark[], today: LocalDate): BodyMark[] {
    const live = marks.filter((mark) => isLive(mark, today)).sort(byDate);
    const latest = new Map(live.map((mark) => [spotOf(mark), mark]));
    return live.filter((mark) => latest.get(spotOf(mark)) === mark).reverse();
}

/** Of the `open` marks, those from an earlier day, worst pain first. Soreness waits while the same region is in pain. */
export function marksToAskAbout(open: readonly BodyMark[], today: LocalDate): BodyMark[] {
    const hurting = open.filter(({ feel }) => feel === 'pain').map(({ region }) => region);
    return open
        .filter((mark) => !isFromToday(mark, today) && (mark.feel === 'pain' || !hurting.includes(mark.region)))
        .sort((a, b) => (b.severity ?? 0) - (a.severity ?? 0));
}

/** The marks that were open when an earlier day ended. */
export function marksOpenOn(marks: readonly BodyMark[], date: LocalDate): BodyMark[] {
    const made = marks.filter((mark) => mark.date <= date);
    return openMarks(
        made.map((mark) => (mark.resolvedAt && lastDayOf(mark) > date ? { ...mark, resolvedAt: undefined } : mark)),
        date,
    );
}

/** "Better now": closes the spot and keeps its history. `at` is a local time stamp. */
export function withResolved(marks: readonly BodyMark[], spot: BodyMark, at: string): BodyMark[] {
    return marks.map((mark) =>
        spotOf(mark) === spotOf(spot) && isLive(mark, at.slice(0, 10)) ? { ...mark, resolvedAt: at } : mark,
    );
}

/** Replaces the spot's mark for today. Loose or stiff over an earlier day's sore counts as "Better now". */
export function withMark(marks: readonly BodyMark[], mark: BodyMark, at: string): BodyMark[] {
    const others = marks.filter(
        (other) => other.resolvedAt || spotOf(other) !== spotOf(mark) || !isFromToday(other, mark.date),
    );
    return [...(lingers(mark) ? others : withResolved(others, mark, at)), mark];
}

/** Takes back the change from `before` to `after`, leaving other spots' later changes in `marks` alone. */
export function withUndone(
    marks: readonly BodyMark[],
    before: readonly BodyMark[],
    after: readonly BodyMark[],
): BodyMark[] {
    const replaced = before.filter((mark) => !after.includes(mark));
    const touched = new Set([...replaced, ...after.filter((mark) => !before.includes(mark))].map(({ id }) => id));
    return [...marks.filter(({ id }) => !touched.has(id)), ...replaced];
}
