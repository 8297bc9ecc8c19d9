/** One player's link to the phone's health store: connecting, reading, and how the last read went. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { PlayerError } from '../models/errors';
import { HEALTH_KINDS, HealthError, type HealthKind, type HealthReader, type HealthReport } from '../models/health';
import type { HealthLog } from '../models/healthLog';
import type { LocalDate } from '../models/time';
import { bookmarksAfterGrant } from '../rules/health/ranges';
import { HEALTH_LOG } from '../services/storage/formats';
import { dateOf } from '../utils/dates';
import { importHealth } from './healthImport';
import type { Journal } from './journalStore';

interface HealthState extends HealthReport, Pick<HealthReader, 'storeName' | 'accessHint' | 'openSettings'> {
    reading: boolean;
    /** The day of the latest read, unless it failed in a way that may pass. */
    readOn?: LocalDate;
    /** From 0 to 1 while the first weeks are read. Routine reads have none. */
    progress?: number;
    /** Asks for access and starts a read. Resolves once the player has answered, without waiting for that read. */
    connect(): Promise<void>;
    /** Never rejects. Calls made during a read share one further read. */
    refresh(): Promise<void>;
}
export type HealthStore = StoreApi<HealthState>;

interface HealthParts {
    reader: HealthReader;
    journal: Journal;
    now: () => number;
}

const MAY_PASS: readonly (HealthReport['status'] | undefined)[] = [
    'unknown',
    'failed',
    'notSaved',
    'locked',
    'rateLimited',
];

/** A failed write is told first, then a failure whose cause is known. */
function reportOf(errors: readonly unknown[]): Pick<HealthReport, 'status' | 'saveError'> {
    const saveError = errors.find((error) => error instanceof PlayerError)?.message;
    const problem = errors.find((error) => error instanceof HealthError)?.problem;
    return { status: saveError ? 'notSaved' : (problem ?? 'failed'), saveError };
}

function isFirstRead({ bookmarks }: HealthLog, readable: readonly HealthKind[]): boolean {
    return Object.keys(bookmarks).length === 0 || readable.some((kind) => bookmarks[kind]?.owed.length);
}

export function createHealthStore({ reader, journal, now }: HealthParts): HealthStore {
    const log = journal.shelf.open(HEALTH_LOG);
    const reads = new Mutex();
    let nextRead: Promise<void> | undefined;
    let prompt: Promise<void> | undefined;
    let justAnswered = false;

    return createStore<HealthState>((set, get) => {
        async function read(): Promise<Partial<HealthReport>> {
            await log.getState().load();
            const { value, loaded } = log.getState();
            // A value that cannot be read has its own notice, and says nothing about whether the player connected.
            if (!value.connected) return { status: loaded ? 'notConnected' : 'unknown' };

            set({ reading: true });
            const readable = await reader.readableKinds();
            const refused = HEALTH_KINDS.filter((kind) => !readable.includes(kind));
            if (readable.length === 0) return { status: 'refused', refused, found: [] };

            if (justAnswered) {
                const bookmarks = bookmarksAfterGrant(value.bookmarks, dateOf(now()));
                await log.getState().update((latest) => ({ ...latest, bookmarks }));
                justAnswered = false;
            }
            const first = isFirstRead(log.getState().value, readable);
            const onProgress = (progress: number) => first && set({ progress });
            onProgress(0);
            const { found, errors } = await importHealth({ reader, journal, log, readable, now: now(), onProgress });
            if (errors.length > 0) return { ...reportOf(errors), refused, found };
            if (refused.length > 0) return { status: 'partial', refused, found };
            return { status: found.length > 0 ? 'ok' : 'empty', refused, found };
        }

        async function ask(): Promise<void> {
            // Saved first, so that access given just before the app is closed is still used.
            await log.getState().update((value) => (value.connected ? value : { ...value, connected: true }));
            try {
                await reader.requestAccess();
                justAnswered = true;
            } catch (cause) {
                // The read below meets a known cause again, and reports it with what to do.
                if (cause instanceof HealthError) return;
                throw new PlayerError(`${reader.storeName} did not answer. Try again.`, { cause });
            } finally {
                if (get().status === 'notConnected') set({ status: 'unknown' });
                void get().refresh();
            }
        }

        return {
            storeName: reader.storeName,
            accessHint: reader.accessHint,
            status: 'unknown',
            refused: [],
            found: [],
            reading: false,
            connect: () => (prompt ??= ask().finally(() => (prompt = undefined))),
            refresh: () =>
                (nextRead ??= reads.runExclusive(async () => {
                    nextRead = undefined;
                    const today = dateOf(now());
                    const report = await read().catch((error: unknown) => reportOf([error]));
                    const readOn = MAY_PASS.includes(report.status) ? undefined : today;
                    set({ saveError: undefined, ...report, readOn, reading: false, progress: undefined });
                })),
            openSettings: () => reader.openSettings(),
        };
    });
}
