import * as fc from 'fast-check';

import { shiftDate } from '../../utils/dates';
import { sum } from '../../utils/numbers';
import { loadOf } from '../load';
import { firstChartedDay, weeklyLoadOn } from '../weeks';

const THURSDAY = '2026-11-12';
const on = (date, load) => ({ date, minutes: load / 5, rpe: 5 });
const loadsOf = ({ weeks }) => weeks.map(({ load }) => load);

describe('the bars', () => {
    it('are this week and the 12 before, Monday to Sunday, across a clock change', () => {
        const sessions = [on('2026-10-19', 100), on('2026-10-25', 200), on('2026-10-26', 400)];
        const { weeks } = weeklyLoadOn(sessions, '2026-11-01');
        expect(weeks).toHaveLength(13);
        expect(weeks[0].monday).toBe('2026-08-03');
        expect(weeks.slice(-2)).toEqual([
            { monday: '2026-10-19', load: 300 },
            { monday: '2026-10-26', load: 400 },
        ]);
    });

    it('keep the week around New Year whole', () => {
        expect(weeklyLoadOn([on('2026-12-28', 100), on('2027-01-02', 200)], '2027-01-03').soFar).toBe(300);
    });

    it('are blank before the history began, and zero for rest after that', () => {
        const blank = Array(10).fill(undefined);
        expect(loadsOf(weeklyLoadOn([on('2026-11-01', 300)], THURSDAY))).toEqual([...blank, 300, 0, 0]);
        expect(loadsOf(weeklyLoadOn([on('2020-01-01', 300)], THURSDAY))).toEqual(Array(13).fill(0));
    });
});

describe('the normal', () => {
    it('is built until the first session is 28 days old', () => {
        const after = (days) => weeklyLoadOn([on(shiftDate(THURSDAY, -days), 300)], THURSDAY);
        expect(weeklyLoadOn([], THURSDAY)).toMatchObject({ weeksKnown: 0, normal: undefined });
        expect(after(27)).toMatchObject({ weeksKnown: 3, normal: undefined });
        expect(after(28).normal).toEqual({ load: 0, from: 3 });
    });

    it('is the median of whole weeks, so neither this week nor a part of the first counts', () => {
        const whole = [on('2026-10-20', 900), on('2026-10-27', 3000), on('2026-11-03', 1000)];
        const { normal } = weeklyLoadOn([on('2026-10-14', 50), ...whole, on(THURSDAY, 50)], THURSDAY);
        expect(normal).toEqual({ load: 1000, from: 3 });
    });

    it('looks back 12 weeks and no further', () => {
        const sessions = Array.from({ length: 40 }, (_, week) => on(shiftDate(THURSDAY, -7 * week), 100 + 100 * week));
        expect(weeklyLoadOn(sessions, THURSDAY).normal).toEqual({ load: 750, from: 12 });
    });
});

describe('for any history', () => {
    const between = (min, max) => fc.integer({ min, max });
    const anyEntry = fc.record({ ago: between(0, 120), minutes: between(1, 600), rpe: between(1, 10) });

    function check(test) {
        const property = fc.property(between(0, 800), fc.array(anyEntry, { maxLength: 30 }), (day, entries) => {
            const today = shiftDate(THURSDAY, day);
            const sessions = entries.map(({ ago, ...effort }) => ({ ...effort, date: shiftDate(today, -ago) }));
            test(weeklyLoadOn(sessions, today), sessions, today);
        });
        fc.assert(property, { seed: 1, numRuns: 200 });
    }

    it('each session on the chart counts once, and blanks come only first', () =>
        check((chart, sessions, today) => {
            const loads = loadsOf(chart);
            const known = loads.slice(loads.findIndex((load) => load !== undefined));
            expect(sum(known)).toBe(loadOf(sessions.filter(({ date }) => date >= firstChartedDay(today))));
        }));

    it('a session today raises this week by minutes × effort, and moves nothing else', () =>
        check((before, sessions, today) => {
            const after = weeklyLoadOn([...sessions, { date: today, minutes: 60, rpe: 8 }], today);
            expect(loadsOf(after)).toEqual([...loadsOf(before).slice(0, -1), before.soFar + 480]);
            expect(after.normal).toEqual(before.normal);
        }));

    it('a normal rests on 3 to 12 weeks, and exists only with 4 weeks of history', () =>
        check(({ normal }, sessions, today) => {
            const longEnough = sessions.some(({ date }) => date <= shiftDate(today, -28));
            expect(normal !== undefined).toBe(longEnough);
            expect(normal?.from >= 3 && normal?.from <= 12).toBe(longEnough);
        }));
});
