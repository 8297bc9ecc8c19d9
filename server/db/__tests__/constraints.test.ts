/** A staff member's mistaken row fails at once, naming the rule. */
import { testServer } from '../../__tests__/harness';

const server = testServer();
const theme = { text: 'A theme', tip: 'A tip' };
const themes = (value) => [
    'monthly_reviews',
    { themes: JSON.stringify(value) },
    'themes_must_be_up_to_3_of_text_and_tip',
];

async function goodRow(table) {
    const club = await server.club();
    const { id: user_id } = await server.player(club, { sharing: false });
    const rows = {
        matches: { kickoff: 'now', opponent: 'Example Town' },
        club_notes: { text: 'A note' },
        slots: { staff_role: 'Physio', start: 'now', minutes: 30 },
        messages: { user_id, body: 'Hello' },
        monthly_reviews: { user_id, month: '2024-03', themes: JSON.stringify([theme, theme, theme]) },
    };
    return { club_id: club.id, ...rows[table] };
}

test.each([
    ['matches', { opponent: '' }, 'opponent_needs_1_to_80_characters'],
    ['matches', { opponent: 'x'.repeat(81) }, 'opponent_needs_1_to_80_characters'],
    ['matches', { kickoff: 'infinity' }, 'kickoff_must_be_in_2000_to_2099'],
    ['matches', { kickoff: '20240-05-12' }, 'kickoff_must_be_in_2000_to_2099'],
    ['matches', { kickoff: null }, 'kickoff'],
    ['club_notes', { text: ' \n\t\u00a0' }, 'text_needs_1_to_1000_characters'],
    ['club_notes', { user_id: '00000000-0000-0000-0000-000000000000' }, 'player_must_be_in_the_club'],
    ['slots', { start: '-infinity' }, 'start_must_be_in_2000_to_2099'],
    ['slots', { minutes: 0 }, 'minutes_must_be_1_to_600'],
    ['slots', { staff_role: ' ' }, 'staff_role_needs_1_to_80_characters'],
    ['messages', { body: '' }, 'body_needs_1_to_2000_characters'],
    ['messages', { party: 'coach' }, 'party_must_be_club_or_physio'],
    ['monthly_reviews', { month: '2024-3' }, 'month_must_be_yyyy_mm'],
    themes([theme, theme, theme, theme]),
    themes(theme),
    themes(null),
    themes(['A theme']),
    themes([[theme]]),
    themes([{ text: 'No tip' }]),
    themes([{ ...theme, tip: 3 }]),
    themes([{ ...theme, text: ' ' }]),
])('%s refuses %j', async (table, mistake, rule) => {
    const row = await goodRow(table);

    await expect(server.insert(table, { ...row, ...mistake })).rejects.toThrow(rule);
    await expect(server.insert(table, row)).resolves.toBeDefined();
});
