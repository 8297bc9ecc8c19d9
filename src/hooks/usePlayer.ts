/** The signed-in player and their stored data. */
import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Profile } from '../models/profile';
import { liveSessions } from '../rules/sessions';
import { withTyped } from '../rules/signals';
import type { Format } from '../services/storage/vaultService';
import type { Player } from '../stores/playerStore';

const OUT_OF_SIGHT_MS = 300;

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

/** Screens that are out of sight hear of a mark a moment late, so that the one in front is drawn first. */
export function useBody() {
    const { body } = usePlayer().journal;
    const screen = use(NavigationContext);
    const subscribe = useCallback(
        (redraw: () => void) =>
            body.subscribe(() => (screen?.isFocused() ? redraw() : setTimeout(redraw, OUT_OF_SIGHT_MS))),
        [body, screen],
    );
    return useSyncExternalStore(subscribe, () => body.getState().value);
}

/** Any other stored value, read when it is first used. */
export function useStored<Value>(format: Format<Value>) {
    const stored = useStore(usePlayer().journal.shelf.open(format));
    const { load } = stored;
    useEffect(() => void load(), [load]);
    return stored;
}
