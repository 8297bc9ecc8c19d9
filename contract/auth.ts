/** Accounts: signing up and in, passwords and deletion. */
import * as z from 'zod';

import { typedCode } from './fields';

const email = z
    .string('Enter your email')
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email')
    .max(254, 'That email is too long')
    .pipe(z.email('That does not look like an email address'));

const password = z.string('Enter your password').min(1, 'Enter your password').max(200, 'Use at most 200 characters');
export const SHORTEST_PASSWORD = 8;
const newPassword = password.min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters`);

const signedIn = z.object({ token: z.string(), userId: z.guid(), email: z.string() });
export type SignedIn = z.infer<typeof signedIn>;

export const authRoutes = {
    signUp: { method: 'POST', url: '/auth/sign-up', body: z.object({ email, password: newPassword }), reply: signedIn },
    signIn: { method: 'POST', url: '/auth/sign-in', body: z.object({ email, password }), reply: signedIn },
    signOut: { method: 'POST', url: '/auth/sign-out' },
    changePassword: { method: 'POST', url: '/auth/password', body: z.object({ password, newPassword }) },
    resetPassword: {
        method: 'POST',
        url: '/auth/reset',
        body: z.object({ email, code: typedCode.pipe(z.string().min(1, 'Enter the code')), password: newPassword }),
        reply: signedIn,
    },
    /** A repeat with the same `receipt` succeeds although the token is dead, so a lost reply can be confirmed. */
    deleteAccount: { method: 'DELETE', url: '/account', query: z.object({ receipt: z.guid().optional() }) },
} as const;
