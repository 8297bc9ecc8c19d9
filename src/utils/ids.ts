/** Ids for rows that never leave the phone. Short, because ten years of them must fit in its storage. */
import { randomUUID } from 'expo-crypto';

export function newRowId(): string {
    return randomUUID().slice(-12);
}
