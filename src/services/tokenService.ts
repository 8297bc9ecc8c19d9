/** The session token, in the iOS keychain or under an Android Keystore key. */
import type * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../models/storage';

export type SecureStoreLibrary = Pick<
    typeof SecureStore,
    'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY' | 'deleteItemAsync' | 'getItemAsync' | 'setItemAsync'
>;

const KEY = 'session.token';

export function createSecureTokenStore(library: SecureStoreLibrary): TokenStore {
    // Readable while the phone is locked, and never restored to another phone.
    const options = { keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

    return {
        read: () => library.getItemAsync(KEY, options),
        write: (token) => library.setItemAsync(KEY, token, options),
        clear: () => library.deleteItemAsync(KEY, options),
    };
}
