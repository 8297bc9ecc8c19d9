/** Keeps samples that carry no offset on the dates where they were recorded, when they are read after a flight. */
import type { HealthSamples, Sample } from '../../models/health';
import type { ZoneStay } from '../../models/healthLog';
import { HOUR_MS } from '../../utils/dates';
import { phoneOffset, wallTime } from './samples';

/** More zones than anyone passes through in the week that is read again. */
const STAYS_KEPT = 8;

/** From one morning's read until the next night is surely over. */
const NEXT_NIGHT_MS = 28 * HOUR_MS;
const HALF_DAY_MINUTES = 12 * 60;
const DAWN_HOUR = 5;

/** The zones that the phone has left. A clock change is not a move: the zone still explains the old offset. */
function leftBehind(zones: readonly ZoneStay[]): readonly ZoneStay[] {
    const last = zones[zones.length - 1];
    return last && last.offsetMinutes === phoneOffset(last.until) ? zones.slice(0, -1) : zones;
}

/** The phone's stays with a read at `now` added, so that the last is the zone where it is. */
export function zonesAfterRead(zones: readonly ZoneStay[], now: number): ZoneStay[] {
    const left = leftBehind(zones);
    const { from } = zones[left.length] ?? { from: now };
    const past = left.filter((stay) => stay.until <= now);
    return [...past, { from, until: now, offsetMinutes: phoneOffset(now) }].slice(-STAYS_KEPT);
}

const inSmallHours = (instant: number, stay: ZoneStay) => new Date(wallTime(instant, stay)).getUTCHours() < DAWN_HOUR;

/** Gives a sample with no offset the one that the phone most likely had then. `zones` ends with this read. */
export function inOriginalZones(samples: Partial<HealthSamples>, zones: readonly ZoneStay[]): Partial<HealthSamples> {
    const stays = zones.slice(0, -1);

    function place<Each extends Sample>(sample: Each): Each {
        const stay = sample.offsetMinutes === undefined && stays.find(({ until }) => sample.start <= until);
        return stay ? { ...sample, offsetMinutes: stay.offsetMinutes } : sample;
    }

    /**
     * The night after a zone's last read may have come before the flight or after it. The more easterly clock gives a
     * morning its own date either way, where the westerly one could make it the evening before.
     */
    function placeNight<Each extends Sample>(sample: Each): Each {
        const index = stays.findLastIndex(({ until }) => until < sample.start);
        const left = stays[index];
        if (!left || sample.end > left.until + NEXT_NIGHT_MS) return place(sample);
        const minutesWest = left.offsetMinutes - (stays[index + 1]?.offsetMinutes ?? phoneOffset(sample.start));
        if (minutesWest <= 0 || minutesWest > HALF_DAY_MINUTES) return place(sample);
        return { ...sample, offsetMinutes: sample.offsetMinutes ?? left.offsetMinutes };
    }

    /** A workout between two zones' reads takes the clock that has the player awake, or else the nearer read's. */
    function placeWorkout<Each extends Sample>(sample: Each): Each {
        const { start, offsetMinutes } = sample;
        const index = zones.findLastIndex(({ until }) => until < start);
        const [left, reached] = [zones[index], zones[index + 1]];
        if (offsetMinutes !== undefined || !left || !reached?.from || start >= reached.from) return place(sample);
        const [nearer, further] = start - left.until < reached.from - start ? [left, reached] : [reached, left];
        const stay = inSmallHours(start, nearer) && !inSmallHours(start, further) ? further : nearer;
        return { ...sample, offsetMinutes: stay.offsetMinutes };
    }

    return {
        sleep: samples.sleep?.map(placeNight),
        restingHr: samples.restingHr?.map(place),
        hrv: samples.hrv?.map(place),
        steps: samples.steps,
        workouts: samples.workouts?.map(placeWorkout),
    };
}
