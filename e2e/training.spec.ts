/** The Training tab and the workout form. */
import { colours } from '../src/theme/tokens';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const THURSDAY = '2026-11-12T12:00:00Z';

const total = (phone: Phone, name: string) => phone.page.getByRole('group', { name, exact: true });
const expectSoFar = (phone: Phone, load: string) => expect(total(phone, `This week so far: ${load}`)).toBeVisible();
const chart = (phone: Phone) => phone.page.getByRole('img', { name: /^Weekly load/ });

async function fillAndSave(phone: Phone, minutes: string, effort: string) {
    await phone.field('Minutes').fill(minutes);
    await phone.choose(effort);
    await phone.tap('Save');
}

test.beforeEach(({ page }) => page.clock.install({ time: THURSDAY }));

test('acceptance 4: 60 minutes at RPE 8 raise the weekly bar by 480, and the muscles used show recovering', async ({
    phone,
}) => {
    const region = (id: string) => phone.shape(id).first();
    await phone.startSeasoned();
    await expect(region('leftChest')).toHaveAttribute('fill', colours.ready);
    await phone.tab('Training');
    await expectSoFar(phone, '860');
    await expect(phone.text('Dashed: your normal, from your last 12 weeks')).toBeVisible();

    await phone.tap('Add a workout');
    await phone.choose('Strength');
    await fillAndSave(phone, '60', '8');
    await expectSoFar(phone, '1,340');
    await expect(chart(phone)).toHaveAccessibleName(/^Weekly load: (week of [^;]+; ){12}this week so far, 1,340$/);

    await phone.tab('Home');
    await expect(region('leftChest')).toHaveAttribute('fill', colours.recovering);
    await expect(region('rightTriceps')).toHaveAttribute('fill', colours.recovering);
    await expect(region('leftShin')).toHaveAttribute('fill', colours.ready);
    await phone.expectScore(80);
});

test('a workout is corrected, moved to an earlier month, deleted and brought back', async ({ phone, page }) => {
    await phone.startEmpty();
    await phone.tab('Training');
    await phone.tap('Add a workout');
    await fillAndSave(phone, '601', '8');
    await expect(phone.text('from 1 to 600')).toBeVisible();
    await fillAndSave(phone, ' 1h30 ', '8');
    await expectSoFar(phone, '720');
    await expect(phone.text('building your normal: 0 of 4 weeks')).toBeVisible();

    await phone.tap(/^Football/);
    await phone.choose('Earlier…');
    await expect(page.getByRole('radio', { name: '13 Nov' })).toBeDisabled();
    await phone.tap('Previous month');
    await phone.choose(/^Saturday,? 31 Oct/);
    await fillAndSave(phone, '45', '6');
    const moved = 'Weekly load: week of 26 Oct, 270; week of 2 Nov, 0; this week so far, 0';
    await expect(chart(phone)).toHaveAccessibleName(moved);

    await phone.tap(/^Football/);
    await phone.tap('Delete workout');
    await expect(phone.text('No workouts yet')).toBeVisible();
    await phone.tap('Undo');
    await expect(phone.button(/^Football.*31 Oct.*45 min · Effort 6/)).toBeVisible();

    await page.reload();
    await phone.tab('Training');
    await expect(chart(phone)).toHaveAccessibleName(moved);
});

test('an imported workout shows its effort as estimated until the player rates it', async ({ phone }) => {
    const end = Date.parse(THURSDAY) - 60_000;
    await phone.setStandIn('health', {
        workouts: [{ id: 'run', source: 'watch', type: 'running', start: end - 1_800_000, end }],
    });
    await phone.signUp('seasoned');
    await phone.tab('Training');
    await phone.tap(/^Running.*Imported.*Effort 6, estimated/);
    await fillAndSave(phone, '30', '4');
    await expect(phone.button(/^Running.*Imported.*Effort 4 120$/)).toBeVisible();
});

test('years of workouts are read and drawn only as the list reaches them', async ({ phone, page }) => {
    await phone.startEmpty();
    await page.evaluate(() => {
        const profile = Object.keys(localStorage).find((key) => key.endsWith('/profile'));
        for (let back = 0; back < 24; back++) {
            const month = new Date(Date.UTC(2026, 9 - back)).toISOString().slice(0, 7);
            const data = ['05', '12', '19', '26'].map((day) => {
                const date = `${month}-${day}`;
                return {
                    id: date,
                    date,
                    type: 'running',
                    minutes: 30,
                    rpe: 5,
                    source: 'manual',
                    endedAt: Date.parse(date),
                };
            });
            localStorage.setItem(profile.replace(/profile$/, `sessions/${month}`), JSON.stringify({ v: 1, data }));
        }
        // Reading this oldest month brings up a notice, which shows when the list has got to it.
        localStorage.setItem(profile.replace(/profile$/, 'sessions/2024-10'), 'damaged');
    });
    await page.reload();
    await phone.tab('Training');
    await expect(total(phone, 'Your normal: 150')).toBeVisible();
    await expect(phone.text(/damaged/)).toHaveCount(0);

    const rows = phone.button(/^Running/);
    await chart(phone).hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        expect(await rows.last().textContent()).toContain('5 Nov 2024');
    }).toPass({ intervals: [100] });
    await expect(phone.text(/damaged/)).not.toHaveCount(0);
    expect(await rows.count()).toBeLessThan(60);
});
