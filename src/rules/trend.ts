/** A factor's recent days, for its chart. */
import type { DataFactor } from '../models/assessment';
import type { HealthDay } from '../models/healthDay';
import type { LocalDate } from '../models/time';
import { datesEnding } from '../utils/dates';
import { type Effort, loadOf } from './load';
import { recentReadings } from './signals';

export interface TrendPoint {
    date: LocalDate;
    value?: number;
}

/** The `count` days that end on `last`, oldest first. A day without a reading or a session has no value. */
export function trendOf(
    factor: DataFactor,
    history: { days: readonly HealthDay[]; sessions: readonly Effort[] },
    last: LocalDate,
    count: number,
): TrendPoint[] {
    const dates = datesEnding(last, count);
    if (factor === 'load') {
        return dates.map((date) => ({
            date,
            value: loadOf(history.sessions.filter((session) => session.date === date)) || undefined,
        }));
    }
    const readings = recentReadings(factor, history.days, last);
    return dates.map((date) => ({ date, value: readings.find((reading) => reading.date === date)?.value }));
}
