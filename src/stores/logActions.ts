/** What the player logs by hand: nights and sessions. */
import type { NightReadings } from '../models/healthDay';
import type { Session } from '../models/session';
import type { LocalDate } from '../models/time';
import { monthOf } from '../utils/dates';
import type { Journal } from './journalStore';

/** Passing no readings deletes what was typed, which brings back whatever the health store gave. */
export function saveTypedNight(journal: Journal, date: LocalDate, typed: NightReadings | undefined): Promise<void> {
    return journal.days
        .getState()
        .update(monthOf(date), (days) => [
            ...days.filter((day) => day.date !== date),
            { ...days.find((day) => day.date === date), date, typed },
        ]);
}

async function dropCopiesOutside(journal: Journal, { id, date }: Session): Promise<void> {
    const { rows, update } = journal.sessions.getState();
    for (const copy of rows.filter((row) => row.id === id && monthOf(row.date) !== monthOf(date))) {
        await update(monthOf(copy.date), (sessions) => sessions.filter((session) => session.id !== id));
    }
}

export async function saveSession(journal: Journal, session: Session): Promise<void> {
    await journal.sessions
        .getState()
        .update(monthOf(session.date), (sessions) => [...sessions.filter(({ id }) => id !== session.id), session]);
    await dropCopiesOutside(journal, session);
}

/** Undo it by saving the session again. */
export async function removeSession(journal: Journal, session: Session): Promise<void> {
    if (session.source === 'health') return saveSession(journal, { ...session, deleted: true });
    await dropCopiesOutside(journal, session);
    await journal.sessions
        .getState()
        .update(monthOf(session.date), (sessions) => sessions.filter(({ id }) => id !== session.id));
}
