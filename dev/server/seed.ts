/** Seeds the test logins and the demo club. Running it again moves the fixtures on and keeps what players did. */
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { subMonths } from 'date-fns/subMonths';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import { hashPassword } from '../../server/auth/secrets';
import { inTransaction, type Queries, withDatabase } from '../../server/db/connection';
import { accounts } from '../../server/db/schema/accounts';
import { clubLinks, clubs, monthlyReviews } from '../../server/db/schema/clubs';
import { clubNotes, matches, messages, slots } from '../../server/db/schema/team';
import { DEMO_CLUB_CODE, DEV_LOGINS, DEV_PASSWORD } from '../logins';

const MEMBERS: string[] = [DEV_LOGINS.seasoned, DEV_LOGINS.hamstring];

const THEMES = [
    {
        text: 'Sleep was shorter on the nights after evening sessions.',
        tip: 'Start your wind-down as soon as you are home.',
    },
    {
        text: 'Your hamstrings were often tight after sprint work.',
        tip: 'Add five minutes of easy mobility the next morning.',
    },
];

const inDays = (days: number, hour: number) => setHours(addDays(startOfToday(), days), hour);

async function seedClub(tx: Queries): Promise<string> {
    const club = { name: 'Demo Athletic', bookingsOn: true, messagesOn: true, reviewOn: true };
    const [row] = await tx
        .insert(clubs)
        .values({ ...club, code: DEMO_CLUB_CODE })
        .onConflictDoUpdate({ target: clubs.code, set: club })
        .returning();
    return row!.id;
}

/** The printed password always works, even if it was changed in the app. */
async function seedLogin(tx: Queries, clubId: string, email: string, passwordHash: string): Promise<void> {
    const [created] = await tx.insert(accounts).values({ email, passwordHash }).onConflictDoNothing().returning();
    if (!created) {
        await tx.update(accounts).set({ passwordHash }).where(eq(accounts.email, email));
    } else if (MEMBERS.includes(email)) {
        const player = { clubId, userId: created.id };
        const body = 'How are the legs after the last session? Book a slot if anything is lingering.';
        await tx.insert(clubLinks).values(player);
        await tx.insert(messages).values({ ...player, party: 'physio', body });
    }
}

async function seedMatchday(tx: Queries, clubId: string): Promise<void> {
    await tx.delete(matches).where(eq(matches.clubId, clubId));
    await tx.insert(matches).values([
        { clubId, kickoff: inDays(3, 15), opponent: 'Sample Rovers' },
        { clubId, kickoff: inDays(10, 19), opponent: 'Example Town' },
    ]);
    await tx.delete(clubNotes).where(eq(clubNotes.clubId, clubId));
    await tx.insert(clubNotes).values({ clubId, text: 'Lighter week. Keep any extra running short before the match.' });
}

async function seedSlots(tx: Queries, clubId: string): Promise<void> {
    await tx.delete(slots).where(and(eq(slots.clubId, clubId), isNull(slots.bookedBy)));
    for (const slot of [
        { staffRole: 'Physio', start: inDays(1, 10), minutes: 30 },
        { staffRole: 'Physio', start: inDays(1, 17), minutes: 30 },
        { staffRole: 'Coach', start: inDays(2, 18), minutes: 20 },
        { staffRole: 'Physio', start: inDays(4, 11), minutes: 45 },
    ]) {
        const booked = await tx.$count(slots, and(eq(slots.clubId, clubId), eq(slots.start, slot.start)));
        if (!booked) await tx.insert(slots).values({ clubId, ...slot });
    }
}

async function seedReviews(tx: Queries, clubId: string): Promise<void> {
    const month = format(subMonths(startOfToday(), 1), 'yyyy-MM');
    const members = await tx
        .select({ userId: accounts.id })
        .from(accounts)
        .innerJoin(clubLinks, eq(clubLinks.userId, accounts.id))
        .where(and(eq(clubLinks.clubId, clubId), inArray(accounts.email, MEMBERS)));
    for (const { userId } of members) {
        await tx.insert(monthlyReviews).values({ clubId, userId, month, themes: THEMES }).onConflictDoNothing();
    }
}

/** The database must already be migrated, as `ensureDatabase` leaves it. */
export async function seedDev(databaseUrl: string): Promise<void> {
    const passwordHash = await hashPassword(DEV_PASSWORD);
    await withDatabase(databaseUrl, (db) =>
        inTransaction(db, async (tx) => {
            const clubId = await seedClub(tx);
            for (const email of Object.values(DEV_LOGINS)) await seedLogin(tx, clubId, email, passwordHash);
            await seedMatchday(tx, clubId);
            await seedSlots(tx, clubId);
            await seedReviews(tx, clubId);
        }),
    );
}
