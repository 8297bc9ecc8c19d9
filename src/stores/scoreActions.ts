/** Stores the last 7 days' scores as they now stand. Older ones are left alone. */
import type { LocalDate } from '../models/time';
import { assess, weekOfData } from '../rules/assessment';
import { liveSessions } from '../rules/sessions';
import { withTyped } from '../rules/signals';
import { byDate, monthOf } from '../utils/dates';
import type { Journal } from './journalStore';

export async function storeScores(journal: Journal, today: LocalDate): Promise<void> {
    // A score worked out with part of the data missing must not replace a whole one.
    if (!journal.isWhole()) return;

    const days = journal.days.getState().rows.map(withTyped);
    const sessions = liveSessions(journal.sessions.getState().rows);
    const { marks } = journal.body.getState().value;
    const week = weekOfData(days, sessions, today).map((data) => assess(data, marks, today));

    for (const month of new Set(week.map(({ date }) => monthOf(date)))) {
        const rescored = week.filter(({ date }) => monthOf(date) === month);
        await journal.readiness.getState().update(month, (stored) => {
            const others = stored.filter((row) => !rescored.some(({ date }) => date === row.date));
            const next = [...others, ...rescored.flatMap(({ readiness }) => readiness ?? [])].sort(byDate);
            return JSON.stringify(next) === JSON.stringify(stored) ? stored : next;
        });
    }
}
