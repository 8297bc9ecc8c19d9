/** What every journey gets: the app in a browser, and SQL on its database. A console error fails the journey. */
import { setTimeout } from 'node:timers/promises';

import { test as base, expect } from '@playwright/test';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import { withClient } from '../../server/db/connection';
import { Phone } from './phone';

type Sql = (text: string, values?: unknown[]) => Promise<any[]>;

const stage = () => JSON.parse(process.env.LIMBERDAY_STAGE);

export const test = base.extend<{ sql: Sql; phone: Phone }>({
    sql: ({}, provide) =>
        provide((text, values) =>
            withClient(stage().databaseUrl, async (client) => (await client.query(text, values)).rows),
        ),

    phone: async ({ page, sql }, provide, info) => {
        // Most journeys share the server's real clock, and would find another day after midnight.
        const untilTomorrow = startOfTomorrow().getTime() - Date.now();
        if (untilTomorrow < info.timeout) {
            info.setTimeout(info.timeout + untilTomorrow);
            await setTimeout(untilTomorrow + 1000);
        }
        // All journeys come from one address, which would soon pass the sign-up limit.
        await sql('delete from rate_limits');
        const errors = [];
        page.on('pageerror', (error) => errors.push(String(error)));
        page.on('console', (message) => {
            // Chromium itself logs each refused or dropped request, and journeys cause those on purpose.
            const fromApi = message.location().url.startsWith(stage().apiUrl);
            if (message.type() === 'error' && !fromApi) errors.push(message.text());
        });
        await provide(await Phone.on(page, stage()));
        expect(errors).toEqual([]);
    },
});

export { expect };
