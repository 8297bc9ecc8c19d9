import { expect, test } from './support/fixtures';

test('at midnight with the app open, stiffness ends and Home asks about what is still open', async ({
    phone,
    page,
}) => {
    await page.clock.install({ time: '2027-01-07T23:50:00Z' });
    await phone.startEmpty();
    await phone.logNight('8');
    await phone.mark('Back', 'Neck', 'Stiff');
    await phone.mark('Back', 'Left calf', 'Sore');
    await phone.expectScore(35);

    await page.clock.fastForward('11:00');
    await expect(phone.text('Friday 8 Jan')).toBeVisible();
    await expect(phone.text('Log data to get a score')).toBeVisible();
    await expect(phone.button('Yesterday: score 35')).toBeVisible();
    await expect(phone.shape('leftCalf hatch')).toBeVisible();
    await expect(phone.shape('leftCalf outline')).toBeHidden();

    await phone.logNight('8');
    await phone.expectScore(40);
    await phone.tap('Better now: left calf');
    await phone.expectScore(50);
    await phone.tap('Undo');
    await phone.tap('Still sore: left calf');
    await expect(phone.shape('leftCalf outline')).toBeVisible();
    await expect(phone.text('Still sore?')).toBeHidden();
});

test('after weeks unopened, soreness has lapsed and pain has not', async ({ phone, page }) => {
    await page.clock.install({ time: '2027-01-07T09:00:00Z' });
    await phone.startEmpty();
    await phone.mark('Back', 'Left calf', 'Sore');
    await phone.openBodyMap();
    await phone.logPain('Lower back', 'Ache', 3);
    await phone.tap('Done');
    await phone.tap('Go back');

    await phone.comeBack('2027-05-01T09:00:00Z');
    await phone.logNight('8');
    await phone.expectScore(40);
    await expect(phone.text('Still sore?')).toBeHidden();
    await phone.tap('Better now: lower back');
    await phone.expectScore(50);
});

test('on the 23-hour day of a clock change, the date turns at local midnight and the reminder holds its time', async ({
    phone,
    page,
}) => {
    await page.clock.install({ time: '2027-03-28T00:10:00Z' });
    await phone.startEmpty();
    await phone.logNight('8');
    await phone.tap('Turn on reminder');

    await page.clock.fastForward('22:40:00');
    await expect(phone.text('Sunday 28 Mar')).toBeVisible();
    await page.clock.fastForward('15:00');
    await expect(phone.text('Monday 29 Mar')).toBeVisible();
    await expect(phone.button('Yesterday: score 50')).toBeVisible();
    await phone.expectReminders('22:30');
});

test.describe('in flight', () => {
    // Chromium takes one time zone override at a time, so Playwright's own is left off.
    test.use({ timezoneId: ({}, provide) => provide(undefined) });

    test('back across the date line, a finished workout keeps its date and is not called tomorrow’s', async ({
        phone,
        page,
    }) => {
        const browser = await page.context().newCDPSession(page);
        const landIn = (timezoneId: string) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
        await landIn('Pacific/Auckland');
        await page.clock.install({ time: '2027-02-19T18:00:00Z' });
        await phone.startEmpty();
        await phone.tap('Add a workout');
        await phone.field('Minutes').fill('30');
        await phone.choose('8');
        await phone.tap('Save');
        await phone.expectScore(50);

        await landIn('America/Los_Angeles');
        await phone.comeBack('2027-02-20T07:00:00Z');
        await expect(phone.text('Friday 19 Feb')).toBeVisible();
        await phone.tab('Training');
        await expect(phone.button(/^Football.*Sat,? 20 Feb/)).toBeVisible();
    });
});

test('a new day opens on its score and body, above any question about a workout', async ({ phone, page }) => {
    const start = Date.parse('2027-01-09T15:00:00Z');
    await page.clock.install({ time: '2027-01-09T19:00:00Z' });
    await phone.setStandIn('health', {
        workouts: [{ id: 'match', source: 'watch', type: 'football', start, end: start + 90 * 60_000 }],
    });
    await phone.signUp('seasoned');
    await phone.button('No reminder').scrollIntoViewIfNeeded();

    await phone.comeBack('2027-01-10T07:30:00Z');
    await expect(phone.button('Today: score 50')).toBeInViewport();
    await expect(phone.button(/Open the body map/)).toBeInViewport({ ratio: 1 });
    await expect(phone.text('How hard was it?')).toBeVisible();
});

test('just after midnight, "last night" can mean yesterday’s, and a night typed over the device’s says so', async ({
    phone,
    page,
}) => {
    const end = Date.parse('2027-01-07T07:00:00Z');
    await page.clock.install({ time: '2027-01-08T00:20:00Z' });
    await phone.setStandIn('health', { sleep: [{ source: 'watch', stage: 'asleep', start: end - 8 * 3600_000, end }] });
    await phone.signUp('seasoned');
    await phone.tap('Log last night');
    await phone.tap(/^Not been to bed yet/);
    await expect(phone.text('ended on Thursday 7 Jan')).toBeVisible();
    await phone.field('Hours').fill('5');
    await phone.tap('Save');

    await expect(phone.text('Log data to get a score')).toBeVisible();
    await phone.tap('Yesterday: score 50');
    await expect(phone.text('5 h, typed over your device’s 8 h')).toBeVisible();
});
