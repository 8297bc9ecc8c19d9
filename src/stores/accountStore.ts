/** Who is signed in: launch, signing in and out, and deleting the account. */
import { Mutex } from 'async-mutex';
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

const NOTICES = {
    refused: 'You were signed out. Sign in again: your history is still here.',
    notDeleted: 'You were signed out, so nothing was deleted. Sign in and try again.',
    deleted: 'Your account and its data are deleted.',
    tooLate: 'The server had already deleted your account, so its data is now gone from this phone too.',
};

export function createAccountStore(services: Services) {
    const { api, reminders, storage, tokens } = services;
    const deviceVault = createVault(storage, 'device');
    const shelf = createShelf(deviceVault);
    const device = shelf.open(DEVICE);
    const saved = () => device.getState().value ?? {};
    const save = (value: Device) => device.getState().update(() => value);
    const show = (stage: Stage): void => store.setState({ stage });

    // One change of account at a time, so that a late 401 cannot cut into a deletion or the next sign-in.
    const changes = new Mutex();
    const inTurn = (change: () => Promise<void>) => changes.runExclusive(change);

    function currentPlayer(): Player | undefined {
        const { stage } = store.getState();
        return stage.name === 'signedIn' ? stage.player : undefined;
    }

    async function enter(account: Account) {
        const player: Player = await openPlayer(services, account, () => {
            void inTurn(async () => (currentPlayer() === player ? tokenRefused() : undefined));
        });
        show({ name: 'signedIn', player });
    }

    /** The player's data stays on the phone for their next sign-in. */
    async function leave(next: Stage) {
        await currentPlayer()?.close();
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
        const { account, deletion } = saved();
        if (!account || !deletion) return askToSignIn(NOTICES.refused);
        try {
            // A withdrawn deletion may have gone through after all. Without a token, asking again only finds that out.
            await api('deleteAccount', { query: { receipt: deletion.receipt } });
        } catch (error) {
            // With no answer either way, the next refusal asks again.
            return errorCode(error) === 'signed_out' ? askToSignIn(NOTICES.refused) : undefined;
        }
        await leave({ name: 'deleting' });
        await wipePhone(account, deletion.receipt, NOTICES.tooLate);
    }

    /** Only for an account that the server has confirmed gone. */
    async function wipePhone(account: Account, receipt: string, notice: string) {
        // A phone too full for this write must still be wiped.
        await Promise.allSettled([save({ account, deletion: { receipt, step: 'serverWiped' } })]);
        try {
            await createVault(storage, account.userId).wipe();
            // A damaged copy of the device's record, once set aside, would still name the player.
            await deviceVault.wipe();
            await save({});
        } catch (error) {
            return show({ name: 'deleting', problem: errorText(error) });
        }
        await leave({ name: 'signedOut', notice });
    }

    /** The server first, then the phone. Each step can be repeated, so a launch can pick it up anywhere. */
    async function finishDeletion() {
        const { account, deletion } = saved();
        if (!account || !deletion || deletion.step === 'withdrawn') return;
        const { receipt, step } = deletion;
        await leave({ name: 'deleting' });
        try {
            if (step === 'asked')
                await api('deleteAccount', { query: { receipt } }, (await tokens.read()) ?? undefined);
        } catch (error) {
            if (errorCode(error) === 'signed_out') return askToSignIn(NOTICES.notDeleted);
            return show({ name: 'deleting', problem: errorText(error), canKeep: true });
        }
        await wipePhone(account, receipt, NOTICES.deleted);
    }

    async function restore() {
        if (currentPlayer()) return;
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
    const start = () => restore().catch(() => show({ name: 'failed' }));

    const store = createStore<AccountState>(() => ({
        stage: { name: 'starting' },
        start: () => inTurn(start),

        signIn: (name, input) =>
            inTurn(async () => {
                const { token, ...account } = await api<Entrance>(name, input as RouteInput<Entrance>);
                // The account first: a token stored beside someone else's account would send their data under it.
                await tokens.clear();
                await save({ account });
                await tokens.write(token);
                await enter(account);
            }),

        signOut: () =>
            inTurn(async () => {
                const token = await tokens.read().catch(() => null);
                await save({});
                await leave({ name: 'signedOut' });
                // Signing out works offline too. The server then lets the token expire.
                if (token) void api('signOut', {}, token).catch(() => undefined);
            }),

        deleteAccount: (receipt) =>
            inTurn(async () => {
                const { account, deletion } = saved();
                if (!account) return;
                await save({ account, deletion: { receipt: deletion?.receipt ?? receipt, step: 'asked' } });
                await finishDeletion();
            }),

        resumeDeletion: () => inTurn(finishDeletion),

        keepAccount: () =>
            inTurn(async () => {
                const { account, deletion } = saved();
                if (deletion?.step === 'asked') await save({ account, deletion: { ...deletion, step: 'withdrawn' } });
                await start();
            }),
    }));
    return store;
}
