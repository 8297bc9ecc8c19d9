import * as fc from 'fast-check';

import { retireOldMarks, watchedSpots } from '../episodes';
import { marksOpenOn, withMark, withResolved } from '../marks';
import { ago, anyFeel, mark, noon, SEEDED, TODAY } from './coreBuilders';

const sore = (...daysAgo) => daysAgo.map((days) => mark('leftHamstring', 'sore', days));
const healed = (...daysAgo) => sore(...daysAgo).map((each) => ({ ...each, resolvedAt: noon(ago(daysAgo.at(-1) - 1)) }));
const spotOf = (...marks) => watchedSpots({ marks: marks.flat(), past: {} }, TODAY)[0];
const NORM_OF_TWO = [...healed(200, 199), ...healed(150, 149)];

test('with a norm of 2 days, the fourth sore day is flagged and the third is not', () => {
    expect(spotOf(NORM_OF_TWO, sore(2, 1, 0))).toMatchObject({ daysSore: 3, flagged: false });
    expect(spotOf(NORM_OF_TWO, sore(3, 2, 1, 0))).toMatchObject({
        daysSore: 4,
        norm: { days: 2, learned: true },
        flagged: true,
        showPhysio: false,
    });
});

test('the norm is 3 days until two episodes have been resolved, and lapsed ones do not count', () => {
    const earlier = [...healed(60), ...sore(40), ...sore(30)];
    expect(spotOf(earlier, sore(3, 0))).toMatchObject({ norm: { days: 3, learned: false }, flagged: false });
    expect(spotOf(earlier, sore(4, 2, 0)).flagged).toBe(true);
});

test('an episode runs to its last confirmed day, so a forgotten tap raises no flag', () => {
    expect(spotOf(NORM_OF_TWO, sore(3))).toMatchObject({ daysSore: 1, flagged: false });
    expect(spotOf(sore(4, 0))).toMatchObject({ daysSore: 1, since: TODAY });
});

test('pain days and sore days make one episode', () => {
    const pain = mark('leftHamstring', 'pain', 9, { resolvedAt: noon(TODAY) });
    expect(spotOf(pain, sore(0))).toMatchObject({ daysSore: 10, inPain: false });
});

test('pain that is never confirmed still grows older', () => {
    expect(spotOf(mark('neck', 'pain', 24))).toMatchObject({ daysSore: 1, daysOpen: 25, flagged: false });
});

describe('worth showing a physio', () => {
    test('after a second flag in one episode', () => {
        expect(spotOf(NORM_OF_TWO, sore(5, 3, 0)).showPhysio).toBe(false);
        expect(spotOf(NORM_OF_TWO, sore(6, 3, 0)).showPhysio).toBe(true);
    });

    test('after flags in two episodes within 90 days, while the region is open', () => {
        expect(spotOf(NORM_OF_TWO, sore(93, 90), sore(3, 0)).showPhysio).toBe(true);
        expect(spotOf(NORM_OF_TWO, sore(94, 91), sore(3, 0)).showPhysio).toBe(false);
        expect(spotOf(NORM_OF_TWO, sore(33, 30), healed(4, 1))).toBeUndefined();
    });

    test('with pain of 7 or more', () => {
        expect(spotOf(mark('neck', 'pain', 0, { severity: 6 })).showPhysio).toBe(false);
        expect(spotOf(mark('neck', 'pain', 0, { severity: 7 })).showPhysio).toBe(true);
    });
});

test('archiving day by day loses no mark, and changes no flag, norm or recent day', () => {
    const anyTap = fc.record({ feel: anyFeel, wait: fc.nat(6), better: fc.boolean() });
    fc.assert(
        fc.property(fc.array(anyTap, { maxLength: 40, size: 'max' }), (taps) => {
            let daysAgo = 300;
            let whole = { marks: [], past: {} };
            let tidy = whole;
            let archived = 0;
            for (const { feel, wait, better } of taps) {
                const today = ago((daysAgo -= wait));
                const { kept, retired } = retireOldMarks(tidy, ago(daysAgo + 6));
                const tapped = mark('neck', feel, daysAgo);
                const tap = (body) => ({
                    ...body,
                    marks: (better ? withResolved : withMark)(body.marks, tapped, noon(today)),
                });
                [whole, tidy] = [tap(whole), tap(kept)];
                archived += retired.length;

                expect(tidy.marks.length + archived).toBe(whole.marks.length);
                expect(watchedSpots(tidy, today)).toEqual(watchedSpots(whole, today));
                expect(marksOpenOn(tidy.marks, ago(daysAgo + 6))).toEqual(marksOpenOn(whole.marks, ago(daysAgo + 6)));
            }
        }),
        { ...SEEDED, numRuns: 60 },
    );
});
