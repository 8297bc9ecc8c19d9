/** The 7-day plan of load bands, and why today is what it is. It describes load, and never clears anyone. */
import { REGIONS } from '../../contract/regions';
import { type Band, BANDS, type DayKind } from '../data/bands';
import type { BodyMark } from '../models/body';
import type { LocalDate } from '../models/time';
import { datesEnding, daysBetween, shiftDate } from '../utils/dates';
import type { WatchedSpot } from './episodes';
import { type Effort, isLoadSpike } from './load';
import { lastDayOf } from './marks';
import { usualBands } from './usualWeek';

const PLAN_DAYS = 7;
const LOW_SCORE = 40;
/** Pain that was open this long is followed by a week with no hard day. */
const LASTING_PAIN_DAYS = 3;
const EASING_DAYS = 7;

interface PlanInput {
    today: LocalDate;
    matchDates: readonly LocalDate[];
    sessions: readonly Effort[];
    score?: number;
    ratio?: number;
    spots: readonly Pick<WatchedSpot, 'region' | 'flagged' | 'inPain'>[];
    /** Resolved ones included. */
    marks: readonly BodyMark[];
}

interface Reasoned<Kind = DayKind> {
    kind: Kind;
    why: string;
}

export interface Plan {
    today: Reasoned;
    days: { date: LocalDate; kind: DayKind }[];
    basis: 'matches' | 'weekdays' | 'nothing';
}

/** By days after the match. */
const AROUND_A_MATCH = new Map<number, Reasoned<Band>>([
    [-3, { kind: 'hard', why: 'A match is 3 days away, so the heaviest day falls here, with time to recover.' }],
    [-2, { kind: 'moderate', why: 'A match is 2 days away, so the load starts to come down.' }],
    [-1, { kind: 'light', why: 'There is a match tomorrow.' }],
    [1, { kind: 'light', why: 'There was a match yesterday.' }],
    [2, { kind: 'rest', why: 'There was a match 2 days ago, and soreness often peaks now.' }],
]);

const weight = (band: Band) => BANDS.indexOf(band);

/** Only a match near the day has a say in it, or next week's would always take away this week's hard day. */
function byMatches(date: LocalDate, matchDates: readonly LocalDate[]): Reasoned | undefined {
    if (matchDates.includes(date))
        return { kind: 'match', why: 'Your club has a match today, so nothing else is planned.' };
    return matchDates
        .flatMap((match) => AROUND_A_MATCH.get(daysBetween(match, date)) ?? [])
        .sort((a, b) => weight(a.kind) - weight(b.kind))[0];
}

function byHabit(band: Band | undefined): Reasoned {
    if (!band) return { kind: 'unplanned', why: 'No match is near, and your workouts show no usual week yet.' };
    return { kind: band, why: `This is usually a ${band} day for you.` };
}

function easedAfterPain(day: Reasoned, date: LocalDate, marks: readonly BodyMark[]): Reasoned {
    const recent = marks
        .filter(({ feel, resolvedAt }) => feel === 'pain' && resolvedAt)
        .filter((pain) => daysBetween(pain.date, lastDayOf(pain)) >= LASTING_PAIN_DAYS)
        .find((pain) => daysBetween(lastDayOf(pain), date) <= EASING_DAYS);
    if (day.kind !== 'hard' || !recent) return day;
    const { name } = REGIONS[recent.region];
    return { kind: 'moderate', why: `Your ${name} was in pain in the last week, so no day is hard yet.` };
}

/** The most that a day can be. Its `why` is a clause. */
function limitOn(date: LocalDate, { today, score, ratio, spots }: PlanInput): Reasoned<Band> | undefined {
    const hurting = spots.find(({ inPain }) => inPain);
    if (hurting) {
        return { kind: date === today ? 'rest' : 'light', why: `Pain in your ${REGIONS[hurting.region].name} is open` };
    }
    if (date !== today) return undefined;

    const slow = spots.find(({ flagged }) => flagged);
    if (slow) return { kind: 'light', why: `Your ${REGIONS[slow.region].name} is slow to recover` };
    if (score !== undefined && score < LOW_SCORE) return { kind: 'light', why: `Your score is under ${LOW_SCORE}` };
    if (isLoadSpike({ ratio }))
        return { kind: 'light', why: 'Your last 7 days were far heavier than your 4-week average' };
    return undefined;
}

function within(day: Reasoned, limit: Reasoned<Band> | undefined): Reasoned {
    if (!limit) return day;
    if (day.kind === 'match') return { ...day, why: `${limit.why}. Tell your physio or coach today.` };
    if (day.kind !== 'unplanned' && weight(day.kind) < weight(limit.kind)) return day;
    const outcome = limit.kind === 'rest' ? 'today is rest and no day is more than light' : 'today is light at most';
    return { kind: limit.kind, why: `${limit.why}, so ${outcome}.` };
}

export function planOf(input: PlanInput): Plan {
    const { today, matchDates, sessions, marks } = input;
    const dates = datesEnding(shiftDate(today, PLAN_DAYS - 1), PLAN_DAYS);
    const nearMatch = dates.some((date) => byMatches(date, matchDates));
    const usual = usualBands(sessions, today, dates);

    function dayOn(date: LocalDate): Reasoned {
        const otherwise: Reasoned = nearMatch
            ? { kind: 'moderate', why: 'No match is close enough to change today.' }
            : byHabit(usual?.[dates.indexOf(date)]);
        const planned = easedAfterPain(byMatches(date, matchDates) ?? otherwise, date, marks);
        return within(planned, limitOn(date, input));
    }

    const withoutMatch = usual ? 'weekdays' : 'nothing';
    return {
        today: dayOn(today),
        days: dates.map((date) => ({ date, kind: dayOn(date).kind })),
        basis: nearMatch ? 'matches' : withoutMatch,
    };
}
