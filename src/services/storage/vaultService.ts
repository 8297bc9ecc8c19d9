/** Reads and writes one owner's versioned, validated values. */
import * as z from 'zod';

import { PlayerError } from '../../models/errors';
import type { KeyValueStore, StorageFault } from '../../models/storage';

/** How one stored value is named and checked. */
export interface Format<Value> {
    name: string;
    schema: z.ZodType<Value>;
    empty: Value;
    /** Append only: entry n turns version n + 1 into version n + 2. Without any, the version is 1. */
    upgrades?: readonly ((older: unknown) => unknown)[];
}

type Reading<Value> = { value: Value } | { fault: StorageFault };

const envelope = z.object({ v: z.int().positive(), data: z.unknown() });

const versionOf = (format: Format<unknown>) => (format.upgrades?.length ?? 0) + 1;

function decode<Value>(format: Format<Value>, text: string): Reading<Value> {
    try {
        const { v, data } = envelope.parse(JSON.parse(text));
        if (v > versionOf(format)) return { fault: 'newer' };
        const current = (format.upgrades ?? []).slice(v - 1).reduce((older, upgrade) => upgrade(older), data);
        return { value: format.schema.parse(current) };
    } catch {
        return { fault: 'damaged' };
    }
}

function notSaved(cause: unknown): never {
    throw new PlayerError('Not saved. Your phone may be out of space. Free some and try again.', { cause });
}

export type Vault = ReturnType<typeof createVault>;

export function createVault(storage: KeyValueStore, owner: string) {
    const prefix = `limberday/${owner}/`;

    async function names(): Promise<string[]> {
        const keys = await storage.getAllKeys();
        return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    }

    return {
        names,

        read<Value>(format: Format<Value>): Promise<Reading<Value>> {
            return storage.getItem(prefix + format.name).then(
                (text) => (text === null ? { value: format.empty } : decode(format, text)),
                () => ({ fault: 'unreadable' }),
            );
        },

        /** Checks the value first, so that nothing is written that could not be read back. */
        async write<Value>(format: Format<Value>, value: Value): Promise<void> {
            const text = JSON.stringify({ v: versionOf(format), data: format.schema.parse(value) });
            await storage.setItem(prefix + format.name, text).catch(notSaved);
        },

        /** Moves a damaged value, byte for byte, to a name of its own. */
        async setAside(name: string): Promise<void> {
            const text = await storage.getItem(prefix + name);
            if (text === null) return;
            await storage.setItem(`${prefix}kept/${Date.now()}/${name}`, text).catch(notSaved);
            await storage.removeItem(prefix + name).catch(notSaved);
        },

        async wipe(): Promise<void> {
            await Promise.all((await names()).map((name) => storage.removeItem(prefix + name)));
        },
    };
}
