/** One player's data on this phone, opened with only what today needs. */
import type { KeyValueStore } from '../models/storage';
import type { LocalDate } from '../models/time';
import { firstRescoredDay } from '../rules/assessment';
import { BODY, DAYS, OLD_MARKS, PROFILE, READINESS, SESSIONS, STAFF_DONE } from '../services/storage/formats';
import { createVault } from '../services/storage/vaultService';
import { shiftDate } from '../utils/dates';
import { createMonthlyStore } from './monthlyStore';
import { createShelf } from './shelfStore';

/** A score is set beside the day before's, and each is measured against the 28 days before it. */
const DAYS_NEEDED = 1 + 28;

export type Journal = Awaited<ReturnType<typeof openJournal>>;

export async function openJournal(storage: KeyValueStore, userId: string, today: LocalDate) {
    const vault = createVault(storage, userId);
    const shelf = createShelf(vault);
    const names = await vault.names();
    const profile = shelf.open(PROFILE);
    const body = shelf.open(BODY);
    const days = createMonthlyStore(shelf, DAYS, names);
    const sessions = createMonthlyStore(shelf, SESSIONS, names);
    const readiness = createMonthlyStore(shelf, READINESS, names);
    const oldMarks = createMonthlyStore(shelf, OLD_MARKS, names);

    /** Also reads back to one earlier session, if there is any, which tells rest from "before the history began". */
    async function loadSessionsSince(date: LocalDate): Promise<void> {
        await sessions.getState().loadSince(date);
        for (const month of [...sessions.getState().unread].reverse()) {
            if (sessions.getState().rows.some((session) => session.date < date && !session.deleted)) return;
            await sessions.getState().loadMonth(month);
        }
    }

    /** Reads what the scores from `date` on need. */
    async function loadFrom(date: LocalDate): Promise<void> {
        const since = shiftDate(date, -DAYS_NEEDED);
        await Promise.all([
            profile.getState().load(),
            body.getState().load(),
            shelf.open(STAFF_DONE).getState().load(),
            days.getState().loadSince(since),
            loadSessionsSince(since),
            readiness.getState().loadSince(shiftDate(date, -1)),
        ]);
    }
    const loadFor = (day: LocalDate) => loadFrom(firstRescoredDay(day));

    /** False while something that scores are made from could not be read. */
    function isWhole(): boolean {
        const faulty = Object.keys(shelf.faults.getState());
        return ![BODY, DAYS, SESSIONS].some(({ name }) => faulty.some((each) => each.startsWith(name)));
    }

    await loadFor(today);
    return { shelf, profile, body, days, sessions, readiness, oldMarks, loadFor, loadFrom, loadSessionsSince, isWhole };
}
