/** Sends what is waiting for the club: a withdrawal first, then messages, receipts and the days that changed. */
import type { SharedDay } from '../../../contract/club';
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
    if (!link || !consent || !journal.isWhole()) return;

    const history = {
        days: journal.days.getState().rows.map(withTyped),
        sessions: liveSessions(journal.sessions.getState().rows),
        body: journal.body.getState().value,
    };
    const week = sharedDaysOf(history, consent.since, dateOf(Date.now()));
    const isSent = (day: SharedDay) => consent.sent.includes(JSON.stringify(day));
    const days = week.filter((day) => !isSent(day));
    if (days.length === 0) return;

    function noteSent(held: SharedDay[]) {
        const sent = held.map((day) => JSON.stringify(day));
        return club.change((known) => ({ ...known, consent: known.consent && { ...known.consent, sent } }));
    }
    await club.whileSharing(link, async () => {
        // If the reply is lost, the club may hold either version of these days.
        await noteSent(week.filter(isSent));
        // Consent may have been taken back meanwhile, or given again from a later day.
        if (club.membership.getState().value.consent?.since !== consent.since) return;
        await api('shareDays', { body: { days } });
        await noteSent(week);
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
