/** Linking a club, sharing with it and leaving it. */
import { createClub, inDays, regainServer, test } from './support/club';
import { expect } from './support/fixtures';

const sharingSwitch = (phone) => phone.toggle('Share with my club');

test('acceptance 6: a wrong code gives "Code not found" and makes no link', async ({ phone, club, sql }) => {
    await phone.signUp();
    await phone.tap('Not now');
    await phone.field('Club code').fill('WRONG123');
    await phone.tap('Link club');
    await expect(phone.text(/^Code not found$/)).toBeVisible();
    const links = () =>
        sql('select sharing from club_links join accounts on id = user_id where email = $1', [phone.email]);
    expect(await links()).toEqual([]);

    await club.enterCode(` ${club.code.slice(0, 4)}-${club.code.slice(4)} `.toLowerCase());
    await club.answer('Not now');
    await expect(phone.text('Log data to get a score')).toBeVisible();
    expect(await links()).toEqual([{ sharing: false }]);
});

test('sharing uploads today, and switching off deletes it, offline and over a restart', async ({ phone, club }) => {
    await phone.startSeasoned();
    await club.join('Not now');
    await phone.tap('Club settings');
    await sharingSwitch(phone).click();
    expect(await club.rows('shared_days')).toEqual([]);
    await club.answer('Share');
    await expect(sharingSwitch(phone)).toBeChecked();
    await expect.poll(() => club.rows('shared_days')).toMatchObject([{ score: 80, marks: [] }]);

    await phone.tap('Go back');
    await phone.tab('Home');
    await phone.mark('Back', 'Left calf', 'Sore');
    const marked = { score: 70, marks: [{ region: 'leftCalf', feel: 'sore' }] };
    await expect.poll(() => club.rows('shared_days')).toMatchObject([marked]);

    await phone.loseServer();
    await phone.tab('Team');
    await phone.tap('Club settings');
    await sharingSwitch(phone).click();
    await expect(sharingSwitch(phone)).not.toBeChecked();
    await expect(phone.text(/deleted as soon as you are online/)).toBeVisible();
    await phone.page.reload();
    await phone.expectScore(70);
    await regainServer(phone);
    await expect.poll(() => club.rows('shared_days')).toEqual([]);
    expect(await club.rows('club_links')).toMatchObject([{ sharing: false, player_name: null }]);
});

test('a new phone asks for no code, and its switch shows what the club still has', async ({ phone, club }) => {
    await phone.signUp();
    await phone.tap('Not now');
    await club.enterCode();
    await club.answer('Share');
    await expect.poll(() => club.rows('shared_days')).toHaveLength(1);

    await phone.page.evaluate(() => localStorage.clear());
    await phone.page.reload();
    await phone.submitCredentials('Sign in');
    await phone.tap('Not now');
    await expect(phone.text(/The club still has what you shared/)).toBeVisible();
    await club.answer('Not now');
    await phone.tab('Team');
    await phone.tap('Club settings');
    await expect(sharingSwitch(phone)).toBeChecked();
    await expect(phone.text('Share from this phone')).toBeVisible();
    await sharingSwitch(phone).click();
    await expect.poll(() => club.rows('shared_days')).toEqual([]);
});

test('another club inherits no consent, cached match or queued message', async ({ phone, club, sql }) => {
    const other = await createClub(sql, phone, 'Sample City');
    await club.add('matches', { kickoff: inDays(3, 15), opponent: 'Sample Rovers' });
    await phone.startEmpty();
    await club.join('Share');
    await expect(phone.text(/Sample Rovers/)).toBeVisible();
    await phone.page.route('**/team/**', (route) => route.abort());
    await phone.tab('Messages');
    await phone.field('Message').fill('For the first club');
    await phone.tap('Send');

    await phone.tap('Club settings');
    await phone.tap('Change club');
    await other.enterCode();
    expect(await other.rows('club_links')).toMatchObject([{ sharing: false }]);
    await other.answer('Share');
    await phone.tap('Go back');
    await phone.tab('Matchday');
    await expect(phone.text(/^Offline$/)).toBeVisible();
    await expect(phone.text(/Sample Rovers/)).toBeHidden();

    await regainServer(phone);
    await phone.tab('Messages');
    await phone.field('Message').fill('For the second club');
    await phone.tap('Send');
    await expect.poll(other.received).toEqual(['For the second club']);
    await expect(phone.text('For the first club')).toBeHidden();
    expect(await club.rows('shared_days')).toEqual([]);
});

test('leaving asks first, and works offline', async ({ phone, club }) => {
    await phone.startEmpty();
    await club.join('Share');
    await expect.poll(() => club.rows('shared_days')).toHaveLength(1);
    await phone.loseServer();
    await phone.tap('Club settings');
    await phone.tap('Leave club');
    await phone.tap('Leave');
    await expect(phone.field('Club code')).toBeVisible();
    await expect(phone.text('Leaving Example Town')).toBeVisible();

    await regainServer(phone);
    await expect(phone.text('Leaving Example Town')).toBeHidden();
    expect(await club.rows('club_links')).toMatchObject([{ status: 'left' }]);
    expect(await club.rows('shared_days')).toEqual([]);
});
