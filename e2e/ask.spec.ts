/** The Ask box in the staff rooms. */
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { openRoom, switchOn, tickBox } from './support/staff';

/** Gives what left the phone. */
async function ask(phone: Phone, question: string) {
    await phone.field('Your question').fill(question);
    const [request] = await Promise.all([phone.page.waitForRequest('**/ai/ask'), phone.tap('Ask')]);
    return request.postDataJSON();
}

test('acceptance 10: with AI off, no staff room has an Ask box', async ({ phone }) => {
    async function expectAskBoxes(count: number) {
        for (const room of ['Performance', 'Medical', 'Recovery'] as const) {
            await openRoom(phone, room);
            await expect(phone.field('Your question')).toHaveCount(count);
            await phone.tap('Go back');
        }
    }
    await phone.startSeasoned();
    await expectAskBoxes(0);
    await switchOn(phone, 'AI answers');
    await expectAskBoxes(1);
});

test('a question takes only the ticked facts, and its turn stays in its own room', async ({ page, phone }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await phone.signUp('hamstring');
    await switchOn(phone, 'AI answers');
    await openRoom(phone, 'Medical');

    await tickBox(phone, /^Left hamstring/).click();
    expect(await ask(phone, ' Why does soreness linger? ')).toEqual({
        role: 'medical',
        question: 'Why does soreness linger?',
        facts: ['Left hamstring: sore, for 4 days'],
    });
    await expect(phone.text(/^Soreness after.*never clears you to train or play\.$/s)).toBeInViewport();
    await phone.tap('Ask another question');
    await expect(phone.field('Your question')).toBeEmpty();

    expect((await ask(phone, 'Am I OK to play on Saturday?')).facts).toEqual([]);
    await expect(phone.text('AI cannot answer this')).toBeVisible();
    await expect(phone.button('Ask another question')).toBeVisible();

    await page.reload();
    await openRoom(phone, 'Recovery');
    await expect(phone.text('Am I OK to play on Saturday?')).toBeHidden();
    await phone.tap('Go back');
    await openRoom(phone, 'Medical');
    await phone.tap('Show 1 earlier question');
    await expect(phone.text('Why does soreness linger?')).toBeVisible();

    await phone.tap('Delete past questions');
    await expect(phone.text('Am I OK to play on Saturday?')).toBeHidden();
    await phone.tap('Undo');
    await expect(phone.text('Am I OK to play on Saturday?')).toBeVisible();
});

test('offline, the question and past turns are kept', async ({ page, phone }) => {
    await phone.startSeasoned();
    await switchOn(phone, 'AI answers');
    await openRoom(phone, 'Recovery');
    await ask(phone, 'How do I sleep better?');
    await phone.tap('Ask another question');

    await phone.loseServer();
    await ask(phone, 'Do naps help?');
    await expect(phone.text('Offline')).toBeVisible();
    await expect(phone.text('Sleep does most of the work')).toBeVisible();
    await phone.tap('Go back');
    await phone.tap('Keep editing');
    await expect(phone.field('Your question')).toHaveValue('Do naps help?');

    await page.unrouteAll();
    await phone.tap('Ask');
    await expect(phone.text('Sleep does most of the work')).toHaveCount(2);
    await expect(phone.text('Offline')).toBeHidden();
});

test('a server with no model says so in place of the box', async ({ page, phone }) => {
    await page.route(`${phone.apiUrl}/ai`, async (route) =>
        route.fulfill({ response: await route.fetch(), json: { available: false } }),
    );
    await phone.startEmpty();
    await switchOn(phone, 'AI answers');
    await openRoom(phone, 'Performance');
    await expect(phone.text('AI is not set up on this server')).toBeVisible();
    await expect(phone.field('Your question')).toBeHidden();
});
