/** The three scored readings: where each is stored, and the range outside which it counts as missing. */
import type { NightReadings } from '../models/healthDay';

export const READING_RANGES = {
    sleepMinutes: { least: 1, most: 1080 },
    restingHr: { least: 25, most: 130 },
    hrvMs: { least: 3, most: 400 },
} as const;

export const SIGNAL_FIELDS = { sleep: 'sleepMinutes', hrv: 'hrvMs', restingHr: 'restingHr' } as const;

export function isValidReading(field: keyof NightReadings, value: number | undefined): value is number {
    return value !== undefined && value >= READING_RANGES[field].least && value <= READING_RANGES[field].most;
}
