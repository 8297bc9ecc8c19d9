/** Records reminders instead of showing them. Journeys read and set the record under `preview/reminders`. */
import { Mutex } from 'async-mutex';

import { type ReminderPermission, type ReminderService, WIND_DOWN_ID } from '../../src/models/reminder';
import type { KeyValueStore } from '../../src/models/storage';
import { type ClockTime, clockTime } from '../../src/models/time';

const KEY = 'preview/reminders';
const CALLS_KEPT = 50;

interface Call {
    name: 'schedule' | 'cancel' | 'requestPermission' | 'openSettings';
    args: string[];
}

interface Recording {
    permission: ReminderPermission;
    /** What the player says if asked. */
    answer: ReminderPermission;
    pending: { id: string; time: ClockTime; text: string }[];
    calls: Call[];
}

const UNTOUCHED: Recording = { permission: 'undecided', answer: 'granted', pending: [], calls: [] };

export function createReminderStandIn(storage: KeyValueStore): ReminderService & { tap(): void } {
    const writes = new Mutex();
    const listeners = new Set<() => void>();

    async function read(): Promise<Recording> {
        return { ...UNTOUCHED, ...JSON.parse((await storage.getItem(KEY)) ?? '{}') };
    }

    function record(call: Call, change?: (before: Recording) => Partial<Recording>): Promise<Recording> {
        return writes.runExclusive(async () => {
            const before = await read();
            const after = { ...before, ...change?.(before), calls: [...before.calls, call].slice(-CALLS_KEPT) };
            await storage.setItem(KEY, JSON.stringify(after));
            return after;
        });
    }

    return {
        async schedule(time, text) {
            const pending = [{ id: WIND_DOWN_ID, time: clockTime.parse(time), text }];
            await record({ name: 'schedule', args: [time, text] }, () => ({ pending }));
            return WIND_DOWN_ID;
        },
        async cancel(id) {
            await record({ name: 'cancel', args: [id] }, ({ pending }) => ({
                pending: pending.filter((reminder) => reminder.id !== id),
            }));
        },
        permission: async () => (await read()).permission,
        async requestPermission() {
            // Like a phone, it asks only once.
            const after = await record({ name: 'requestPermission', args: [] }, ({ permission, answer }) => ({
                permission: permission === 'undecided' ? answer : permission,
            }));
            return after.permission;
        },
        async openSettings() {
            await record({ name: 'openSettings', args: [] });
        },
        onTapped(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        tap: () => listeners.forEach((listener) => listener()),
    };
}
