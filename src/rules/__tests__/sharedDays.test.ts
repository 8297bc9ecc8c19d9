import * as fc from 'fast-check';

import { clubRoutes } from '../../../contract/club';
import { REGION_IDS } from '../../../contract/regions';
import { FEELS } from '../../../contract/vocabulary';
import { datesEnding } from '../../utils/dates';
import { firstDayDue, sharedDaysOf } from '../sharedDays';

const TODAY = '2026-11-10';
const history = ({ days = [], sessions = [], marks = [], scores = [] }) => ({
    days,
    sessions,
    scores,
    body: { marks, past: {} },
});

test('a day holds the score, points, marks, flags and the load of its 7 days, and nothing else', () => {
    const days = datesEnding(TODAY, 5).map((date) => ({ date, sleepMinutes: date === TODAY ? 400 : 480 }));
    const sessions = ['2026-11-03', '2026-11-04', TODAY].map((date) => ({ date, minutes: 60, rpe: 8 }));
    const marks = [
        { id: 'a', date: TODAY, region: 'leftKnee', feel: 'pain', severity: 7, painType: 'dull', note: 'Private' },
    ];
    expect(sharedDaysOf(history({ days, sessions, marks }), TODAY, TODAY)).toEqual([
        {
            date: TODAY,
            score: 40,
            factors: [{ name: 'sleep', delta: -10 }],
            marks: [{ region: 'leftKnee', feel: 'pain', severity: 7 }],
            flags: [{ region: 'leftKnee', kind: 'showPhysio' }],
            weeklyLoad: 960,
        },
    ]);
});

test('an earlier day keeps the flags that it had then', () => {
    const sore = { region: 'leftCalf', feel: 'sore', resolvedAt: `${TODAY}T08:00:00Z` };
    const marks = datesEnding('2026-11-09', 5).map((date) => ({ ...sore, id: date, date }));
    const days = sharedDaysOf(history({ marks }), '2026-11-08', TODAY);
    expect(days.map(({ flags }) => flags)).toEqual([[], [{ region: 'leftCalf', kind: 'slowRecovery' }], []]);
});

test('a stored score stands once its day is more than a week old', () => {
    const days = datesEnding(TODAY, 9).map((date) => ({ date, sleepMinutes: 480 }));
    const scores = ['2026-11-03', '2026-11-04'].map((date) => ({ date, score: 61, factors: [] }));
    const shared = sharedDaysOf(history({ days, scores }), '2026-11-02', TODAY);
    expect(shared.slice(0, 3).map(({ score }) => score)).toEqual([50, 61, 50]);
});

test.each([
    [undefined, '2026-11-04'],
    [TODAY, '2026-11-04'],
    ['2026-10-01', '2026-10-01'],
    ['2025-10-01', '2026-08-12'],
])('owing days from %s starts the upload at %s', (dueFrom, first) => {
    expect(firstDayDue({ since: '2025-01-01', dueFrom }, TODAY)).toBe(first);
});

test('any marks give days that the contract accepts, with no note and none before consent', () => {
    const date = fc.constantFrom(...datesEnding(TODAY, 12));
    const mark = fc.record({
        id: fc.uuid(),
        date,
        region: fc.constantFrom(...REGION_IDS),
        feel: fc.constantFrom(...FEELS),
        note: fc.constant('Private'),
    });
    const holds = fc.property(fc.array(mark, { maxLength: 40 }), date, date, (marks, since, dueFrom) => {
        const days = sharedDaysOf(history({ marks }), firstDayDue({ since, dueFrom }, TODAY), TODAY);
        for (const day of days) expect(clubRoutes.shareDays.body.safeParse({ days: [day] }).error).toBeUndefined();
        expect(JSON.stringify(days)).not.toContain('Private');
        expect(days.filter((day) => day.date < since)).toEqual([]);
    });
    fc.assert(holds, { seed: 1, numRuns: 60 });
});
