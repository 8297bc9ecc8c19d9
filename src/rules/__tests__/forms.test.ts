import { nightForm, noteForm, sessionForm, wakeTimeForm } from '../forms';
import { editedSession, newSession } from '../sessions';
import { ago, noon, TODAY } from './coreBuilders';

const night = (typed) => nightForm.safeParse({ hours: '', minutes: '', restingHr: '', hrvMs: '', ...typed });
const complaint = ({ error }) => `${error.issues[0].path}: ${error.issues[0].message}`;

describe('last night', () => {
    test.each([
        ['7', '30'],
        [' 7 ', ' 30 min'],
        ['7.5', ''],
        ['7,5', ''],
        ['7:30', ''],
        ['7H30', ''],
        ['7 h 30 min', ''],
        ['7 30', ''],
        ['7 hours, 30 minutes', ''],
        ['', '450'],
        ['７', '３０'],
        ['٧٫٥', ''],
    ])('reads "%s" hours and "%s" minutes as 7 h 30', (hours, minutes) =>
        expect(night({ hours, minutes }).data).toEqual({ sleepMinutes: 450 }),
    );

    test('reads single minutes where their unit says so', () => {
        expect(night({ hours: '7h 5m' }).data).toEqual({ sleepMinutes: 425 });
        expect(night({ hours: '7h5' }).success).toBe(false);
    });

    test('takes optional readings with units, spaces and a decimal comma', () => {
        expect(night({ hours: '8', restingHr: ' 52 BPM', hrvMs: '61,5 ms' }).data).toEqual({
            sleepMinutes: 480,
            restingHr: 52,
            hrvMs: 61.5,
        });
    });

    test.each([
        [{}, /^hours: Enter how long/],
        [{ hours: '19' }, /^hours: .*18 hours/],
        [{ hours: 'lots' }, /^hours: Enter hours as a number/],
        [{ hours: '-7' }, /^hours: Enter hours as a number/],
        [{ hours: '7.30' }, /^hours: That could mean 7 h 30 or 7.3 hours/],
        [{ hours: '7.25' }, /^hours: That could mean 7 h 25 or 7.25 hours/],
        [{ hours: '7.5', minutes: '10' }, /^hours: Use whole hours/],
        [{ hours: '8:00', minutes: '30' }, /^hours: Use whole hours/],
        [{ hours: '1 5' }, /^hours: Enter hours as a number/],
        [{ hours: '7', minutes: '75' }, /^minutes: Enter 0 to 59/],
        [{ hours: '7', restingHr: '5' }, /^restingHr: Enter 25 to 130/],
        [{ hours: '7', hrvMs: '1e2' }, /^hrvMs: Enter 3 to 400/],
    ])('names what is wrong with %j', (typed, message) => expect(complaint(night(typed))).toMatch(message));
});

describe('the wake time', () => {
    test.each([
        ['7', '07:00'],
        ['10', '10:00'],
        ['630', '06:30'],
        ['0630', '06:30'],
        [' 6.30 ', '06:30'],
        ['6h30', '06:30'],
        ['6 30', '06:30'],
        ['6:30 AM', '06:30'],
        ['2:15 p.m.', '14:15'],
        ['12am', '00:00'],
        ['12 pm', '12:00'],
        ['1230', '12:30'],
    ])('reads "%s" as %s', (typed, wakeTime) => expect(wakeTimeForm.parse({ wakeTime: typed })).toEqual({ wakeTime }));

    test.each(['', '25:00', '7:60', '7.5', '14 pm', 'early'])('refuses "%s"', (wakeTime) => {
        expect(complaint(wakeTimeForm.safeParse({ wakeTime }))).toMatch(/Enter a time such as/);
    });
});

test('a note is optional, and up to 280 characters however they are encoded', () => {
    expect(noteForm.parse({ note: '  ' })).toEqual({ note: undefined });
    expect(noteForm.safeParse({ note: '🦵'.repeat(280) }).success).toBe(true);
    expect(complaint(noteForm.safeParse({ note: 'a'.repeat(281) }))).toMatch(/280/);
});

describe('a workout', () => {
    const entry = { type: 'running', date: TODAY, minutes: 60, rpe: 8 };
    const check = (typed) => sessionForm(TODAY).safeParse({ ...entry, minutes: '60', ...typed });
    const now = Date.parse(noon(TODAY));

    test.each([' 90 ', '90 min', '1:30', '1h30', '90,0', '1,5 h'])('reads "%s" as 90 minutes', (minutes) => {
        expect(check({ minutes }).data.minutes).toBe(90);
    });

    test.each([
        [{ minutes: '0' }, /1 to 600/],
        [{ minutes: '601' }, /1 to 600/],
        [{ minutes: '1.5' }, /whole minutes/],
        [{ minutes: '1 30' }, /could be hours/],
        [{ minutes: '2.00' }, /could be hours/],
        [{ date: ago(-1) }, /future/],
        [{ rpe: undefined }, /effort/],
        [{ type: undefined }, /type/],
    ])('names what is wrong with %j', (typed, message) => expect(complaint(check(typed))).toMatch(message));

    test('ends now if it is today’s, and otherwise at 18:00 by the local clock', () => {
        expect(newSession(entry, 'a', now).endedAt).toBe(now);
        expect(newSession({ ...entry, date: '2026-07-01' }, 'a', now).endedAt).toBe(Date.parse('2026-07-01T17:00:00Z'));
    });

    test('keeps its end when it is corrected on the same date', () => {
        expect(editedSession(newSession(entry, 'a', now), { ...entry, rpe: 5 }, now + 5000)).toMatchObject({
            rpe: 5,
            endedAt: now,
        });
    });
});
