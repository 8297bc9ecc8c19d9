/** Routes for listing, booking and cancelling slots with club staff. Repeating a booking or a cancellation is safe. */
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Member } from '../club/linkService';
import type { Queries } from '../db/connection';
import { slots } from '../db/schema/team';
import { Refusal } from '../http/refusal';
import { openRoute } from '../http/route';
import { ME, MY_CLUB, teamList, teamRow } from './teamQuery';

const feature = 'bookings_on';
const SLOT = 'id, staff_role as "staffRole", start, minutes, booked_by is not null as mine';
const UPCOMING = `club_id = ${MY_CLUB} and start > now()`;
// No slot lasts a day, and that bound lets the index skip the club's past.
const UNFINISHED = `club_id = ${MY_CLUB} and start > now() - interval '1 day'
    and start + minutes * interval '1 minute' > now()`;

// The player's own are listed until they end, however many open slots come before them.
const listSlots = teamList(
    'slots',
    { feature },
    `(select ${SLOT} from slots where ${UPCOMING} and booked_by is null order by start limit 200)
     union all (select ${SLOT} from slots where ${UNFINISHED} and booked_by = ${ME})
     order by start, id`,
);

const book = teamRow(
    'bookSlot',
    { feature, needsSharing: true },
    `update slots set booked_by = ${ME}
     where id = $2 and ${UPCOMING} and (booked_by is null or booked_by = ${ME})
     returning ${SLOT}`,
);

const cancel = teamRow(
    'cancelSlot',
    { feature },
    `update slots set booked_by = null where id = $2 and ${UPCOMING} and booked_by = ${ME} returning id`,
);

const taken = () => new Refusal('conflict', 'Someone else has booked that slot');

/** Says why a write matched nothing, unless the slot is simply open. */
async function refuseUnlessOpen(db: Queries, id: string, { clubId }: Member): Promise<void> {
    const [slot] = await db
        .select({ bookedBy: slots.bookedBy, started: sql<boolean>`${slots.start} <= now()` })
        .from(slots)
        .where(and(eq(slots.id, id), eq(slots.clubId, clubId)));
    if (!slot) throw new Refusal('not_found', 'That slot is no longer offered');
    if (slot.started) throw new Refusal('conflict', 'That slot has already started');
    if (slot.bookedBy) throw taken();
}

export function registerBookings(app: FastifyInstance): void {
    openRoute(app, 'slots', (request) => listSlots(request));

    openRoute(app, 'bookSlot', async (request) => {
        const { reply, member } = await book(request, request.params.id);
        if (reply) return reply;
        await refuseUnlessOpen(app.db, request.params.id, member);
        throw taken();
    });

    openRoute(app, 'cancelSlot', async (request) => {
        const { reply, member } = await cancel(request, request.params.id);
        if (!reply) await refuseUnlessOpen(app.db, request.params.id, member);
    });
}
