/** Picks one HRV figure a day without ever mixing sources or metrics, whose scales differ. */
import { isValidReading } from '../../data/readings';
import { HRV_METRICS, type HrvSample } from '../../models/health';
import type { HealthDay } from '../../models/healthDay';
import type { DayRange, HrvDays } from '../../models/healthLog';
import type { LocalDate } from '../../models/time';
import { HOUR_MS, shiftDate } from '../../utils/dates';
import { median } from '../../utils/numbers';
import { datesIn, inRange, REREAD_DAYS } from './ranges';
import { byStart, groupBy, wallTime } from './samples';
import type { Night } from './sleep';

const COMPARED_DAYS = 28;
const WIDEST_OFFSET_MS = 18 * HOUR_MS;

/** Each source's figure for each date. A source here is one writer and one metric. */
type HrvFigures = Map<string, Map<LocalDate, number>>;

/** The valid readings of each source, oldest first. */
function bySource(samples: readonly HrvSample[]): [string, HrvSample[]][] {
    return HRV_METRICS.flatMap((metric) => {
        const valid = samples.filter((sample) => sample.metric === metric && isValidReading('hrvMs', sample.value));
        return [...groupBy(valid, (sample) => sample.source)].map(([writer, group]): [string, HrvSample[]] => [
            `${metric}:${writer}`,
            group.sort(byStart),
        ]);
    });
}

function countBefore(sorted: readonly HrvSample[], instant: number): number {
    let [low, high] = [0, sorted.length];
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if ((sorted[middle]?.start ?? Infinity) < instant) low = middle + 1;
        else high = middle;
    }
    return low;
}

function takenBetween(sorted: readonly HrvSample[], first: number, last: number): HrvSample[] {
    return sorted.slice(countBefore(sorted, first), countBefore(sorted, last + 1));
}

function beforeNoon(sorted: readonly HrvSample[], date: LocalDate): HrvSample[] {
    const midnight = Date.parse(`${date}T00:00:00Z`);
    const noon = midnight + 12 * HOUR_MS;
    return takenBetween(sorted, midnight - WIDEST_OFFSET_MS, noon + WIDEST_OFFSET_MS).filter((sample) => {
        const wall = wallTime(sample.start, sample);
        return wall >= midnight && wall < noon;
    });
}

/** The median from falling asleep to an hour after waking or, failing that, of the readings before noon. */
function figuresFrom(samples: readonly HrvSample[], nights: readonly Night[], dates: readonly LocalDate[]): HrvFigures {
    const nightOn = new Map(nights.map((night) => [night.date, night]));

    // For someone who sleeps by day, the hours before noon are a shift, and waking HRV would read as a collapse.
    const sleepsByDay = (date: LocalDate) =>
        ((nightOn.get(date) ?? nightOn.get(shiftDate(date, -1)))?.wakeTime ?? '') >= '12:00';

    function figuresOf(sorted: readonly HrvSample[]) {
        const figures = new Map<LocalDate, number>();
        for (const date of dates) {
            const night = nightOn.get(date);
            const overnight = night ? takenBetween(sorted, night.start, night.end + HOUR_MS) : [];
            const middle = median(
                (overnight.length > 0 || sleepsByDay(date) ? overnight : beforeNoon(sorted, date)).map(
                    ({ value }) => value,
                ),
            );
            if (middle !== undefined) figures.set(date, Math.round(middle * 10) / 10);
        }
        return figures;
    }

    return new Map(bySource(samples).map(([source, sorted]) => [source, figuresOf(sorted)]));
}

/** What earlier reads knew, since one read rarely spans the days that decide between sources. */
interface HrvHistory {
    hrvDays: HrvDays;
    /** The source stored last before the range. It wins a draw, which keeps the player's usual intact. */
    lastSource?: string;
}

/** Each day's figure from the source with the most days in the 28 up to it, and `hrvDays` brought up to date. */
export function pickHrv(samples: readonly HrvSample[], nights: readonly Night[], range: DayRange, history: HrvHistory) {
    const calendar = datesIn({ first: shiftDate(range.first, 1 - COMPARED_DAYS), last: range.last });
    const wanted = calendar.slice(COMPARED_DAYS - 1);
    const figures = figuresFrom(samples, nights, wanted);
    const sources = [...new Set([...Object.keys(history.hrvDays), ...figures.keys()])].sort();
    const tallies = sources
        .map((source) => ({
            source,
            dates: new Set([
                ...(history.hrvDays[source] ?? []).filter((date) => !inRange(date, range)),
                ...(figures.get(source)?.keys() ?? []),
            ]),
        }))
        .sort((a, b) => b.dates.size - a.dates.size);

    const days: HealthDay[] = [];
    wanted.forEach((date, index) => {
        const compared = calendar.slice(index, index + COMPARED_DAYS);
        const holder = days[days.length - 1]?.hrvSource ?? history.lastSource;
        const [winner] = tallies
            .filter(({ dates }) => dates.has(date))
            .map(({ source, dates }) => ({ source, count: compared.filter((each) => dates.has(each)).length }))
            .sort((a, b) => b.count - a.count || Number(b.source === holder) - Number(a.source === holder));
        if (winner) days.push({ date, hrvMs: figures.get(winner.source)?.get(date), hrvSource: winner.source });
    });

    const hrvDays: HrvDays = Object.fromEntries(tallies.map(({ source, dates }) => [source, [...dates].sort()]));
    return { days, hrvDays };
}

/** Drops the days that no later read will compare. */
export function recentHrvDays(hrvDays: HrvDays, today: LocalDate): HrvDays {
    const oldest = shiftDate(today, -(REREAD_DAYS + COMPARED_DAYS));
    return Object.fromEntries(
        Object.entries(hrvDays)
            .map(([source, dates]) => [source, dates.filter((date) => date >= oldest)] as const)
            .filter(([, dates]) => dates.length > 0),
    );
}
