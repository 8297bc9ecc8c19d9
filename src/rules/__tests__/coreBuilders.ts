import * as fc from 'fast-check';

import { REGION_IDS } from '../../../contract/regions';
import { FEELS } from '../../../contract/vocabulary';
import { shiftDate } from '../../utils/dates';
import { assess } from '../assessment';
import { bodyDataOn } from '../readiness';

export const TODAY = '2027-01-07';
export const SEEDED = { seed: 20270107, numRuns: 300 };

export const ago = (days) => shiftDate(TODAY, -days);
export const noon = (date) => `${date}T12:00:00Z`;

let made = 0;
export const mark = (region, feel, daysAgo = 0, more = {}) => ({
    id: `m${made++}`,
    date: ago(daysAgo),
    region,
    feel,
    ...more,
});
export const effort = (daysAgo, load) => ({ date: ago(daysAgo), minutes: load, rpe: 1 });

/** `history` ends yesterday. */
export const daysWith = (field, history, reading) => [
    ...history.map((value, index) => ({ date: ago(history.length - index), [field]: value })),
    { date: TODAY, [field]: reading },
];

/** Four steady weeks of 450 minutes, HRV 60 and 50 bpm, then `today`. */
export const steadyThen = (today) => [
    ...Array.from({ length: 28 }, (_, index) => ({
        date: ago(28 - index),
        sleepMinutes: 450,
        hrvMs: 60,
        restingHr: 50,
    })),
    { date: TODAY, ...today },
];

export const DATA_80 = steadyThen({ sleepMinutes: 600, hrvMs: 60, restingHr: 46 });

export const assessed = (days, marks = [], sessions = []) =>
    assess({ date: TODAY, ...bodyDataOn(days, sessions, TODAY) }, marks, TODAY);

const anyReading = (least, most) =>
    fc.oneof(
        { weight: 6, arbitrary: fc.integer({ min: least, max: most }) },
        { weight: 1, arbitrary: fc.double() },
        { weight: 2, arbitrary: fc.constant(undefined) },
    );

export const anyDays = fc
    .array(
        fc.record({ sleepMinutes: anyReading(1, 1080), restingHr: anyReading(25, 130), hrvMs: anyReading(3, 400) }),
        { maxLength: 35, size: 'max' },
    )
    .map((days) => days.map((day, index) => ({ ...day, date: ago(days.length - 1 - index) })));

export const anySessions = fc.array(
    fc.record({
        date: fc.nat(40).map(ago),
        minutes: fc.integer({ min: 1, max: 600 }),
        rpe: fc.integer({ min: 1, max: 10 }),
    }),
    { maxLength: 20 },
);

export const anyRegion = fc.constantFrom(...REGION_IDS);
export const anyFeel = fc.constantFrom(...FEELS);
export const anyMarks = fc.array(fc.tuple(anyRegion, anyFeel, fc.nat(5)).map((parts) => mark(...parts)));
