import { writeHistory } from '../../../dev/history';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { loadOn } from '../../rules/load';
import { openMarks } from '../../rules/marks';
import { newSession } from '../../rules/sessions';
import { sum } from '../../utils/numbers';
import { openJournal } from '../journalStore';
import { saveSession, saveTypedNight } from '../logActions';
import { archiveOldMarks, changeMarks } from '../markActions';
import { storeScores } from '../scoreActions';

const TODAY = '2027-01-07';
const ME = '3f0c5f0e-6f0b-4c57-9d51-0d1c2b3a4e5f';

describe('ten years of heavy use', () => {
    const storage = createMemoryStorage();
    beforeAll(() => writeHistory(storage, ME, TODAY, 3653));

    test('stay under Android’s limits', () => {
        const sizes = [...storage.values].map(([key, value]) => Buffer.byteLength(key + value));
        expect(Math.max(...sizes)).toBeLessThan(50_000);
        expect(sum(sizes)).toBeLessThan(5_000_000);
    });

    test('launch with two months read, and a tap rewrites one small value', async () => {
        const watched = { ...storage, getItem: jest.fn(storage.getItem), setItem: jest.fn(storage.setItem) };
        const journal = await openJournal(watched, ME, TODAY);
        const months = watched.getItem.mock.calls.flatMap(([key]) => key.match(/\d{4}-\d\d$/) ?? []);
        expect(new Set(months)).toEqual(new Set(['2026-12', '2027-01']));

        await changeMarks(journal, (marks) => [...marks, { id: 'new', date: TODAY, region: 'neck', feel: 'sore' }]);
        expect(watched.setItem).toHaveBeenCalledTimes(1);
        expect(watched.setItem.mock.calls[0][1].length).toBeLessThan(10_000);
    });
});

test('launch still knows of a pain and a first session from years ago', async () => {
    const storage = createMemoryStorage();
    const before = await openJournal(storage, ME, TODAY);
    await changeMarks(before, () => [{ id: 'old', date: '2024-03-01', region: 'neck', feel: 'pain' }]);
    for (const date of ['2024-03-01', '2027-01-05']) {
        await saveSession(before, newSession({ type: 'running', date, minutes: 60, rpe: 8 }, date, 0));
    }
    await archiveOldMarks(before, TODAY);

    const { body, sessions } = await openJournal(storage, ME, TODAY);
    expect(openMarks(body.getState().value.marks, TODAY)).toHaveLength(1);
    expect(loadOn(sessions.getState().rows, TODAY).ratio).toBe(4);
});

test('a stored score is redone for 7 days and then left alone', async () => {
    const journal = await openJournal(createMemoryStorage(), ME, '2027-01-04');
    const scoreAfter = async (sleepMinutes, today) => {
        await saveTypedNight(journal, '2027-01-04', { sleepMinutes });
        await storeScores(journal, today);
        return journal.readiness.getState().rows.at(-1).score;
    };
    for (const day of [1, 2, 3]) await saveTypedNight(journal, `2027-01-0${day}`, { sleepMinutes: 450 });

    expect(await scoreAfter(450, '2027-01-04')).toBe(50);
    expect(await scoreAfter(525, '2027-01-10')).toBe(60);
    expect(await scoreAfter(300, '2027-01-11')).toBe(60);
});
