/** Stored values as zustand stores. A change shows only once it is written, and writes run one at a time. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { PlayerError } from '../models/errors';
import type { StorageFault } from '../models/storage';
import type { Format, Vault } from '../services/storage/vaultService';

export interface ValueState<Value> {
    /** The format's empty value until `loaded`, which stays false while the value has a fault. */
    value: Value;
    loaded: boolean;
    /** Reads the value unless it has been read. A failure becomes a fault and does not reject. */
    load(): Promise<void>;
    /** Rejects, changing nothing, if the value cannot be read or written. Return the same value to skip the write. */
    update(change: (value: Value) => Value): Promise<void>;
}
export type ValueStore<Value> = StoreApi<ValueState<Value>>;

const REFUSALS: Record<StorageFault, string> = {
    unreadable: 'Not saved, because your earlier data could not be read. Try again in a moment.',
    damaged: 'Not saved, because some earlier data is damaged. Set it aside on Home, then try again.',
    newer: 'Not saved, because this data is from a newer Limberday. Update the app.',
};

export type Shelf = ReturnType<typeof createShelf>;

export function createShelf(vault: Vault) {
    const writes = new Mutex();
    const stores = new Map<string, ValueStore<unknown>>();
    const faults = createStore<Record<string, StorageFault>>(() => ({}));
    let closed = false;

    function noteFault(name: string, fault?: StorageFault) {
        const { [name]: known, ...others } = faults.getState();
        if (known !== fault) faults.setState(fault ? { ...others, [name]: fault } : others, true);
    }

    function createValueStore<Value>(format: Format<Value>): ValueStore<Value> {
        const reads = new Mutex();
        return createStore<ValueState<Value>>((set, get) => ({
            value: format.empty,
            loaded: false,
            load: () =>
                reads.runExclusive(async () => {
                    if (get().loaded) return;
                    const reading = await vault.read(format);
                    noteFault(format.name, 'fault' in reading ? reading.fault : undefined);
                    if ('value' in reading) set({ value: reading.value, loaded: true });
                }),
            update: (change) =>
                writes.runExclusive(async () => {
                    if (closed) throw new PlayerError('Not saved, because you are signed out.');
                    await get().load();
                    const fault = faults.getState()[format.name];
                    if (fault) throw new PlayerError(REFUSALS[fault]);
                    const value = change(get().value);
                    if (value === get().value) return;
                    await vault.write(format, value);
                    set({ value });
                }),
        }));
    }

    async function retry(): Promise<void> {
        await Promise.all(Object.keys(faults.getState()).map((name) => stores.get(name)?.getState().load()));
    }

    return {
        /** The values that could not be used, by name. */
        faults,
        /** Reads again each value that has a fault. */
        retry,

        /** The one store for a format. Nothing is read until `load` or `update`. */
        open<Value>(format: Format<Value>): ValueStore<Value> {
            if (!stores.has(format.name)) stores.set(format.name, createValueStore<unknown>(format));
            return stores.get(format.name) as ValueStore<Value>;
        },

        /** Keeps a copy of each damaged value and frees its place for new entries. */
        setDamagedAside: () =>
            writes.runExclusive(async () => {
                for (const [name, fault] of Object.entries(faults.getState())) {
                    if (fault === 'damaged') await vault.setAside(name);
                }
                await retry();
            }),

        /** Lets writes under way finish and refuses later ones, so that nothing lands after a wipe. */
        close: () =>
            writes.runExclusive(() => {
                closed = true;
            }),
    };
}
