/** Translates HealthKit's samples into the app's own. */
import type { CategorySampleTyped, WorkoutSampleTyped } from '@kingstinct/react-native-healthkit';

import type { Sample, SleepSample, SleepStage, ValueSample, WorkoutSample } from '../../models/health';
import type { SessionType } from '../../models/session';
import { offsetInZone } from '../../utils/timeZones';

type SleepRecord = CategorySampleTyped<'HKCategoryTypeIdentifierSleepAnalysis'>;
type AnyRecord = Pick<SleepRecord, 'startDate' | 'endDate' | 'sourceRevision'> & { metadata: { HKTimeZone?: string } };

/** By HKCategoryValueSleepAnalysis. Health Connect gives 1 and 2 the opposite meanings. */
const STAGES: Record<number, SleepStage> = { 0: 'inBed', 1: 'asleep', 2: 'awake', 3: 'light', 4: 'deep', 5: 'rem' };

/** By HKWorkoutActivityType. */
const TYPES: Record<number, SessionType> = {
    1: 'rugby', // American football
    3: 'rugby', // Australian football
    6: 'basketball',
    11: 'intervals', // cross training
    13: 'cycling',
    20: 'strength', // functional
    24: 'walking', // hiking
    25: 'hockey',
    29: 'yoga', // mind and body
    33: 'yoga', // preparation and recovery
    35: 'rowing',
    36: 'rugby',
    37: 'running',
    41: 'football',
    46: 'swimming',
    48: 'tennis',
    49: 'running', // track and field
    50: 'strength',
    52: 'walking',
    57: 'yoga',
    59: 'strength', // core
    62: 'yoga', // flexibility
    63: 'intervals',
    66: 'yoga', // Pilates
    80: 'yoga', // cooldown
};

function sampleOf({ startDate, endDate, sourceRevision, metadata }: AnyRecord): Sample {
    const end = endDate.getTime();
    return {
        source: sourceRevision.source.bundleIdentifier,
        start: startDate.getTime(),
        end,
        offsetMinutes: metadata.HKTimeZone ? offsetInZone(metadata.HKTimeZone, end) : undefined,
    };
}

export function sleepOf(record: SleepRecord): SleepSample[] {
    const stage = STAGES[record.value];
    return stage ? [{ ...sampleOf(record), stage }] : [];
}

export function quantityOf(record: AnyRecord & { quantity: number }): ValueSample {
    return { ...sampleOf(record), value: record.quantity };
}

export function workoutOf(record: WorkoutSampleTyped): WorkoutSample {
    return {
        ...sampleOf(record),
        id: record.uuid,
        type: TYPES[record.workoutActivityType] ?? 'other',
        // The library always gives the duration in seconds.
        activeMinutes: record.duration.quantity / 60,
    };
}
