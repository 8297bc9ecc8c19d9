/** Turns one read of the health store into daily readings, and lays them over the stored days. */
import type { HealthSamples, Sample } from '../../models/health';
import type { HealthDay, StoredDay } from '../../models/healthDay';
import type { DayRange, HrvDays } from '../../models/healthLog';
import type { LocalDate } from '../../models/time';
import { byDate, monthOf } from '../../utils/dates';
import { pickHrv } from './hrv';
import { datesIn } from './ranges';
import { pickRestingHr } from './restingHr';
import { unlessSame, withoutBlanks } from './rows';
import { wallDate, wallTime } from './samples';
import { nightsFrom } from './sleep';

type Field = Exclude<keyof HealthDay, 'date'>;

/** The fields that a read settles for one day. One that is present but undefined is erased. */
type DayPatch = HealthDay;

function oldestDate(samples: readonly Sample[]): LocalDate | undefined {
    if (samples.length === 0) return undefined;
    const oldest = samples.reduce((a, b) => (b.end < a.end ? b : a));
    return wallDate(wallTime(oldest.end, oldest));
}

/**
 * A reading that the store no longer has is erased only if the store showed an older one of its kind. Withdrawn
 * access and limited history both look like missing data, and must not cost the player what was already read.
 */
export function daysFrom(
    { sleep = [], restingHr = [], hrv = [], steps = [] }: Partial<HealthSamples>,
    range: DayRange,
    known: { days: readonly StoredDay[]; hrvDays: HrvDays },
): { patches: DayPatch[]; hrvDays: HrvDays } {
    const patches: DayPatch[] = datesIn(range).map((date) => ({ date }));

    function settle(fields: readonly Field[], found: readonly HealthDay[], visibleAfter: LocalDate | undefined) {
        const byDay = new Map(found.map((day) => [day.date, day]));
        for (const patch of patches) {
            const day = byDay.get(patch.date);
            if (!day && (visibleAfter === undefined || patch.date <= visibleAfter)) continue;
            for (const field of fields) Object.assign(patch, { [field]: day?.[field] });
        }
    }

    const nights = nightsFrom(sleep);
    const lastSource = known.days.findLast((day) => day.date < range.first && day.hrvSource)?.hrvSource;
    const picked = pickHrv(hrv, nights, range, { hrvDays: known.hrvDays, lastSource });
    const totals = steps
        .filter((total) => Number.isFinite(total.steps) && total.steps >= 0)
        .map(({ date, steps: count }) => ({ date, steps: Math.round(count) }))
        .sort(byDate);

    settle(['sleepMinutes', 'wakeTime'], nights, oldestDate(sleep));
    settle(['restingHr'], pickRestingHr(restingHr), oldestDate(restingHr));
    settle(['hrvMs', 'hrvSource'], picked.days, oldestDate(hrv));
    settle(['steps'], totals, totals[0]?.date);
    return {
        patches: patches.filter(holdsAnything),
        hrvDays: hrv.length > 0 ? picked.hrvDays : known.hrvDays,
    };
}

function holdsAnything(day: StoredDay): boolean {
    return Object.keys(day).some((field) => field !== 'date');
}

/** One month's rows after a read, or the same array if nothing changed. What the player typed is left alone. */
export function patchMonth(month: string, stored: StoredDay[], patches: readonly DayPatch[]): StoredDay[] {
    const days = new Map(stored.map((day) => [day.date, day]));
    for (const patch of patches.filter(({ date }) => monthOf(date) === month)) {
        days.set(patch.date, withoutBlanks({ ...days.get(patch.date), ...patch }));
    }
    return unlessSame(stored, [...days.values()].filter(holdsAnything).sort(byDate));
}
