import * as fc from 'fast-check';

import { BANDS } from '../../data/bands';
import { planOf } from '../plan';
import { ago, anyRegion, anySessions, mark, noon, SEEDED, TODAY } from './coreBuilders';

const inDays = (...days) => days.map((day) => ago(-day));
const plan = (input) => planOf({ today: TODAY, matchDates: [], sessions: [], spots: [], marks: [], ...input });
const kinds = (input) => plan(input).days.map(({ kind }) => kind);
const week = (input) => kinds(input).join(' ');
const trained = (rpe, ...daysAgo) => daysAgo.map((days) => ({ date: ago(days), minutes: 60, rpe }));
const spot = (more) => ({ region: 'leftCalf', flagged: false, inPain: false, ...more });

describe('counted from a match', () => {
    test.each([
        [[4], 'moderate hard moderate light match light rest'],
        [[0], 'match light rest moderate moderate moderate moderate'],
        [[-2], 'rest moderate moderate moderate moderate moderate moderate'],
        [[9], 'moderate moderate moderate moderate moderate moderate hard'],
        [[3, 10], 'hard moderate light match light rest moderate'],
        [[0, 4], 'match light rest light match light rest'],
        [[1, 2], 'light match match rest rest moderate moderate'],
    ])('matches in %j days give %s', (days, expected) => {
        expect(week({ matchDates: inDays(...days) })).toBe(expected);
    });

    test('a clock change moves no day', () => {
        expect(week({ today: '2027-03-26', matchDates: ['2027-03-29'] })).toBe(week({ matchDates: inDays(3) }));
    });
});

describe('with no match near', () => {
    const sessions = [...trained(8, 7, 14, 21, 28), ...trained(5, 5, 19), ...trained(3, 3, 10, 17), ...trained(9, 1)];

    test('it follows the usual weekdays, and a one-off is no habit', () => {
        expect(week({ sessions })).toBe('hard rest moderate rest light rest rest');
        expect(plan({ sessions }).today.why).toBe('This is usually a hard day for you.');
    });

    test('walks do not water down a hard weekday', () => {
        expect(kinds({ sessions: [...trained(7, 7, 14, 21), ...trained(2, 7, 14, 21, 28)] })[0]).toBe('hard');
    });

    test('a match that touches none of the 7 days leaves the usual rest days alone', () => {
        expect(plan({ sessions, matchDates: inDays(-3, 10) })).toEqual(plan({ sessions }));
    });

    test.each([
        ['no history', []],
        ['under two weeks', trained(7, 1, 3, 8, 13)],
        ['no weekday twice', trained(7, 1, 9, 17)],
        ['nothing in four weeks', trained(7, 35, 42, 49)],
    ])('%s invents nothing', (_, history) => {
        expect(plan({ sessions: history }).basis).toBe('nothing');
        expect(new Set(kinds({ sessions: history }))).toEqual(new Set(['unplanned']));
    });
});

describe('limits', () => {
    const matchDates = inDays(3);

    test.each([
        [{ score: 40, ratio: 1.5, spots: [spot()] }, 'hard', /3 days away/],
        [{ score: 39 }, 'light', /score is under 40/],
        [{ score: 0 }, 'light', /score is under 40/],
        [{ ratio: 1.51 }, 'light', /far heavier/],
        [{ spots: [spot({ flagged: true })] }, 'light', /left calf is slow/],
    ])('%j makes a hard day %s, and changes no other', (body, kind, why) => {
        expect(week({ matchDates, ...body })).toBe(`${kind} moderate light match light rest moderate`);
        expect(plan({ matchDates, ...body }).today.why).toMatch(why);
    });

    test('open pain makes today rest and no day more than light', () => {
        expect(week({ matchDates, spots: [spot({ inPain: true })] })).toBe('rest light light match light rest light');
    });

    test.each([
        [11, 1, 'moderate'],
        [10, 7, 'moderate'],
        [11, 8, 'hard'],
        [3, 1, 'hard'],
    ])('pain from %i days ago until %i days ago leaves a hard day %s', (from, until, kind) => {
        const marks = [mark('leftHamstring', 'pain', from, { resolvedAt: noon(ago(until)) })];
        expect(week({ matchDates, marks })).toBe(`${kind} moderate light match light rest moderate`);
    });

    test('pain on match day is named, with whom to tell', () => {
        expect(plan({ matchDates: inDays(0), spots: [spot({ inPain: true })] }).today).toEqual({
            kind: 'match',
            why: 'Pain in your left calf is open. Tell your physio or coach today.',
        });
    });
});

describe('for any player', () => {
    const anyInput = fc.record({
        matchDates: fc.array(fc.integer({ min: -14, max: 4 }).map(ago), { maxLength: 3 }),
        sessions: anySessions,
        score: fc.option(fc.nat(100), { nil: undefined }),
        ratio: fc.option(
            fc.nat(30).map((tenths) => tenths / 10),
            { nil: undefined },
        ),
        spots: fc.array(fc.record({ region: anyRegion, flagged: fc.boolean(), inPain: fc.boolean() }), {
            maxLength: 2,
        }),
    });
    const always = (check) => fc.assert(fc.property(anyInput, check), SEEDED);

    test('there are 7 days from today, and exactly the match days say Match', () => {
        always((input) => {
            const dates = inDays(0, 1, 2, 3, 4, 5, 6);
            expect(plan(input).days.map(({ date, kind }) => [date, kind === 'match'])).toEqual(
                dates.map((date) => [date, input.matchDates.includes(date)]),
            );
        });
    });

    test('every limit holds', () => {
        always((input) => {
            const [today, ...later] = kinds(input);
            if (input.score < 40 || input.ratio > 1.5 || input.spots.some(({ flagged }) => flagged)) {
                expect(['rest', 'light', 'match']).toContain(today);
            }
            if (input.spots.some(({ inPain }) => inPain)) {
                expect(['rest', 'match']).toContain(today);
                expect(later.join()).not.toMatch(/moderate|hard/);
            }
        });
    });

    test('the state of the body never makes a planned day harder', () => {
        always((input) => {
            const limited = kinds(input);
            kinds({ matchDates: input.matchDates, sessions: input.sessions }).forEach((kind, day) => {
                if (kind !== 'unplanned') expect(BANDS.indexOf(limited[day])).toBeLessThanOrEqual(BANDS.indexOf(kind));
            });
        });
    });

    test('the reason never gives permission', () => {
        always((input) => {
            expect(plan(input).today.why).not.toMatch(/\b(can|may|safe|fit|ready|cleared|fine|train|play)\b/i);
        });
    });
});
