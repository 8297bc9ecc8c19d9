/** The stores of one signed-in player. */
import type { PlayerApi } from '../models/api';
import { ApiError, errorCode, offlineError } from '../models/errors';
import type { Services } from '../models/services';
import type { Account } from '../services/storage/deviceFormat';
import { dateOf } from '../utils/dates';
import { createClubStore } from './club/clubStore';
import { createDraftStore } from './club/draftStore';
import { createOutboxStore } from './club/outboxStore';
import { createHealthStore } from './healthStore';
import { openJournal } from './journalStore';
import { createReminderStore } from './reminderStore';

export type Player = Awaited<ReturnType<typeof openPlayer>>;

const signedOut = () => new ApiError('signed_out', 'You are signed out. Sign in again.');

/** `onRefused` runs when the server no longer accepts the player's token. */
export async function openPlayer(services: Services, account: Account, onRefused: () => void) {
    const journal = await openJournal(services.storage, account.userId, dateOf(Date.now()));
    const health = createHealthStore({ reader: services.health, journal, now: () => Date.now() });
    const reminder = createReminderStore(services.reminders, journal);
    let closed = false;

    const api: PlayerApi = async (name, input) => {
        // A keychain that cannot be read just now has signed nobody out.
        const token = await services.tokens.read().catch(() => Promise.reject(offlineError()));
        try {
            // Once closed, the stored token may be another player's.
            if (closed || token === null) throw signedOut();
            return await services.api(name, input, token);
        } catch (error) {
            if (!closed && errorCode(error) === 'signed_out') onRefused();
            throw error;
        }
    };

    const club = createClubStore(api, journal);
    const outbox = createOutboxStore(api, journal.shelf, club);
    const draft = createDraftStore(journal.shelf);

    async function close(): Promise<void> {
        closed = true;
        await Promise.all([reminder.getState().stop(), journal.shelf.close()]);
    }

    return { account, journal, health, reminder, club, outbox, draft, api, close };
}
