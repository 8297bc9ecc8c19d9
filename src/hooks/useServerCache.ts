/** One player's react-query cache, kept on the phone with the rest of their data. */
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { CACHE } from '../services/storage/formats';
import type { Shelf } from '../stores/shelfStore';
import { useWakings } from './useClock';
import { usePlayer } from './usePlayer';

/** Raise it when a reply in the contract changes shape, so that older cached replies are dropped. */
const CACHE_VERSION = '1';

function createCache(shelf: Shelf): PersistQueryClientProviderProps {
    const stored = shelf.open(CACHE);
    const { load, update } = stored.getState();
    const storage = {
        getItem: () => load().then(() => stored.getState().value),
        setItem: (_: string, text: string) => update(() => text),
        removeItem: () => update(() => null),
    };
    return {
        // Calls are always tried, and once: a failure shows as "Offline" over the cached copy, which never expires.
        client: new QueryClient({
            defaultOptions: {
                queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
                mutations: { networkMode: 'always' },
            },
        }),
        persistOptions: {
            persister: createAsyncStoragePersister({ storage }),
            buster: CACHE_VERSION,
            maxAge: Infinity,
            dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
        },
    };
}

export function useServerCache() {
    const { shelf } = usePlayer().journal;
    const [cache] = useState(() => createCache(shelf));
    const wakings = useWakings();
    useEffect(() => {
        if (wakings > 0) focusManager.onFocus();
    }, [wakings]);
    return cache;
}
