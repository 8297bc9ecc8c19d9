/** Matchday, Bookings, Messages and the monthly review. */
import { format } from 'date-fns/format';
import { setDate } from 'date-fns/setDate';
import { subMonths } from 'date-fns/subMonths';

import { inDays, regainServer, test } from './support/club';
import { expect } from './support/fixtures';

async function send(phone, text) {
    await phone.field('Message').fill(text);
    await phone.tap('Send');
    await expect(phone.field('Message')).toHaveValue('');
}

test('acceptance 7: Matchday counts down 3 days and lists recovering regions', async ({ page, phone, club }) => {
    await page.clock.install({ time: inDays(0, 20) });
    await club.add('matches', { kickoff: inDays(3, 11), opponent: 'Sample Rovers' });
    await club.add('club_notes', { text: 'Lighter week' });
    await phone.startSeasoned();
    await club.join('Not now');
    await expect(phone.text('Lighter week')).toBeVisible();
    await expect(phone.text('3 days to go')).toBeVisible();
    await expect(page.getByRole('group', { name: '48 hours end before kick-off' })).toContainText('Left hamstring');

    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage).includes('Sample Rovers'))).toBe(true);
    await phone.loseServer();
    await page.reload();
    await phone.tab('Team');
    await expect(phone.text(/^Offline$/)).toBeVisible();
    await expect(phone.text('3 days to go')).toBeVisible();
});

test('a spot that Medical has flagged counts as still recovering on Matchday', async ({ phone, club }) => {
    await phone.signUp('hamstring');
    await club.join('Not now');
    await expect(phone.text(/^Slow to recover: 4 days sore$/)).toBeVisible();
});

test('acceptance 8: with bookings off, Bookings says "Not turned on by your club"', async ({ phone, club }) => {
    await club.set('bookings_on = false');
    await phone.startEmpty();
    await club.join('Not now');
    await phone.tab('Bookings');
    await expect(phone.text('Not turned on by your club')).toBeVisible();

    await phone.tab('Home');
    await club.set('bookings_on = true');
    await phone.tab('Team');
    await expect(phone.text('No open slots')).toBeVisible();
});

test('a slot is booked and cancelled, and a lost race is explained', async ({ phone, club, sql }) => {
    await club.add('slots', { staff_role: 'Physio', start: inDays(2, 10), minutes: 30 });
    await club.add('slots', { staff_role: 'Coach', start: inDays(3, 10), minutes: 20 });
    const booked = () => club.rows('slots', 'and booked_by is not null');
    await phone.startEmpty();
    await club.join('Share');
    await phone.tab('Bookings');
    await phone.tap(/^Book Physio/);
    await expect.poll(booked).toMatchObject([{ staff_role: 'Physio' }]);
    await phone.tap(/^Cancel Physio/);
    await phone.tap('Cancel booking');
    await expect(phone.button(/^Book Physio/)).toBeEnabled();
    expect(await booked()).toEqual([]);

    const [rival] = await sql(`insert into accounts (email, password_hash) values ($1, '') returning id`, [
        `rival.${phone.email}`,
    ]);
    const [coach] = await club.rows('slots', `and staff_role = 'Coach'`);
    await phone.page.route('**/book', async (route) => {
        await sql('update slots set booked_by = $1 where id = $2', [rival.id, coach.id]);
        await route.continue();
    });
    await phone.tap(/^Book Coach/);
    await expect(phone.text('Someone else has booked that slot')).toBeVisible();
    await expect(phone.button(/^Book Coach/)).toBeHidden();
});

test('acceptance 9: seeing a club message sets its readAt, and fetching it does not', async ({ phone, club }) => {
    const read = async () => (await club.rows('messages', 'and read_at is not null')).map(({ body }) => body);
    await phone.startEmpty();
    await club.join('Not now');
    for (let count = 1; count <= 52; count++) await club.addForPlayer('messages', { body: `Update ${count}.` });
    await phone.tab('Messages');
    await expect(phone.text('Update 52.')).toBeInViewport();
    await phone.toggle('Share with my club').click();
    expect(await read()).toEqual([]);

    await club.answer('Share');
    await expect.poll(read).toContain('Update 52.');
    expect(await read()).not.toContain('Update 30.');

    await phone.tab('Home');
    await club.addForPlayer('messages', { body: 'While on Home' });
    await phone.comeBack();
    await expect(phone.page.getByText('While on Home')).toBeAttached();
    // Receipts go before the upload, so this one would be in by the time the mark is.
    await phone.mark('Back', 'Left calf', 'Sore');
    await expect.poll(() => club.rows('shared_days', `and marks <> '[]'`)).toHaveLength(1);
    expect(await read()).not.toContain('While on Home');
    await phone.tab('Team');
    await expect.poll(read).toContain('While on Home');

    await expect(async () => {
        await phone
            .text(/^Update/)
            .last()
            .scrollIntoViewIfNeeded();
        expect(await read()).toContain('Update 1.');
    }).toPass();
});

