/** Picks a month's recurring themes from a player's shared days. Pure. No wording here may clear anyone to play. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { SharedDay } from '../../contract/club';
import { type BodyPart, REGION_IDS, type RegionId, REGIONS } from '../../contract/regions';
import type { Review } from '../../contract/team';
import type { Feel } from '../../contract/vocabulary';

const MOST_THEMES = 3;
const FEWEST_DAYS = 3;
/** One tap on Sore stays open for four days, which is not yet a pattern. */
const SHORTEST_SPAN = 5;

/** A day counts when the factor scored `points` or lower. Smaller dips are ordinary noise. */
const FACTOR_THEMES = [
    {
        name: 'sleep',
        points: -10,
        text: 'Your sleep was well short of your usual',
        tip: 'Start your wind-down at the same time every night for a week.',
    },
    {
        name: 'load',
        points: -20,
        text: 'Your weekly load was well above your 4-week average',
        tip: 'Ask your coach how to build up in smaller steps.',
    },
    {
        name: 'hrv',
        points: -16,
        text: 'Your HRV was well below your usual',
        tip: 'Look at what came before those days, such as late nights, travel or hard sessions.',
    },
    {
        name: 'restingHr',
        points: -8,
        text: 'Your resting heart rate was well above your usual',
        tip: 'Keep the last hours before bed quiet. If it stays high or you feel unwell, see a doctor.',
    },
] as const;

const PARTS_FOR_A_DOCTOR: BodyPart[] = ['head', 'chest', 'abdomen'];

/** Gravest first. A region's theme is the first of these that recurs. */
const FEEL_THEMES: { feels: Feel[]; words: string }[] = [
    { feels: ['pain'], words: 'had open pain' },
    { feels: ['sore'], words: 'was sore' },
    { feels: ['stiff'], words: 'was stiff' },
    { feels: ['stiff', 'sore'], words: 'was stiff or sore' },
    { feels: ['stiff', 'sore', 'pain'], words: 'bothered you' },
];

interface Candidate {
    text: string;
    tip: string;
    dates: string[];
    /** Pain (2) and flagged spots (1) come before anything that is merely more frequent. */
    gravity: number;
}

const datesWhen = (days: SharedDay[], holds: (day: SharedDay) => boolean) =>
    days
        .filter(holds)
        .map((day) => day.date)
        .sort();

function recurs({ dates }: Candidate): boolean {
    if (dates.length < FEWEST_DAYS) return false;
    return differenceInCalendarDays(parseISO(dates.at(-1)!), parseISO(dates[0]!)) + 1 >= SHORTEST_SPAN;
}

function regionTip(region: RegionId, gravity: number): string {
    if (PARTS_FOR_A_DOCTOR.includes(REGIONS[region].part)) return 'Tell a doctor when it started and how it feels.';
    if (gravity > 0) return 'Show it to a physio, and say when it started.';
    return 'Note which sessions come before it, and tell your coach or physio.';
}

function regionCandidates(days: SharedDay[], region: RegionId): Candidate[] {
    const felt = (feels: Feel[]) =>
        datesWhen(days, ({ marks }) => marks.some((mark) => mark.region === region && feels.includes(mark.feel)));
    const flagged = days.some(({ flags }) => flags.some((flag) => flag.region === region));
    const gravity = felt(['pain']).length > 0 ? 2 : Number(flagged);
    return FEEL_THEMES.map(({ feels, words }) => ({
        text: `Your ${REGIONS[region].name} ${words}`,
        tip: regionTip(region, gravity),
        dates: felt(feels),
        gravity,
    }));
}

export function recurringThemes(days: SharedDay[]): Review['themes'] {
    const regions = REGION_IDS.flatMap((region) => regionCandidates(days, region).find(recurs) ?? []);
    const factors = FACTOR_THEMES.map(({ name, points, text, tip }) => ({
        text,
        tip,
        dates: datesWhen(days, (day) => day.factors.some((factor) => factor.name === name && factor.delta <= points)),
        gravity: 0,
    })).filter(recurs);

    return [...regions, ...factors]
        .sort((a, b) => b.gravity - a.gravity || b.dates.length - a.dates.length)
        .slice(0, MOST_THEMES)
        .map(({ text, tip, dates }) => ({ text: `${text} on ${dates.length} days.`, tip }));
}
