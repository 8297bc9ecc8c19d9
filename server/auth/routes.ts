/** Routes for signing up and in, passwords and deletion. */
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { tokens } from '../db/schema/accounts';
import { limitGuesses } from '../http/guesses';
import { createLimiter } from '../http/limiter';
import { networkOf } from '../http/network';
import { Refusal } from '../http/refusal';
import { openRoute, playerRoute } from '../http/route';
import { deleteAccount, signIn, signUp, wasDeleted } from './accountService';
import { changePassword, resetPassword } from './passwordService';
import { authenticate } from './player';

function guesser(address: string, email: string) {
    const network = networkOf(address);
    return { network, emailOnNetwork: `${network} ${email}`, email };
}

export function registerAuth(app: FastifyInstance): void {
    const { db } = app;
    const signUps = createLimiter(db, { name: 'sign-up', most: 200, minutes: 60, what: 'sign-ups from this network' });
    const guessAtSignIn = limitGuesses(db, 'sign-in', { network: 200, emailOnNetwork: 10, email: 50 });
    const guessAtChange = limitGuesses(db, 'change', { account: 10 });
    // Nothing is counted by email alone here, so a reset code lets a player in whatever strangers are trying.
    const guessAtReset = limitGuesses(db, 'reset', { network: 200, emailOnNetwork: 10 });

    openRoute(app, 'signUp', async ({ body, ip }) => {
        await signUps.spend(networkOf(ip));
        return signUp(db, body.email, body.password);
    });

    openRoute(app, 'signIn', async ({ body: { email, password }, ip }) => {
        const signedIn = await guessAtSignIn(guesser(ip, email), () => signIn(db, email, password));
        if (!signedIn) throw new Refusal('wrong_credentials', 'Wrong email or password');
        return signedIn;
    });

    playerRoute(app, 'signOut', async (_, { tokenHash }) => {
        await db.delete(tokens).where(eq(tokens.hash, tokenHash));
    });

    playerRoute(app, 'changePassword', async ({ body }, player) => {
        const changed = await guessAtChange({ account: player.userId }, () =>
            changePassword(db, player, body.password, body.newPassword),
        );
        if (!changed) throw new Refusal('conflict', 'That is not your current password');
    });

    openRoute(app, 'resetPassword', async ({ body: { email, code, password }, ip }) => {
        const signedIn = await guessAtReset(guesser(ip, email), () => resetPassword(db, email, code, password));
        if (!signedIn) throw new Refusal('wrong_credentials', 'That code is wrong, used or out of date for this email');
        return signedIn;
    });

    openRoute(app, 'deleteAccount', async (request) => {
        const { receipt } = request.query;
        try {
            const { userId } = await authenticate(request);
            await deleteAccount(db, userId, receipt);
        } catch (error) {
            const isRepeat = error instanceof Refusal && receipt && (await wasDeleted(db, receipt));
            if (!isRepeat) throw error;
        }
    });
}
