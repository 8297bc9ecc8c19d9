/** Runs of sore or pain days, the player's own recovery norm, and the flags for slow recovery. */
import type { RegionId } from '../../contract/regions';
import type { Body, BodyMark, RegionPast } from '../models/body';
import type { LocalDate } from '../models/time';
import { byDate, daysBetween, shiftDate } from '../utils/dates';
import { median } from '../utils/numbers';
import { isLive, lastDayOf, lingers } from './marks';

const DEFAULT_NORM_DAYS = 3;
const EPISODES_FOR_NORM = 2;
const FLAGS_FOR_PHYSIO = 2;
const FLAG_WINDOW_DAYS = 90;
const PHYSIO_SEVERITY = 7;
/** A mark can join an episode that ended the day before, and a flight west can take today back a day. */
const SPARE_DAYS = 2;

const NO_PAST: RegionPast = { lengths: {}, flags: [] };

interface Episode {
    marks: BodyMark[];
    first: LocalDate;
    lastConfirmed: LocalDate;
    /** The mark that stayed open longest, which decides whether the episode was resolved or lapsed. */
    closing: BodyMark;
}

export interface WatchedSpot {
    region: RegionId;
    since: LocalDate;
    daysSore: number;
    /** Up to today, confirmed or not, which is how long an open pain has lasted. */
    daysOpen: number;
    norm: { days: number; learned: boolean };
    flagged: boolean;
    inPain: boolean;
    showPhysio: boolean;
}

export function isWorthAPhysio({ severity = 0 }: BodyMark): boolean {
    return severity >= PHYSIO_SEVERITY;
}

function episodesOf(marks: readonly BodyMark[], region: RegionId): Episode[] {
    const episodes: Episode[] = [];
    for (const mark of marks.filter((each) => each.region === region && lingers(each)).sort(byDate)) {
        const latest = episodes.at(-1);
        if (latest && (mark.date <= lastDayOf(latest.closing) || mark.date <= shiftDate(latest.lastConfirmed, 1))) {
            latest.marks.push(mark);
            latest.lastConfirmed = mark.date;
            if (lastDayOf(mark) >= lastDayOf(latest.closing)) latest.closing = mark;
        } else {
            episodes.push({ marks: [mark], first: mark.date, lastConfirmed: mark.date, closing: mark });
        }
    }
    return episodes;
}

function lengthOf({ first, lastConfirmed }: Episode): number {
    return daysBetween(first, lastConfirmed) + 1;
}

function normOf(past: RegionPast): WatchedSpot['norm'] {
    const lengths = Object.entries(past.lengths).flatMap(([days, count]) => Array<number>(count).fill(Number(days)));
    const learned = lengths.length >= EPISODES_FOR_NORM ? median(lengths) : undefined;
    return { days: learned ?? DEFAULT_NORM_DAYS, learned: learned !== undefined };
}

/** The day on which the episode passed each multiple of its allowance. */
function flagsOf(episode: Episode, past: RegionPast): LocalDate[] {
    const allowance = Math.max(3, 1.5 * normOf(past).days);
    return Array.from({ length: Math.ceil(lengthOf(episode) / allowance) - 1 }, (_, index) =>
        shiftDate(episode.first, Math.floor((index + 1) * allowance)),
    );
}

/** Adds a finished episode to a region's past. One that lapsed keeps its flags but does not feed the norm. */
function withEpisode(past: RegionPast, episode: Episode): RegionPast {
    const days = lengthOf(episode);
    return {
        lengths: episode.closing.resolvedAt ? { ...past.lengths, [days]: (past.lengths[days] ?? 0) + 1 } : past.lengths,
        flags: [...past.flags, ...flagsOf(episode, past)].slice(-FLAGS_FOR_PHYSIO),
    };
}

function regionsOf(marks: readonly BodyMark[]): RegionId[] {
    return [...new Set(marks.filter(lingers).map(({ region }) => region))];
}

/** Every region that is sore or in pain now, the longest-running first. */
export function watchedSpots(body: Body, today: LocalDate): WatchedSpot[] {
    const live = body.marks.filter((mark) => isLive(mark, today));
    const spots = regionsOf(live).flatMap((region) => {
        const earlier = episodesOf(body.marks, region);
        const current = earlier.pop();
        if (!current) return [];

        const past = earlier.reduce(withEpisode, body.past[region] ?? NO_PAST);
        const flags = flagsOf(current, past);
        const recentFlags = [...past.flags.filter((date) => daysBetween(date, today) <= FLAG_WINDOW_DAYS), ...flags];
        const pains = live.filter((mark) => mark.region === region && mark.feel === 'pain');
        return {
            region,
            since: current.first,
            daysSore: lengthOf(current),
            daysOpen: Math.max(lengthOf(current), daysBetween(current.first, today) + 1),
            norm: normOf(past),
            flagged: flags.length > 0,
            inPain: pains.length > 0,
            showPhysio: recentFlags.length >= FLAGS_FOR_PHYSIO || pains.some(isWorthAPhysio),
        };
    });
    return spots.sort((a, b) => b.daysSore - a.daysSore);
}

/** Splits off the marks that no day from `first` on needs, leaving their episodes' summary in `past`. */
export function retireOldMarks(body: Body, first: LocalDate): { kept: Body; retired: BodyMark[] } {
    const cutOff = shiftDate(first, -SPARE_DAYS);
    const retired = body.marks.filter((mark) => !lingers(mark) && mark.date < cutOff);
    const past = { ...body.past };
    for (const region of regionsOf(body.marks)) {
        for (const episode of episodesOf(body.marks, region).filter(({ closing }) => lastDayOf(closing) < cutOff)) {
            past[region] = withEpisode(past[region] ?? NO_PAST, episode);
            retired.push(...episode.marks);
        }
    }
    const gone = new Set(retired);
    return { kept: { marks: body.marks.filter((mark) => !gone.has(mark)), past }, retired };
}
