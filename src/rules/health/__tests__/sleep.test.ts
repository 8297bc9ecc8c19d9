import * as fc from 'fast-check';

import { nightsFrom } from '../sleep';
import { at, sleep } from './builders';

const minutesByDate = (samples) =>
    Object.fromEntries(nightsFrom(samples).map((each) => [each.date, each.sleepMinutes]));
const tenth = (minutes) => ({ '2026-11-10': minutes });
const phone = { source: 'phone' };

it('takes the longer of two sources that saw one night', () => {
    const samples = [sleep('09 23:10', '10 06:20', 'asleep', { source: 'ring' }), sleep('09 23:00', '10 06:30')];
    expect(minutesByDate(samples)).toEqual(tenth(450));
});

it('counts once what one source wrote both as a whole and as stages', () => {
    const stages = [sleep('09 23:00', '10 02:00', 'light'), sleep('10 02:00', '10 06:00', 'deep')];
    expect(minutesByDate([sleep('09 23:00', '10 06:00'), ...stages, ...stages])).toEqual(tenth(420));
});

it('counts neither time in bed nor time awake', () => {
    const samples = [
        sleep('09 22:30', '10 07:00', 'inBed', phone),
        sleep('09 23:00', '10 03:00', 'light'),
        sleep('10 03:00', '10 03:20', 'awake'),
        sleep('10 03:20', '10 06:30', 'rem'),
    ];
    expect(minutesByDate(samples)).toEqual(tenth(430));
});

it("takes out awake time that lies over sleep, but not another source's", () => {
    const awake = [sleep('10 03:00', '10 03:30', 'awake'), sleep('10 04:00', '10 05:00', 'awake', phone)];
    expect(minutesByDate([sleep('09 23:00', '10 07:00'), ...awake])).toEqual(tenth(450));
});

it('gives no figure, rather than zero, for a phone that only knows time in bed', () => {
    const samples = [sleep('09 23:00', '10 02:00', 'inBed', phone), sleep('10 02:30', '10 07:00', 'inBed', phone)];
    expect(nightsFrom(samples)).toEqual([]);
});

it('dates by waking, so two sleeps begun on one date stay apart', () => {
    const samples = [sleep('09 00:40', '09 07:10'), sleep('09 23:20', '10 06:50')];
    expect(minutesByDate(samples)).toEqual({ '2026-11-09': 390, '2026-11-10': 450 });
});

it('leaves a nap out of the night and its wake time', () => {
    const nights = nightsFrom([sleep('09 23:30', '10 06:30'), sleep('10 14:00', '10 14:40')]);
    expect(nights).toMatchObject([{ sleepMinutes: 420, wakeTime: '06:30' }]);
});

it('needs 90 minutes to call a sleep a night', () => {
    expect(minutesByDate([sleep('10 14:00', '10 15:29')])).toEqual({});
    expect(minutesByDate([sleep('10 14:00', '10 15:30')])).toEqual(tenth(90));
});

it.each([
    ['02:45', 420],
    ['03:30', 375],
    ['03:31', 194],
])('joins a night broken from 01:30 to %s only within two hours, without the gap', (resumed, minutes) => {
    expect(minutesByDate([sleep('09 22:30', '10 01:30'), sleep(`10 ${resumed}`, '10 06:45')])).toEqual(tenth(minutes));
});

it('counts only the sleeping stages of a session that has them', () => {
    const samples = [
        sleep('09 23:00', '10 07:00', 'session'),
        sleep('09 23:00', '09 23:20', 'awakeInBed'),
        sleep('09 23:20', '10 03:00', 'light'),
        sleep('10 03:00', '10 03:10', 'outOfBed'),
        sleep('10 03:10', '10 06:45', 'deep'),
        sleep('10 06:45', '10 07:00', 'awake'),
    ];
    expect(nightsFrom(samples)).toMatchObject([{ sleepMinutes: 435, wakeTime: '06:45' }]);
});

it('counts a session without stages whole, even where it touches one with stages', () => {
    const staged = [sleep('09 23:00', '10 03:00', 'session'), sleep('09 23:30', '10 03:00', 'light')];
    expect(minutesByDate([...staged, sleep('10 02:55', '10 06:00', 'session')])).toEqual(tenth(390));
});

it('passes over an impossible night in favour of a believable one', () => {
    const stuck = sleep('09 08:00', '10 07:00', 'asleep', { source: 'ring' });
    expect(minutesByDate([stuck, sleep('09 23:00', '10 06:00')])).toEqual(tenth(420));
});

it('dates a night by the clock where it was slept', () => {
    const tokyo = sleep('09 14:00', '09 22:00', 'asleep', { offsetMinutes: 540 });
    expect(nightsFrom([tokyo])).toMatchObject([{ date: '2026-11-10', wakeTime: '07:00' }]);
});

it('counts the real hours when the clocks change', () => {
    const nights = nightsFrom([sleep('03-28 23:00', '03-29 06:00'), sleep('10-24 22:00', '10-25 07:00')]);
    expect(nights).toMatchObject([
        { sleepMinutes: 420, wakeTime: '07:00' },
        { sleepMinutes: 540, wakeTime: '07:00' },
    ]);
});

describe('for any samples in one day', () => {
    const anySample = fc
        .record({
            source: fc.constantFrom('watch', 'ring'),
            stage: fc.constantFrom('asleep', 'light', 'deep', 'rem', 'awake', 'outOfBed', 'inBed'),
            from: fc.integer({ min: 0, max: 800 }),
            length: fc.integer({ min: -5, max: 240 }),
        })
        .map((each) => {
            const start = at('10 00:00') + each.from * 60_000;
            return { ...each, start, end: start + each.length * 60_000 };
        });
    const check = (test) =>
        fc.assert(fc.property(fc.array(anySample, { maxLength: 12 }), test), { seed: 1, numRuns: 200 });

    function longestByCounting(samples) {
        let [longest, run, lastAsleep] = [0, 0, -Infinity];
        for (let minute = 0; minute < 1440; minute++) {
            const stages = samples.filter(({ from, length }) => minute >= from && minute < from + length);
            const has = (...names) => stages.some(({ stage }) => names.includes(stage));
            if (!has('asleep', 'light', 'deep', 'rem') || has('awake', 'outOfBed')) continue;
            run = minute - lastAsleep > 121 ? 1 : run + 1;
            [longest, lastAsleep] = [Math.max(longest, run), minute];
        }
        return longest;
    }

    it('agrees with counting minute by minute', () =>
        check((samples) => {
            const bySource = ['watch', 'ring'].map((name) => samples.filter(({ source }) => source === name));
            const longest = Math.max(...bySource.map(longestByCounting));
            expect(minutesByDate(samples)).toEqual(longest >= 90 ? tenth(longest) : {});
        }));

    it('ignores order and repeats', () =>
        check((samples) => {
            expect(nightsFrom([...samples, ...samples].reverse())).toEqual(nightsFrom(samples));
        }));
});
