/** Tours of every screen, sheet and dialog on the smallest phone. Each finds its way by labels alone. */
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { fixedSamples } from '../dev/standIns/fixedDays';
import { expectAboveKeyboard, inspect, SMALL_PHONE } from './support/access';
import { createClub, inDays } from './support/club';
import { expect, test } from './support/fixtures';
import { openRoom, switchOn, tickBox } from './support/staff';

test.use({ viewport: SMALL_PHONE });
test.slow();

const CLUB = 'Example Town and District Wanderers Athletic Football Club Under 23 Reserves';
const NOTE = 'A lighter week after three matches in eight days, so bring trainers and leave your boots at home. ';

test('signing in and the first run suit everyone', async ({ phone, page }) => {
    await page.goto(phone.appUrl);
    await phone.tap('Sign in');
    await inspect(phone, 'One score each morning');
    await expectAboveKeyboard(phone, 'Password', 'Sign in');
    await phone.tap('Forgot password');
    await inspect(phone, 'One-time code');
    await expectAboveKeyboard(phone, 'New password', 'Reset and sign in');

    await phone.signUp();
    await inspect(phone, 'Your health data');
    await phone.tap('Not now');
    await inspect(phone, '8 letters and numbers');
    await expectAboveKeyboard(phone, 'Club code', 'Link club');
    await phone.tap('Skip');
    await inspect(phone, 'Log data to get a score');
    await expectAboveKeyboard(phone, 'Wake time', 'Turn on reminder');

    await phone.tap('Log last night');
    await inspect(phone, 'Time asleep');
    await phone.field('HRV (ms)').fill('60');
    await expectAboveKeyboard(phone, 'HRV (ms)', 'Save');
    await phone.tap('Go back');
    await inspect(phone, 'Discard your changes?');
});

test('the score, a mark and the pain flow suit everyone', async ({ phone, page }) => {
    await page.clock.install({ time: inDays(0, 13) });
    const samples = fixedSamples(inDays(0, 13));
    const match = { id: 'match', source: 'watch', type: 'football', start: +inDays(0, 11), end: +inDays(0, 12) };
    await phone.setStandIn('health', { ...samples, workouts: [...samples.workouts, match] });
    await phone.signUp('hamstring');
    await expect(phone.text('Still sore?')).toBeVisible();
    await inspect(phone, 'How hard was it?');
    await phone.tap('Why this score?');
    await inspect(phone, 'Pushing it up');
    await phone.tap(/^Sleep/);
    await inspect(phone, 'Last 28 days');
    await phone.tap('Close');

    await phone.openBodyMap();
    await inspect(phone, 'Body map');
    await phone.tap('List');
    await inspect(phone, 'Left calf');
    await phone.tap(/^Left calf/);
    await inspect(phone, 'How does it feel?');
    await phone.field('Note (optional)').fill(NOTE.repeat(2));
    await expectAboveKeyboard(phone, 'Note (optional)', page.getByRole('radio', { name: 'Sore' }));
    await phone.choose('Sore');
    await phone.tap('Left calf · Sore, with a note');
    await inspect(phone, 'Remove');
    await phone.field('Note (optional)').fill('Easing');
    await expectAboveKeyboard(phone, 'Note (optional)', 'Save note');
    await phone.tap('Save note');

    await phone.tap('Hurts');
    await inspect(phone, 'Where is it?');
    await phone.tap('List');
    await phone.tap(/^Right Achilles and heel/);
    await inspect(phone, 'What is it like?');
    await phone.tap(/^Sharp/);
    await inspect(phone, 'How bad is it?');
    await phone.choose('8');
    await inspect(phone, 'Pain logged');
    await expectAboveKeyboard(phone, 'Note (optional)', 'Done');
    await phone.tap('Done');
    await phone.tap(/^Right Achilles and heel · Pain/);
    await inspect(phone, 'Get urgent help with');
});

