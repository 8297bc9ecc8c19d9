/** Puts a day's body data and marks together. */
import type { Assessment, BodyData } from '../models/assessment';
import type { BodyMark } from '../models/body';
import type { HealthDay } from '../models/healthDay';
import type { LocalDate } from '../models/time';
import { datesEnding, shiftDate } from '../utils/dates';
import type { Effort } from './load';
import { marksOpenOn, openMarks } from './marks';
import { bodyDataOn, readinessOf } from './readiness';

/** Health data arrives late, so this many days are worked out afresh. Older scores are left alone. */
const RESCORED_DAYS = 7;

export const firstRescoredDay = (today: LocalDate) => shiftDate(today, 1 - RESCORED_DAYS);

type DatedData = BodyData & { date: LocalDate };

/** The week that ends today, oldest first. It is apart from `assess` so that a mark does not redo it. */
export function weekOfData(days: readonly HealthDay[], sessions: readonly Effort[], today: LocalDate): DatedData[] {
    return datesEnding(today, RESCORED_DAYS).map((date) => ({ date, ...bodyDataOn(days, sessions, date) }));
}

export function assess(data: DatedData, allMarks: readonly BodyMark[], today: LocalDate): Assessment {
    const marks = data.date === today ? openMarks(allMarks, today) : marksOpenOn(allMarks, data.date);
    return { ...data, marks, readiness: readinessOf(data, marks, data.date) };
}
