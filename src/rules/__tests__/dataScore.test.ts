import { loadOn } from '../load';
import { signalOn, withTyped } from '../signals';
import { ago, assessed, daysWith, effort, mark, steadyThen, TODAY } from './coreBuilders';

const times = (count, value) => Array(count).fill(value);

describe('a signal', () => {
    test.each([
        ['sleep', 'sleepMinutes', times(3, 450), 525, 10],
        ['sleep', 'sleepMinutes', times(28, 450), 100, -20],
        ['sleep', 'sleepMinutes', times(28, 480), 500, 3],
        ['sleep', 'sleepMinutes', times(28, 480), 460, -3],
        ['hrv', 'hrvMs', times(6, 60), 66, 5],
        ['hrv', 'hrvMs', times(7, 60), 66, 10],
        ['hrv', 'hrvMs', [40, 45, 50, 60, 72, 80, 90], 66, 2],
        ['restingHr', 'restingHr', times(6, 50), 54, -5],
        ['restingHr', 'restingHr', times(7, 50), 51, -3],
        ['restingHr', 'restingHr', [40, 45, 45, 50, 55, 55, 60], 47, 2],
    ])('%s (%s) after %j scores %d as %d', (name, field, history, reading, points) => {
        expect(signalOn(name, daysWith(field, history, reading), TODAY).points).toBe(points);
    });

    test('has no usual until the 28 days before today hold three readings', () => {
        const days = [29, 28, 1, 0].map((daysAgo) => ({ date: ago(daysAgo), sleepMinutes: daysAgo ? 450 : 300 }));
        expect(signalOn('sleep', days, TODAY)).toEqual({ reading: 300, usual: undefined, known: 2, points: 0 });
    });

    test.each([0, 24, 131, NaN])('treats a resting heart rate of %d as missing', (reading) => {
        const signal = signalOn('restingHr', daysWith('restingHr', [50, reading, 50, 50], reading), TODAY);
        expect(signal).toEqual({ reading: undefined, usual: 50, known: 3, points: 0 });
    });

    test('compares HRV only with its own source, and typed values are a source', () => {
        const days = daysWith('hrvMs', times(10, 50), 50).map((day) => ({ ...day, hrvSource: 'watch' }));
        days[10].typed = { hrvMs: 90 };
        expect(signalOn('hrv', days.map(withTyped), TODAY)).toMatchObject({ reading: 90, known: 0, points: 0 });
    });

    test('takes what was typed over what was read, field by field', () => {
        const day = { date: TODAY, sleepMinutes: 200, restingHr: 50, hrvMs: 60, hrvSource: 'watch' };
        expect(withTyped({ ...day, typed: { sleepMinutes: 420 } })).toEqual({
            ...day,
            sleepMinutes: 420,
            replaced: day,
        });
    });
});

describe('training load', () => {
    test.each([
        [199, 0],
        [200, 5],
        [325, 5],
        [326, 0],
        [375, 0],
        [376, -20],
    ])('a week of %d in four weeks of 1000 gives %d', (week, points) => {
        expect(loadOn([effort(28, 1000 - week), effort(7, week)], TODAY)).toEqual({ ratio: week / 250, points });
    });

    test('a session counts from the next day', () => {
        const before = [effort(28, 900), effort(2, 100)];
        expect(loadOn([...before, effort(0, 200)], TODAY)).toEqual(loadOn(before, TODAY));
    });

    test('has no ratio on a young or light history', () => {
        expect(loadOn([], TODAY).lacks).toBe('sessions');
        expect(loadOn([effort(27, 500), effort(1, 500)], TODAY)).toEqual({ points: 0, lacks: 'weeks' });
        expect(loadOn([effort(90, 500), effort(1, 399)], TODAY)).toEqual({ points: 0, lacks: 'volume' });
    });
});

describe('a score exists', () => {
    test('with a reading today, or a session today or in the 28 days before', () => {
        expect(assessed([{ date: TODAY, restingHr: 50 }]).readiness.score).toBe(50);
        expect(assessed([], [], [effort(0, 60)]).readiness.score).toBe(50);
        expect(assessed([], [], [effort(28, 60)]).readiness.score).toBe(50);
    });

    test('never from yesterday’s readings, steps, an old session or marks', () => {
        expect(
            assessed(steadyThen({ steps: 9000 }), [mark('neck', 'pain')], [effort(29, 60)]).readiness,
        ).toBeUndefined();
    });
});
