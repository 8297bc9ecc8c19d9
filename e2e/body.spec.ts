import { colours } from '../src/theme/tokens';
import { expect, test } from './support/fixtures';

/** Taps the figure at shares of its own width and height. */
async function tapFigure(page, view, across, down, clickCount = 1) {
    const figure = page.getByRole('img', { name: `Your body from the ${view}` });
    await expect(figure).not.toHaveAttribute('aria-disabled');
    const { width, height } = await figure.boundingBox();
    await figure.click({ position: { x: width / 2 + ((across - 0.5) * height) / 2, y: down * height }, clickCount });
}

test('acceptance 2: a sore calf takes 80 to 70, and removing the mark returns it to 80', async ({ phone, page }) => {
    await phone.startSeasoned();
    await phone.openBodyMap();
    await phone.tab('Back');
    await tapFigure(page, 'back', 0.27, 0.77);
    await phone.choose('Sore');
    await phone.expectScore(70);
    await expect(phone.shape('leftCalf hatch')).toBeVisible();
    await expect(phone.shape('leftCalf outline')).toBeVisible();

    await tapFigure(page, 'back', 0.5, 0.39);
    await phone.choose('Loose');
    await expect(phone.button('Lower back · Loose')).toBeVisible();
    await phone.expectScore(70);

    await phone.tap('Left calf · Sore');
    await phone.tap('Remove');
    await phone.expectScore(80);
    await phone.tap('Undo');
    await phone.tap('Go back');
    await phone.expectScore(70);
    await expect(phone.text('Data is good, but your left calf is sore')).toBeVisible();
});

test('acceptance 3: three taps log pain, which is hatched in the pain colour and caps the score', async ({
    phone,
    page,
}) => {
    await phone.startSeasoned();
    await expect(page.locator(`[fill="${colours.pain}"]`)).toHaveCount(0);
    await phone.openBodyMap();
    await phone.tap('Hurts');
    // The knee on the screen's left is the player's right.
    await tapFigure(page, 'front', 0.39, 0.72);
    await phone.tap(/^Sharp/);
    await phone.choose('4');

    await expect(phone.text('not medical advice, see a professional')).toBeVisible();
    await expect(phone.text('from 80 to 40')).toBeVisible();
    await expect(phone.text('worth showing a physio')).toBeHidden();
    await phone.field('Note (optional)').fill('<b>twisted</b>');
    await phone.tap('Done');
    await expect(phone.button('Right knee · Pain 4, with a note')).toBeVisible();

    await phone.tap('Go back');
    await phone.expectScore(40);
    await expect(phone.text('Held down by pain')).toBeVisible();
    await expect(phone.shape('rightKnee')).toHaveAttribute('fill', colours.pain);
    await expect(phone.shape('rightKnee hatch')).toBeVisible();
    await expect(phone.shape('leftKnee')).toHaveAttribute('fill', colours.ready);
});

test('in the pain flow a double tap moves one step, Back takes one back, and Undo unsaves', async ({ phone, page }) => {
    await phone.startSeasoned();
    await phone.openBodyMap();
    await phone.button('Hurts').dblclick();
    await tapFigure(page, 'back', 0.38, 0.95, 2);
    await expect(phone.text('What is it like?')).toBeVisible();
    await phone.button(/^Dull/).dblclick();
    await expect(phone.text('Left Achilles and heel · dull')).toBeVisible();

    await phone.tap('Go back');
    await expect(phone.text('What is it like?')).toBeVisible();
    await phone.tap('Go back');
    await tapFigure(page, 'front', 0.5, 0.07);
    await phone.tap(/^Ache/);
    await page.getByRole('radio', { name: '8' }).dblclick();

    const top = async (text) => (await phone.text(text).boundingBox()).y;
    expect(await top('suspected concussion')).toBeLessThan(await top('Ache, 8 of 10'));
    await expect(phone.text('worth showing a physio')).toBeVisible();
    await phone.tap('Undo');
    await phone.expectScore(80);
    await expect(phone.text('Tap a spot to mark how it feels')).toBeVisible();
});

test('neither a double tap on what closes nor a swipe lands on the body map', async ({ phone, page }) => {
    async function doubleTap(control) {
        await control.click();
        await page.mouse.down();
        await page.mouse.up();
    }
    await phone.startSeasoned();
    await phone.openBodyMap();
    await tapFigure(page, 'front', 0.5, 0.07);
    await doubleTap(page.getByRole('radio', { name: 'Stiff' }));

    await phone.logPain('Neck', 'Dull', 2);
    await doubleTap(phone.button('Done'));

    const figure = page.getByRole('img', { name: 'Your body from the front' });
    await figure.dragTo(figure, { sourcePosition: { x: 180, y: 100 }, targetPosition: { x: 180, y: 200 } });
    await phone.tap('Go back');
    await expect(phone.text('Held down by pain')).toBeVisible();
});

test('a note is never lost without a question, and one that is too long is refused', async ({ phone }) => {
    await phone.startEmpty();
    await phone.openBodyMap();
    await phone.tap('List');
    await phone.tap('Left groin');
    await phone.field('Note (optional)').fill('x'.repeat(281));
    await phone.choose('Stiff');
    await expect(phone.text('Keep the note to 280 characters')).toBeVisible();

    await phone.field('Note (optional)').fill('Tight on turns');
    await phone.tap('Close');
    await phone.tap('Keep editing');
    await phone.choose('Stiff');
    await expect(phone.text('No score yet')).toBeVisible();
    await phone.tap('Left groin · Stiff, with a note');
    await expect(phone.field('Note (optional)')).toHaveValue('Tight on turns');
});

test('a note follows "It hurts" into the pain, which its region and Medical then open', async ({ phone }) => {
    await phone.startEmpty();
    await phone.openBodyMap();
    await phone.tap('List');
    await phone.tap('Left knee');
    await phone.field('Note (optional)').fill('Twisted it');
    await phone.tap('It hurts');
    await phone.tap('Go back');
    await phone.tap('Keep editing');
    await phone.tap(/^Sharp/);
    await phone.choose('9');
    await phone.tap('Done');

    await phone.tap(/^Left knee,/);
    await expect(phone.field('Note (optional)')).toHaveValue('Twisted it');
    await phone.tap('Loose, stiff or sore too?');
    await phone.choose('Stiff');
    await phone.tap('Go back');
    await phone.tap(/Your left knee hurts, and is worth showing a physio/);
    await phone.tap('Update it on the body map');
    await phone.tap('Better now');
    await expect(phone.text('Left knee is better')).toBeVisible();
});

test('a head that is only marked sore gets the urgent signs too', async ({ phone }) => {
    await phone.startEmpty();
    await phone.openBodyMap();
    await phone.tap('List');
    await phone.tap('Head');
    await expect(phone.text('suspected concussion')).toBeVisible();
    await phone.choose('Sore');
    await phone.tap('Go back');
    await phone.tab('Staff');
    await phone.tap(/^Medical/);
    await expect(phone.text('suspected concussion')).toBeVisible();
});
