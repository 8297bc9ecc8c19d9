/** Changes to the body's marks. Each is one write. */
import type { BodyMark } from '../models/body';
import type { LocalDate } from '../models/time';
import { firstRescoredDay } from '../rules/assessment';
import { retireOldMarks } from '../rules/episodes';
import { withUndone } from '../rules/marks';
import { firstDayDue } from '../rules/sharedDays';
import { MEMBERSHIP } from '../services/storage/formats';
import { earliest, monthOf } from '../utils/dates';
import type { Journal } from './journalStore';

export type Undo = () => Promise<void>;

export async function changeMarks(journal: Journal, change: (marks: BodyMark[]) => BodyMark[]): Promise<Undo> {
    let before: BodyMark[] = [];
    let after: BodyMark[] = [];
    await journal.body.getState().update((body) => {
        before = body.marks;
        after = change(before);
        return { ...body, marks: after };
    });
    return async () => void (await changeMarks(journal, (marks) => withUndone(marks, before, after)));
}

/** The first day that can still be rescored, or that the club is still owed. */
async function firstDayInUse({ shelf }: Journal, today: LocalDate): Promise<LocalDate> {
    const membership = shelf.open(MEMBERSHIP);
    await membership.getState().load();
    const { consent } = membership.getState().value;
    return earliest(firstRescoredDay(today), consent ? firstDayDue(consent, today) : today);
}

/** Moves old marks to their months. They are copied before they are dropped, so a failure loses none. */
export async function archiveOldMarks(journal: Journal, today: LocalDate): Promise<void> {
    const first = await firstDayInUse(journal, today);
    const seen = journal.body.getState().value;
    const { kept, retired } = retireOldMarks(seen, first);
    if (retired.length === 0) return;

    for (const month of new Set(retired.map(({ date }) => monthOf(date)))) {
        const moved = retired.filter(({ date }) => monthOf(date) === month);
        const ids = new Set(moved.map(({ id }) => id));
        await journal.oldMarks
            .getState()
            .update(month, (marks) => [...marks.filter(({ id }) => !ids.has(id)), ...moved]);
    }
    await journal.body.getState().update((body) => (body === seen ? kept : body));
}
