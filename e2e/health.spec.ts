import { fixedSamples } from '../dev/standIns/fixedDays';
import { expect, test } from './support/fixtures';

const EVENING = new Date('2026-11-10T21:00Z');
const BANNER = /^No health data found/;
const match = {
    id: 'match',
    source: 'watch',
    type: 'football',
    start: Date.parse('2026-11-10T18:00Z'),
    end: Date.parse('2026-11-10T19:28Z'),
};

async function firstRun(phone, answer) {
    await phone.signUp();
    for (const kind of ['Sleep', 'Resting heart rate', 'Heart rate variability', 'Steps', 'Workouts']) {
        await expect(phone.text(new RegExp(`^${kind}$`))).toBeVisible();
    }
    await phone.tap(answer);
    await phone.tap('Skip');
    await expect(phone.text('Your health data')).toBeHidden();
}

test.beforeEach(({ page }) => page.clock.install({ time: EVENING }));

test('acceptance 1: with health access denied, Home shows the banner and asks for data', async ({ phone }) => {
    await phone.setStandIn('health', { ...fixedSamples(EVENING), denied: true });
    await firstRun(phone, 'Connect');
    await expect(phone.button(BANNER)).toBeVisible();
    await expect(phone.text('Log data to get a score')).toBeVisible();
});

test('connecting on the first run gives a score and no banner', async ({ phone }) => {
    await firstRun(phone, 'Connect');
    await phone.expectScore(80);
    await expect(phone.page.getByRole('progressbar')).toBeHidden();
    await expect(phone.button(BANNER)).toBeHidden();
});

test('a player who said not now connects later from the banner', async ({ phone }) => {
    await firstRun(phone, 'Not now');
    await expect(phone.text('Log data to get a score')).toBeVisible();
    await phone.page.reload();
    await phone.tap(BANNER);
    await phone.tap('Connect');
    await expect(phone.text('Connected to Health')).toBeVisible();
    await expect(phone.text(/^Found$/)).toHaveCount(5);
    await phone.tap('Go back');
    await phone.expectScore(80);
});

test('a partial grant names what is off, and clears once it is allowed', async ({ phone }) => {
    await phone.setStandIn('health', { ...fixedSamples(EVENING), granted: ['sleep', 'restingHr', 'workouts'] });
    await phone.signUp('seasoned');
    await phone.expectScore(67);
    await expect(phone.text('Not allowed: heart rate variability and steps.')).toBeVisible();

    await phone.setStandIn('health', fixedSamples(EVENING));
    await phone.comeBack();
    await phone.expectScore(80);
    await expect(phone.text('Not allowed')).toBeHidden();
});

test('each kind of failed read keeps the score and says what to do', async ({ phone }) => {
    await phone.startSeasoned();
    const advice = {
        missing: 'Log by hand instead.',
        outdated: 'Get it from the Play Store',
        rateLimited: 'Try again in a few minutes.',
        locked: 'Unlock your phone',
    };
    for (const [problem, words] of Object.entries(advice)) {
        await phone.setStandIn('health', { problem });
        await phone.comeBack();
        await expect(phone.text(words)).toBeVisible();
        await phone.expectScore(80);
    }

    await phone.tap(/Unlock your phone/);
    await phone.setStandIn('health', fixedSamples(EVENING));
    await phone.tap('Try again');
    await expect(phone.text('Connected to Health')).toBeVisible();
});

test('one tap confirms or corrects an estimated effort, and the next read keeps it', async ({ phone }) => {
    await phone.setStandIn('health', { workouts: [match] });
    await phone.signUp('seasoned');
    await phone.tap('Confirm effort 7');
    await expect(phone.text('How hard was it?')).toBeHidden();
    await phone.tap('Undo');
    await phone.choose('9');
    await expect(phone.text('Effort saved as 9')).toBeVisible();

    // A partial grant's banner shows when the read after the reload has finished.
    await phone.setStandIn('health', { workouts: [{ ...match, id: 'saved-again' }], granted: ['workouts'] });
    await phone.page.reload();
    await expect(phone.text('Some health data is off')).toBeVisible();
    await expect(phone.text('How hard was it?')).toBeHidden();
});

test('an imported workout like one added by hand asks whether they are the same', async ({ phone }) => {
    await phone.setStandIn('health', {});
    await phone.signUp('seasoned');
    await phone.tap(/Add a workout/);
    await phone.field('Minutes').fill('90');
    await phone.choose('8');
    await phone.tap('Save');
    await phone.expectScore(50);

    await phone.setStandIn('health', { workouts: [match] });
    await phone.comeBack();
    await phone.tap('Keep both');
    await expect(phone.text('How hard was it?')).toBeVisible();
    await phone.tap('Undo');
    await phone.tap('Same workout');
    await expect(phone.text('Kept the one you added')).toBeVisible();
    await expect(phone.text(/Same as the one|How hard was it/)).toBeHidden();
});

test('a reading left alone in the night form stays the device’s, though it was revised meanwhile', async ({
    phone,
}) => {
    await phone.startSeasoned();
    await phone.tap('Why this score?');
    await phone.tap('Edit last night');
    await phone.field('Minutes').fill('40');

    const samples = fixedSamples(EVENING);
    for (const sample of samples.hrv.slice(-5)) sample.value = 70;
    await phone.setStandIn('health', samples);
    await phone.comeBack();
    await expect(phone.page.getByLabel('Readiness 74 of 100')).toBeAttached();
    await phone.tap('Save');
    await phone.tap('Why this score?');
    await expect(phone.text('70 ms · usual 62')).toBeVisible();
});
