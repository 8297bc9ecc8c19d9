/** Translates Health Connect's records into the app's own. Absent values arrive as null, whatever the types say. */
import type { RecordResult } from 'react-native-health-connect';

import type { HrvSample, Sample, SleepSample, SleepStage, Span, ValueSample, WorkoutSample } from '../../models/health';
import type { SessionType } from '../../models/session';
import { lengthOf } from '../../rules/health/samples';
import { MINUTE_MS } from '../../utils/dates';
import { sum } from '../../utils/numbers';

type Exercise = RecordResult<'ExerciseSession'>;
type Interval = Pick<Exercise, 'startTime' | 'endTime'>;

/** The library sends a sleep's offsets, though its type leaves them out. */
export type SleepRecord = RecordResult<'SleepSession'> & Pick<Exercise, 'endZoneOffset'>;

/** By SleepSessionRecord's stage types, of which 0 is "unknown". HealthKit gives 1 and 2 the opposite meanings. */
const STAGES: Record<number, SleepStage> = {
    1: 'awake',
    2: 'asleep',
    3: 'outOfBed',
    4: 'light',
    5: 'deep',
    6: 'rem',
    7: 'awakeInBed',
};

/** By ExerciseSessionRecord's exercise types. */
const TYPES: Record<number, SessionType> = {
    5: 'basketball',
    8: 'cycling',
    9: 'cycling', // stationary
    10: 'intervals', // boot camp
    13: 'strength', // calisthenics
    28: 'rugby', // American football
    29: 'rugby', // Australian football
    33: 'yoga', // guided breathing
    36: 'intervals',
    37: 'walking', // hiking
    38: 'hockey', // ice
    48: 'yoga', // Pilates
    52: 'hockey', // roller
    53: 'rowing',
    54: 'rowing', // machine
    55: 'rugby',
    56: 'running',
    57: 'running', // treadmill
    64: 'football',
    70: 'strength',
    71: 'yoga', // stretching
    73: 'swimming', // open water
    74: 'swimming',
    76: 'tennis',
    79: 'walking',
    81: 'strength', // weightlifting
    83: 'yoga',
};

/** Rest between sets is part of a workout, and has a segment type of its own. */
const PAUSE_SEGMENT = 39;

const spanOf = ({ startTime, endTime }: Interval): Span => ({ start: Date.parse(startTime), end: Date.parse(endTime) });

function originOf(metadata: Exercise['metadata'], offset: Exercise['endZoneOffset']): Omit<Sample, keyof Span> {
    return { source: metadata?.dataOrigin ?? '', offsetMinutes: offset ? offset.totalSeconds / 60 : undefined };
}

function instantOf(record: Pick<RecordResult<'RestingHeartRate'>, 'time' | 'metadata' | 'zoneOffset'>): Sample {
    const time = Date.parse(record.time);
    return { ...originOf(record.metadata, record.zoneOffset), start: time, end: time };
}

export function sleepOf(record: SleepRecord): SleepSample[] {
    const origin = originOf(record.metadata, record.endZoneOffset);
    const stages = (record.stages ?? []).flatMap((part) => {
        const stage = STAGES[part.stage];
        return stage ? [{ ...origin, ...spanOf(part), stage }] : [];
    });
    return [{ ...origin, ...spanOf(record), stage: 'session' }, ...stages];
}

export function restingHrOf(record: RecordResult<'RestingHeartRate'>): ValueSample {
    return { ...instantOf(record), value: record.beatsPerMinute };
}

export function hrvOf(record: RecordResult<'HeartRateVariabilityRmssd'>): HrvSample {
    return { ...instantOf(record), value: record.heartRateVariabilityMillis, metric: 'rmssd' };
}

/** Health Connect holds no effort rating that this library can read. */
export function workoutOf(record: Exercise): WorkoutSample {
    const origin = originOf(record.metadata, record.startZoneOffset);
    const span = spanOf(record);
    const pauses = (record.segments ?? []).filter((segment) => segment.segmentType === PAUSE_SEGMENT);
    return {
        ...origin,
        ...span,
        id: record.metadata?.id || `${origin.source}:${span.start}`,
        type: TYPES[record.exerciseType] ?? 'other',
        activeMinutes: (lengthOf(span) - sum(pauses.map(spanOf).map(lengthOf))) / MINUTE_MS,
    };
}
