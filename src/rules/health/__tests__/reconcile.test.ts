import * as fc from 'fast-check';

import { loadOf } from '../../load';
import { liveSessions } from '../../sessions';
import { reconcileMonth } from '../reconcile';
import { at, manualSession, workout } from './builders';

const range = { first: '2026-10-28', last: '2026-11-10' };

/** What is stored after each of a read's writes. */
function stepsOf(stored, workouts) {
    let rows = stored;
    return ['2026-10', '2026-11', '2026-10', '2026-11'].map((month) => {
        const here = rows.filter(({ date }) => date.startsWith(month));
        const others = rows.filter((row) => !here.includes(row));
        rows = [...others, ...reconcileMonth(month, here, rows, { workouts, range })];
        return rows;
    });
}
const read = (stored, ...workouts) => stepsOf(stored, workouts).at(-1);
const decided = (sample, decision) => read([], sample).map((session) => ({ ...session, ...decision }));

const walk = workout('walk', '10 07:00', '10 07:20', { type: 'walking', rpe: 2 });
const match = workout('match', '10 18:00', '10 19:00');
const resaved = workout('resaved', '10 18:02', '10 19:00');
const RATED = { rpe: 9, rpeFrom: 'player' };
const EDITED = { ...RATED, type: 'rugby', minutes: 45, edited: true };

it("takes the store's effort, or else estimates one from the type", () => {
    expect(read([], walk, { ...match, activeMinutes: 52.4 })).toMatchObject([
        { id: 'walk', date: '2026-11-10', minutes: 20, rpe: 2, rpeFrom: 'store', source: 'health' },
        { id: 'match', minutes: 52, rpe: 7, rpeFrom: 'estimate', endedAt: at('10 19:00') },
    ]);
});

it("lets a late rating replace an estimate, but never the player's", () => {
    expect(read(read([], match), { ...match, rpe: 4.6 })).toMatchObject([{ rpe: 5, rpeFrom: 'store' }]);
    expect(read(decided(match, RATED), { ...match, rpe: 5 })).toMatchObject([RATED]);
});

it('drops a workout deleted from the store, and leaves the one added by hand', () => {
    const rows = read([...read([], { ...match, rpe: 8 }), manualSession()], walk);
    expect(rows).toEqual([expect.objectContaining({ id: 'walk' }), manualSession()]);
    expect(loadOf(rows)).toBe(220);
});

it('drops nothing when the store shows no workouts, or only later ones', () => {
    expect(read(read([], match))).toEqual(read([], match));
    expect(read(read([], walk), match)).toEqual(read([], walk, match));
});

it('leaves alone what lies outside the days being read', () => {
    const old = { ...read([], match)[0], date: '2026-10-20', startedAt: at('10-20 18:00'), endedAt: at('10-20 19:00') };
    expect(read([old], workout('older', '10-10 18:00', '10-10 19:00'))).toEqual([old]);
});

it("carries the player's effort to a workout saved again under a new id", () => {
    const rows = read(decided(match, RATED), resaved);
    expect(rows).toMatchObject([{ id: 'resaved', ...RATED }]);
    expect(loadOf(rows)).toBe(522);
});

it.each([[EDITED], [{ deleted: true }]])('remembers %j while the workout is briefly missing', (decision) => {
    const rows = read(read(decided(match, decision), walk), walk, resaved);
    expect(rows).toMatchObject([{ id: 'walk' }, { id: 'resaved', ...decision }]);
});

it('does not ask again whether it is separate', () => {
    expect(read(decided(match, { separate: true }), resaved)).toMatchObject([{ separate: true }]);
});

it('follows a workout that keeps its id but moves to another day', () => {
    const rows = read(decided(match, RATED), workout('match', '08 10:00', '08 11:00'));
    expect(rows).toMatchObject([{ date: '2026-11-08', ...RATED }]);
});

it('applies a rating or a deletion to both halves of a workout that the store splits', () => {
    const halves = [workout('one', '10 18:00', '10 18:28'), workout('two', '10 18:32', '10 19:00')];
    expect(read(decided(match, RATED), ...halves)).toMatchObject([RATED, RATED]);
    expect(liveSessions(read(decided(match, { deleted: true }), ...halves))).toEqual([]);
});

describe('across the end of a month', () => {
    const october = workout('october', '10-31 23:58', '11-01 01:00');
    const november = workout('november', '11-01 00:01', '11-01 01:00');

    it.each([
        [october, november, '2026-11-01'],
        [november, october, '2026-10-31'],
    ])('counts once, with its edits, wherever the move stops', (before, after, date) => {
        for (const rows of stepsOf(decided(before, EDITED), [after])) {
            expect(liveSessions(rows)).toMatchObject([EDITED]);
            expect(read(rows, after)).toMatchObject([{ ...EDITED, date }]);
        }
    });

    it('stays deleted', () => {
        for (const rows of stepsOf(decided(october, { deleted: true }), [november])) {
            expect(liveSessions(rows)).toEqual([]);
        }
    });
});

it('for any two reads, keeps ids unique and manual sessions whole, and settles', () => {
    const anyWorkout = fc
        .tuple(fc.constantFrom(...'abcdefgh'), fc.nat(400), fc.integer({ min: 10, max: 120 }))
        .map(([id, from, length]) => {
            const start = at('10-31 21:00') + from * 60_000;
            return { ...match, id, start, end: start + length * 60_000 };
        });
    const anyRead = fc.array(anyWorkout, { maxLength: 5 });
    const anyDecision = fc.constantFrom({}, RATED, EDITED, { deleted: true });
    const withoutIds = (rows) => liveSessions(rows).map(({ id, moves, ...rest }) => rest);

    const property = fc.property(anyRead, anyRead, anyDecision, (first, second, decision) => {
        const stored = [...read([], ...first).map((row) => ({ ...row, ...decision })), manualSession()];
        const rows = read(stored, ...second);
        expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
        expect(rows).toContainEqual(manualSession());
        expect(withoutIds(read(rows, ...second))).toEqual(withoutIds(rows));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
});
