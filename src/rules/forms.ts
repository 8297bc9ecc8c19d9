/** The rules of the journal's forms. */
import * as z from 'zod';

import { isValidReading, READING_RANGES } from '../data/readings';
import { NOTE_LIMIT } from '../models/body';
import type { NightReadings } from '../models/healthDay';
import { sessionSchema } from '../models/session';
import type { LocalDate } from '../models/time';
import { readClock, readHoursAndMinutes, readNumber } from '../utils/typing';

const HOURS = /(h|hrs?|hours?)$/;
const MINUTES = /(m|mins?|minutes?)$/;
const SPACED_DIGITS = /(\d)\s+(\d)/;
const NOT_HOURS = 'Enter hours as a number, such as 7 or 7.5';
const MOST_SESSION_MINUTES = 600;

function refuse(context: z.RefinementCtx, message: string, field?: string): never {
    context.addIssue({ code: 'custom', message, path: field ? [field] : [] });
    return z.NEVER;
}

export const noteForm = z.object({
    note: z
        .string()
        .trim()
        .refine((note) => [...note].length <= NOTE_LIMIT, `Keep the note to ${NOTE_LIMIT} characters`)
        .transform((note) => note || undefined),
});

export const wakeTimeForm = z.object({
    wakeTime: z
        .string()
        .transform((text, context) => readClock(text) ?? refuse(context, 'Enter a time such as 06:45 or 6:45 am')),
});

export function sessionForm(latest: LocalDate) {
    return z.object({
        type: sessionSchema.shape.type,
        date: sessionSchema.shape.date.refine((date) => date <= latest, 'A workout cannot be in the future'),
        minutes: z.string().transform((text, context) => {
            if (/^\s*\d[\s.,]+\d\d\s*$/.test(text))
                return refuse(context, 'That could be hours and minutes. Enter whole minutes, such as 90');
            const minutes =
                readHoursAndMinutes(text) ?? readNumber(text, MINUTES) ?? 60 * (readNumber(text, HOURS) ?? 0);
            if (Number.isInteger(minutes) && minutes >= 1 && minutes <= MOST_SESSION_MINUTES) return minutes;
            return refuse(context, `Enter whole minutes, from 1 to ${MOST_SESSION_MINUTES}`);
        }),
        rpe: z.int('Pick an effort from 1 to 10').min(1).max(10),
    });
}

function optionalReading(field: 'restingHr' | 'hrvMs', unit: string) {
    const { least, most } = READING_RANGES[field];
    return z.string().transform((text, context) => {
        if (text.trim() === '') return undefined;
        const value = readNumber(text, new RegExp(`${unit}$`));
        return isValidReading(field, value)
            ? value
            : refuse(context, `Enter ${least} to ${most} ${unit}, or leave it empty`);
    });
}

function sleepOf(hoursText: string, minutesText: string, context: z.RefinementCtx): number {
    // Closing up a space between digits would turn "1 5" into 15 hours.
    const both = readHoursAndMinutes(hoursText.replace(SPACED_DIGITS, '$1:$2'));
    if (both === undefined && SPACED_DIGITS.test(hoursText)) return refuse(context, NOT_HOURS, 'hours');
    const hours = both === undefined ? readNumber(hoursText.trim() || '0', HOURS) : both / 60;
    const minutes = readNumber(minutesText.trim() || '0', MINUTES);
    if (hours === undefined) return refuse(context, NOT_HOURS, 'hours');
    if (minutes === undefined || (hours > 0 && minutes >= 60))
        return refuse(context, 'Enter 0 to 59 minutes', 'minutes');
    if ((both !== undefined || !Number.isInteger(hours)) && minutes > 0)
        return refuse(context, 'Use whole hours here, or clear the minutes', 'hours');

    const [, whole, part] = /^\s*(\d+)[.,]([0-5]\d)\D*$/.exec(hoursText) ?? [];
    if (part && part !== '00') {
        return refuse(
            context,
            `That could mean ${whole} h ${part} or ${hours} hours. Put the minutes in their own box`,
            'hours',
        );
    }
    const total = Math.round(hours * 60 + minutes);
    const mostHours = READING_RANGES.sleepMinutes.most / 60;
    return isValidReading('sleepMinutes', total)
        ? total
        : refuse(context, `Enter how long you slept, up to ${mostHours} hours`, 'hours');
}

export const nightForm = z
    .object({
        hours: z.string(),
        minutes: z.string(),
        restingHr: optionalReading('restingHr', 'bpm'),
        hrvMs: optionalReading('hrvMs', 'ms'),
    })
    .transform(({ hours, minutes, restingHr, hrvMs }, context): NightReadings => ({
        sleepMinutes: sleepOf(hours, minutes, context),
        restingHr: restingHr && Math.round(restingHr),
        hrvMs,
    }));
