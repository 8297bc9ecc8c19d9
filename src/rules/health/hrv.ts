/** Picks one HRV figure a day without ever mixing sources or metrics, whose scales differ. */
import { isValidReading } from '../../data/readings';
import type { HrvSample } from '../../models/health';
import type { HealthDay } from '../../models/healthDay';
import type { DayRange, HrvDays } from '../../models/healthLog';
import type { LocalDate } from '../../models/time';
import { HOUR_MS, shiftDate } from '../../utils/dates';
import { median } from '../../utils/numbers';
import { datesIn, inRange, REREAD_DAYS } from './ranges';
import { byStart, DAY_MS, groupBy, wallDate, wallTime } from './samples';
import type { Night } from './sleep';

const COMPARED_DAYS = 28;

/** Each source's figure for each date. A source here is one writer and one metric. */
type HrvFigures = Map<string, Map<LocalDate, number>>;

function figuresOfOneSource(samples: HrvSample[], nights: readonly Night[]): Map<LocalDate, number> {
    const beforeNoon = groupBy(samples, (sample) => Math.floor(wallTime(sample.start, sample) / (DAY_MS / 2)));
    const readings = new Map<LocalDate, HrvSample[]>();
    for (const [halfDay, group] of beforeNoon) {
        if (halfDay % 2 === 0) readings.set(wallDate((halfDay / 2) * DAY_MS), group);
    }

    samples.sort(byStart);
    let from = 0;
    for (const night of nights) {
        while ((samples[from]?.end ?? Infinity) < night.start) from++;
        let to = from;
        while ((samples[to]?.start ?? Infinity) <= night.end + HOUR_MS) to++;
        if (to > from) readings.set(night.date, samples.slice(from, to));
    }

    const figures = new Map<LocalDate, number>();
    for (const [date, group] of readings) {
        const middle = median(group.map((sample) => sample.value));
        if (middle !== undefined) figures.set(date, Math.round(middle * 10) / 10);
    }
    return figures;
}

/** The median from falling asleep to an hour after waking or, failing that, of the readings before noon. */
function figuresFrom(samples: readonly HrvSample[], nights: readonly Night[]): HrvFigures {
    const valid = samples.filter((sample) => isValidReading('hrvMs', sample.value));
    const inOrder = [...nights].sort(byStart);
    const figures: HrvFigures = new Map();
    for (const [writer, written] of groupBy(valid, (sample) => sample.source)) {
        for (const [metric, group] of groupBy(written, (sample) => sample.metric)) {
            figures.set(`${metric}:${writer}`, figuresOfOneSource(group, inOrder));
        }
    }
    return figures;
}

/** What earlier reads knew, since one read rarely spans the days that decide between sources. */
interface HrvHistory {
    hrvDays: HrvDays;
    /** The source stored last before the range. It wins a draw, which keeps the player's usual intact. */
    lastSource?: string;
}

/** Each day's figure from the source with the most days in the 28 up to it, and `hrvDays` brought up to date. */
export function pickHrv(samples: readonly HrvSample[], nights: readonly Night[], range: DayRange, history: HrvHistory) {
    const figures = figuresFrom(samples, nights);
    const sources = [...new Set([...Object.keys(history.hrvDays), ...figures.keys()])].sort();
    const tallies = sources
        .map((source) => ({
            source,
            dates: new Set([
                ...(history.hrvDays[source] ?? []).filter((date) => !inRange(date, range)),
                ...[...(figures.get(source)?.keys() ?? [])].filter((date) => inRange(date, range)),
            ]),
        }))
        .sort((a, b) => b.dates.size - a.dates.size);

    const calendar = datesIn({ first: shiftDate(range.first, 1 - COMPARED_DAYS), last: range.last });
    const days: HealthDay[] = [];
    calendar.slice(COMPARED_DAYS - 1).forEach((date, index) => {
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
