/** Routes for a player's thread with their club. */
import type { FastifyInstance } from 'fastify';

import { MESSAGE_PAGE } from '../../contract/team';
import { Refusal } from '../http/refusal';
import { openRoute } from '../http/route';
import { ME, MY_CLUB, teamList, teamRow } from './teamQuery';

const feature = 'messages_on';
const MESSAGE = 'id, from_club as "fromClub", party, body, sent_at as "sentAt", read_at as "readAt"';
const MY_THREAD = `user_id = ${ME} and club_id = ${MY_CLUB}`;

const page = (rows: string) => `
    select * from (
        select ${MESSAGE} from messages where ${rows} order by sent_at desc, id desc limit ${MESSAGE_PAGE}
    ) latest order by "sentAt", id`;

const listLatest = teamList('messages', { feature }, page(MY_THREAD));

const listEarlier = teamList(
    'earlierMessages',
    { feature },
    page(`${MY_THREAD} and (sent_at, id) < (select sent_at, id from messages where id = $2 and ${MY_THREAD})`),
);

// The update changes nothing. It makes a retry return the stored row, even one that is still being written.
const send = teamRow(
    'sendMessage',
    { feature, needsSharing: true },
    `insert into messages as stored (id, club_id, user_id, from_club, party, body)
     select $2, club_id, user_id, false, $3, $4 from allowed
     on conflict (id) do update set body = stored.body
     where (stored.user_id, stored.from_club, stored.body) = (excluded.user_id, false, excluded.body)
     returning ${MESSAGE}`,
);

const markRead = teamRow(
    'readMessage',
    { feature, needsSharing: true },
    `update messages set read_at = coalesce(read_at, now())
     where id = $2 and ${MY_THREAD} and from_club
     returning ${MESSAGE}`,
);

export function registerMessages(app: FastifyInstance): void {
    openRoute(app, 'messages', (request) => {
        const { before } = request.query;
        return before ? listEarlier(request, before) : listLatest(request);
    });

    openRoute(app, 'sendMessage', async (request) => {
        const { id, party, body } = request.body;
        const { reply } = await send(request, id, party, body);
        if (!reply) throw new Refusal('conflict', 'Another message already has that id. Send it as a new message.');
        return reply;
    });

    openRoute(app, 'readMessage', async (request) => {
        const { reply } = await markRead(request, request.params.id);
        if (!reply) throw new Refusal('not_found', 'Your club has sent you no such message');
        return reply;
    });
}
