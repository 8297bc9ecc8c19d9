/** A player's link to a club. Each change holds their account's row, so none can overtake another. */
import { and, eq, gt, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { ClubLink } from '../../contract/club';
import { withAccount } from '../auth/accountService';
import type { Database, Queries } from '../db/connection';
import { clubLinks, clubs, monthlyReviews, sharedDays } from '../db/schema/clubs';
import { slots } from '../db/schema/team';
import { noClub } from '../http/refusal';

export interface Member {
    userId: string;
    clubId: string;
}

export function belongsTo(table: Record<keyof Member, AnyPgColumn>, { userId, clubId }: Member) {
    return and(eq(table.userId, userId), eq(table.clubId, clubId));
}

export async function findLink(db: Queries, userId: string): Promise<ClubLink | null> {
    const { id, name, bookingsOn, messagesOn, reviewOn } = clubs;
    const { linkedAt, sharing, sharingSince, playerName } = clubLinks;
    const [link] = await db
        .select({ club: { id, name, bookingsOn, messagesOn, reviewOn }, linkedAt, sharing, sharingSince, playerName })
        .from(clubLinks)
        .innerJoin(clubs, eq(clubs.id, clubLinks.clubId))
        .where(and(eq(clubLinks.userId, userId), eq(clubLinks.status, 'active')));
    if (!link) return null;
    return { ...link, linkedAt: link.linkedAt.toISOString(), sharingSince: link.sharingSince?.toISOString() ?? null };
}

export async function requireLink(db: Queries, userId: string): Promise<ClubLink> {
    const link = await findLink(db, userId);
    if (!link) throw noClub();
    return link;
}

/** A transaction during which the player's link cannot change. */
export function withLink<Result>(
    db: Database,
    userId: string,
    work: (tx: Queries, member: Member, link: ClubLink) => Promise<Result>,
): Promise<Result> {
    return withAccount(db, userId, async (tx) => {
        const link = await requireLink(tx, userId);
        return work(tx, { userId, clubId: link.club.id }, link);
    });
}

/** Takes back the player's name, their uploaded days and the reviews built from them. */
export async function stopSharing(tx: Queries, member: Member): Promise<void> {
    await tx
        .update(clubLinks)
        .set({ sharing: false, sharingSince: null, playerName: null })
        .where(belongsTo(clubLinks, member));
    await tx.delete(sharedDays).where(belongsTo(sharedDays, member));
    await tx.delete(monthlyReviews).where(and(belongsTo(monthlyReviews, member), eq(monthlyReviews.byStaff, false)));
}

async function endLink(tx: Queries, member: Member): Promise<void> {
    await stopSharing(tx, member);
    await tx.update(clubLinks).set({ status: 'left' }).where(belongsTo(clubLinks, member));
    await tx
        .update(slots)
        .set({ bookedBy: null })
        .where(and(eq(slots.bookedBy, member.userId), gt(slots.start, sql`now()`)));
}

export function leaveClub(db: Database, userId: string): Promise<void> {
    return withAccount(db, userId, async (tx) => {
        const link = await findLink(tx, userId);
        if (link) await endLink(tx, { userId, clubId: link.club.id });
    });
}

/** Leaves any other club first. Gives undefined, and changes nothing, when no club has the code. */
export function linkClub(db: Database, userId: string, code: string): Promise<ClubLink | undefined> {
    return withAccount(db, userId, async (tx) => {
        const [club] = await tx.select({ id: clubs.id }).from(clubs).where(eq(clubs.code, code));
        if (!club) return undefined;

        const current = await findLink(tx, userId);
        if (current?.club.id === club.id) return current;
        if (current) await endLink(tx, { userId, clubId: current.club.id });
        await tx
            .insert(clubLinks)
            .values({ userId, clubId: club.id })
            .onConflictDoUpdate({
                target: [clubLinks.userId, clubLinks.clubId],
                set: { status: 'active', linkedAt: sql`now()` },
            });
        return requireLink(tx, userId);
    });
}
