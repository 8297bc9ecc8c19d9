import * as fc from 'fast-check';

import { sum } from '../../utils/numbers';
import { breakdownOf } from '../breakdown';
import { changeSince } from '../changeSince';
import { withMark } from '../marks';
import { BASE_SCORE } from '../readiness';
import { headlineOf, reasonOf } from '../verdict';
import {
    anyDays,
    anyFeel,
    anyMarks,
    anyRegion,
    anySessions,
    assessed,
    DATA_80,
    mark,
    noon,
    SEEDED,
    steadyThen,
    TODAY,
} from './coreBuilders';

const each = (feel, ...regions) => regions.map((region) => mark(region, feel));

test.each([
    ['nothing', [], 80],
    ['loose', each('loose', 'neck', 'head'), 80],
    ['two stiff', each('stiff', 'neck', 'head'), 70],
    ['four stiff', each('stiff', 'neck', 'head', 'leftCalf', 'rightCalf'), 65],
    ['two sore', each('sore', 'neck', 'head'), 70],
    ['stiff and sore', [mark('neck', 'stiff'), mark('head', 'sore')], 65],
    ['pain', [mark('neck', 'pain'), mark('head', 'sore')], 40],
])('on a data score of 80, marking %s', (_, marks, score) => {
    expect(assessed(DATA_80, marks).readiness).toMatchObject({ dataScore: 80, score });
});

test('a row appears for each limit that bites', () => {
    const day = assessed(
        steadyThen({ sleepMinutes: 100, hrvMs: 10, restingHr: 90 }),
        [mark('neck', 'sore')],
        [
            { date: '2026-11-01', minutes: 1, rpe: 1 },
            { date: '2027-01-06', minutes: 90, rpe: 9 },
        ],
    );
    const { limit, feel } = breakdownOf(day, day.readiness, true);
    expect([...limit, ...feel].map(({ name, points }) => [name, points])).toEqual([
        ['limit', 20],
        ['sore', -10],
        ['floor', 10],
    ]);
});

describe('for any data and marks', () => {
    const forAnyScore = (check) =>
        fc.assert(
            fc.property(anyDays, anyMarks, anySessions, (days, marks, sessions) => {
                const day = assessed(days, marks, sessions);
                fc.pre(day.readiness !== undefined);
                check(day, day.readiness);
            }),
            SEEDED,
        );

    test('the score is a whole number from 0 to the data score', () =>
        forAnyScore((_, { score, dataScore }) => {
            expect(Number.isInteger(score)).toBe(true);
            expect(score).toBeGreaterThanOrEqual(0);
            expect(score).toBeLessThanOrEqual(dataScore);
            expect(dataScore).toBeLessThanOrEqual(100);
        }));

    test('pain means at most 40', () =>
        forAnyScore(({ marks }, { score }) => {
            fc.pre(marks.some(({ feel }) => feel === 'pain'));
            expect(score).toBeLessThanOrEqual(40);
        }));

    test('the sheet’s rows add up to the data score, and then to the score', () =>
        forAnyScore((day, readiness) => {
            const { feel, ...data } = breakdownOf(day, readiness, true);
            const total = (rows) => sum(rows.map(({ points }) => points));
            expect(BASE_SCORE + total(Object.values(data).flat())).toBe(readiness.dataScore);
            expect(readiness.dataScore + total(feel)).toBe(readiness.score);
        }));

    test('no words hold NaN or a gap', () =>
        forAnyScore((day, readiness) => {
            const details = Object.values(breakdownOf(day, readiness, true)).flatMap((rows) =>
                rows.map(({ detail }) => detail),
            );
            const words = [
                headlineOf(day, readiness),
                reasonOf(day, readiness),
                changeSince(assessed(DATA_80).readiness, day, readiness, true),
            ];
            for (const text of [...details, ...words]) expect(text).not.toMatch(/NaN|undefined|Infinity|^$/);
        }));

    test('marking an unmarked region never raises the score, and removing that mark restores it', () => {
        fc.assert(
            fc.property(anyDays, anyMarks, anySessions, anyRegion, anyFeel, (days, all, sessions, region, feel) => {
                const scoreWith = (marks) => assessed(days, marks, sessions).readiness?.score;
                const marks = all.filter((other) => other.region !== region);
                const added = mark(region, feel);
                const marked = withMark(marks, added, noon(TODAY));
                expect(scoreWith(marked) ?? -1).toBeLessThanOrEqual(scoreWith(marks) ?? -1);
                expect(scoreWith(marked.filter(({ id }) => id !== added.id))).toBe(scoreWith(marks));
            }),
            SEEDED,
        );
    });
});
