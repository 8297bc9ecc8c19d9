import * as fc from 'fast-check';

import { clockTime } from '../../models/time';
import { clockOf, minutesOf } from '../../utils/dates';
import { suggestedWakeTime, windDownOn } from '../windDown';
import { anyDays, daysWith, SEEDED, TODAY } from './coreBuilders';

test.each([
    ['07:00', [460, 460, 460], '22:50', 'usual'],
    ['06:30', [450, 450, 455, 455], '22:27', 'usual'],
    ['09:00', [420, 420, 420], '01:30', 'usual'],
    ['07:00', [390, 390, 390], '00:00', 'shortUsual'],
    ['07:00', [300, 300], '22:30', 'assumed'],
])('waking at %s after nights of %j winds down at %s', (wakeTime, nights, time, basis) => {
    expect(windDownOn(daysWith('sleepMinutes', nights, 200), TODAY, wakeTime)).toMatchObject({ time, basis });
});

test('for any data it is a real time, half an hour and a night’s sleep before waking', () => {
    fc.assert(
        fc.property(anyDays, fc.nat(1439).map(clockOf), (days, wakeTime) => {
            const { time, sleepMinutes } = windDownOn(days, TODAY, wakeTime);
            expect(clockOf(minutesOf(clockTime.parse(time)) + 30 + sleepMinutes)).toBe(wakeTime);
        }),
        SEEDED,
    );
});

test.each([
    [[], '07:00'],
    [['06:28', '06:31', '06:40', '10:15', '06:20'], '06:30'],
    [['23:40', '23:58', '00:05', '00:20', '23:50'], '00:00'],
    [['06:00', '06:10', '09:30', '13:55', '14:00', '14:10', '05:00'], '14:00'],
])('wakings at %j suggest %s', (wakings, suggested) => {
    expect(suggestedWakeTime(daysWith('wakeTime', wakings), TODAY)).toBe(suggested);
});
