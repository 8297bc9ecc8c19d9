/** A club whose staff write through SQL, and the steps that a player takes to join it. */
import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';

import { test as base, expect } from './fixtures';
import type { Phone } from './phone';

type Sql = (text: string, values?: unknown[]) => Promise<any[]>;

export const inDays = (days: number, hour: number) => setHours(addDays(startOfToday(), days), hour);

export async function createClub(sql: Sql, phone: Phone, name: string) {
    const code = randomUUID().slice(0, 8).toUpperCase();
    const [{ id }] = await sql(
        'insert into clubs (name, code, bookings_on, messages_on, review_on) values ($1, $2, true, true, true) returning id',
        [name, code],
    );

    const club = {
        code,
        set: (change: string) => sql(`update clubs set ${change} where id = $1`, [id]),
        rows: (table: string, rest = '') => sql(`select * from ${table} where club_id = $1 ${rest}`, [id]),
        add(table: string, row: Record<string, unknown>) {
            const places = Object.keys(row).map((_, index) => `$${index + 2}`);
            return sql(`insert into ${table} (club_id, ${Object.keys(row)}) values ($1, ${places})`, [
                id,
                ...Object.values(row),
            ]);
        },
        async addForPlayer(table: string, row: Record<string, unknown>) {
            const [player] = await sql('select id from accounts where email = $1', [phone.email]);
            await club.add(table, { user_id: player.id, ...row });
        },
        async received() {
            return (await club.rows('messages', 'and not from_club order by sent_at')).map(({ body }) => body);
        },

        /** From a code field to the sharing step. */
        async enterCode(typed = code) {
            await phone.field('Club code').fill(typed);
            await phone.tap(/^(Link club|Leave and link)$/);
            await expect(phone.text(`Share with ${name}?`)).toBeVisible();
        },
        async answer(answer: 'Share' | 'Not now') {
            if (answer === 'Share') await phone.field('Name your club knows you by').fill('Number 9');
            await phone.tap(answer);
            await expect(phone.text(`Share with ${name}?`)).toBeHidden();
        },
        /** From any tab to Matchday. */
        async join(answer: 'Share' | 'Not now') {
            await phone.tab('Team');
            await club.enterCode();
            await club.answer(answer);
        },
    };
    return club;
}

export const test = base.extend<{ club: Awaited<ReturnType<typeof createClub>> }>({
    club: async ({ sql, phone }, provide) => provide(await createClub(sql, phone, 'Example Town')),
});

/** Undoes `loseServer`, as when the phone is picked up again with a signal. */
export async function regainServer(phone: Phone) {
    await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
    await phone.comeBack();
}
