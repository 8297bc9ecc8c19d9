/** The score: body data sets it, and feel can only hold it or lower it. */
import type { Feel } from '../../contract/vocabulary';
import { type BodyData, SIGNAL_NAMES } from '../models/assessment';
import type { BodyMark } from '../models/body';
import type { HealthDay } from '../models/healthDay';
import type { Factor, Readiness } from '../models/readiness';
import type { LocalDate } from '../models/time';
import { inDaysBefore, shiftDate } from '../utils/dates';
import { clamp, sum } from '../utils/numbers';
import { CHRONIC_DAYS, type Effort, loadOn } from './load';
import { signalOn } from './signals';

export const BASE_SCORE = 50;
export const PAIN_CAP = 40;
const STIFF_POINTS = 5;
const MOST_STIFF_POINTS = 15;
const SORE_POINTS = 10;

export function bodyDataOn(days: readonly HealthDay[], sessions: readonly Effort[], date: LocalDate): BodyData {
    const signals = {
        sleep: signalOn('sleep', days, date),
        hrv: signalOn('hrv', days, date),
        restingHr: signalOn('restingHr', days, date),
    };
    return {
        signals,
        load: loadOn(sessions, date),
        steps: days.find((day) => day.date === date)?.steps,
        scorable:
            Object.values(signals).some(({ reading }) => reading !== undefined) ||
            inDaysBefore(sessions, shiftDate(date, 1), CHRONIC_DAYS + 1).length > 0,
    };
}

/** `marks` are those open on the day. Marks alone never make a score. */
export function readinessOf(data: BodyData, marks: readonly BodyMark[], date: LocalDate): Readiness | undefined {
    if (!data.scorable) return undefined;

    const dataFactors: Factor[] = [
        ...SIGNAL_NAMES.map((name) => ({ name, delta: data.signals[name].points })),
        { name: 'load', delta: data.load.points },
    ];
    const unlimited = BASE_SCORE + sum(dataFactors.map(({ delta }) => delta));
    const dataScore = clamp(unlimited, 0, 100);

    const regions = (feel: Feel) => marks.filter((mark) => mark.feel === feel).length;
    const stiff = Math.min(MOST_STIFF_POINTS, STIFF_POINTS * regions('stiff'));
    const sore = regions('sore') > 0 ? SORE_POINTS : 0;
    const penalised = dataScore - stiff - sore;
    const floored = Math.max(0, penalised);
    const feelCap = Math.min(stiff + sore > 0 ? floored : 100, regions('pain') > 0 ? PAIN_CAP : 100);
    const score = Math.min(dataScore, feelCap);

    const factors: Factor[] = [
        ...dataFactors,
        { name: 'limit', delta: dataScore - unlimited },
        { name: 'stiff', delta: -stiff },
        { name: 'sore', delta: -sore },
        { name: 'floor', delta: floored - penalised },
        { name: 'painCap', delta: score - floored },
    ];
    return { date, score, dataScore, feelCap, factors: factors.filter(({ delta }) => delta !== 0) };
}

export function pointsOf({ factors }: Readiness, name: Factor['name']): number {
    return factors.find((factor) => factor.name === name)?.delta ?? 0;
}
