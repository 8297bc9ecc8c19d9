/** The time that screens are drawn for. */
import { createStore } from 'zustand/vanilla';

import type { LocalDate } from '../models/time';
import { dateOf } from '../utils/dates';

interface ClockState {
    /** Up to a minute behind. What is being saved takes the exact time instead. */
    now: number;
    today: LocalDate;
    /** Counts returns to the foreground. */
    wakings: number;
    tick(): void;
    wake(): void;
}

function read() {
    const now = Date.now();
    return { now, today: dateOf(now) };
}

export function createClockStore() {
    return createStore<ClockState>((set) => ({
        ...read(),
        wakings: 0,
        tick: () => set(read()),
        wake: () => set(({ wakings }) => ({ ...read(), wakings: wakings + 1 })),
    }));
}
