import { expect, test } from './support/fixtures';

test('the factor sheet adds up, and opens a factor’s chart and an earlier day', async ({ phone, page }) => {
    await phone.startSeasoned();
    await phone.mark('Back', 'Neck', 'Stiff');
    await phone.tap('Why this score?');

    const sheet = page.getByRole('dialog', { name: 'Why 75?' });
    await expect(sheet.getByTestId('points')).toHaveText(['+13', '+8', '+5', '+4', '−5']);
    await expect(sheet).toContainText('78 ms · usual 62');
    await expect(sheet).toContainText(/Up \d+ on yesterday\. .*Lost 5\son stiffness/);

    await phone.tap(/^Sleep/);
    await expect(page.getByRole('img', { name: /^Chart of 28 days/ })).toBeVisible();
    await phone.tap('Close');
    await phone.tap('Yesterday: score 62');
    await expect(page.getByRole('dialog', { name: 'Why 62?' })).not.toContainText('Stiffness');
});

test('the factor sheet opens on the first frame after launch, and again after being dragged right off', async ({
    phone,
    page,
}) => {
    await phone.startSeasoned();
    await page.addInitScript(() => {
        new MutationObserver((_, observer) => {
            const info = document.querySelector<HTMLElement>('[aria-label="Why this score?"]');
            if (info) observer.disconnect();
            info?.click();
        }).observe(document, { childList: true, subtree: true });
    });
    await page.reload();
    await expect(phone.button('Edit last night')).toBeInViewport();

    await phone.text('Why 80?').hover();
    await page.mouse.down();
    await page.mouse.move(100, 1000, { steps: 20 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toBeHidden();

    await phone.button('Why this score?').dblclick();
    await phone.tap(/^HRV/);
    await expect(phone.text('How it counts')).toBeInViewport();
});

test('a player with no wearable logs, corrects and deletes nights', async ({ phone, page }) => {
    await phone.startEmpty();
    await phone.tap('Log last night');
    await phone.field('Hours').fill('7.30');
    await phone.tap('Save');
    await expect(phone.text('That could mean 7 h 30 or 7.3 hours')).toBeVisible();
    await phone.field('Hours').fill(' 7,5 ');
    await phone.tap('Save');
    await expect(phone.text('Early estimate')).toBeVisible();

    for (const known of [0, 1, 2]) {
        await expect(phone.text(`Learning your usual: ${known} of 3 nights.`)).toBeVisible();
        await phone
            .button(/: no score$/)
            .last()
            .click();
        await phone.tap('Log that night');
        await phone.field('Hours').fill('9');
        await phone.tap('Save');
    }
    await phone.expectScore(40);

    await phone.tap('Why this score?');
    await expect(phone.text('No HRV from your device')).toBeVisible();
    await phone.tap('Edit last night');
    await phone.field('Hours').fill('6');
    await phone.tap('Go back');
    await phone.tap('Keep editing');
    await phone.tap('Save');
    await expect(phone.text('Short sleep, but nothing marked stiff or sore')).toBeVisible();

    await page.reload();
    await phone.tap('Why this score?');
    await phone.tap('Edit last night');
    await phone.tap('Delete my entry');
    await expect(phone.text('Log data to get a score')).toBeVisible();
    await phone.tap('Undo');
    await phone.expectScore(33);
});

test('the banner leads to logging by hand, and a new entry ends the Undo of a deleted one', async ({ phone }) => {
    await phone.startEmpty();
    await phone.tap(/^No health data found/);
    await phone.logNight('6');
    await phone.tap('Why this score?');
    await phone.tap('Edit last night');
    await phone.tap('Delete my entry');
    await phone.logNight('9');
    await expect(phone.text('Saved 9 h of sleep')).toBeVisible();
    await expect(phone.button('Undo')).toBeHidden();
});

test('with no network the app opens, marks and keeps the mark through a reload', async ({ phone, page }) => {
    await phone.startSeasoned();
    await phone.loseServer();
    await page.reload();
    await phone.mark('Back', 'Left calf', 'Sore');
    await page.reload();
    await phone.expectScore(70);
});

test('damaged data is reported and kept, and the player can carry on', async ({ phone, page }) => {
    await phone.startSeasoned();
    await phone.mark('Back', 'Left calf', 'Sore');
    await page.evaluate(() =>
        localStorage.setItem(
            Object.keys(localStorage).find((key) => key.endsWith('/body')),
            '{"v":1,"da',
        ),
    );
    await page.reload();
    await expect(phone.text('Some of your data is damaged')).toBeVisible();

    await phone.tap('Set it aside');
    await phone.mark('Back', 'Neck', 'Stiff');
    await phone.expectScore(75);
    expect(await page.evaluate(() => Object.values(localStorage))).toContain('{"v":1,"da');
});
