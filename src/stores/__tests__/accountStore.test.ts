import { ApiError } from '../../models/errors';
import { createPhone, FIRST, SECOND, settle, usedPhone } from './accountRig';

const failure = new Error('The device refused');

describe('launch', () => {
    it('signs the player in without the network', async () => {
        const phone = await usedPhone();
        await phone.launch({ api: () => new Promise(() => {}) });
        expect(phone.profile().value.wakeTime).toBe('06:30');
    });

    it('drops a token that the keychain kept through a reinstall', async () => {
        const phone = await usedPhone();
        phone.storage.values.clear();
        await phone.launch();
        expect(phone.stage()).toEqual({ name: 'signedOut' });
        expect(await phone.tokens.read()).toBeNull();
    });

    it.each(['getItem', 'getAllKeys'])('does not take a failed %s for a reinstall', async (method) => {
        const phone = await usedPhone();
        jest.spyOn(phone.storage, method).mockRejectedValue(failure);
        await phone.launch();
        expect(phone.stage()).toEqual({ name: 'failed' });

        phone.storage[method].mockRestore();
        await phone.account().start();
        expect(await phone.call()).toBeUndefined();
    });

    it('waits out a locked keychain, and then uses the same token', async () => {
        const phone = await usedPhone();
        const locked = jest.spyOn(phone.tokens, 'read').mockRejectedValue(failure);
        await phone.launch();
        expect(await phone.call()).toBe('offline');

        locked.mockRestore();
        expect(await phone.call()).toBeUndefined();
        expect(phone.stage().name).toBe('signedIn');
    });

    it('asks for a sign-in when the keychain has no token, and keeps the data', async () => {
        const phone = await usedPhone();
        await phone.tokens.clear();
        await phone.launch();
        expect(phone.stage()).toMatchObject({ name: 'signedOut', email: FIRST });
        expect(phone.own()).toEqual(phone.ownAtFirst);
    });
});

describe('signing in', () => {
    it('stores nothing when it is refused', async () => {
        const phone = createPhone();
        await phone.launch();
        phone.server.state.refusals.signIn = new ApiError('wrong_credentials', 'Wrong email or password');
        await expect(phone.signIn()).rejects.toThrow('Wrong email or password');
        expect(phone.holding(FIRST)).toEqual([]);
    });

    it('never pairs an account with the last player’s token', async () => {
        const phone = await usedPhone();
        jest.spyOn(phone.tokens, 'clear').mockRejectedValueOnce(failure);
        await phone.account().signOut();
        jest.spyOn(phone.tokens, 'write').mockRejectedValueOnce(failure);
        await expect(phone.signIn(SECOND)).rejects.toBe(failure);

        await phone.launch();
        expect(phone.stage().name).toBe('signedOut');
    });
});

describe('signing out', () => {
    it('ends the token here and on the server, and cancels the reminder', async () => {
        const phone = await usedPhone();
        expect(phone.pendingReminders()).toHaveLength(1);
        const { arm } = phone.player().reminder.getState();
        await Promise.all([arm(), phone.account().signOut().then(arm)]);
        await settle();
        expect(phone.pendingReminders()).toEqual([]);
        expect(await phone.tokens.read()).toBeNull();
        expect(phone.server.tokens.size).toBe(0);
    });

    it('works offline, and lasts through a restart', async () => {
        const phone = await usedPhone();
        phone.server.state.offline = true;
        await phone.account().signOut();
        await phone.launch();
        expect(phone.stage()).toEqual({ name: 'signedOut' });
    });

    it('keeps each account’s data for that account alone', async () => {
        const phone = await usedPhone();
        await phone.account().signOut();
        await phone.signIn(SECOND);
        expect(phone.profile().value.wakeTime).toBeUndefined();
        await phone.player().reminder.getState().turnOn('09:00');

        await phone.account().signOut();
        await phone.signIn(FIRST);
        expect(phone.profile().value.wakeTime).toBe('06:30');
        expect(phone.own()).toEqual(phone.ownAtFirst);
    });

    it('stops the last player’s work from using the next one’s token', async () => {
        const phone = await usedPhone();
        const first = phone.player();
        await phone.account().signOut();
        await phone.signIn(SECOND);
        expect(await phone.call(first)).toBe('signed_out');
        expect(phone.player().account.email).toBe(SECOND);
    });

    it('takes the player’s toast with it, and any that comes late', async () => {
        const phone = await usedPhone();
        const toast = () => phone.app.toast.getState();
        const { show } = toast();
        show({ text: 'Left calf is better' });
        await phone.account().signOut();
        expect(toast().message).toBeUndefined();
        show({ text: 'Workout saved' });
        expect(toast().message).toBeUndefined();

        await phone.signIn(SECOND);
        toast().show({ text: 'Password changed' });
        expect(toast().message).toEqual({ text: 'Password changed' });
    });
});

describe('a refused token', () => {
    it('leads to sign-in once, keeping the data, cache and queue', async () => {
        const phone = await usedPhone();
        const stages = [];
        phone.app.account.subscribe(({ stage }) => stages.push(stage));
        phone.server.tokens.clear();
        await Promise.all([phone.call(), phone.call(), phone.call()]);
        expect(stages).toEqual([{ name: 'signedOut', email: FIRST, notice: expect.stringContaining('still here') }]);

        await phone.signIn();
        expect(phone.ownAtFirst).toHaveLength(3);
        expect(phone.own()).toEqual(phone.ownAtFirst);
        expect(await phone.call()).toBeUndefined();
    });

    it.each(['offline', 'unavailable', 'fault', 'too_many', 'feature_off'])('is not what %s means', async (code) => {
        const phone = await usedPhone();
        phone.server.state.refusals.club = new ApiError(code, 'No');
        expect(await phone.call()).toBe(code);
        expect(phone.stage().name).toBe('signedIn');
        expect(await phone.tokens.read()).not.toBeNull();
    });
});
