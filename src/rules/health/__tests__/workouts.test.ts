import * as fc from 'fast-check';

import { findLookAlike, findUnrated } from '../questions';
import { distinctWorkouts, isSameWorkout } from '../workouts';
import { at, manualSession, workout } from './builders';

const keptIds = (...samples) => distinctWorkouts(samples).map(({ id }) => id);

describe('duplicate workouts', () => {
    it('keeps one of a run that two apps saw, and the session straight after it', () => {
        const run = workout('run', '10 18:00', '10 19:00', { rpe: 8 });
        const copy = workout('copy', '10 18:01', '10 18:59', { source: 'app' });
        expect(keptIds(copy, run, workout('gym', '10 19:00', '10 19:20', { rpe: 5 }))).toEqual(['run', 'gym']);
    });

    it('prefers the rated copy, then the longer', () => {
        const long = workout('long', '10 18:00', '10 19:30');
        expect(keptIds(long, workout('rated', '10 18:10', '10 19:00', { rpe: 7 }))).toEqual(['rated']);
        expect(keptIds(workout('zero', '10 18:10', '10 19:00', { rpe: 0 }), long)).toEqual(['long']);
    });

    it('draws the line at half of the shorter', () => {
        const first = workout('first', '10 18:00', '10 19:00');
        expect(keptIds(first, workout('second', '10 18:40', '10 19:20'))).toEqual(['first']);
        expect(keptIds(first, workout('second', '10 18:41', '10 19:21'))).toEqual(['first', 'second']);
    });

    it('drops one that was stopped as soon as it began', () => {
        expect(keptIds(workout('blip', '10 18:00', '10 18:00'), workout('odd', '10 19:00', '10 18:00'))).toEqual([]);
    });

    it('leaves no two alike and none unaccounted for, in any order', () => {
        const anyWorkout = fc.tuple(fc.nat(300), fc.integer({ min: 1, max: 120 }), fc.constantFrom(undefined, 6));
        const property = fc.property(fc.array(anyWorkout), (drawn) => {
            const samples = drawn.map(([from, length, rpe], index) => {
                return { id: `w${index}`, start: from * 60_000, end: (from + length) * 60_000, rpe };
            });
            const kept = distinctWorkouts(samples);
            const alike = (sample) => kept.filter((other) => isSameWorkout(sample, other)).length;
            expect(kept.every((each) => alike(each) === 1)).toBe(true);
            expect(samples.every((each) => alike(each) >= 1)).toBe(true);
            expect(distinctWorkouts([...samples].reverse())).toEqual(kept);
        });
        fc.assert(property, { seed: 1 });
    });
});

const today = '2026-11-10';
const imported = (rest) =>
    manualSession({ id: 'read', source: 'health', type: 'football', minutes: 88, rpeFrom: 'estimate', ...rest });

describe('a look-alike of a session added by hand', () => {
    const match = manualSession({ type: 'football', minutes: 90 });

    it.each([{}, { minutes: 45 }, { type: 'other', minutes: 60 }, { type: 'running' }])('is found in %j', (rest) => {
        expect(findLookAlike([match, imported(rest)], today)).toEqual({ imported: imported(rest), manual: match });
    });

    it.each([
        { date: '2026-11-09' },
        { minutes: 15 },
        { type: 'cycling', minutes: 50 },
        { type: 'walking' },
        { separate: true },
    ])('is not found in %j', (rest) => {
        expect(findLookAlike([match, imported(rest)], today)).toBeUndefined();
    });

    it('is paired with the closer of two', () => {
        const warmUp = manualSession({ id: 'warm-up', type: 'football', minutes: 40 });
        expect(findLookAlike([warmUp, match, imported()], today).manual).toBe(match);
    });
});

describe('the workout to confirm', () => {
    const earlier = imported({ id: 'earlier', date: '2026-11-08', endedAt: at('08 19:00') });

    it('is the latest import, if its effort is an estimate', () => {
        expect(findUnrated([imported(), earlier, manualSession()], today).id).toBe('read');
    });

    it('is the session before a walk', () => {
        expect(findUnrated([imported({ type: 'walking' }), earlier], today).id).toBe('earlier');
    });

    it('is not an older one once the latest is rated, nor one from over a week ago', () => {
        expect(findUnrated([earlier, imported({ rpeFrom: 'player' })], today)).toBeUndefined();
        expect(findUnrated([earlier], '2026-11-15')).toBeUndefined();
    });
});
