/** The signed-in player and their stored data. */
import { createContext, use, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Profile } from '../models/profile';
import { liveSessions } from '../rules/sessions';
import { withTyped } from '../rules/signals';
import type { Format } from '../services/storage/vaultService';
import type { Player } from '../stores/playerStore';

export const PlayerContext = createContext<Player | undefined>(undefined);

export function usePlayer(): Player {
    const player = use(PlayerContext);
    if (!player) throw new Error('Used while nobody is signed in.');
    return player;
}

export function useProfile() {
    const { value, loaded, update } = useStore(usePlayer().journal.profile);
    return {
        profile: value,
        /** False while the stored profile cannot be read, when `profile` holds only defaults. */
        known: loaded,
        change: (changes: Partial<Profile>) => update((profile) => ({ ...profile, ...changes })),
    };
}

/** The days read so far, oldest first, with typed values in place of read ones. */
export function useDays() {
    const rows = useStore(usePlayer().journal.days, (days) => days.rows);
    return useMemo(() => rows.map(withTyped), [rows]);
}

/** The sessions read so far, oldest first: at least the last 5 weeks, and one earlier if there is any. */
export function useSessions() {
    const rows = useStore(usePlayer().journal.sessions, (sessions) => sessions.rows);
    return useMemo(() => liveSessions(rows), [rows]);
}

export function useBody() {
    return useStore(usePlayer().journal.body, (body) => body.value);
}

/** Any other stored value, read when it is first used. */
export function useStored<Value>(format: Format<Value>) {
    const stored = useStore(usePlayer().journal.shelf.open(format));
    const { load } = stored;
    useEffect(() => void load(), [load]);
    return stored;
}
