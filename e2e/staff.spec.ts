/** The staff rooms: slow recovery, today's items and the 7-day plan. */
import { addHours } from 'date-fns/addHours';

import { expect, test } from './support/fixtures';
import { openRoom, tickBox } from './support/staff';

test('acceptance 5: with a norm of 2 days, Medical flags a hamstring that is sore for 4', async ({ page, phone }) => {
    const morning = (day: number) => new Date(2027, 1, day, 8);
    async function answerOn(day: number, answer: 'Still sore' | 'Better now') {
        await phone.comeBack(morning(day));
        await phone.tap(`${answer}: left hamstring`);
        await expect(phone.button(`${answer}: left hamstring`)).toBeHidden();
    }
    async function soreFrom(day: number) {
        await phone.comeBack(morning(day));
        await phone.mark('Back', 'Left hamstring', 'Sore');
        await answerOn(day + 1, 'Still sore');
    }

    await page.clock.install({ time: morning(1) });
    await phone.startEmpty();
    await soreFrom(1);
    await answerOn(3, 'Better now');
    await soreFrom(10);
    await answerOn(12, 'Better now');
    await soreFrom(16);
    await answerOn(18, 'Still sore');

    await openRoom(phone, 'Medical');
    await expect(phone.text('3 days sore')).toBeVisible();
    await expect(phone.text('Your usual here is 2 days')).toBeVisible();
    await expect(phone.text('Today is covered')).toBeVisible();
    await expect(phone.text('slow to recover')).toBeHidden();
    await phone.tap('Go back');
    await phone.tab('Home');

    await answerOn(19, 'Still sore');
    await phone.tap(/^Medical.*slow to recover: 4 days sore/);
    await expect(phone.text('Flagged as slow to recover')).toBeVisible();
    await expect(phone.text(/^4 days sore$/)).toBeVisible();
    await expect(phone.text('One leg swollen, warm or red?')).toBeVisible();
    await expect(phone.text('worth showing a physio')).toBeHidden();
});

test('items are done and undone, and today is covered once none is open', async ({ page, phone }) => {
    await phone.signUp('hamstring');
    await openRoom(phone, 'Medical');
    await tickBox(phone, /slow to recover/).click();
    await tickBox(phone, /minutes of/).click();
    await expect(phone.text('Today is covered')).toBeVisible();

    await page.reload();
    await expect(phone.text('Today is covered')).toBeVisible();
    await openRoom(phone, 'Medical');
    await tickBox(phone, /minutes of/).click();
    await expect(phone.text('Today is covered')).toBeHidden();
    await expect(tickBox(phone, /slow to recover/)).toBeChecked();
});

test('pain cannot be ticked off, and makes today rest until it is better', async ({ page, phone }) => {
    await phone.startSeasoned();
    await phone.openBodyMap();
    await phone.logPain('Right knee', 'Sharp', 8);
    await expect(phone.text('not medical advice')).toBeVisible();
    await page.reload();

    await openRoom(phone, 'Performance');
    await expect(phone.text('Pain in your right knee is open, so today is rest')).toBeVisible();
    await expect(page.getByRole('img', { name: /: (Moderate|Hard)$/ })).toHaveCount(0);
    await phone.tap('Go back');

    await openRoom(phone, 'Medical');
    await expect(phone.text('hurts, and is worth showing a physio')).toBeVisible();
    await expect(phone.text('Set against 3 days')).toBeVisible();
    await expect(page.getByRole('checkbox')).toHaveCount(0);
    await phone.tap('Update it on the body map');
    await phone.tap('Better now');
    await phone.tap('Go back');
    await expect(phone.text('Today is covered')).toBeVisible();
});

test('the plan has nothing to go on at first, then counts from the club’s match', async ({ page, phone, sql }) => {
    // Tomorrow's noon, so that the server's clock and the phone's agree on which matches are to come.
    const at = (days: number) => new Date(new Date().setHours(12 + 24 * (days + 1), 0, 0, 0));
    const [today, kickoff] = [at(0), at(3)];
    await page.clock.install({ time: today });
    await phone.startEmpty();
    await openRoom(phone, 'Performance');
    await expect(phone.text('No plan yet')).toBeVisible();

    const [club] = await sql(
        `insert into clubs (name, code) values ('Plan FC', upper(left(md5(random()::text), 8))) returning id`,
    );
    await sql(`insert into matches (club_id, kickoff, opponent) values ($1, $2, 'Harbour Town')`, [club.id, kickoff]);
    await sql('insert into club_links (user_id, club_id) select id, $1 from accounts where email = $2', [
        club.id,
        phone.email,
    ]);
    await phone.comeBack();

    await expect(phone.text('Next match: Harbour Town')).toBeVisible();
    await expect(phone.text('A match is 3 days away')).toBeVisible();
    const days = await page.getByRole('img', { name: /: \w+$/ }).evaluateAll((all) => all.map((day) => day.ariaLabel));
    expect(days.map((day) => day.split(': ')[1]).join(' ')).toBe('Hard Moderate Light Match Light Rest Moderate');

    await phone.comeBack(addHours(kickoff, 3));
    await expect(phone.text('Match day')).toBeVisible();
    await expect(phone.text('Next match')).toBeHidden();
});
