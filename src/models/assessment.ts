/** A day's score with the readings behind it. Worked out on demand and never stored. */
import type { BodyMark } from './body';
import type { Readiness } from './readiness';
import type { LocalDate } from './time';

export const SIGNAL_NAMES = ['sleep', 'hrv', 'restingHr'] as const;
export type SignalName = (typeof SIGNAL_NAMES)[number];

/** The factors that come from body data. */
export type DataFactor = SignalName | 'load';

export interface Signal {
    reading?: number;
    /** The device's own figure, where the player typed another. */
    replaced?: number;
    usual?: number;
    /** How many readings the 28 days before hold. */
    known: number;
    points: number;
}

export type Load = { points: number } & (
    { ratio: number; lacks?: undefined } | { ratio?: undefined; lacks: 'sessions' | 'weeks' | 'volume' }
);

export interface BodyData {
    signals: Record<SignalName, Signal>;
    load: Load;
    steps?: number;
    /** Whether there is enough to make a score. */
    scorable: boolean;
}

export interface Assessment extends BodyData {
    date: LocalDate;
    /** The marks that were open on the day. */
    marks: BodyMark[];
    readiness?: Readiness;
}
