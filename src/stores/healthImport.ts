/** One pass over the health store: reads each kind's days, newest first, and writes each batch as it arrives. */
import { HEALTH_KINDS, type HealthKind, type HealthReader } from '../models/health';
import type { HealthDay } from '../models/healthDay';
import type { HealthLog } from '../models/healthLog';
import type { Session } from '../models/session';
import { daysFrom, patchMonth } from '../rules/health/days';
import { recentHrvDays } from '../rules/health/hrv';
import { batchesToRead, bookmarkAfterNothing, datesIn, withMargins } from '../rules/health/ranges';
import { reconcileMonth, type WorkoutRead } from '../rules/health/reconcile';
import { inOriginalZones, zonesAfterRead } from '../rules/health/zones';
import { readBatch } from '../services/health/batchService';
import { dateOf, monthOf, shiftDate } from '../utils/dates';
import type { Journal } from './journalStore';
import type { ValueStore } from './shelfStore';

interface ImportJob {
    reader: HealthReader;
    journal: Journal;
    log: ValueStore<HealthLog>;
    readable: readonly HealthKind[];
    now: number;
    /** Told the share that is done, from 0 to 1, after each batch. */
    onProgress(share: number): void;
}

const DAY_KINDS = HEALTH_KINDS.filter((kind) => kind !== 'workouts');

const monthsOf = (dates: readonly string[]) => [...new Set(dates.map(monthOf))].sort();

/** Tries every write before failing, so that one damaged month does not cost the player today's data. */
async function writeAll(writes: (() => Promise<void>)[]): Promise<void> {
    const errors: unknown[] = [];
    for (const write of writes) await write().catch((error: unknown) => errors.push(error));
    if (errors.length > 0) throw errors[0];
}

/** Oldest month first, so that today's readings show with their usual already in place. */
function writeDays({ days }: Journal, patches: readonly HealthDay[]): Promise<void> {
    const write = (month: string) => () => days.getState().update(month, (rows) => patchMonth(month, rows, patches));
    return writeAll(monthsOf(patches.map((patch) => patch.date)).map(write));
}

async function writeSessions({ sessions }: Journal, read: WorkoutRead): Promise<void> {
    const seen = withMargins('workouts', read.range);
    await sessions.getState().loadSince(seen.first);
    const write = (month: string) => async () => {
        const reconcile = (rows: Session[]) => reconcileMonth(month, rows, sessions.getState().rows, read);
        const known = sessions.getState().rows.filter((session) => monthOf(session.date) === month);
        // Worked out again inside the write, in case the player changed a session while it waited its turn.
        if (reconcile(known) !== known) await sessions.getState().update(month, reconcile);
    };
    const months = monthsOf(datesIn(seen));
    await writeAll(months.map(write));
    await writeAll(months.map(write));
}

/** A kind that cannot be read or written stops there, with its bookmark where it was. The others carry on. */
export async function importHealth({ reader, journal, log, readable, now, onProgress }: ImportJob) {
    const today = dateOf(now);
    const before = log.getState().value;
    const zones = zonesAfterRead(before.zones, now);
    const plans = new Map(readable.map((kind) => [kind, batchesToRead(before.bookmarks[kind], today)]));
    const rounds = Math.max(...[...plans.values()].map((plan) => plan.length));
    const found = new Set<HealthKind>();
    const errors: unknown[] = [];
    let { hrvDays } = before;

    function stop(kinds: readonly HealthKind[], error: unknown) {
        errors.push(error);
        for (const kind of kinds) plans.delete(kind);
    }

    for (let round = 1; round <= rounds && plans.size > 0; round++) {
        const due = [...plans].flatMap(([kind, plan]) => plan.splice(0, 1).map((range) => ({ kind, range })));
        const results = await readBatch(reader, due, readable, now);
        for (const result of results) {
            if ('error' in result) stop([result.kind], result.error);
            else if (result.samples[result.kind]?.length) found.add(result.kind);
        }

        // A store with nothing at all in it may have been reset, which is no reason to lose our copy.
        const sureFrom = reader.sureDays && found.size > 0 ? shiftDate(today, -reader.sureDays) : undefined;
        const patches: HealthDay[] = [];
        for (const { kind, range, samples } of results.filter((result) => 'samples' in result)) {
            const { workouts, ...readings } = inOriginalZones(samples, zones);
            if (!workouts) {
                const read = daysFrom(readings, range, { days: journal.days.getState().rows, hrvDays });
                patches.push(...read.patches);
                hrvDays = read.hrvDays;
            } else if (workouts.length > 0 || (sureFrom && range.last >= sureFrom)) {
                await writeSessions(journal, { workouts, range, sureFrom }).catch((error) => stop([kind], error));
            }
        }
        await writeDays(journal, patches).catch((error) => stop(DAY_KINDS, error));

        const bookmarks = { ...log.getState().value.bookmarks };
        for (const [kind, owed] of plans) {
            if (found.has(kind)) bookmarks[kind] = { since: today, owed: [...owed] };
            else if (owed.length === 0) bookmarks[kind] = bookmarkAfterNothing(bookmarks[kind], today);
        }
        await log
            .getState()
            .update((value) => ({ ...value, bookmarks, zones, hrvDays: recentHrvDays(hrvDays, today) }));
        onProgress(round / rounds);
    }
    return { found: [...found], errors };
}
