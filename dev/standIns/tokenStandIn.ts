/** Keeps the token in ordinary storage, since a browser has no keychain. */
import type { KeyValueStore, TokenStore } from '../../src/models/storage';

const KEY = 'preview/token';

export function createTokenStandIn(storage: KeyValueStore): TokenStore {
    return {
        read: () => storage.getItem(KEY),
        write: (token) => storage.setItem(KEY, token),
        clear: () => storage.removeItem(KEY),
    };
}
