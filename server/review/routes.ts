/** The route for a month's review: the one that staff wrote, or else one built from the shared days. */
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Review } from '../../contract/team';
import { belongsTo, type Member, withLink } from '../club/linkService';
import type { Queries } from '../db/connection';
import { monthlyReviews, sharedDays } from '../db/schema/clubs';
import { featureOff, Refusal } from '../http/refusal';
import { playerRoute } from '../http/route';
import { hasEnded } from './months';
import { recurringThemes } from './themes';

async function themesOf(tx: Queries, member: Member, month: string): Promise<Review['themes']> {
    const [stored] = await tx
        .select({ themes: monthlyReviews.themes })
        .from(monthlyReviews)
        .where(and(belongsTo(monthlyReviews, member), eq(monthlyReviews.month, month)))
        .orderBy(desc(monthlyReviews.byStaff));
    if (stored) return stored.themes;

    const first = `${month}-01`;
    const inMonth = and(gte(sharedDays.date, first), lt(sharedDays.date, sql`${first}::date + interval '1 month'`));
    const days = await tx
        .select()
        .from(sharedDays)
        .where(and(belongsTo(sharedDays, member), inMonth));
    const themes = recurringThemes(days);
    // Staff can read these rows, so a player who shares nothing must not leave even an empty one.
    if (themes.length > 0) await tx.insert(monthlyReviews).values({ ...member, month, themes, byStaff: false });
    return themes;
}

export function registerReview(app: FastifyInstance): void {
    playerRoute(app, 'review', ({ params: { month } }, { userId }) =>
        withLink(app.db, userId, async (tx, member, { club }) => {
            if (!club.reviewOn) throw featureOff();
            if (!hasEnded(month, new Date())) throw new Refusal('not_found', 'That month has not ended yet');
            return { month, themes: await themesOf(tx, member, month) };
        }),
    );
}
