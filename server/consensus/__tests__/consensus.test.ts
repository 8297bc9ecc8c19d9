/** Consensus: the research rows, the threshold and the tallies. */
import { INTERVENTIONS } from '../../../contract/vocabulary';
import { testServer, times, withStatus } from '../../__tests__/harness';

const server = testServer();
const listed = async (source) =>
    (await (await server.player()).call('consensus')).data.filter((row) => row.source === source);

test('lists the four surveys with their wording and source', async () => {
    const murray = {
        cohort: 'US college team athletes',
        n: 152,
        wording: 'believed it helps',
        citation: expect.stringContaining('Murray'),
    };

    expect(await listed('research')).toMatchObject([
        { ...murray, intervention: 'Sleep', helpedPct: 88 },
        { ...murray, intervention: 'Cold-water immersion', helpedPct: 84 },
        { ...murray, intervention: 'Nutrition', helpedPct: 80 },
        { helpedPct: 78, n: 111, wording: 'found it beneficial', citation: expect.stringContaining('Allan') },
    ]);
});

test('a pattern appears with its 50th answer, and no answer is tied to a player', async () => {
    const players = await times(50, () => server.player());
    const answer = (index) =>
        players[index].call('sendOutcome', {
            body: { cohort: 'running', intervention: 'foamRolling', helped: index < 31 },
        });

    await times(49, answer);
    expect(await listed('users')).toEqual([]);
    await answer(49);

    expect(await listed('users')).toMatchObject([
        { cohort: 'Runners', intervention: 'Foam rolling', helpedPct: 62, n: 50, citation: null },
    ]);
    expect(await server.tablesHolding(players[0].id)).toEqual(['accounts', 'tokens']);
    expect(await server.tablesHolding('foamRolling')).toEqual(['consensus_patterns']);
});

test('one account cannot make a pattern appear', async () => {
    const player = await server.player();

    const replies = await times(60, () =>
        player.call('sendOutcome', { body: { cohort: 'rugby', intervention: 'heat', helped: true } }),
    );

    expect(withStatus(replies, 409)).toHaveLength(60 - INTERVENTIONS.length);
    expect(await server.sql(`select n from consensus_patterns where cohort = 'rugby'`)).toEqual([
        { n: INTERVENTIONS.length },
    ]);
});

test.each([{ cohort: 'My own words' }, { intervention: 'Magic' }, { userId: 'me' }])(
    'refuses an answer with %j',
    async (extra) => {
        const body = { cohort: 'tennis', intervention: 'heat', helped: true, ...extra };

        expect(await (await server.player()).call('sendOutcome', { body })).toMatchObject({
            status: 400,
            message: expect.stringContaining(Object.keys(extra)[0]),
        });
    },
);
