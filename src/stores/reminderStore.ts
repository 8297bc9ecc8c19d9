/** Keeps the phone's one reminder in step with the player's settings and usual sleep. */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { type ReminderService, WIND_DOWN_ID } from '../models/reminder';
import type { ClockTime } from '../models/time';
import { withTyped } from '../rules/signals';
import { windDownOn } from '../rules/windDown';
import { dateOf } from '../utils/dates';
import type { Journal } from './journalStore';

// The text is fixed when it is scheduled and repeats for days, so it holds no figures.
const REMINDER_TEXT = 'Dim the lights and put the day away. Sleep is about half an hour off.';

interface ReminderState {
    /** The phone's notification settings stand in the way. */
    blocked: boolean;
    /** Set only while a reminder is scheduled and allowed to show. */
    setFor?: ClockTime;
    failed: boolean;
    /** Schedules or cancels, even if nothing has changed: the phone may have lost the alarm or changed zone. */
    arm(): Promise<void>;
    /** Asks for permission, which nothing else does. */
    turnOn(wakeTime: ClockTime): Promise<void>;
    turnOff(): Promise<void>;
    openSettings(): Promise<void>;
    /** Stops following the player, once any call under way has finished. */
    stop(): Promise<void>;
}

export function createReminderStore(service: ReminderService, journal: Journal) {
    const turns = new Mutex();
    let stopped = false;
    /** As it stood when the reminder was last armed. */
    let wanted = wantedTime();

    function wantedTime(): ClockTime | undefined {
        const { reminderOn, wakeTime } = journal.profile.getState().value;
        if (!reminderOn || !wakeTime) return undefined;
        return windDownOn(journal.days.getState().rows.map(withTyped), dateOf(Date.now()), wakeTime).time;
    }

    // Calls take turns and each reads the settings when its turn comes, so the newest always wins.
    async function arm() {
        if (stopped || !journal.profile.getState().loaded) return;
        try {
            const permission = await service.permission();
            wanted = wantedTime();
            const setFor = permission === 'granted' ? wanted : undefined;
            await (setFor ? service.schedule(setFor, REMINDER_TEXT) : service.cancel(WIND_DOWN_ID));
            const blocked = permission === 'refused' || (permission === 'undecided' && wanted !== undefined);
            store.setState({ blocked, setFor, failed: false });
        } catch {
            store.setState({ setFor: undefined, failed: true });
        }
    }

    const store = createStore<ReminderState>((_, get) => ({
        blocked: false,
        failed: false,
        arm: () => turns.runExclusive(arm),
        async turnOn(wakeTime) {
            await service.requestPermission();
            await journal.profile.getState().update((profile) => ({ ...profile, wakeTime, reminderOn: true }));
            await get().arm();
        },
        async turnOff() {
            await journal.profile.getState().update((profile) => ({ ...profile, reminderOn: false }));
            await get().arm();
        },
        openSettings: () => service.openSettings(),
        stop: () =>
            turns.runExclusive(() => {
                stopped = true;
            }),
    }));

    const follow = () => wantedTime() !== wanted && void store.getState().arm();
    journal.profile.subscribe(follow);
    journal.days.subscribe(follow);

    return store;
}
