/** `npm run replay -- FILE...` runs the app's rules over each athlete's file and prints one line of JSON for each. */
import { readFileSync } from 'node:fs';

import * as z from 'zod';

import { instant, localDate } from '../contract/fields';
import { SLEEP_STAGES } from '../src/models/health';
import type { HealthDay } from '../src/models/healthDay';
import { nightsFrom } from '../src/rules/health/sleep';
import { bodyDataOn, readinessOf } from '../src/rules/readiness';
import { windDownOn } from '../src/rules/windDown';
import { byDate, datesEnding, daysBetween, MINUTE_MS } from '../src/utils/dates';

const reading = z
    .number()
    .nullish()
    .transform((value) => value ?? undefined);

const athleteSchema = z.object({
    days: z.array(z.object({ date: localDate, sleepMinutes: reading, restingHr: reading, hrvMs: reading })).default([]),
    sessions: z.array(z.object({ date: localDate, minutes: z.number(), rpe: z.number() })).default([]),
    sleep: z
        .array(z.object({ source: z.string(), start: instant, end: instant, stage: z.enum(SLEEP_STAGES) }))
        .default([]),
});
type Athlete = z.infer<typeof athleteSchema>;

function daysOf({ days, sleep }: Athlete): HealthDay[] {
    const samples = sleep.map((sample) => ({
        ...sample,
        start: Date.parse(sample.start),
        end: Date.parse(sample.end),
        offsetMinutes: (Date.parse(sample.end.replace(/[+-]\d\d:\d\d$/, 'Z')) - Date.parse(sample.end)) / MINUTE_MS,
    }));
    const byDay = new Map<string, HealthDay>(nightsFrom(samples).map((night) => [night.date, night]));
    for (const day of days) {
        byDay.set(day.date, { ...day, sleepMinutes: day.sleepMinutes ?? byDay.get(day.date)?.sleepMinutes });
    }
    return [...byDay.values()].sort(byDate);
}

function replay(athlete: Athlete) {
    const days = daysOf(athlete);
    const dates = [...days, ...athlete.sessions].map(({ date }) => date);
    const known = [...dates, ...athlete.sleep.map(({ end }) => end.slice(0, 10))].sort();
    const [first, last] = [known[0], known.at(-1)];
    if (!first || !last) return [];

    return datesEnding(last, daysBetween(first, last) + 1).map((date) => {
        const data = bodyDataOn(days, athlete.sessions, date);
        return {
            date,
            sleepMinutes: data.signals.sleep.reading ?? null,
            loadRatio: data.load.ratio ?? null,
            dataScore: readinessOf(data, [], date)?.dataScore ?? null,
            windDown: windDownOn(days, date, '07:00').time,
        };
    });
}

for (const file of process.argv.slice(2)) {
    try {
        console.log(
            JSON.stringify(replay(athleteSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(file)))))),
        );
    } catch (error) {
        console.error(`${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
        process.exitCode = 1;
        break;
    }
}