test('Staff and Training suit everyone', async ({ phone }) => {
    await phone.signUp('hamstring');
    await switchOn(phone, 'AI answers');
    await phone.tab('Staff');
    await inspect(phone, 'Shared insights');
    await openRoom(phone, 'Performance');
    await inspect(phone, 'Next 7 days');
    await phone.tap('Go back');
    await openRoom(phone, 'Medical');
    await tickBox(phone, /easy walking/).click();
    await phone.field('Your question').fill('Why does soreness linger?');
    await expectAboveKeyboard(phone, 'Your question', 'Ask');
    await phone.tap('Ask');
    await inspect(phone, 'Ask another question');
    await phone.tap('Go back');
    await openRoom(phone, 'Recovery');
    await inspect(phone, 'Last 7 nights');
    await phone.tap(/^Wake time/);
    await inspect(phone, 'When do you wake?');
    await expectAboveKeyboard(phone, 'Wake time', 'Save');
    await phone.tap('Close');
    await phone.tap('Go back');
    await openRoom(phone, 'Consensus');
    await inspect(phone, 'From research');
    await phone.tap('Go back');

    await phone.tab('Training');
    await inspect(phone, 'Weekly load');
    await phone.tap('Add a workout');
    await inspect(phone, 'Effort (RPE)');
    await expectAboveKeyboard(phone, 'Minutes', 'Save');
    await phone.choose('Earlier…');
    await inspect(phone, 'Which day?');
});

test('Team suits everyone, whatever the club writes', async ({ phone, page, sql }) => {
    const club = await createClub(sql, phone, CLUB);
    await club.add('matches', { kickoff: inDays(12, 15), opponent: CLUB.replace('Example', 'Sample') });
    await club.add('club_notes', { text: NOTE.repeat(3) });
    await club.add('slots', { staff_role: 'Strength and conditioning coach', start: inDays(2, 10), minutes: 90 });
    await phone.startSeasoned();
    await phone.tab('Team');
    await club.enterCode();
    await inspect(phone, 'Staff would see');
    await expectAboveKeyboard(phone, 'Name your club knows you by', 'Share');
    await club.answer('Share');
    await club.addForPlayer('messages', { body: NOTE });
    await club.addForPlayer('monthly_reviews', {
        month: format(subMonths(new Date(), 1), 'yyyy-MM'),
        themes: JSON.stringify([{ text: 'Your right Achilles and heel was stiff on 6 days.', tip: NOTE }]),
    });
    await page.reload();

    await phone.tab('Team');
    await inspect(phone, 'days to go');
    await phone.tab('Bookings');
    await phone.tap(/^Book Strength/);
    await inspect(phone, 'Your bookings');
    await phone.tap(/^Cancel Strength/);
    await inspect(phone, 'Cancel this booking?');
    await phone.tap('Keep it');
    await phone.tap('Monthly review');
    await inspect(phone, 'One thing to try');
    await phone.tap('Tell your club');
    await inspect(phone, 'From club');
    await expectAboveKeyboard(phone, 'Message', 'Send');
    await phone.tap('Club settings');
    await inspect(phone, 'Change club');
    await phone.tap('Leave club');
    await inspect(phone, `Leave ${CLUB}?`);
});

test('More and the account suit everyone', async ({ phone, page }) => {
    await phone.startSeasoned();
    await phone.tab('More');
    await inspect(phone, 'Good to know');
    await phone.tap(/^Health data/);
    await inspect(phone, 'Heart rate variability');
    await phone.tap('Go back');
    await phone.tap(/^Sport/);
    await inspect(phone, /^Your sport$/);
    await phone.tap('Close');
    await phone.tap('Change password');
    await inspect(phone, 'Current password');
    await expectAboveKeyboard(phone, 'New password', 'Save');
    await phone.tap('Go back');
    await phone.tap('Delete account');
    await inspect(phone, 'Delete your account?');
    await phone.loseServer();
    await phone.tap('Delete everything');
    await inspect(phone, 'Deletion has not finished');

    await page.addInitScript(() => {
        Storage.prototype.getItem = () => {
            throw new Error('Unreadable');
        };
    });
    await page.reload();
    await inspect(phone, 'Your data could not be read');
});

test('a keyboard works switches and radios, stays in a sheet or dialog, and leaves by Escape', async ({
    phone,
    page,
}) => {
    await phone.startEmpty();
    await phone.tab('More');
    await phone.toggle('AI answers').press('Space');
    await expect(phone.toggle('AI answers')).toBeChecked();

    for (const [opener, title] of [
        [/^Sport/, 'Your sport'],
        [/^Delete account/, 'Delete your account?'],
    ]) {
        await phone.button(opener).press('Enter');
        await expect(page.getByRole('heading', { name: title })).toBeFocused();
        await expect(page.getByRole('tab')).toHaveCount(0);
        for (let presses = 0; presses < 3; presses++) {
            await page.keyboard.press('Shift+Tab');
            await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
        }
        await page.getByRole('heading', { name: title }).press('Escape');
        await expect(phone.button(opener)).toBeFocused();
    }

    await phone.button(/^Sport/).press('Enter');
    await page.getByRole('radio', { name: 'Tennis', disabled: false }).press('Space');
    await expect(phone.button(/^Sport/)).toContainText('Tennis');
});
