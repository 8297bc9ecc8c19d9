/** The app's own interface to the phone's health store, and the raw samples that come through it. */
import type { SessionType } from './session';
import type { LocalDate } from './time';

export const HEALTH_KINDS = ['sleep', 'restingHr', 'hrv', 'steps', 'workouts'] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

/** Epoch milliseconds. */
export interface Span {
    start: number;
    end: number;
}

export interface Sample extends Span {
    /** The app or device that wrote it. */
    source: string;
    /** Minutes ahead of UTC where it was recorded. Without it, the phone's own zone is assumed. */
    offsetMinutes?: number;
}

/** `session` is the span that holds a sleep's stages, if it has any. */
export const SLEEP_STAGES = [
    'session',
    'inBed',
    'asleep',
    'light',
    'deep',
    'rem',
    'awake',
    'awakeInBed',
    'outOfBed',
] as const;
export type SleepStage = (typeof SLEEP_STAGES)[number];

export interface SleepSample extends Sample {
    stage: SleepStage;
}

/** Beats per minute for resting heart rate, and milliseconds for HRV. */
export interface ValueSample extends Sample {
    value: number;
}

export const HRV_METRICS = ['sdnn', 'rmssd'] as const;

export interface HrvSample extends ValueSample {
    metric: (typeof HRV_METRICS)[number];
}

/** The store's own total, which counts a step once even if phone and watch both saw it. */
export interface StepTotal {
    date: LocalDate;
    steps: number;
}

export interface WorkoutSample extends Sample {
    id: string;
    type: SessionType;
    /** Its length without pauses, where the store knows it. */
    activeMinutes?: number;
    rpe?: number;
}

export interface HealthSamples {
    sleep: SleepSample[];
    restingHr: ValueSample[];
    hrv: HrvSample[];
    steps: StepTotal[];
    workouts: WorkoutSample[];
}

export interface HealthReader {
    /** What the player knows the store as. */
    storeName: string;
    /** One sentence on where access is changed once `openSettings` has opened the store. */
    accessHint: string;
    /** A readable kind hides nothing from this many past days. Unset for a store that can hide any of it. */
    sureDays?: number;
    /** Shows the system's prompt. It resolves whatever the player answers. */
    requestAccess(): Promise<void>;
    /** The kinds worth reading now. Never prompts. Apple hides refusals, so there a refused kind reads as empty. */
    readableKinds(): Promise<readonly HealthKind[]>;
    /** Everything of one kind in the span, or a rejection: never a part. */
    read<Kind extends HealthKind>(kind: Kind, span: Span): Promise<HealthSamples[Kind]>;
    /** Opens the place to change access, or to install or update the store. */
    openSettings(): Promise<void>;
}

/** One way of reading for each kind. */
export type KindReaders = { [Kind in HealthKind]: (span: Span) => Promise<HealthSamples[Kind]> };

/** `missing` is a phone that cannot have the store. `outdated` is one where it needs installing or updating. */
export type HealthProblem = 'missing' | 'outdated' | 'locked' | 'rateLimited';

/** A reader's failure whose cause is known. */
export class HealthError extends Error {
    readonly problem: HealthProblem;

    constructor(problem: HealthProblem, options?: ErrorOptions) {
        super(`Health store: ${problem}`, options);
        this.problem = problem;
    }
}

/** How the last read went. `refused` is a refusal that the store revealed, and `empty` may be one that it hid. */
export type HealthStatus =
    'unknown' | 'notConnected' | 'ok' | 'partial' | 'empty' | 'refused' | 'failed' | 'notSaved' | HealthProblem;

export interface HealthReport {
    status: HealthStatus;
    /** The kinds that the store says are not allowed. */
    refused: readonly HealthKind[];
    /** The kinds for which the last read found anything. */
    found: readonly HealthKind[];
    /** Why what was read could not be saved, in the player's words. */
    saveError?: string;
}
