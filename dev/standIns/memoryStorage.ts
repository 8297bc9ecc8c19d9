/** AsyncStorage's stand-in for tests. `values` is what a restart would find. */
import type { KeyValueStore } from '../../src/models/storage';

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStore & { values: typeof values } {
    return {
        values,
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => void values.set(key, value),
        removeItem: async (key) => void values.delete(key),
        getAllKeys: async () => [...values.keys()],
    };
}
