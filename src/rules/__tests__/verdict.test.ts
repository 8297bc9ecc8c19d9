import { breakdownOf, loadDetail } from '../breakdown';
import { changeSince } from '../changeSince';
import { disagreementOf, headlineOf, reasonOf, scoreTone } from '../verdict';
import { assessed, DATA_80, daysWith, effort, mark, steadyThen } from './coreBuilders';

const plain = (text) => text.replaceAll('\u00a0', ' ');
const change = (before, day) => plain(changeSince(before.readiness, day, day.readiness, true));

test.each([
    [65, 'Above your usual', 'accent'],
    [64, 'Usual for you', 'accent'],
    [45, 'Usual for you', 'accent'],
    [44, 'Below your usual', 'amber'],
    [30, 'Below your usual', 'amber'],
    [29, 'Well below your usual', 'amber'],
])('%d reads "%s"', (score, words, tone) => {
    const day = assessed(DATA_80);
    expect(headlineOf(day, { ...day.readiness, score })).toBe(words);
    expect(scoreTone({ ...day.readiness, score })).toBe(tone);
});

test.each([
    [
        assessed(DATA_80, [mark('leftCalf', 'sore')]),
        'Above your usual',
        'Sleep and resting heart rate push it up. A sore left calf takes 10 off.',
    ],
    [assessed(steadyThen({ sleepMinutes: 450 })), 'Usual for you', 'Your readings match your usual.'],
    [
        assessed(steadyThen({ sleepMinutes: 300, hrvMs: 63 })),
        'Below your usual',
        'Sleep pulls it down; HRV pushes it up.',
    ],
    [
        assessed(steadyThen({ sleepMinutes: 300 }), [mark('neck', 'pain')]),
        'Below your usual',
        'Sleep pulls it down. You also have pain in your neck.',
    ],
    [
        assessed(daysWith('sleepMinutes', [400, 400], 400)),
        'Early estimate',
        'Learning your usual: 2 of 3 nights. Last night counts from tomorrow.',
    ],
    [
        assessed([], [mark('neck', 'pain')], [effort(1, 60)]),
        'Held down by pain',
        'Last night is not in yet. Pain in your neck caps it at 40.',
    ],
])('headline and reason %#', (day, headline, reason) => {
    expect([headlineOf(day, day.readiness), reasonOf(day, day.readiness)]).toEqual([headline, reason]);
});

test('a factor that gives no points says why', () => {
    const day = assessed([{ date: '2027-01-05', restingHr: 50 }, ...daysWith('sleepMinutes', [400], 450)]);
    expect(breakdownOf(day, day.readiness, true).level.map(({ detail }) => plain(detail))).toEqual([
        '7 h 30 · Learning your usual: 1 of 3 nights',
        'No HRV from your device',
        'Not in yet',
        'No workouts logged yet',
    ]);
});

test('a week off is said in words, not as a ratio of 0', () => {
    const day = assessed([], [], [effort(30, 450), effort(20, 450)]);
    expect(breakdownOf(day, day.readiness, true).level.at(-1).detail).toBe('No workouts in the 7 days before');
});

test.each([
    [0.797, 0, '0.79'],
    [1.003, 5, '1'],
    [1.304, 0, '1.31'],
    [1.503, -20, '1.51'],
    [2.2, -20, '2.2'],
])('a ratio of %d, worth %d, reads as %s and names what it is set against', (ratio, points, shown) => {
    expect(loadDetail({ ratio, points })).toBe(`${shown}× your 4-week average`);
});

test('the change since yesterday names each factor that moved', () => {
    const yesterday = assessed(steadyThen({ sleepMinutes: 525 }));
    const today = assessed(DATA_80, [mark('neck', 'sore')]);
    expect(change(yesterday, today)).toBe(
        'Up 10 on yesterday. Gained 10 on sleep, 10 on resting heart rate. Lost 10 on soreness.',
    );
    expect(change(today, today)).toBe('Same as yesterday.');
    expect(change({}, today)).toBe('No score yesterday to compare with.');
});

test('a missing reading, or a pain cap with less to take off, does not pass for getting better', () => {
    const pain = [mark('leftHamstring', 'pain')];
    const yesterday = assessed(steadyThen({ sleepMinutes: 525, restingHr: 54 }), pain);
    expect(change(yesterday, assessed(steadyThen({ sleepMinutes: 300 }), pain))).toBe(
        'Down 10 on yesterday. Lost 30 on sleep. Gained 10 on resting heart rate (not in yet), 10 on pain cap (still hurting).',
    );
});

test('pain is named, but not as a cap, once soreness has brought the score that low', () => {
    const day = assessed(steadyThen({ sleepMinutes: 450 }), [mark('leftCalf', 'sore'), mark('neck', 'pain')]);
    expect(reasonOf(day, day.readiness)).toContain('A sore left calf takes 10 off. You also have pain in your neck.');
    expect(breakdownOf(day, day.readiness, true).feel.at(-1)).toMatchObject({ detail: 'Neck · at most 40', points: 0 });
});

describe('feel and data disagree', () => {
    test('when the data score, not the final one, is 70 or more with a sore or painful spot', () => {
        expect(disagreementOf(assessed(steadyThen({ sleepMinutes: 600 }), [mark('neck', 'sore')]))).toBe(
            'Data is good, but your neck is sore.',
        );
        expect(disagreementOf(assessed(DATA_80, [mark('neck', 'pain')]))).toBe('Data is good, but your neck hurts.');
        expect(disagreementOf(assessed(steadyThen({ sleepMinutes: 592 }), [mark('neck', 'sore')]))).toBeUndefined();
        expect(disagreementOf(assessed(DATA_80, [mark('neck', 'stiff')]))).toBeUndefined();
    });

    test('when sleep is under 80% of usual and nothing negative is marked', () => {
        const after = (sleepMinutes, feel) =>
            disagreementOf(assessed(steadyThen({ sleepMinutes }), [mark('neck', feel)]));
        expect(after(359, 'loose')).toBe('Short sleep, but nothing marked stiff or sore.');
        expect(after(360, 'loose')).toBeUndefined();
        expect(after(359, 'stiff')).toBeUndefined();
    });
});
