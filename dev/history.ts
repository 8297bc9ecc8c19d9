/** Makes years of a heavy user's data, for benchmarks and size tests: two sessions and three marks every day. */
import { REGION_IDS } from '../contract/regions';
import type { BodyMark } from '../src/models/body';
import type { StoredDay } from '../src/models/healthDay';
import type { Session } from '../src/models/session';
import type { KeyValueStore } from '../src/models/storage';
import type { LocalDate } from '../src/models/time';
import { firstRescoredDay } from '../src/rules/assessment';
import { retireOldMarks } from '../src/rules/episodes';
import { bodyDataOn, readinessOf } from '../src/rules/readiness';
import { openJournal } from '../src/stores/journalStore';
import type { MonthlyStore } from '../src/stores/monthlyStore';
import { datesEnding, instantOf, MINUTE_MS, monthOf, shiftDate } from '../src/utils/dates';

const WATCH = 'com.apple.health.81A4C2F0-55D1-4E0B-9C37-6B1E0F2A7D94';

/** A repeatable spread from −1 to 1. */
const wobble = (index: number, salt: number) => Math.sin(index * salt);

function dayOf(date: LocalDate, index: number): StoredDay {
    return {
        date,
        sleepMinutes: Math.round(455 + 40 * wobble(index, 1.7)),
        wakeTime: '07:00',
        restingHr: Math.round(52 + 2 * wobble(index, 2.3)),
        hrvMs: Math.round(620 + 60 * wobble(index, 2.9)) / 10,
        hrvSource: `${WATCH} sdnn`,
        steps: Math.round(11_000 + 3000 * wobble(index, 0.7)),
    };
}

function sessionsOf(date: LocalDate, index: number): Session[] {
    const endedAt = instantOf(date, '19:00').getTime();
    const minutes = Math.round(70 + 20 * wobble(index, 1.1));
    const imported = { source: 'health', startedAt: endedAt - minutes * MINUTE_MS, rpeFrom: 'player' } as const;
    return [
        { id: String(index).padStart(12, 'm'), date, type: 'strength', minutes: 30, rpe: 5, source: 'manual', endedAt },
        { id: String(index).padStart(36, 'h'), date, type: 'football', minutes, rpe: 7, endedAt, ...imported },
    ];
}

function marksOf(date: LocalDate, index: number): BodyMark[] {
    return (['loose', 'stiff', 'sore'] as const).map((feel, nth) => ({
        id: `${index}${feel}`.padStart(12, '0'),
        date,
        region: REGION_IDS[(index * 7 + nth * 13) % REGION_IDS.length] ?? 'neck',
        feel,
        ...(feel === 'sore' && {
            note: 'Tight after the last sprint set, eased with a walk',
            resolvedAt: `${date}T21:00:00+01:00`,
        }),
    }));
}

async function file<Row extends { date: LocalDate }>(store: MonthlyStore<Row>, rows: Row[]): Promise<void> {
    for (const month of new Set(rows.map(({ date }) => monthOf(date)))) {
        await store.getState().update(month, () => rows.filter(({ date }) => monthOf(date) === month));
    }
}

export async function writeHistory(storage: KeyValueStore, userId: string, today: LocalDate, dayCount: number) {
    const journal = await openJournal(storage, userId, today);
    const earlier = datesEnding(shiftDate(today, -1), dayCount - 1);
    const days = [...earlier, today].map(dayOf);
    const sessions = earlier.flatMap(sessionsOf);
    const scores = earlier.flatMap((date, index) => {
        const from = Math.max(0, index - 30);
        const data = bodyDataOn(days.slice(from, index + 1), sessions.slice(2 * from, 2 * index), date);
        return readinessOf(data, marksOf(date, index), date) ?? [];
    });
    const { kept, retired } = retireOldMarks({ marks: earlier.flatMap(marksOf), past: {} }, firstRescoredDay(today));

    await file(journal.days, days);
    await file(journal.sessions, sessions);
    await file(journal.readiness, scores);
    await file(journal.oldMarks, retired);
    await journal.body.getState().update(() => kept);
    await journal.profile
        .getState()
        .update((profile) => ({ ...profile, setup: 'done', wakeTime: '07:00', reminderOn: true }));
}
