import { openPhone, pass, sharingPhone } from './clubRig';

const DAY_MS = 24 * 3600_000;

test('linking alone sends nothing, whatever is marked', async () => {
    const phone = await openPhone();
    await phone.club.link(' to-wn');
    await phone.mark('leftCalf');
    await phone.foreground();
    expect(phone.writes()).toEqual(['linkClub']);
    expect(phone.sharing()).toBe('off');
});

test('a wrong code keeps the link and its consent', async () => {
    const phone = await sharingPhone();
    await expect(phone.club.link('NOPE')).rejects.toThrow('Code not found');
    expect(phone.sharing()).toBe('on');
});

test('only days that changed are uploaded, once the taps have stopped, and none from before consent', async () => {
    const before = await sharingPhone();
    await before.mark('neck', { date: '2026-11-09' });
    const phone = await before.restart();
    expect(phone.writes()).toEqual([]);

    await phone.mark('leftCalf');
    await pass(500);
    await phone.mark('rightCalf');
    expect(phone.writes()).toEqual([]);
    await pass();
    expect(phone.writes()).toEqual(['shareDays']);

    await pass(DAY_MS);
    await phone.foreground();
    expect(phone.state.calls.at(-1).input.body.days).toMatchObject([{ date: '2026-11-11' }]);
    expect(phone.state.sharedDays.map(({ date }) => date)).toEqual(['2026-11-10', '2026-11-11']);
});

test('a mark removed after its upload’s reply was lost is removed from the club too', async () => {
    const phone = await sharingPhone();
    phone.state.lostReplies = ['shareDays'];
    await phone.mark('leftCalf');
    await pass();
    expect(phone.state.sharedDays[0].marks).toHaveLength(1);
    phone.state.lostReplies = [];
    await phone.unmark();
    await pass();
    expect(phone.state.sharedDays[0].marks).toEqual([]);
});

test.each([
    ['sharing', 'setSharing'],
    ['link', 'leaveClub'],
])('withdrawing %s offline survives a restart, and nothing else goes', async (withdrawal, call) => {
    const before = await sharingPhone();
    before.state.offline = true;
    await before.mark('leftCalf');
    await before.write('Hello');
    await before.club.withdraw(withdrawal);
    const phone = await before.restart();
    expect([phone.sharing(), phone.shareClub()]).toEqual(['stopping', false]);

    phone.state.offline = false;
    await pass(60_000);
    expect(phone.writes()).toEqual([call]);
    expect([phone.sharing(), phone.state.sharedDays]).toEqual(['off', []]);
});

test('switching back on first deletes what was withdrawn, and starts from that day', async () => {
    const phone = await sharingPhone();
    phone.state.offline = true;
    await phone.club.withdraw('sharing');
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    phone.state.offline = false;
    await phone.club.share(phone.state.link, 'Number 9');
    await pass();
    expect(phone.state.sharedDays.map(({ date }) => date)).toEqual(['2026-11-12']);
});

test('a new phone shows that the server is sharing, sends nothing, and can switch it off', async () => {
    const phone = await openPhone((await sharingPhone()).server);
    await phone.mark('leftCalf');
    await phone.foreground();
    expect([phone.sharing(), phone.shareClub(), phone.writes()]).toEqual(['elsewhere', false, []]);

    await phone.club.withdraw('sharing');
    await pass();
    expect([phone.sharing(), phone.state.sharedDays]).toEqual(['off', []]);
});

test.each([
    ['switched off', (other) => other.club.withdraw('sharing').then(() => pass()), 'off'],
    [
        'switched off and on again',
        (other) =>
            other.club
                .withdraw('sharing')
                .then(() => pass())
                .then(() => other.join('TOWN')),
        'elsewhere',
    ],
    ['given to another club', (other) => other.join('CITY'), 'elsewhere'],
    [
        'ended by leaving and joining again',
        (other) => other.club.withdraw('link').then(() => other.join('TOWN')),
        'elsewhere',
    ],
])('sharing %s on another phone stops this one before it sends', async (_, onOtherPhone, sharing) => {
    const phone = await sharingPhone();
    await onOtherPhone(await openPhone(phone.server));
    phone.writes();
    await phone.mark('leftCalf');
    await phone.write('Hello');
    expect([phone.sharing(), phone.shareClub(), phone.writes()]).toEqual([sharing, false, []]);
});

test('agreeing to one club never shares with a club linked meanwhile', async () => {
    const phone = await openPhone();
    const shown = await phone.club.link('TOWN');
    await (await openPhone(phone.server)).club.link('CITY');
    await expect(phone.club.share(shown, 'Number 9')).rejects.toThrow('no longer linked');
    expect([phone.state.link.sharing, phone.shareClub()]).toEqual([false, false]);
});

test('leaving offline does not leave a club linked since on another phone', async () => {
    const phone = await sharingPhone();
    const other = await openPhone(phone.server);
    phone.state.offline = true;
    await phone.club.withdraw('link');
    await pass();
    phone.state.offline = false;
    await other.club.link('CITY');
    await phone.foreground();
    expect(phone.state.link.club.name).toBe('CITY');
});

test('a lost reply to switching on ends with the switch telling the truth', async () => {
    const phone = await openPhone();
    phone.state.lostReplies = ['setSharing'];
    await expect(phone.join('TOWN')).rejects.toThrow('Offline');
    await pass(60_000);
    expect([phone.sharing(), phone.state.link.sharing, phone.state.sharedDays]).toEqual(['off', false, []]);
});
