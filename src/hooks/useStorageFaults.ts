/** The stored values that could not be used, and what the player can do about them. */
import { useStore } from 'zustand';

import { usePlayer } from './usePlayer';

export function useStorageFaults() {
    const { faults, retry, setDamagedAside } = usePlayer().journal.shelf;
    return { faults: [...new Set(Object.values(useStore(faults)))], retry, setDamagedAside };
}
