import { expect, test } from './support/fixtures';

test('Home asks once for the wake time, and the one reminder follows it past midnight', async ({ phone, page }) => {
    await phone.startSeasoned();
    await expect(phone.field('Wake time')).toHaveValue('07:00');
    expect((await phone.reminders()).permission).not.toBe('granted');
    await phone.tap('Turn on reminder');
    await phone.expectReminders('22:50');
    await expect(phone.text('When do you wake up?')).toBeHidden();

    await page.evaluate('tapReminder()');
    await expect(phone.text('30 minutes to settle, then your usual 7 h 40 of sleep')).toBeVisible();
    await phone.tap(/^Wake time/);
    await phone.field('Wake time').fill('9.15 am');
    await phone.tap('15 minutes later');
    await phone.tap('Save');
    await expect(phone.text('Every night, around 01:20')).toBeVisible();
    await phone.expectReminders('01:20');

    await phone.setStandIn('reminders', { permission: 'granted', pending: [] });
    await phone.comeBack();
    await phone.expectReminders('01:20');
    await phone.toggle('Remind me').click();
    await phone.expectReminders();
});

test('"No reminder" keeps the wake time that was typed', async ({ phone }) => {
    await phone.startEmpty();
    await phone.field('Wake time').fill('6:30');
    await phone.tap('No reminder');
    await expect(phone.text('Wind down around 22:00')).toBeVisible();
    await phone.expectReminders();
});

test('with notifications refused the reminder shows as off, and leads to the system settings', async ({ phone }) => {
    await phone.setStandIn('reminders', { answer: 'refused' });
    await phone.startEmpty();
    await phone.tap('Turn on reminder');

    await expect(phone.text('8 hours of sleep, assumed')).toBeVisible();
    await expect(phone.toggle('Remind me')).not.toBeChecked();
    await phone.tap(/^Open system settings/);
    await expect.poll(async () => (await phone.reminders()).calls.at(-1).name).toBe('openSettings');

    await phone.setStandIn('reminders', { permission: 'granted' });
    await phone.comeBack();
    await expect(phone.toggle('Remind me')).toBeChecked();
});

test.describe('on a 12-hour clock', () => {
    test.use({ locale: 'en-US' });

    test('an afternoon wake time reads as the phone writes it, with a reminder in the daytime', async ({
        phone,
        page,
    }) => {
        await phone.startEmpty();
        await expect(phone.field('Wake time')).toHaveValue(/^7:00\sAM$/);
        await phone.field('Wake time').fill('2pm');
        await phone.tap('15 minutes later');
        await expect(phone.field('Wake time')).toHaveValue(/^2:15\sPM$/);
        await phone.tap('Turn on reminder');
        await phone.expectReminders('05:45');

        await page.evaluate('tapReminder()');
        await expect(phone.text('Your next wind-down')).toBeVisible();
        await expect(phone.text(/^Every day, around 5:45\sAM$/)).toBeVisible();
    });
});
