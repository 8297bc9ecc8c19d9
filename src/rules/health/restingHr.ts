/** Picks one resting heart rate a day. */
import { isValidReading } from '../../data/readings';
import type { ValueSample } from '../../models/health';
import type { HealthDay } from '../../models/healthDay';
import { groupBy, middleOf, wallDate, wallTime } from './samples';

/** A watch revises its figure through the day, so the latest stands and none are averaged. */
function latestByDate(samples: ValueSample[]) {
    // A sample can span its whole day and spill over either midnight, so its middle dates it.
    const dateOfSample = (sample: ValueSample) => wallDate(wallTime(middleOf(sample), sample));
    return new Map(samples.sort((a, b) => a.end - b.end).map((sample) => [dateOfSample(sample), sample.value]));
}

/** Brands measure it differently, so each day takes the most regular source that has a figure. */
export function pickRestingHr(samples: readonly ValueSample[]): HealthDay[] {
    const valid = samples.filter((sample) => isValidReading('restingHr', sample.value));
    const mostRegularLast = [...groupBy(valid, (sample) => sample.source)]
        .map(([source, group]) => ({ source, figures: latestByDate(group) }))
        .sort((a, b) => a.figures.size - b.figures.size || (a.source < b.source ? 1 : -1));
    const chosen = new Map(mostRegularLast.flatMap(({ figures }) => [...figures]));
    return [...chosen].map(([date, value]) => ({ date, restingHr: Math.round(value) }));
}
