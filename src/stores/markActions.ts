/** Changes to the body's marks. Each is one write. */
import type { BodyMark } from '../models/body';
import { retireOldMarks } from '../rules/episodes';
import { withUndone } from '../rules/marks';
import type { LocalDate } from '../models/time';
import { monthOf } from '../utils/dates';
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

/** Moves old marks to their months. They are copied before they are dropped, so a failure loses none. */
export async function archiveOldMarks(journal: Journal, today: LocalDate): Promise<void> {
    const seen = journal.body.getState().value;
    const { kept, retired } = retireOldMarks(seen, today);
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
