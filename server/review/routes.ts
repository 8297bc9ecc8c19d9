/** The route for a month's review: the one that staff wrote, or else one built from the shared days. */
import { and, gte, lt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Review } from '../../contract/team';
import { belongsTo, withLink } from '../club/linkService';
import type { Database } from '../db/connection';
import { monthlyReviews, sharedDays } from '../db/schema/clubs';
import { Refusal } from '../http/refusal';
import { openRoute } from '../http/route';
import { ME, MY_CLUB, teamRow } from '../team/teamQuery';
import { hasEnded } from './months';
import { recurringThemes } from './themes';

const findReview = teamRow(
    'review',
    { feature: 'review_on' },
    `select month, themes from monthly_reviews
     where club_id = ${MY_CLUB} and user_id = ${ME} and month = $2
     order by by_staff desc limit 1`,
);

function buildReview(db: Database, userId: string, month: string): Promise<Review> {
    const first = `${month}-01`;
    const inMonth = and(gte(sharedDays.date, first), lt(sharedDays.date, sql`${first}::date + interval '1 month'`));

    return withLink(db, userId, async (tx, member) => {
        const days = await tx
            .select()
            .from(sharedDays)
            .where(and(belongsTo(sharedDays, member), inMonth));
        const review = { month, themes: recurringThemes(days) };
        // Staff can read these rows, so a player who shares nothing must not leave even an empty one.
        if (days.length > 0)
            await tx
                .insert(monthlyReviews)
                .values({ ...member, ...review, byStaff: false })
                .onConflictDoNothing();
        return review;
    });
}

export function registerReview(app: FastifyInstance): void {
    openRoute(app, 'review', async (request) => {
        const { month } = request.params;
        const { reply, member } = await findReview(request, month);
        if (!hasEnded(month, new Date())) throw new Refusal('not_found', 'That month has not ended yet');
        return reply ?? buildReview(app.db, member.userId, month);
    });
}
