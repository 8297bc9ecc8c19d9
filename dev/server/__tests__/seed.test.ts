/** The test logins and the demo club. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { testServer } from '../../../server/__tests__/harness';
import { DEV_LOGINS, DEV_PASSWORD } from '../../logins';
import { seedDev } from '../seed';

const server = testServer();

async function signIn(email) {
    const { token } = (await server.call('signIn', { body: { email, password: DEV_PASSWORD } })).data;
    return async (route, input) => (await server.call(route, { ...input, token })).data;
}

test('seeding again moves the matches on, and doubles nothing', async () => {
    await seedDev(server.url);
    await server.sql(`update matches set kickoff = kickoff - interval '30 days'`);
    await seedDev(server.url);

    for (const email of [DEV_LOGINS.seasoned, DEV_LOGINS.hamstring]) {
        const read = await signIn(email);
        const month = format(subMonths(new Date(), 1), 'yyyy-MM');
        expect((await read('club')).link).toMatchObject({ sharing: false });
        expect((await read('matches')).map(({ kickoff }) => differenceInCalendarDays(kickoff, new Date()))).toEqual([
            3, 10,
        ]);
        expect(await read('notes')).toHaveLength(1);
        expect(await read('slots')).toHaveLength(4);
        expect(await read('messages')).toHaveLength(1);
        expect((await read('review', { params: { month } })).themes).toHaveLength(2);
    }
    expect(await (await signIn(DEV_LOGINS.new))('club')).toEqual({ link: null });
});
