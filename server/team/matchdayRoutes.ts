/** Routes for the club's matches and notes. */
import type { FastifyInstance } from 'fastify';

import { openRoute } from '../http/route';
import { ME, MY_CLUB, teamList } from './teamQuery';

// The plan eases off for two days after a match, so recent ones are listed too.
const listMatches = teamList(
    'matches',
    {},
    `select id, kickoff, opponent from matches
     where club_id = ${MY_CLUB} and kickoff > now() - interval '3 days'
     order by kickoff limit 50`,
);

const listNotes = teamList(
    'notes',
    {},
    `select id, text, user_id is not null as personal, created_at as "createdAt" from club_notes
     where club_id = ${MY_CLUB} and (user_id is null or user_id = ${ME})
     order by created_at desc limit 20`,
);

export function registerMatchday(app: FastifyInstance): void {
    openRoute(app, 'matches', (request) => listMatches(request));
    openRoute(app, 'notes', (request) => listNotes(request));
}
