/** Runs statements over a real connection made with a club's staff login. */
import { Client } from 'pg';

export const asStaff =
    (url, { staffLogin, staffPassword }) =>
    async (text, ...values) => {
        const { host, port, database, ssl } = new Client(url);
        const client = new Client({ host, port, database, ssl, user: staffLogin, password: staffPassword });
        await client.connect();
        try {
            return await client.query(text, values);
        } finally {
            await client.end();
        }
    };
