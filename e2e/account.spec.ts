/** More, and an account from sign-out to deletion. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from './support/fixtures';
import { PASSWORD, type Phone } from './support/phone';

const NEW_PASSWORD = 'another long password';

const answer = (phone: Phone, name: string) =>
    phone.page.getByRole('alertdialog').getByRole('button', { name }).click();
const stored = (phone: Phone) => phone.page.evaluate(() => JSON.stringify(localStorage));
const accountsOf = (phone: Phone, sql) => sql('select id from accounts where email = $1', [phone.email]);

async function signOut(phone: Phone) {
    await phone.tab('More');
    await phone.tap('Sign out');
    await answer(phone, 'Sign out');
    await expect(phone.button('Forgot password')).toBeVisible();
}

async function turnOn(phone: Phone, name: string) {
    await phone.tab('More');
    await phone.toggle(name).click();
    await expect(phone.toggle(name)).toBeChecked();
}

test('More says where data goes, as the switches stand', async ({ phone, page }) => {
    await phone.startEmpty();
    await phone.tab('More');
    await expect(phone.text(phone.email)).toBeVisible();
    await expect(phone.text('Nothing is sent.')).toHaveCount(3);
    await expect(page.getByRole('switch', { checked: true })).toHaveCount(0);

    await turnOn(phone, 'Share with Consensus');
    await expect(phone.text('Your sport and whether upkeep helped')).toBeVisible();
    await turnOn(phone, 'AI answers');
    await expect(phone.text('Each question you ask')).toBeVisible();
    await phone.tap(/^Sport/);
    await phone.choose('Rowing');
    await expect(phone.button('Sport Rowing')).toBeVisible();

    await page.route(`${phone.apiUrl}/ai`, (route) => route.fulfill({ json: { available: false } }));
    await page.reload();
    await phone.tab('More');
    await expect(phone.toggle('AI is not set up on this server')).toBeChecked();
});

test('history waits through a sign-out, and a second account sees none of it', async ({ phone }) => {
    await phone.startSeasoned();
    const first = phone.email;
    await phone.mark('Back', 'Left calf', 'Sore');
    await turnOn(phone, 'Wind-down reminder');
    await signOut(phone);
    await phone.expectReminders();

    // No reload in between, so that anything left in memory would show.
    phone.email = first.replace('seasoned', 'blank');
    await phone.tab('Create account');
    await phone.submitCredentials('Create account');
    await expect(phone.text('Log data to get a score')).toBeVisible();
    await expect(phone.text(/calf/i)).toHaveCount(0);
    await phone.tab('Training');
    await expect(phone.text('No workouts yet')).toBeVisible();
    await signOut(phone);

    phone.email = ` ${first.toUpperCase()} `;
    await phone.submitCredentials('Sign in');
    await phone.expectScore(70);
    await expect.poll(async () => (await phone.reminders()).pending).toHaveLength(1);
});

test('a revoked token leads to sign-in and loses nothing', async ({ phone, page, sql }) => {
    await phone.startSeasoned();
    await phone.mark('Back', 'Left calf', 'Sore');
    const [{ id }] = await accountsOf(phone, sql);
    await sql('delete from tokens where user_id = $1', [id]);
    await page.reload();

    await expect(phone.text('You were signed out')).toBeVisible();
    await expect(phone.field('Email')).toHaveValue(phone.email);
    await phone.submitCredentials('Sign in');
    await phone.expectScore(70);
});

test('a password change needs the current one, and only the new one works afterwards', async ({ phone }) => {
    await phone.startEmpty();
    await phone.tab('More');
    await phone.tap('Change password');
    await phone.field('Current password').fill('not the password');
    await phone.field('New password').fill(NEW_PASSWORD);
    await expect(phone.field('New password')).toHaveJSProperty('type', 'password');
    await phone.tap('Show new password');
    await expect(phone.field('New password')).toHaveJSProperty('type', 'text');
    await phone.tap('Save');
    await expect(phone.text('That is not your current password')).toBeVisible();

    await phone.field('Current password').fill(PASSWORD);
    await phone.tap('Save');
    await expect(phone.text('Password changed')).toBeVisible();
    await signOut(phone);
    expect(await phone.text('Password changed').count()).toBe(0);

    await phone.submitCredentials('Sign in');
    await expect(phone.text('Wrong email or password')).toBeVisible();
    await phone.tab('Create account');
    await expect(phone.text('Wrong email or password')).toBeHidden();
    await phone.tab('Sign in');
    await phone.submitCredentials('Sign in', NEW_PASSWORD);
    await expect(phone.text('Log data to get a score')).toBeVisible();
});

test('a forgotten password is reset with a code from the operator', async ({ phone }) => {
    await phone.startSeasoned();
    await signOut(phone);
    await phone.field('Email').fill(phone.email);
    await phone.tap('Forgot password');
    await phone.field('One-time code').fill('AAAA-AAAA-AAAA');
    await phone.field('New password').fill(NEW_PASSWORD);
    await phone.tap('Reset and sign in');
    await expect(phone.text('That code is wrong')).toBeVisible();

    const env = { ...process.env, DATABASE_URL: JSON.parse(process.env.LIMBERDAY_STAGE).databaseUrl };
    const { stdout } = await promisify(execFile)('npm', ['run', 'operator', '--', 'reset-code', phone.email], { env });
    await phone.field('One-time code').fill(/Reset code: (\S+)/.exec(stdout)[1].toLowerCase());
    await phone.tap('Reset and sign in');
    await phone.expectScore(80);
});

test('deletion asks first, then wipes the server, the phone and the reminder', async ({ phone, sql }) => {
    await phone.startSeasoned();
    const [{ id }] = await accountsOf(phone, sql);
    await turnOn(phone, 'Wind-down reminder');
    await phone.tap('Delete account');
    await answer(phone, 'Cancel');
    expect(await stored(phone)).toContain(id);

    await phone.tap('Delete account');
    await answer(phone, 'Delete everything');
    await expect(phone.text('Your account and its data are deleted.')).toBeVisible();
    expect(await accountsOf(phone, sql)).toEqual([]);
    expect(await stored(phone)).not.toContain(id);
    await phone.expectReminders();
});

test('a deletion begun offline can be given up, or finished after a restart', async ({ phone, page, sql }) => {
    async function deleteOffline() {
        await phone.tab('More');
        await phone.tap('Delete account');
        await answer(phone, 'Delete everything');
        await expect(phone.text('Deletion has not finished')).toBeVisible();
    }
    await phone.startSeasoned();
    await phone.loseServer();
    await deleteOffline();
    await phone.tap('Keep my account');
    await phone.expectScore(80);

    await deleteOffline();
    await page.reload();
    await expect(phone.text(/^Offline/)).toBeVisible();
    expect(await accountsOf(phone, sql)).toHaveLength(1);

    await page.unrouteAll();
    await phone.tap('Try again');
    await expect(phone.text('Your account and its data are deleted.')).toBeVisible();
    expect(await accountsOf(phone, sql)).toEqual([]);
});
