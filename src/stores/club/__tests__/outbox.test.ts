import { randomUUID } from 'node:crypto';

import { ApiError } from '../../../models/errors';
import { pass, sharingPhone } from './clubRig';

test('messages written offline survive a restart and go in order, on the timer alone', async () => {
    const before = await sharingPhone();
    before.state.offline = true;
    await before.write('One', 'Two', 'Three');
    const phone = await before.restart();
    expect(phone.queue()).toHaveLength(3);

    phone.state.offline = false;
    await pass(20_000);
    expect([phone.received(), phone.queue()]).toEqual([['One', 'Two', 'Three'], []]);
});

test('a lost reply holds back later messages, and its retry stores nothing new', async () => {
    const phone = await sharingPhone();
    phone.state.lostReplies = ['sendMessage'];
    await phone.write('One', 'Two');
    expect(phone.received()).toEqual(['One']);

    phone.state.lostReplies = [];
    await Promise.all([phone.foreground(), phone.foreground()]);
    expect(phone.received()).toEqual(['One', 'Two']);
});

test('one refused for good keeps its text, is not tried again and unblocks the rest', async () => {
    const before = await sharingPhone();
    await before.write('Bad \0', 'Good');
    const phone = await before.restart();
    expect(phone.received()).toEqual(['Good']);
    expect(phone.queue()).toMatchObject([{ body: 'Bad \0', refusal: expect.stringMatching(/cannot be saved/) }]);
    expect(phone.writes()).toEqual(['sendMessage', 'sendMessage']);
});

test.each(['fault', 'too_many', 'signed_out'])('a refusal for %s is tried again', async (code) => {
    const phone = await sharingPhone();
    phone.state.refusals.sendMessage = new ApiError(code, 'Later');
    await phone.write('One');
    phone.state.refusals = {};
    await pass(20_000);
    expect(phone.received()).toEqual(['One']);
});

test('messages wait while sharing is off, and go once it is on again', async () => {
    const phone = await sharingPhone();
    await phone.club.withdraw('sharing');
    await phone.write('One');
    expect(phone.received()).toEqual([]);
    await phone.join('TOWN');
    expect(phone.received()).toEqual(['One']);
});

test('a queued message goes neither to the next club nor, unasked, after rejoining its own', async () => {
    const phone = await sharingPhone();
    await phone.club.withdraw('sharing');
    await phone.write('For Town');
    await phone.join('CITY');
    await phone.join('TOWN');
    expect([phone.received(), phone.queue()]).toMatchObject([[], [{ body: 'For Town' }]]);
});

test('a receipt noted offline goes later, and one for a deleted message is dropped', async () => {
    const before = await sharingPhone();
    const id = randomUUID();
    before.state.messages = [
        { id, fromClub: true, party: 'club', body: 'Hi', sentAt: '2026-11-10T08:00:00Z', readAt: null },
    ];
    before.state.offline = true;
    await before.outbox.noteSeen(before.state.link.club.id, [randomUUID(), id]);
    const phone = await before.restart();
    phone.state.offline = false;
    await phone.foreground();
    expect(phone.state.messages[0].readAt).not.toBeNull();
    expect(phone.outbox.waiting.getState().value.receipts).toEqual([]);
});

test('a full queue or a full phone refuses the message instead of losing it', async () => {
    const phone = await sharingPhone();
    phone.state.offline = true;
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('full'));
    await expect(phone.write('One')).rejects.toThrow('Not saved');
    await phone.write(...Array(50).fill('Again'));
    await expect(phone.write('One more')).rejects.toThrow('50 messages are already waiting');
});
