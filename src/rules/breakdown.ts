/** The factor sheet's rows, which add up to the score. */
import type { FactorName } from '../../contract/vocabulary';
import { FACTOR_WORDS } from '../data/factors';
import {
    type Assessment,
    type DataFactor,
    type Load,
    type Signal,
    SIGNAL_NAMES,
    type SignalName,
} from '../models/assessment';
import type { Readiness } from '../models/readiness';
import { capitalise, durationOf, listOf } from '../utils/words';
import { PAIN_CAP, pointsOf } from './readiness';
import { READINGS_FOR_USUAL } from './signals';
import { regionsFeeling } from './verdict';

export interface FactorRow {
    name: FactorName;
    detail: string;
    points: number;
    /** Set where the factor has a history to chart. */
    chart?: DataFactor;
}

const UNITS = { hrv: 'ms', restingHr: 'bpm' };

const LOAD_LACKS = {
    sessions: 'No workouts logged yet',
    weeks: 'Counts after 4 weeks of workouts',
    volume: 'Too little training in 4 weeks to compare',
};

export function readingText(name: SignalName, value: number): string {
    return name === 'sleep' ? durationOf(value) : `${Math.round(value)}\u00a0${UNITS[name]}`;
}

export function signalDetail(name: SignalName, { reading, usual, known, replaced }: Signal, isToday: boolean): string {
    const usualText = usual && `usual ${name === 'sleep' ? durationOf(usual) : Math.round(usual)}`;
    if (reading !== undefined) {
        const learning = `Learning your usual: ${known} of ${READINGS_FOR_USUAL} nights`;
        const typed = replaced ? `, typed over your device’s ${readingText(name, replaced)}` : '';
        return `${readingText(name, reading)}${typed} · ${usualText ?? learning}`;
    }
    if (known === 0 && name !== 'sleep') return `No ${FACTOR_WORDS[name]} from your device`;
    const awaited = name === 'sleep' ? 'Last night is not in yet' : 'Not in yet';
    return [isToday ? awaited : 'No reading that day', usualText].filter(Boolean).join(' · ');
}

export function loadDetail(load: Load): string {
    if (load.ratio === 0) return 'No workouts in the 7 days before';
    if (load.lacks) return LOAD_LACKS[load.lacks];
    // Rounded away from the range that earns points, so that 1.304 does not read as 1.3, nor 1.503 as 1.5.
    const outwards = load.ratio > 1 ? Math.ceil : Math.floor;
    const round = load.points > 0 ? Math.round : outwards;
    return `${round(Number((load.ratio * 100).toFixed(6))) / 100}× your 4-week average`;
}

export function breakdownOf({ signals, load, marks }: Assessment, readiness: Readiness, isToday: boolean) {
    const row = (name: FactorName, detail: string): FactorRow => ({ name, detail, points: pointsOf(readiness, name) });
    const bites = ({ points }: FactorRow) => points !== 0;
    const hurting = regionsFeeling(marks, 'pain');
    const data = [
        ...SIGNAL_NAMES.map((name) => ({ ...row(name, signalDetail(name, signals[name], isToday)), chart: name })),
        { ...row('load', loadDetail(load)), chart: 'load' as const },
    ].sort((a, b) => Math.abs(b.points) - Math.abs(a.points));

    return {
        up: data.filter(({ points }) => points > 0),
        down: data.filter(({ points }) => points < 0),
        level: data.filter(({ points }) => points === 0),
        limit: [row('limit', 'The score stays between 0 and 100')].filter(bites),
        feel: [
            row('stiff', capitalise(listOf(regionsFeeling(marks, 'stiff')))),
            row('sore', capitalise(listOf(regionsFeeling(marks, 'sore')))),
            row('floor', 'The score never goes under 0'),
            row('painCap', `${capitalise(listOf(hurting))} · at most ${PAIN_CAP}`),
        ].filter((each) => bites(each) || (each.name === 'painCap' && hurting.length > 0)),
    };
}
