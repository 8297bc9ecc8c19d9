/** Turns raw sleep samples from any number of sources into one night for each date. */
import { isValidReading } from '../../data/readings';
import type { SleepSample, SleepStage, Span } from '../../models/health';
import type { ClockTime, LocalDate } from '../../models/time';
import { byDate, clockOf, MINUTE_MS } from '../../utils/dates';
import { byStart, groupBy, lengthOf, middleOf, wallDate, wallTime } from './samples';

const ASLEEP: readonly SleepStage[] = ['asleep', 'light', 'deep', 'rem'];
const AWAKE: readonly SleepStage[] = ['awake', 'awakeInBed', 'outOfBed'];
const LONGEST_GAP_MS = 120 * MINUTE_MS;
const SHORTEST_NIGHT_MINUTES = 90;

/** Its span runs from falling asleep to waking. */
export interface Night extends Span {
    date: LocalDate;
    sleepMinutes: number;
    wakeTime: ClockTime;
}

type Piece = Pick<SleepSample, 'start' | 'end' | 'offsetMinutes'>;

/** Joins pieces at most `gap` apart. `covered` leaves the gaps out and counts overlaps once. */
function join(pieces: readonly Piece[], gap: number) {
    const runs: (Piece & { covered: number })[] = [];
    for (const { start, end, offsetMinutes } of [...pieces].sort(byStart)) {
        const run = runs[runs.length - 1];
        if (!run || start - run.end > gap) {
            runs.push({ start, end, offsetMinutes, covered: end - start });
        } else if (end > run.end) {
            run.covered += end - Math.max(start, run.end);
            run.end = end;
            run.offsetMinutes = offsetMinutes ?? run.offsetMinutes;
        }
    }
    return runs;
}

/** Pairs each piece with the others that overlap it, in one pass. Both are in order, and no two others overlap. */
function withOverlaps(pieces: readonly Piece[], others: readonly Piece[]) {
    let from = 0;
    return pieces.map((piece) => {
        while ((others[from]?.end ?? Infinity) <= piece.start) from++;
        let to = from;
        while ((others[to]?.start ?? Infinity) < piece.end) to++;
        return { piece, overlaps: others.slice(from, to) };
    });
}

function cutOut(piece: Piece, holes: readonly Span[]): Piece[] {
    return [piece.start, ...holes.map((hole) => hole.end)]
        .map((start, index) => ({ start, end: holes[index]?.start ?? piece.end, offsetMinutes: piece.offsetMinutes }))
        .filter((part) => lengthOf(part) > 0);
}

function sleepsOfOneSource(samples: readonly SleepSample[]): Night[] {
    const marked = (stages: readonly SleepStage[]) =>
        samples.filter((sample) => stages.includes(sample.stage) && lengthOf(sample) > 0);

    // A stage belongs to the session that holds its middle, so a neighbour's stages do not count as its own.
    const staged = marked(ASLEEP);
    const middles = staged.map(middleOf).map((middle) => ({ start: middle, end: middle }));
    const unstaged = withOverlaps(marked(['session']).sort(byStart), middles.sort(byStart))
        .filter(({ overlaps }) => overlaps.length === 0)
        .map(({ piece }) => piece);
    const asleep = withOverlaps(join([...staged, ...unstaged], 0), join(marked(AWAKE), 0)).flatMap(
        ({ piece, overlaps }) => cutOut(piece, overlaps),
    );

    return join(asleep, LONGEST_GAP_MS).map((sleep) => {
        const waking = wallTime(sleep.end, sleep);
        return {
            date: wallDate(waking),
            sleepMinutes: Math.round(sleep.covered / MINUTE_MS),
            wakeTime: clockOf(Math.floor(waking / MINUTE_MS)),
            start: sleep.start,
            end: sleep.end,
        };
    });
}

/** The longest sleep that ended on each date, oldest first. Sources are never added together. */
export function nightsFrom(samples: readonly SleepSample[]): Night[] {
    const shortestFirst = [...groupBy(samples, (sample) => sample.source).values()]
        .flatMap(sleepsOfOneSource)
        .filter(({ sleepMinutes }) => sleepMinutes >= SHORTEST_NIGHT_MINUTES)
        .filter(({ sleepMinutes }) => isValidReading('sleepMinutes', sleepMinutes))
        .sort((a, b) => a.sleepMinutes - b.sleepMinutes || b.end - a.end || b.start - a.start);
    return [...new Map(shortestFirst.map((night) => [night.date, night])).values()].sort(byDate);
}
