/** The app's own interfaces to what the phone keeps. */

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
}

/** Holds the session token. A rejected read means "try later", and only null means that there is none. */
export interface TokenStore {
    read(): Promise<string | null>;
    write(token: string): Promise<void>;
    clear(): Promise<void>;
}

/** Why a stored value could not be used. Such a value is never written over. */
export type StorageFault = 'unreadable' | 'damaged' | 'newer';
