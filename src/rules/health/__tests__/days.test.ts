import * as fc from 'fast-check';

import { datesEnding } from '../../../utils/dates';
import { daysFrom, patchMonth } from '../days';
import { hrv, restingHr, sleep } from './builders';

const date = '2026-11-10';
const range = { first: '2026-11-04', last: date };
const night = [sleep('09 23:00', '10 07:00')];

function after(samples, stored = [], hrvDays = {}) {
    return patchMonth('2026-11', stored, daysFrom(samples, range, { days: stored, hrvDays }).patches);
}
const today = (...read) => after(...read).find((day) => day.date === date);

describe('HRV', () => {
    it("is the night's median, whatever a spot reading says later", () => {
        const readings = [hrv('10 01:00', 58), hrv('10 03:00', 60), hrv('10 05:00', 62), hrv('10 19:15', 20)];
        expect(today({ sleep: night, hrv: readings }).hrvMs).toBe(60);
    });

    it('runs from falling asleep, before midnight, to an hour after waking', () => {
        const inside = [hrv('09 23:00', 40), hrv('10 08:00', 51.13)];
        const outside = [hrv('09 22:59', 200), hrv('10 08:01', 200)];
        expect(after({ sleep: night, hrv: [...inside, ...outside] })).toMatchObject([{ date, hrvMs: 45.6 }]);
    });

    it.each([[night], [[]]])('falls back on readings before noon', (nights) => {
        expect(today({ sleep: nights, hrv: [hrv('10 11:59', 44), hrv('10 12:00', 90)] }).hrvMs).toBe(44);
    });

    it('knows noon by the clock where the reading was taken', () => {
        expect(today({ hrv: [hrv('09 22:00', 44, { offsetMinutes: 540 })] }).hrvMs).toBe(44);
    });

    it('waits for the sleep of someone who sleeps by day, rather than use readings from their shift', () => {
        const shift = { sleep: [sleep('09 07:00', '09 14:00')], hrv: [hrv('10 02:00', 25), hrv('10 11:00', 60)] };
        expect(today(shift)).toBeUndefined();
        expect(today({ ...shift, sleep: [...shift.sleep, sleep('10 07:00', '10 14:00')] }).hrvMs).toBe(60);
    });

    const strap = hrv('10 07:00', 90, { source: 'strap' });
    const mixed = { sleep: night, hrv: [hrv('10 03:00', 50), strap, hrv('10 03:00', 70, { metric: 'rmssd' })] };

    it('never pools sources or metrics, and takes the pair with the most days', () => {
        const hrvDays = { 'sdnn:watch': datesEnding('2026-11-03', 20), 'sdnn:strap': datesEnding('2026-11-03', 19) };
        expect(today(mixed, [], hrvDays)).toMatchObject({ hrvMs: 50, hrvSource: 'sdnn:watch' });
    });

    it('counts only the last 28 days towards that', () => {
        const hrvDays = { 'sdnn:watch': datesEnding('2026-10-13', 20), 'sdnn:strap': ['2026-10-14'] };
        expect(today(mixed, [], hrvDays).hrvSource).toBe('sdnn:strap');
    });

    it.each(['sdnn:watch', 'sdnn:strap', 'rmssd:watch'])('stays with %s on a draw', (hrvSource) => {
        expect(today(mixed, [{ date: '2026-11-01', hrvMs: 55, hrvSource }]).hrvSource).toBe(hrvSource);
    });

    it('counts a lone reading stamped at the instant of waking', () => {
        expect(today({ sleep: night, hrv: [strap] }).hrvMs).toBe(90);
    });

    it('leaves out readings that cannot be real', () => {
        const readings = [0, 2.9, 401, NaN].map((value) => hrv('10 03:00', value));
        expect(today({ hrv: readings })).toBeUndefined();
        expect(today({ hrv: [...readings, hrv('10 04:00', 61)] }).hrvMs).toBe(61);
    });
});

describe('resting heart rate', () => {
    it("is the day's latest figure, not an average", () => {
        const figures = [restingHr('10 00:00', '10 20:30', 52.4), restingHr('10 00:00', '10 08:30', 58)];
        expect(after({ restingHr: figures })).toEqual([{ date, restingHr: 52 }]);
    });

    it('belongs to the day that most of it covers', () => {
        expect(after({ restingHr: [restingHr('08 23:58', '10 00:03', 50)] })).toEqual([
            { date: '2026-11-09', restingHr: 50 },
        ]);
    });

    it('comes from the more regular of two sources', () => {
        const watch = [restingHr('09 06:00', '09 06:00', 53), restingHr('10 06:00', '10 06:00', 54)];
        const ring = restingHr('10 09:00', '10 09:00', 45, { source: 'ring' });
        expect(today({ restingHr: [...watch, ring] }).restingHr).toBe(54);
    });

    it.each([0, 24, 131])('is missing when it reads %d', (value) => {
        expect(after({ restingHr: [restingHr('10 06:00', '10 06:00', value)] })).toEqual([]);
    });
});

describe('over stored days', () => {
    const typed = { sleepMinutes: 400 };
    const read = { sleepMinutes: 440, wakeTime: '06:20', restingHr: 52, hrvMs: 61, hrvSource: 'sdnn:watch', steps: 9 };
    const stored = [{ date, ...read, typed }];

    it('changes nothing when the store shows nothing', () => {
        expect(after({ sleep: [], restingHr: [], hrv: [], steps: [] }, stored)).toBe(stored);
    });

    it('replaces only the kind that was read', () => {
        expect(after({ sleep: night }, stored)).toEqual([{ ...stored[0], sleepMinutes: 480, wakeTime: '07:00' }]);
    });

    it('erases a night deleted from a store that still shows an older one', () => {
        const older = { sleep: [sleep('08 23:00', '09 07:00')] };
        expect(today(older, stored)).toEqual({ ...stored[0], sleepMinutes: undefined, wakeTime: undefined });
        expect(today(older, [{ date, sleepMinutes: 440 }])).toBeUndefined();
    });

    it('keeps days from before the history that the store now allows', () => {
        const earlier = { date: '2026-11-06', sleepMinutes: 455 };
        expect(after({ sleep: night }, [earlier])[0]).toEqual(earlier);
    });

    it('never touches typed readings, and has nothing to write on a second read', () => {
        const time = fc.tuple(fc.constantFrom('08', '09', '10'), fc.constantFrom('01', '06', '11', '23'));
        const when = time.map(([day, hour]) => `${day} ${hour}:00`);
        const value = fc.double({ min: -10, max: 500 });
        const anyRead = fc.record({
            sleep: fc.array(fc.tuple(when, when).map(([start, end]) => sleep(start, end))),
            hrv: fc.array(fc.tuple(when, value).map(([instant, ms]) => hrv(instant, ms))),
            restingHr: fc.array(fc.tuple(when, value).map(([instant, bpm]) => restingHr(instant, instant, bpm))),
            steps: fc.array(fc.record({ date: fc.constant(date), steps: value })),
        });
        const property = fc.property(anyRead, (samples) => {
            const once = after(samples, stored);
            expect(once.find((day) => day.date === date).typed).toBe(typed);
            expect(once.flatMap(Object.values).some(Number.isNaN)).toBe(false);
            expect(after(samples, once)).toBe(once);
        });
        fc.assert(property, { seed: 1 });
    });
});
