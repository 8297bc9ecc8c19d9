/** Who is signed in: launch, signing in and out, and deleting the account. */
import { createStore } from 'zustand/vanilla';

import type { RouteInput } from '../../contract/routes';
import { errorCode, errorText } from '../models/errors';
import { WIND_DOWN_ID } from '../models/reminder';
import type { Services } from '../models/services';
import { type Account, DEVICE, type Device } from '../services/storage/deviceFormat';
import { createVault } from '../services/storage/vaultService';
import { openPlayer, type Player } from './playerStore';
import { createShelf } from './shelfStore';

type Stage =
    | { name: 'starting' | 'failed' }
    | { name: 'signedOut'; email?: string; notice?: string }
    | { name: 'signedIn'; player: Player }
    /** With a `problem`, the deletion has stopped and waits for the player. */
    | { name: 'deleting'; problem?: string; canKeep?: boolean };

type Entrance = 'signIn' | 'signUp' | 'resetPassword';

interface AccountState {
    stage: Stage;
    /** Never waits for the network, unless a deletion has to be finished. */
    start(): Promise<void>;
    signIn<Name extends Entrance>(name: Name, input: RouteInput<Name>): Promise<void>;
    signOut(): Promise<void>;
    /** `receipt` is a fresh random UUID. */
    deleteAccount(receipt: string): Promise<void>;
    resumeDeletion(): Promise<void>;
    /** Gives up a deletion that the server has not confirmed. */
    keepAccount(): Promise<void>;
}

export function createAccountStore(services: Services) {
    const { api, reminders, storage, tokens } = services;
    const shelf = createShelf(createVault(storage, 'device'));
    const device = shelf.open(DEVICE);
    const saved = () => device.getState().value ?? {};
    const save = (value: Device) => device.getState().update(() => value);
    const show = (stage: Stage): void => store.setState({ stage });

    async function enter(account: Account) {
        show({ name: 'signedIn', player: await openPlayer(services, account, () => void tokenRefused()) });
    }

    /** The player's data stays on the phone for their next sign-in. */
    async function leave(next: Stage) {
        const { stage } = store.getState();
        if (stage.name === 'signedIn') await stage.player.close();
        // Both are tried again on every launch that finds nobody signed in.
        await Promise.allSettled([reminders.cancel(WIND_DOWN_ID), next.name === 'signedOut' && tokens.clear()]);
        show(next);
    }

    async function askToSignIn(notice: string) {
        const email = saved().account?.email;
        // If this write fails, the next launch finds no token and comes back here.
        await Promise.allSettled([save({})]);
        await leave({ name: 'signedOut', email, notice });
    }

    async function tokenRefused() {
        if (!saved().deletion) return askToSignIn('You were signed out. Sign in again: your history is still here.');
        // A withdrawn deletion may have gone through after all. Without a token, asking again only finds that out.
        return finishDeletion();
    }

    /** The server first, then the phone. Each step can be repeated, so a launch can pick it up anywhere. */
    async function finishDeletion() {
        const { account, deletion } = saved();
        if (!account || !deletion) return;
        let serverWiped = deletion.step === 'serverWiped';
        await leave({ name: 'deleting' });
        try {
            if (!serverWiped) {
                const token = deletion.step === 'asked' ? await tokens.read() : null;
                await api('deleteAccount', { query: { receipt: deletion.receipt } }, token ?? undefined);
                serverWiped = true;
                // A phone too full for this write must still be wiped.
                await Promise.allSettled([save({ account, deletion: { ...deletion, step: 'serverWiped' } })]);
            }
            await createVault(storage, account.userId).wipe();
            await save({});
            await leave({ name: 'signedOut', notice: 'Your account and its data are deleted.' });
        } catch (error) {
            if (errorCode(error) === 'signed_out')
                return askToSignIn('You were signed out, and nothing was deleted. Sign in again.');
            show({ name: 'deleting', problem: errorText(error), canKeep: !serverWiped });
        }
    }

    async function start() {
        await device.getState().load();
        await shelf.setDamagedAside();
        const { loaded, value } = device.getState();
        if (!loaded) return show({ name: 'failed' });
        // This also drops the token that the iOS keychain keeps through a reinstall.
        if (!value?.account) return leave({ name: 'signedOut' });
        if (value.deletion && value.deletion.step !== 'withdrawn') return finishDeletion();

        await enter(value.account);
        const token = await tokens.read().catch(() => undefined);
        if (token === null) await tokenRefused();
    }

    const store = createStore<AccountState>((_, get) => ({
        stage: { name: 'starting' },
        start: () => start().catch(() => show({ name: 'failed' })),

        async signIn(name, input) {
            const { token, ...account } = await api<Entrance>(name, input as RouteInput<Entrance>);
            // The account first: a token stored beside someone else's account would send their data under it.
            await tokens.clear();
            await save({ account });
            await tokens.write(token);
            await enter(account);
        },

        async signOut() {
            const token = await tokens.read().catch(() => null);
            await save({});
            await leave({ name: 'signedOut' });
            // Signing out works offline too. The server then lets the token expire.
            if (token) void api('signOut', {}, token).catch(() => undefined);
        },

        async deleteAccount(receipt) {
            await save({ ...saved(), deletion: { receipt: saved().deletion?.receipt ?? receipt, step: 'asked' } });
            await finishDeletion();
        },

        resumeDeletion: finishDeletion,

        async keepAccount() {
            const { account, deletion } = saved();
            if (deletion?.step === 'asked') await save({ account, deletion: { ...deletion, step: 'withdrawn' } });
            await get().start();
        },
    }));
    return store;
}
