/** Consensus: the patterns that show, and the "did it help?" answers that feed them. */
import { expect, test } from './support/fixtures';
import { openRoom, switchOn, tickBox } from './support/staff';

test('acceptance 11: a pattern with n = 30 is not listed', async ({ phone, sql }) => {
    await sql(`insert into consensus_patterns (source, cohort, intervention, helped_pct, n)
        values ('users', 'rowing', 'heat', 90, 30), ('users', 'tennis', 'stretching', 64, 50) on conflict do nothing`);
    await phone.startEmpty();
    await openRoom(phone, 'Consensus');

    await expect(phone.text('64% said it helped')).toBeVisible();
    await expect(phone.text('Tennis players · sample of 50')).toBeVisible();
    await expect(phone.text('78% found it beneficial')).toBeVisible();
    await expect(phone.text('Source: Allan et al.')).toBeVisible();
    await expect(phone.text(/Rowers|sample of 30/)).toBeHidden();
});

test('Consensus says that it is offline, and keeps what it last read', async ({ page, phone }) => {
    await phone.startEmpty();
    await phone.loseServer();
    await openRoom(phone, 'Consensus');
    await expect(phone.text('Offline')).toBeVisible();

    await page.unrouteAll();
    await phone.comeBack();
    await expect(phone.text('88% believed it helps')).toBeVisible();

    await phone.loseServer();
    await phone.comeBack();
    await expect(phone.text('Offline')).toBeVisible();
    await expect(phone.text('88% believed it helps')).toBeVisible();
});

test('an answer given offline reaches the counters later, and is not asked for again', async ({ page, phone, sql }) => {
    await sql(`delete from consensus_patterns where cohort = 'football'`);
    await phone.signUp('hamstring');
    await switchOn(phone, 'Share with Consensus');
    await openRoom(phone, 'Medical');
    await expect(phone.text(/^Did the .* help\?$/)).toBeHidden();

    await phone.loseServer();
    await tickBox(phone, /easy walking/).click();
    await expect(phone.text('Did the easy walking help?')).toBeVisible();
    await phone.tap('Yes');
    await expect(phone.text('You said that easy walking helped.')).toBeVisible();

    await page.reload();
    await openRoom(phone, 'Medical');
    await expect(phone.text('You said that easy walking helped.')).toBeVisible();
    await expect(phone.button('Yes')).toBeHidden();

    await page.unrouteAll();
    await phone.comeBack();
    await expect
        .poll(() => sql(`select intervention, helped_pct, n from consensus_patterns where cohort = 'football'`))
        .toEqual([{ intervention: 'easyWalk', helped_pct: 100, n: 1 }]);
    expect(await sql('select outcomes_sent from accounts where email = $1', [phone.email])).toEqual([
        { outcomes_sent: 1 },
    ]);
});
