/** The sharing switch and the daily upload. */
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { ClubLink, SharedDay } from '../../contract/club';
import type { Database } from '../db/connection';
import { clubLinks, monthlyReviews, sharedDays } from '../db/schema/clubs';
import { sharingOff } from '../http/refusal';
import { belongsTo, requireLink, stopSharing, withLink } from './linkService';

/** Shares under `playerName`, or stops sharing when it is null. */
export function setSharing(db: Database, userId: string, playerName: string | null): Promise<ClubLink> {
    const on = { sharing: true, sharingSince: sql`coalesce(${clubLinks.sharingSince}, now())`, playerName };
    return withLink(db, userId, async (tx, member) => {
        if (playerName === null) await stopSharing(tx, member);
        else await tx.update(clubLinks).set(on).where(belongsTo(clubLinks, member));
        return requireLink(tx, userId);
    });
}

export function shareDays(db: Database, userId: string, days: SharedDay[]): Promise<void> {
    return withLink(db, userId, async (tx, member, link) => {
        if (!link.sharing) throw sharingOff();
        const changed = await tx
            .insert(sharedDays)
            .values(days.map((day) => ({ ...day, ...member })))
            .onConflictDoUpdate({
                target: [sharedDays.clubId, sharedDays.userId, sharedDays.date],
                set: {
                    score: sql`excluded.score`,
                    factors: sql`excluded.factors`,
                    marks: sql`excluded.marks`,
                    flags: sql`excluded.flags`,
                    weeklyLoad: sql`excluded.weekly_load`,
                },
                setWhere: sql`${sharedDays} is distinct from excluded`,
            })
            .returning({ date: sharedDays.date });

        // A day that arrives late outdates its month's review, which the next request builds again.
        const months = changed.map(({ date }) => date.slice(0, 7));
        await tx
            .delete(monthlyReviews)
            .where(
                and(
                    belongsTo(monthlyReviews, member),
                    eq(monthlyReviews.byStaff, false),
                    inArray(monthlyReviews.month, months),
                ),
            );
    });
}
