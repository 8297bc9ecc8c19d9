import { inDays, test } from './support/club';
import { expect } from './support/fixtures';
import { PASSWORD } from './support/phone';

test('with the switches off, no request carries body data or goes to another host', async ({ phone, page, club }) => {
    const requests = [];
    page.context().on('request', (request) => requests.push(request));
    await page.clock.install();
    await club.add('matches', { kickoff: inDays(3, 15), opponent: 'Example City' });

    await phone.signUp('hamstring');
    await phone.tap('Still sore: left hamstring');
    await phone.tap('Turn on reminder');
    await club.join('Not now');
    await club.addForPlayer('messages', { body: 'How is the hamstring?' });
    await phone.tab('Bookings');
    await phone.tab('Messages');
    await expect(phone.text('How is the hamstring?')).toBeVisible();

    await phone.tab('Home');
    await phone.openBodyMap();
    await phone.logPain('Right knee', 'Sharp', 8);
    await phone.field('Note (optional)').fill('Twisted it');
    await phone.tap('Done');
    await phone.tap('Go back');
    for (const tab of ['Training', 'More', 'Staff']) await phone.tab(tab);
    for (const room of [/^Performance/, /^Medical/, /^Recovery/, /^Consensus/]) {
        await phone.tap(room);
        await phone.tap('Go back');
    }

    // Whatever waits on a timer, a return to the app or a restart gets its chance.
    await page.clock.fastForward('20:00');
    await phone.comeBack();
    await page.reload({ waitUntil: 'networkidle' });
    await phone.expectScore(40);

    const calls = requests.filter((request) => new URL(request.url()).origin !== phone.appUrl);
    const lines = new Set(calls.map((call) => `${call.method()} ${call.url().replace(phone.apiUrl, '')}`));
    const plain =
        /^(POST \/(auth\/sign-up|club\/link)|GET \/(health|ai|club|consensus|team\/[a-z]+|review\/[\d-]{7}))$/;
    expect([...lines]).toContain('GET /team/messages');
    expect([...lines].filter((line) => !plain.test(line))).toEqual([]);
    expect(requests.flatMap((request) => request.postDataJSON() ?? [])).toEqual([
        { email: phone.email, password: PASSWORD },
        { code: club.code },
    ]);

    const headers = new Set(calls.flatMap((call) => Object.keys(call.headers())));
    expect(
        [...headers].filter(
            (name) =>
                !/^(accept.*|authorization|content-type|origin|referer|sec-.*|user-agent|cache-control)$/.test(name),
        ),
    ).toEqual([]);
});
