/** Scores sleep, HRV and resting heart rate against the player's own usual. */
import { isValidReading, SIGNAL_FIELDS } from '../data/readings';
import type { Signal, SignalName } from '../models/assessment';
import type { HealthDay, StoredDay } from '../models/healthDay';
import type { LocalDate } from '../models/time';
import { shiftDate } from '../utils/dates';
import { clamp, median, roundHalfAway } from '../utils/numbers';

export const USUAL_DAYS = 28;
export const READINGS_FOR_USUAL = 3;
const READINGS_FOR_OWN_SCALE = 7;
const SHORT_SLEEP = 0.8;

interface Scale {
    /** The points at a full rise. */
    weight: number;
    change(reading: number, usual: number): number;
    /** The change that counts as full. */
    full: number;
    /** If set, a long enough history gives its own `full`, but no less than this. */
    floor?: number;
}

const SCALES: Record<SignalName, Scale> = {
    sleep: { weight: 20, change: (reading, usual) => reading / usual - 1, full: 1 / 3 },
    hrv: { weight: 20, change: (reading, usual) => Math.log(reading / usual), full: 0.4, floor: 0.2 },
    restingHr: { weight: -10, change: (reading, usual) => reading - usual, full: 8, floor: 4 },
};

/** What the player typed wins over what was read, and typed HRV is a source of its own. */
export function withTyped({ typed, ...read }: StoredDay): HealthDay {
    if (!typed) return read;
    return {
        ...read,
        replaced: read,
        sleepMinutes: typed.sleepMinutes ?? read.sleepMinutes,
        restingHr: typed.restingHr ?? read.restingHr,
        ...(typed.hrvMs !== undefined && { hrvMs: typed.hrvMs, hrvSource: 'typed' }),
    };
}

/** The valid readings on `date` and in the 28 days before. For HRV, only those from the same source as the latest. */
export function recentReadings(name: SignalName, days: readonly HealthDay[], date: LocalDate) {
    const field = SIGNAL_FIELDS[name];
    const first = shiftDate(date, -USUAL_DAYS);
    const readings = days.flatMap((day) => {
        const value = day[field];
        if (day.date < first || day.date > date || !isValidReading(field, value)) return [];
        return { date: day.date, value, source: name === 'hrv' ? day.hrvSource : undefined };
    });
    return readings.filter(({ source }) => source === readings.at(-1)?.source);
}

function pointsFor({ weight, change, full, floor }: Scale, reading: number, usual: number, history: number[]): number {
    const spread = median(history.map((past) => Math.abs(change(past, usual)))) ?? 0;
    const scale = floor !== undefined && history.length >= READINGS_FOR_OWN_SCALE ? Math.max(floor, 3 * spread) : full;
    return roundHalfAway(weight * clamp(change(reading, usual) / scale, -1, 1));
}

/** `days` is oldest first. */
export function signalOn(name: SignalName, days: readonly HealthDay[], date: LocalDate): Signal {
    const readings = recentReadings(name, days, date);
    const reading = readings.find((each) => each.date === date)?.value;
    const history = readings.filter((each) => each.date < date).map(({ value }) => value);
    const usual = history.length >= READINGS_FOR_USUAL ? median(history) : undefined;
    const points = reading === undefined || usual === undefined ? 0 : pointsFor(SCALES[name], reading, usual, history);
    const read = days.find((day) => day.date === date)?.replaced?.[SIGNAL_FIELDS[name]];
    return { reading, replaced: read === reading ? undefined : read, usual, known: history.length, points };
}

type Scored = Signal & { reading: number; usual: number };

export function isScored(signal: Signal): signal is Scored {
    return signal.reading !== undefined && signal.usual !== undefined;
}

export function isShortSleep(sleep: Signal): sleep is Scored {
    return isScored(sleep) && sleep.reading / sleep.usual < SHORT_SLEEP;
}
