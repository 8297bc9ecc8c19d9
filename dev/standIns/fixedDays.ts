/** Thirteen weeks of a footballer's watch, counted back from today so that today's data score is always 80. */
import type { HealthSamples, SleepSample, SleepStage, WorkoutSample } from '../../src/models/health';
import type { SessionType } from '../../src/models/session';
import type { ClockTime, LocalDate } from '../../src/models/time';
import { FIRST_READ_WEEKS } from '../../src/rules/health/ranges';
import { phoneOffset } from '../../src/rules/health/samples';
import { dateOf, instantOf, MINUTE_MS, shiftDate } from '../../src/utils/dates';

const source = 'watch';

/** Sleep +8, HRV +13 and resting heart rate +4, against usuals of 460 min, 62 ms and 52 bpm. Load adds 5. */
const TODAY = { sleep: 521, hrv: 78, restingHr: 50 };

// Four weeks from yesterday backwards. Earlier weeks repeat them.
// prettier-ignore
const SLEEP = [
    467, 455, 449, 418, 492, 471, 441, 460, 483, 436, 452, 505, 464, 447,
    474, 428, 460, 488, 443, 469, 457, 497, 433, 462, 451, 478, 439, 466,
];
// prettier-ignore
const HRV = [
    64, 63, 59, 55, 69, 62, 54, 70, 71, 53, 57, 73, 62, 55,
    70, 52, 60, 72, 54, 66, 58, 74, 53, 65, 55, 70, 56, 68,
];
// prettier-ignore
const RESTING_HR = [
    50, 51, 53, 53, 52, 51, 54, 51, 50, 55, 53, 49, 52, 54,
    50, 55, 52, 50, 54, 51, 53, 49, 55, 52, 54, 50, 53, 51,
];
const WAKE_MINUTES_PAST_SEVEN = [0, -6, 4, 0, 12, -9, 0, 7, -3];
const STEPS = [13_480, 7_260, 8_910, 12_150, 6_340, 11_720, 9_580, 14_030, 6_870];

/** A training week from yesterday backwards. */
const WEEK: ({ type: SessionType; at: ClockTime; minutes: number; rpe: number } | undefined)[] = [
    { type: 'football', at: '18:30', minutes: 90, rpe: 8 },
    undefined,
    { type: 'running', at: '17:45', minutes: 35, rpe: 4 },
    { type: 'football', at: '19:00', minutes: 75, rpe: 6 },
    undefined,
    { type: 'strength', at: '18:00', minutes: 50, rpe: 6 },
    { type: 'cycling', at: '12:30', minutes: 40, rpe: 3 },
];
const WEEKLY_VOLUME = [1, 0.88, 0.94, 0.82, 1.04, 0.96, 0.7, 1.08, 0.92, 1, 0.86, 0.98, 0.78];

const SLEEP_CYCLE: SleepStage[] = ['light', 'deep', 'light', 'rem'];
const STAGES_A_NIGHT = 16;

const repeating = <Item>(items: readonly Item[], index: number) => items[index % items.length] as Item;

function stagesBefore(wake: number, minutes: number, offsetMinutes: number): SleepSample[] {
    const length = (minutes * MINUTE_MS) / STAGES_A_NIGHT;
    return Array.from({ length: STAGES_A_NIGHT }, (_, index) => {
        const start = wake - (STAGES_A_NIGHT - index) * length;
        return { source, start, end: start + length, stage: repeating(SLEEP_CYCLE, index), offsetMinutes };
    });
}

function workoutsOn(date: LocalDate, sinceYesterday: number): WorkoutSample[] {
    const planned = repeating(WEEK, sinceYesterday);
    if (!planned) return [];
    const minutes = Math.round(planned.minutes * repeating(WEEKLY_VOLUME, Math.floor(sinceYesterday / 7)));
    const start = instantOf(date, planned.at).getTime();
    const { type, rpe } = planned;
    return [{ id: `watch-${date}`, source, start, end: start + minutes * MINUTE_MS, type, rpe }];
}

export function fixedSamples(now: Date | number): HealthSamples {
    const samples: HealthSamples = { sleep: [], restingHr: [], hrv: [], steps: [], workouts: [] };

    for (let daysAgo = FIRST_READ_WEEKS * 7 - 1; daysAgo >= 0; daysAgo--) {
        const date = shiftDate(dateOf(now), -daysAgo);
        const past = (figures: readonly number[]) => repeating(figures, daysAgo - 1);
        const night = daysAgo === 0 ? TODAY : { sleep: past(SLEEP), hrv: past(HRV), restingHr: past(RESTING_HR) };

        // Before 07:00, last night is recorded as if further east, where it is morning already.
        const alarm = instantOf(date, '07:00').getTime() + repeating(WAKE_MINUTES_PAST_SEVEN, daysAgo) * MINUTE_MS;
        const minutesEast = Math.max(0, Math.ceil((alarm - Number(now)) / MINUTE_MS) + 1);
        const wake = alarm - minutesEast * MINUTE_MS;
        const offsetMinutes = phoneOffset(alarm) + minutesEast;
        const taken = (instant: number) => ({ source, start: instant, end: instant, offsetMinutes });

        samples.sleep.push(...stagesBefore(wake, night.sleep, offsetMinutes));
        samples.restingHr.push({ ...taken(wake), value: night.restingHr });
        [4, 7, 0, -2, -6].forEach((drift, index) => {
            const instant = wake - (index + 1) * 75 * MINUTE_MS;
            samples.hrv.push({ ...taken(instant), metric: 'sdnn', value: night.hrv + drift });
        });
        samples.steps.push({ date, steps: daysAgo === 0 ? 1_240 : past(STEPS) });
        if (daysAgo > 0) samples.workouts.push(...workoutsOn(date, daysAgo - 1));
    }
    return samples;
}
