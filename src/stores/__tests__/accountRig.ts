/** A phone that a test can restart, and a server that knows which tokens are alive. */
import { randomUUID } from 'node:crypto';

import * as z from 'zod';

import { createFakeApi } from '../../../dev/standIns/fakeApi';
import { createHealthStandIn } from '../../../dev/standIns/healthStandIn';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createReminderStandIn } from '../../../dev/standIns/reminderStandIn';
import { createTokenStandIn } from '../../../dev/standIns/tokenStandIn';
import { createAppStores } from '../../hooks/useApp';
import { ApiError, offlineError } from '../../models/errors';

export const FIRST = 'first@limberday.test';
export const SECOND = 'second@limberday.test';

export const settle = () => new Promise(setImmediate);

/** Adds to the fake API what it leaves out: several accounts, their tokens and deletion receipts. */
function createAccountServer() {
    const fake = createFakeApi();
    const server = { state: fake.state, accounts: new Map(), tokens: new Map(), losesReplies: false, api };
    const receipts = new Set();

    async function api(name, input, token) {
        const reply = await fake.api(name, input, token);
        if (reply?.token) {
            const { email } = reply;
            const signedIn = { email, userId: server.accounts.get(email) ?? randomUUID(), token: randomUUID() };
            server.accounts.set(email, signedIn.userId);
            server.tokens.set(signedIn.token, email);
            return signedIn;
        }
        if (name === 'deleteAccount' && receipts.has(input.query.receipt)) return reply;
        if (!server.tokens.has(token)) throw new ApiError('signed_out', 'Sign in again');
        if (name === 'deleteAccount') {
            server.accounts.delete(server.tokens.get(token));
            receipts.add(input.query.receipt);
        }
        if (name === 'deleteAccount' || name === 'signOut') server.tokens.delete(token);
        if (server.losesReplies) throw offlineError();
        return reply;
    }
    return server;
}

export function createPhone() {
    const server = createAccountServer();
    // The keychain and the notification centre are the system's, apart from the app's own storage.
    const system = createMemoryStorage();
    const services = {
        api: server.api,
        health: createHealthStandIn(async () => ({})),
        reminders: createReminderStandIn(system),
        storage: createMemoryStorage(),
        tokens: createTokenStandIn(system),
    };
    const phone = {
        ...services,
        server,
        app: undefined,
        account: () => phone.app.account.getState(),
        stage: () => phone.account().stage,
        player: () => phone.stage().player,
        profile: () => phone.player().journal.profile.getState(),
        pendingReminders: () => JSON.parse(system.values.get('preview/reminders')).pending,
        /** The stored entries whose key or value holds `text`. */
        holding: (text) => [...services.storage.values].filter((entry) => entry.join().includes(text)),
        signIn: (email = FIRST) => phone.account().signIn('signIn', { body: { email, password: 'a password' } }),

        launch(replaced = {}) {
            phone.app = createAppStores({ ...services, ...replaced });
            return phone.account().start();
        },

        /** Makes a call as the player, and gives its refusal once all that follows from it has happened. */
        async call(player = phone.player()) {
            const outcome = await player.api('club', {}).catch((error) => error);
            await settle();
            return outcome.code;
        },
    };
    return phone;
}

/** Signed in, with a reminder set and something in the cache and the queue. */
export async function usedPhone() {
    const phone = createPhone();
    await phone.launch();
    await phone.signIn();
    const { account, journal, reminder } = phone.player();
    await reminder.getState().turnOn('06:30');
    for (const name of ['cache', 'queue']) {
        const stored = journal.shelf.open({ name, schema: z.string(), empty: '' });
        await stored.getState().update(() => 'something');
    }
    const own = () => phone.holding(`/${account.userId}/`);
    return Object.assign(phone, { userId: account.userId, own, ownAtFirst: own() });
}
