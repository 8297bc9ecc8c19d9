/** expo-secure-store over an iOS keychain that can be locked, backed up and restored. */
import type { KeychainAccessibilityConstant } from 'expo-secure-store';

import type { SecureStoreLibrary } from '../../src/services/tokenService';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const WHEN_UNLOCKED = 5;

type Items = Map<string, { value: string; accessible: KeychainAccessibilityConstant }>;

export function createSecureStoreDouble(items: Items = new Map()) {
    const phone = {
        lock: 'unlocked' as 'unlocked' | 'locked' | 'locked since restart',
        /** What another phone would get from this one's backup. */
        backup: (): Items => new Map([...items].filter(([, item]) => item.accessible === WHEN_UNLOCKED)),
    };

    function reach(key: string, accessible = items.get(key)?.accessible) {
        if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
        if (phone.lock === 'locked since restart' || (phone.lock === 'locked' && accessible === WHEN_UNLOCKED)) {
            throw new Error('The keychain is locked');
        }
    }

    const library: SecureStoreLibrary = {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        async getItemAsync(key) {
            reach(key);
            return items.get(key)?.value ?? null;
        },
        async setItemAsync(key, value, { keychainAccessible: accessible = WHEN_UNLOCKED } = {}) {
            reach(key, accessible);
            items.set(key, { value, accessible });
        },
        async deleteItemAsync(key) {
            reach(key);
            items.delete(key);
        },
    };

    return { library, phone };
}
