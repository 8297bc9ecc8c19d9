import { randomUUID } from 'node:crypto';

import { ApiError, offlineError } from '../../models/errors';
import { FIRST, SECOND, settle, usedPhone } from './accountRig';

const DELETED = { name: 'signedOut', notice: 'Your account and its data are deleted.' };

const remove = (phone) => phone.account().deleteAccount(randomUUID());

async function expectNoTrace(phone) {
    expect(phone.stage().name).toBe('signedOut');
    expect(phone.server.accounts.has(FIRST)).toBe(false);
    expect([...phone.holding(phone.userId), ...phone.holding(FIRST), ...phone.pendingReminders()]).toEqual([]);
    expect(await phone.tokens.read()).toBeNull();
}

function expectUntouched(phone) {
    expect(phone.server.accounts.has(FIRST)).toBe(true);
    expect(phone.own()).toEqual(phone.ownAtFirst);
}

it('leaves nothing of the player’s, and all of another account’s', async () => {
    const phone = await usedPhone();
    phone.storage.values.set('limberday/device/account', `{"damaged": "${FIRST}`);
    await phone.launch();
    await phone.signIn(SECOND);
    await phone.player().reminder.getState().turnOn('09:00');
    await phone.account().signOut();

    await phone.signIn(FIRST);
    const { update } = phone.profile();
    await remove(phone);
    await expect(update((profile) => ({ ...profile }))).rejects.toThrow('signed out');
    expect(phone.stage()).toEqual(DELETED);
    await expectNoTrace(phone);

    await phone.signIn(SECOND);
    expect(phone.profile().value.wakeTime).toBe('09:00');
});

it.each(['offline', 'unavailable', 'fault'])('stops at %s with nothing wiped, and can be tried again', async (code) => {
    const phone = await usedPhone();
    phone.server.state.refusals.deleteAccount = new ApiError(code, 'The cause');
    await remove(phone);
    expect(phone.stage()).toEqual({ name: 'deleting', problem: 'The cause', canKeep: true });
    expectUntouched(phone);

    phone.server.state.refusals = {};
    await phone.account().resumeDeletion();
    await expectNoTrace(phone);
});

it('does not take a dead token for a deleted account', async () => {
    const phone = await usedPhone();
    phone.server.tokens.clear();
    await remove(phone);
    expect(phone.stage().notice).toContain('nothing was deleted');

    await phone.signIn();
    await phone.launch();
    expectUntouched(phone);
});

it('claims nothing when the reply is lost, and confirms it by the receipt', async () => {
    const phone = await usedPhone();
    phone.server.losesReplies = true;
    await remove(phone);
    expect(phone.stage().problem).toContain('Offline');
    expect(phone.own()).toEqual(phone.ownAtFirst);

    await phone.launch();
    expect(phone.stage()).toEqual(DELETED);
    await expectNoTrace(phone);
});

it('cannot be taken back once the server is wiped', async () => {
    const phone = await usedPhone();
    jest.spyOn(phone.storage, 'removeItem').mockRejectedValueOnce(new Error('Disk fault'));
    await remove(phone);
    expect(phone.stage()).toEqual({ name: 'deleting', problem: expect.any(String) });

    phone.server.state.offline = true;
    await phone.account().keepAccount();
    await expectNoTrace(phone);
});

describe('keeping the account', () => {
    async function keptPhone({ wentThrough }) {
        const phone = await usedPhone();
        phone.server.losesReplies = wentThrough;
        phone.server.state.offline = !wentThrough;
        await remove(phone);
        await phone.account().keepAccount();
        phone.server.losesReplies = phone.server.state.offline = false;
        return phone;
    }

    it('holds through a stray retry and a restart', async () => {
        const phone = await keptPhone({ wentThrough: false });
        await phone.account().resumeDeletion();
        await phone.launch();
        expect(await phone.call()).toBeUndefined();
        expectUntouched(phone);
    });

    it('makes a later 401 an ordinary one', async () => {
        const phone = await keptPhone({ wentThrough: false });
        const stages = [];
        phone.app.account.subscribe(({ stage }) => stages.push(stage.name));
        phone.server.tokens.clear();
        await phone.call();
        expect(stages).toEqual(['signedOut']);
        expectUntouched(phone);
    });

    it('finishes the deletion, and says why, once the server confirms that it was too late', async () => {
        const phone = await keptPhone({ wentThrough: true });
        phone.server.state.refusals.deleteAccount = offlineError();
        await phone.call();
        expect(phone.own()).toEqual(phone.ownAtFirst);

        phone.server.state.refusals = {};
        await phone.call();
        expect(phone.stage().notice).toContain('had already deleted');
        await expectNoTrace(phone);
    });
});

describe('cut short at each step in turn', () => {
    /** Relaunches with services whose nth call from then on gives `fault()`, and starts a deletion. */
    async function deleteWithFault(phone, nth, fault) {
        let left = Infinity;
        const counted =
            (call) =>
            (...args) =>
                left-- === 0 ? fault() : call(...args);
        const each = (service) =>
            Object.fromEntries(Object.entries(service).map(([key, call]) => [key, counted(call)]));
        const { api, storage, tokens, reminders } = phone;
        await phone.launch({
            api: counted(api),
            storage: each(storage),
            tokens: each(tokens),
            reminders: each(reminders),
        });
        left = nth;
        remove(phone).catch(() => undefined);
        await settle();
        return left < 0;
    }

    it.each([
        ['the app being killed', () => new Promise(() => {})],
        ['a failure', () => Promise.reject(new Error('Fault'))],
    ])('by %s, it wipes the server first and the next launch finishes it', async (_, fault) => {
        let step = 0;
        for (; ; step++) {
            const phone = await usedPhone();
            if (!(await deleteWithFault(phone, step, fault))) break;
            if (phone.server.accounts.has(FIRST)) expectUntouched(phone);
            if (phone.stage().notice) expect(phone.holding(phone.userId)).toEqual([]);

            await phone.launch();
            // The first step records the request. Until then nothing has begun.
            if (step === 0) expectUntouched(phone);
            else await expectNoTrace(phone);
        }
        expect(step).toBeGreaterThan(10);
    });
});