test('Team and Messages show an unread message until it is seen, even offline and unshared', async ({
    page,
    phone,
    club,
}) => {
    const marked = page.getByRole('tab', { name: /^(Team|Messages), unread message$/ });
    await phone.startEmpty();
    await club.join('Not now');
    await phone.tab('Home');
    await club.addForPlayer('messages', { body: 'Bring trainers' });
    await phone.comeBack();
    await marked.click();
    await expect(marked).toHaveCount(2);

    await phone.loseServer();
    await phone.tab('Messages');
    await expect(marked).toHaveCount(0);

    await phone.tab('Matchday');
    await club.addForPlayer('messages', { body: 'And boots' });
    await regainServer(phone);
    await expect(marked).toHaveCount(2);
    await club.set('messages_on = false');
    await phone.comeBack();
    await expect(marked).toHaveCount(0);
});

test('acceptance 12: a message written offline is queued, and sends when back online', async ({
    phone,
    club,
    context,
}) => {
    await phone.startEmpty();
    await club.join('Share');
    await phone.tab('Messages');
    await context.setOffline(true);
    await phone.choose('Physio');
    await send(phone, 'My calf is tight');
    await expect(phone.text('To physio · Queued')).toBeVisible();
    expect(await club.received()).toEqual([]);

    await context.setOffline(false);
    await expect(phone.text(/Queued/)).toBeHidden();
    await expect(phone.text('My calf is tight')).toBeVisible();
    expect(await club.rows('messages')).toMatchObject([{ body: 'My calf is tight', party: 'physio' }]);
});

test('the queue and the draft survive a restart, and a lost reply is stored once', async ({ page, phone, club }) => {
    await phone.startEmpty();
    await club.join('Share');
    await phone.tab('Messages');
    await page.route('**/team/messages', async (route) => {
        await route.fetch();
        await route.abort();
    });
    await send(phone, 'First');
    await send(phone, 'Second');
    await phone.field('Message').fill('Half a thought');
    await expect.poll(club.received).toEqual(['First']);

    await page.reload();
    await phone.tab('Team');
    await phone.tab('Messages');
    await expect(phone.text(/Queued/)).toHaveCount(2);
    await expect(phone.field('Message')).toHaveValue('Half a thought');
    await regainServer(phone);
    await expect(phone.text(/Queued/)).toHaveCount(0);
    expect(await club.received()).toEqual(['First', 'Second']);
});

test('Home announces the review until it is opened, and "Tell your club" only drafts', async ({
    page,
    phone,
    club,
}) => {
    const second = setDate(inDays(0, 12), 2);
    await page.clock.install({ time: second });
    await phone.startEmpty();
    await club.join('Share');
    await club.addForPlayer('monthly_reviews', {
        month: format(subMonths(second, 1), 'yyyy-MM'),
        themes: JSON.stringify([{ text: 'Your left calf was stiff on 6 days.', tip: 'Note what comes before it.' }]),
    });
    await page.reload();
    await phone.tap(/Your monthly review is here/);
    await expect(phone.text('Note what comes before it.')).toBeVisible();
    await phone.tap('Tell your club');
    await expect(phone.field('Message')).toHaveValue(/left calf was stiff on 6 days/);

    await phone.tab('Home');
    await expect(phone.text('Log data to get a score')).toBeVisible();
    await expect(phone.text('Your monthly review is here')).toBeHidden();
    await phone.tab('Team');
    await phone.tap('Monthly review');
    await expect(phone.text('Note what comes before it.')).toBeVisible();
    expect(await club.received()).toEqual([]);
});
