/** Limits wrong guesses at a secret. */
import type { Database } from '../db/connection';
import { createLimiter, type Limiter } from './limiter';
import { Refusal } from './refusal';

const WINDOW_MINUTES = 15;

/**
 * `most` gives the wrong guesses allowed to each kind of key, such as a network or an account. A guess is counted
 * before it is judged, so parallel guesses cannot slip through, and is handed back if it was right or never judged.
 */
export function limitGuesses<Kind extends string>(db: Database, secret: string, most: Record<Kind, number>) {
    const limits = (Object.keys(most) as Kind[]).map((kind) => ({
        kind,
        limiter: createLimiter(db, { name: `${secret}-${kind}`, most: most[kind], minutes: WINDOW_MINUTES }),
    }));

    return async <Found>(keys: Record<Kind, string>, judge: () => Promise<Found | undefined>) => {
        const counted: { kind: Kind; limiter: Limiter }[] = [];
        const handBack = () => Promise.all(counted.map(({ kind, limiter }) => limiter.refund(keys[kind])));
        try {
            for (const limit of limits) {
                counted.push(limit);
                await limit.limiter.spend(keys[limit.kind]);
            }
        } catch (error) {
            if (error instanceof Refusal) await handBack();
            throw error;
        }
        const found = await judge();
        if (found !== undefined) await handBack();
        return found;
    };
}
