/** The operator's command: `npm run operator`. */
import type * as z from 'zod';

import { authRoutes } from '../../contract/auth';
import { typedText } from '../../contract/fields';
import { issueResetCode, RESET_CODE_HOURS } from '../auth/passwordService';
import { runCommand } from '../command';
import { readConfig } from '../config';
import { type Database, withDatabase } from '../db/connection';
import { migrateDatabase } from '../db/migrate';
import { createClub } from './createClub';

const USAGE = `Usage:
  npm run operator -- create-club "Club name"
  npm run operator -- reset-code player@example.org`;

async function newClub(db: Database, name: string): Promise<string> {
    const { code, staffLogin, staffPassword } = await createClub(db, name);
    return [
        `Club:           ${name}`,
        `Club code:      ${code}`,
        `Staff login:    ${staffLogin}`,
        `Staff password: ${staffPassword}`,
        'The password is not shown again. Staff turn on bookings, messages and reviews: see docs/club-staff.md.',
    ].join('\n');
}

async function newResetCode(db: Database, email: string): Promise<string> {
    const code = await issueResetCode(db, email);
    if (!code) throw new Error(`No account has the email ${email}`);
    const grouped = code.replace(/(.{4})\B/g, '$1-');
    return `Reset code: ${grouped}\nIt works once, for ${email}, within ${RESET_CODE_HOURS} hours.`;
}

const ACTIONS = new Map<string, { input: z.ZodType<string>; act: typeof newClub }>([
    ['create-club', { input: typedText("the club's name", 80), act: newClub }],
    ['reset-code', { input: authRoutes.signIn.body.shape.email, act: newResetCode }],
]);

runCommand(async () => {
    const [name = '', ...words] = process.argv.slice(2);
    const action = ACTIONS.get(name);
    if (!action || words.length === 0 || words.some((word) => /^--?\w/.test(word))) throw new Error(USAGE);
    const { data, error } = action.input.safeParse(words.join(' '));
    if (error) throw new Error(error.issues[0]?.message);

    const { databaseUrl } = readConfig(process.env);
    await migrateDatabase(databaseUrl);
    console.log(await withDatabase(databaseUrl, (db) => action.act(db, data)));
});
