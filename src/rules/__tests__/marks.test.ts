import * as fc from 'fast-check';

import { HOUR_MS } from '../../utils/dates';
import { marksOpenOn, marksToAskAbout, openMarks, withMark, withResolved, withUndone } from '../marks';
import { bodyStateOf, recoveringUntil } from '../muscles';
import { ago, anyFeel, mark, noon, SEEDED, TODAY } from './coreBuilders';

const feels = (marks) => marks.map(({ feel }) => feel);
const NOW = noon(TODAY);

test.each([
    ['loose', 0, 1],
    ['stiff', 0, 1],
    ['sore', 3, 4],
])('%s is open after %d days and gone after %d', (feel, open, gone) => {
    expect(openMarks([mark('neck', feel, open)], TODAY)).toHaveLength(1);
    expect(openMarks([mark('neck', feel, gone)], TODAY)).toEqual([]);
});

test('pain never lapses, and sits beside the region’s feel', () => {
    const marks = withMark([mark('neck', 'pain', 900)], mark('neck', 'loose'), NOW);
    expect(feels(openMarks(marks, TODAY))).toEqual(['loose', 'pain']);
});

test('changing today’s feel leaves no trace of the first answer', () => {
    expect(feels(withMark([mark('neck', 'sore')], mark('neck', 'stiff'), NOW))).toEqual(['stiff']);
});

test('loose over an earlier day’s sore resolves it, even after "Still sore"', () => {
    const marks = withMark([mark('neck', 'sore', 1), mark('neck', 'sore')], mark('neck', 'loose'), NOW);
    expect(marks).toMatchObject([{ feel: 'sore', resolvedAt: NOW }, { feel: 'loose' }]);
    expect(openMarks(marks, ago(-1))).toEqual([]);
});

test('"Better now" closes every day of the spot and leaves earlier days as they were', () => {
    const days = [mark('neck', 'pain', 2), mark('neck', 'pain', 1)];
    const marks = withResolved(days, days[1], NOW);
    expect(openMarks(marks, TODAY)).toEqual([]);
    expect([3, 2, 1, 0].map((daysAgo) => marksOpenOn(marks, ago(daysAgo)).length)).toEqual([0, 1, 1, 0]);
});

test('a mark made before a flight west still counts on the repeated day, and can be changed', () => {
    const tomorrow = [mark('neck', 'pain', -1), mark('head', 'stiff', -1)];
    expect(openMarks(tomorrow, TODAY)).toHaveLength(2);
    expect(feels(withMark(tomorrow, mark('head', 'loose'), NOW))).toEqual(['pain', 'loose']);
});

test('after any taps a region has at most one feel and one pain, and Undo takes back the last tap', () => {
    const anyTap = fc.record({
        region: fc.constantFrom('neck', 'head'),
        feel: anyFeel,
        wait: fc.nat(2),
        better: fc.boolean(),
    });
    const byId = (marks) => [...marks].sort((a, b) => a.id.localeCompare(b.id));
    fc.assert(
        fc.property(fc.array(anyTap, { minLength: 1 }), (taps) => {
            let daysAgo = 30;
            let marks = [];
            for (const { region, feel, wait, better } of taps) {
                daysAgo -= wait;
                const after = (better ? withResolved : withMark)(
                    marks,
                    mark(region, feel, daysAgo),
                    noon(ago(daysAgo)),
                );
                expect(byId(withUndone(after, marks, after))).toEqual(byId(marks));
                marks = after;
                const open = openMarks(marks, ago(daysAgo)).filter(
                    (each) => each.region === region && (each.feel === 'pain') === (feel === 'pain'),
                );
                expect(feels(open)).toEqual(better ? [] : [feel]);
            }
        }),
        SEEDED,
    );
});

describe('the body', () => {
    const now = Date.parse(NOW);
    const session = (hoursAgo, rpe) => ({ type: 'cycling', rpe, endedAt: now - hoursAgo * HOUR_MS });

    test('recovers for 48 hours after the latest session of effort 7 or more', () => {
        expect(recoveringUntil([session(1, 6), session(48, 10)], now).size).toBe(0);
        const until = recoveringUntil([session(2, 7), session(47, 9)], now);
        expect(until.get('leftQuad')).toBe(now + 46 * HOUR_MS);
        expect(until.has('leftChest')).toBe(false);
    });

    test('hatches sore and pain, colours only pain, and outlines only today', () => {
        const marks = [mark('leftQuad', 'sore', 1), mark('rightQuad', 'pain'), mark('neck', 'stiff')];
        expect(bodyStateOf(marks, ['leftQuad', 'rightQuad'], TODAY)).toMatchObject({
            leftQuad: { status: 'recovering', hatched: true, outlined: false },
            rightQuad: { status: 'pain', hatched: true, outlined: true },
            neck: { status: 'ready', hatched: false, outlined: true },
            head: { status: 'ready', hatched: false, outlined: false },
        });
    });
});

test('soreness that became pain is asked about once, as pain and first', () => {
    const sore = [mark('leftHamstring', 'sore', 2), mark('neck', 'sore', 1)];
    const pain = (daysAgo) => mark('leftHamstring', 'pain', daysAgo, { severity: 1 });
    const asked = (...open) => marksToAskAbout(open, TODAY).map(({ region, feel }) => `${region} ${feel}`);
    expect(asked(...sore, pain(1))).toEqual(['leftHamstring pain', 'neck sore']);
    expect(asked(pain(0), ...sore)).toEqual(['neck sore']);
    expect(asked(...sore)).toEqual(['leftHamstring sore', 'neck sore']);
});
