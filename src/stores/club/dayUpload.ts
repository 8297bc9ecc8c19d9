/** Uploads the days that the club lacks, or holds in an older form. */
import { DAYS_A_CALL, type SharedDay } from '../../../contract/club';
import type { PlayerApi } from '../../models/api';
import type { Consent } from '../../models/club';
import { firstRescoredDay } from '../../rules/assessment';
import { liveSessions } from '../../rules/sessions';
import { firstDayDue, sharedDaysOf } from '../../rules/sharedDays';
import { withTyped } from '../../rules/signals';
import { dateOf } from '../../utils/dates';
import type { HealthStore } from '../healthStore';
import type { Journal } from '../journalStore';
import type { ClubStore } from './clubStore';

export interface UploadParts {
    api: PlayerApi;
    journal: Journal;
    health: HealthStore;
    club: ClubStore;
}

export async function uploadDays({ api, journal, health, club }: UploadParts): Promise<void> {
    const link = club.sharedLink();
    const { consent } = club.membership.getState().value;
    if (!link || !consent) return;

    const today = dateOf(Date.now());
    const first = firstDayDue(consent, today);
    // Days spent away are empty until the health store has been read, so until then they stay due.
    const stillDue = health.getState().readOn === today ? firstRescoredDay(today) : first;
    await journal.loadFrom(first);
    // A day worked out with part of the data missing must not replace a whole one.
    if (!journal.isWhole()) return;

    const history = {
        days: journal.days.getState().rows.map(withTyped),
        sessions: liveSessions(journal.sessions.getState().rows),
        scores: journal.readiness.getState().rows,
        body: journal.body.getState().value,
    };
    const due = sharedDaysOf(history, first, today);
    const unsent = due.filter((day) => !consent.sent.includes(JSON.stringify(day)));

    // Consent may be taken back meanwhile, or given again from a later day.
    const stands = (latest?: Consent): latest is Consent => latest?.since === consent.since;
    const note = (progress: Partial<Consent>) =>
        club.change((known) =>
            stands(known.consent) ? { ...known, consent: { ...known.consent, ...progress } } : known,
        );
    const sentOf = (days: SharedDay[]) => days.filter((day) => !unsent.includes(day)).map((day) => JSON.stringify(day));

    while (unsent.length > 0) {
        await club.whileSharing(link, async () => {
            // If the reply is lost, the club may hold either version of these days.
            await note({ sent: sentOf(due) });
            const days = unsent.splice(-DAYS_A_CALL);
            if (stands(club.membership.getState().value.consent)) await api('shareDays', { body: { days } });
        });
    }
    await note({ dueFrom: stillDue, sent: sentOf(due.filter(({ date }) => date >= stillDue)) });
}
