import * as fc from 'fast-check';

import { datesEnding, shiftDate } from '../../../utils/dates';
import { batchesToRead, datesIn, spanToRead } from '../ranges';
import { reconcileMonth } from '../reconcile';
import { pickRestingHr } from '../restingHr';
import { nightsFrom } from '../sleep';
import { inOriginalZones, zonesAfterRead } from '../zones';
import { at, restingHr, sleep, workout } from './builders';

const today = '2026-11-10';
const datesOf = (batches) => [...batches].reverse().flatMap(datesIn);

describe('what to read', () => {
    it('starts with 13 weeks, the newest five first', () => {
        const batches = batchesToRead(undefined, today);
        expect(batches[0]).toEqual({ first: '2026-10-07', last: today });
        expect(datesOf(batches)).toEqual(datesEnding(today, 91));
    });

    it('then covers each day since the last good read once, and never under a week', () => {
        const property = fc.property(fc.integer({ min: -30, max: 400 }), (daysAgo) => {
            const batches = batchesToRead({ since: shiftDate(today, -daysAgo), owed: [] }, today);
            expect(datesOf(batches)).toEqual(datesEnding(today, Math.max(7, daysAgo + 1)));
        });
        fc.assert(property, { seed: 1, numRuns: 50 });
    });

    it('begins at midnight, so that the oldest total is for a whole day', () => {
        const span = spanToRead('steps', { first: '2026-11-09', last: today }, at('10 15:00'));
        expect(span).toEqual({ start: at('09 00:00'), end: at('10 15:00') });
    });

    it('never asks for no time at all on the stroke of midnight', () => {
        const midnight = at('10 00:00');
        const span = spanToRead('steps', { first: '2026-11-09', last: today }, midnight);
        expect(span).toEqual({ start: at('09 00:00'), end: midnight });
        expect(spanToRead('steps', { first: today, last: today }, midnight)).toBeUndefined();
    });

    it('reads all 25 hours of the day when the clocks go back', () => {
        const span = spanToRead('steps', { first: '2026-10-25', last: '2026-10-25' }, at('10 00:00'));
        expect(span).toEqual({ start: at('10-24 23:00'), end: at('10-26 00:00') });
    });
});

describe('after a flight from Tokyo to London', () => {
    const tokyo = { until: at('09 23:00'), offsetMinutes: 540 };

    it.each([
        ['before', sleep('10 14:00', '10 21:00')],
        ['after', sleep('10 20:00', '11 03:00')],
    ])('dates a night slept %s the flight by its morning, with no read in between', (_, night) => {
        const samples = inOriginalZones({ sleep: [night] }, zonesAfterRead([tokyo], at('11 09:00')));
        expect(nightsFrom(samples.sleep)).toMatchObject([{ date: '2026-11-11' }]);
    });

    it.each([[[tokyo]], [zonesAfterRead([tokyo], at('10 20:00'))]])(
        'keeps the dates that were stored there',
        (zones) => {
            const samples = inOriginalZones(
                {
                    sleep: [sleep('09 14:00', '09 22:00'), sleep('10 23:00', '11 07:00')],
                    restingHr: [restingHr('09 15:00', '09 15:00', 52)],
                },
                zonesAfterRead(zones, at('11 09:00')),
            );
            expect(nightsFrom(samples.sleep)).toMatchObject([
                { date: '2026-11-10', wakeTime: '07:00' },
                { date: '2026-11-11', wakeTime: '07:00' },
            ]);
            expect(pickRestingHr(samples.restingHr)).toEqual([{ date: '2026-11-10', restingHr: 52 }]);
        },
    );

    it('does not mistake a clock change for one', () => {
        const summer = { until: at('10-24 12:00'), offsetMinutes: 60 };
        expect(zonesAfterRead([summer], at('10-26 12:00'))).toEqual([{ until: at('10-26 12:00'), offsetMinutes: 0 }]);
    });
});

describe('a workout with no zone, first read after flying from Auckland to London', () => {
    const auckland = { until: at('08 18:00'), offsetMinutes: 780 };
    const range = { first: '2026-11-01', last: '2026-11-20' };

    it.each([
        ['nearer the last read there', '09 20:00', '09 21:00', '2026-11-10'],
        ['nearer the first read here', '11 18:00', '11 19:00', '2026-11-11'],
        ['in Auckland’s small hours', '09 14:00', '09 15:00', '2026-11-09'],
        ['after the first read here, but synced late', '12 19:00', '12 20:00', '2026-11-12'],
    ])('keeps its own day when it is %s', (_, start, end, date) => {
        const zones = [at('12 08:00'), at('19 08:00')].reduce(zonesAfterRead, [auckland]);
        const { workouts } = inOriginalZones({ workouts: [workout('run', start, end)] }, zones);
        expect(reconcileMonth('2026-11', [], [], { workouts, range })).toMatchObject([{ date }]);
    });
});
