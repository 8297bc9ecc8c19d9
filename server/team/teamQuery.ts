/**
 * The Team routes are the busiest, so each is one prepared statement. It checks the token, the link and the club's
 * switch, does the work and writes the reply's JSON, in a single round trip.
 */
import type { FastifyRequest } from 'fastify';

import { CALLER, queryAsPlayer } from '../auth/player';
import type { Member } from '../club/linkService';
import { noClub, Refusal, sharingOff } from '../http/refusal';
import type { JsonText } from '../http/route';

/** The caller and their club, for use in SQL. Both are null, and so match no row, unless every check passed. */
export const ME = '(select user_id from allowed)';
export const MY_CLUB = '(select club_id from allowed)';

interface Checks {
    feature?: 'bookings_on' | 'messages_on' | 'review_on';
    needsSharing?: boolean;
}

interface Outcome<Json> {
    club_id: string | null;
    feature_on: boolean;
    sharing: boolean;
    json: Json;
}

function teamQuery<Json>(name: string, { feature, needsSharing }: Checks, work: string, json: string) {
    // Holding the link makes leaving or switching off wait for this write, or this write see their result.
    const text = `
        with member as (
            select caller.*, link.*, ${feature ?? 'true'} as feature_on
            from (${CALLER}) caller
            left join lateral (
                select club_id, sharing from club_links where user_id = caller.user_id and status = 'active'
                ${needsSharing ? 'for share' : ''}
            ) link on true
            left join clubs on clubs.id = link.club_id
        ),
        allowed as not materialized (
            select * from member where club_id is not null and feature_on ${needsSharing ? 'and sharing' : ''}
        ),
        result as (${work})
        select member.*, (${json})::text as json from member`;

    return async (request: FastifyRequest, ...values: unknown[]) => {
        const { player, row } = await queryAsPlayer<Outcome<Json>>(request, { name, text }, values);
        if (!row.club_id) throw noClub();
        if (!row.feature_on) throw new Refusal('feature_off', 'Not turned on by your club');
        if (needsSharing && !row.sharing) throw sharingOff();
        return { reply: row.json, member: { userId: player.userId, clubId: row.club_id } satisfies Member };
    };
}

/** A `select` whose rows are the reply. Its values start at `$2`. */
export function teamList(name: string, checks: Checks, select: string) {
    const run = teamQuery<JsonText>(name, checks, select, 'array_to_json(array(select result from result))');
    return async (request: FastifyRequest, ...values: unknown[]) => (await run(request, ...values)).reply;
}

/** A statement that returns one row, the `reply`. There is no reply if it matched nothing. */
export function teamRow(name: string, checks: Checks, statement: string) {
    return teamQuery<JsonText | null>(name, checks, statement, 'select row_to_json(result) from result');
}
