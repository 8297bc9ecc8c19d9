/** The rules of the monthly review. */
import * as fc from 'fast-check';

import { FACTOR_NAMES, FEELS } from '../../../contract/vocabulary';
import { sharedDay } from '../../__tests__/harness';
import { hasEnded } from '../months';
import { recurringThemes } from '../themes';

const on = (days, more) => days.map((day) => sharedDay(`2024-03-${String(day).padStart(2, '0')}`, more));
const felt = (region, feel) => ({ marks: [{ region, feel }] });
const scored = (name, delta) => ({ factors: [{ name, delta }] });
const textsOf = (...days) => recurringThemes(days.flat()).map((theme) => theme.text);

test.each([
    ['no days', []],
    ['two sore days', on([1, 20], felt('leftCalf', 'sore'))],
    ['one tap on Sore, left to lapse', on([28, 29, 30, 31], felt('leftCalf', 'sore'))],
    ['feeling loose', on([1, 8, 15, 22], felt('neck', 'loose'))],
    ['ordinary dips in sleep', on([1, 8, 15, 22], scored('sleep', -9))],
    ['good nights', on([1, 8, 15, 22], scored('sleep', 20))],
])('%s gives no theme', (_, days) => {
    expect(recurringThemes(days)).toEqual([]);
});

test.each([
    [felt('leftCalf', 'sore'), 'Your left calf was sore'],
    [felt('lowerBack', 'stiff'), 'Your lower back was stiff'],
    [felt('rightKnee', 'pain'), 'Your right knee had open pain'],
    [scored('sleep', -10), 'Your sleep was well short of your usual'],
    [scored('load', -20), 'Your weekly load was well above your 4-week average'],
    [scored('hrv', -16), 'Your HRV was well below your usual'],
    [scored('restingHr', -8), 'Your resting heart rate was well above your usual'],
])('%j on three days over five is a theme', (more, text) => {
    expect(textsOf(on([27, 29, 31], more))).toEqual([`${text} on 3 days.`]);
});

test('stiff and sore days of one region count together', () => {
    expect(textsOf(on([1, 9], felt('neck', 'stiff')), on([20], felt('neck', 'sore')))).toEqual([
        'Your neck was stiff or sore on 3 days.',
    ]);
});

test('keeps three: pain, then a flagged spot, then the most frequent', () => {
    const flags = [{ region: 'leftHamstring', kind: 'slowRecovery' }];
    const themes = recurringThemes([
        ...on([1, 2, 3, 4, 5], scored('load', -20)),
        ...on([6, 7, 8, 9, 10, 11], scored('sleep', -15)),
        ...on([12, 14, 16, 18], { ...felt('leftHamstring', 'sore'), flags }),
        ...on([20, 22, 24], felt('rightKnee', 'pain')),
    ]);

    expect(themes).toEqual([
        { text: 'Your right knee had open pain on 3 days.', tip: expect.stringContaining('Show it to a physio') },
        { text: 'Your left hamstring was sore on 4 days.', tip: expect.stringContaining('Show it to a physio') },
        { text: 'Your sleep was well short of your usual on 6 days.', tip: expect.stringContaining('wind-down') },
    ]);
});

test.each(['head', 'leftChest', 'abdomen'])('a sore %s is for a doctor', (region) => {
    expect(recurringThemes(on([1, 8, 15], felt(region, 'sore')))[0].tip).toContain('doctor');
});

test('any month gives at most three distinct themes, in any order of days, and clears no one', () => {
    const region = fc.constantFrom('head', 'neck', 'leftCalf', 'rightKnee', 'leftGroin');
    const day = fc.record({
        factors: fc.array(
            fc.record({ name: fc.constantFrom(...FACTOR_NAMES), delta: fc.integer({ min: -20, max: 20 }) }),
        ),
        marks: fc.array(fc.record({ region, feel: fc.constantFrom(...FEELS) }), { maxLength: 2 }),
        flags: fc.array(fc.record({ region, kind: fc.constant('slowRecovery') }), { maxLength: 1 }),
    });
    const check = (contents) => {
        const days = contents.flatMap((more, index) => on([index + 1], more));
        const themes = recurringThemes(days);

        expect(themes.length).toBeLessThanOrEqual(3);
        expect(new Set(themes.map((theme) => theme.text)).size).toBe(themes.length);
        expect(recurringThemes([...days].reverse())).toEqual(themes);
        for (const { text, tip } of themes) {
            expect(Number(text.match(/on (\d+) days/)[1])).toBeLessThanOrEqual(days.length);
            expect(`${text} ${tip}`).not.toMatch(/\b(clear|cleared|safe|fit|fine|ready|train|play|you can|you may)\b/i);
        }
    };
    fc.assert(fc.property(fc.array(day, { maxLength: 31, size: 'max' }), check), { seed: 1, numRuns: 150 });
});

test.each([
    ['2024-03', '2024-03-31T09:59:59Z', false],
    ['2024-03', '2024-04-01T00:00:00+14:00', true],
    ['2024-03', '2024-04-01T07:00:00+13:00', true],
    ['2024-12', '2025-01-01T00:00:00-11:00', true],
    ['2024-04', '2024-04-01T00:00:00Z', false],
])('whether %s has ended at %s: %s', (month, now, ended) => {
    expect(hasEnded(month, new Date(now))).toBe(ended);
});
