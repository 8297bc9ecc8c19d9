/** Sends what is waiting for the club: a withdrawal first, then messages, receipts and the days that changed. */
import type { PlayerApi } from '../../models/api';
import { liveSessions } from '../../rules/sessions';
import { sharedDaysOf } from '../../rules/sharedDays';
import { withTyped } from '../../rules/signals';
import { dateOf } from '../../utils/dates';
import type { Journal } from '../journalStore';
import type { ClubStore } from './clubStore';
import type { OnStored, OutboxStore } from './outboxStore';

/** Keeps the upload's work clear of the tap that caused it, and makes one upload of a run of taps. */
const QUIET_MS = 2000;
const RETRY_MS = 15_000;

interface Parts {
    api: PlayerApi;
    journal: Journal;
    club: ClubStore;
    outbox: OutboxStore;
}

async function uploadChangedDays({ api, journal, club }: Parts): Promise<void> {
    const link = club.sharedLink();
    const { consent } = club.membership.getState().value;
    // A day worked out with part of the data missing must not replace a whole one.
    if (!link || !consent || Object.keys(journal.shelf.faults.getState()).length > 0) return;

    const history = {
        days: journal.days.getState().rows.map(withTyped),
        sessions: liveSessions(journal.sessions.getState().rows),
        body: journal.body.getState().value,
    };
    const week = sharedDaysOf(history, consent.since, dateOf(Date.now()));
    const days = week.filter((day) => !consent.sent.includes(JSON.stringify(day)));
    if (days.length === 0) return;

    await club.whileSharing(link, async () => {
        // Consent that was taken back and given again meanwhile starts on a later day.
        if (club.membership.getState().value.consent !== consent) return;
        await api('shareDays', { body: { days } });
        const sent = week.map((day) => JSON.stringify(day));
        await club.change((known) => (known.consent ? { ...known, consent: { ...consent, sent } } : known));
    });
}

/** Follows the player's stores until it is stopped, and tries again on a timer while anything fails. */
export function startClubSync(parts: Parts, onStored: OnStored) {
    const { journal, club, outbox } = parts;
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
        await outbox.flush(onStored).finally(() => uploadChangedDays(parts));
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
        ...[journal.body, journal.days, journal.sessions].map((store) => store.subscribe(() => sendIn(QUIET_MS))),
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
