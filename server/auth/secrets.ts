/** Making and hashing tokens, codes and passwords. */
import { hash as hashOnce, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** No 0, 1, I or O, which people mistake for each other. */
const CODE_CHARACTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const randomToken = () => randomBytes(32).toString('base64url');

export function randomCode(length: number): string {
    return Array.from({ length }, () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)]).join('');
}

export const digest = (secret: string) => hashOnce('sha256', secret);

// Keyboards differ in how they encode an accented letter.
export const hashPassword = (password: string) => hash(password.normalize('NFKC'));
export const isPassword = (password: string, stored: string) => verify(stored, password.normalize('NFKC'));
