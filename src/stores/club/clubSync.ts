/** Sends what is waiting for the club: a withdrawal first, then messages, receipts and the days that changed. */
import { uploadDays, type UploadParts } from './dayUpload';
import type { OnStored, OutboxStore } from './outboxStore';

/** Keeps the upload's work clear of the tap that caused it, and makes one upload of a run of taps. */
const QUIET_MS = 2000;
const RETRY_MS = 15_000;

/** Follows the player's stores until it is stopped, and tries again on a timer while anything fails. */
export function startClubSync(parts: UploadParts & { outbox: OutboxStore }, onStored: OnStored) {
    const { journal, health, club, outbox } = parts;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let running = false;
    let wantedAgain = false;
    let stopped = false;

    function sendIn(delay: number) {
        clearTimeout(timer);
        if (!stopped) timer = setTimeout(() => void send(), delay);
    }

    async function sendAll() {
        await club.membership.getState().load();
        if (club.membership.getState().value.withdrawal) await club.check();
        await outbox.flush(onStored).finally(() => uploadDays(parts));
    }

    async function send(): Promise<void> {
        wantedAgain = running;
        if (running) return;
        running = true;
        const [{ status }] = await Promise.allSettled([sendAll()]);
        running = false;
        if (wantedAgain) sendIn(0);
        else if (status === 'rejected') sendIn(RETRY_MS);
    }

    const following = [
        ...[journal.body, journal.days, journal.sessions, health].map((store) =>
            store.subscribe(() => sendIn(QUIET_MS)),
        ),
        ...[journal.profile, club.membership, outbox.waiting].map((store) => store.subscribe(() => sendIn(0))),
    ];

    return {
        send,
        stop() {
            stopped = true;
            clearTimeout(timer);
            following.forEach((unsubscribe) => unsubscribe());
        },
    };
}
