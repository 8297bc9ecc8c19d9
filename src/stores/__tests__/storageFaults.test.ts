import * as z from 'zod';

import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createVault } from '../../services/storage/vaultService';
import { openJournal } from '../journalStore';
import { saveTypedNight } from '../logActions';
import { storeScores } from '../scoreActions';

const TODAY = '2027-01-07';
const KEY = 'limberday/me/days/2027-01';
const night = { sleepMinutes: 450 };

async function withJanuaryHolding(text) {
    const storage = createMemoryStorage();
    await saveTypedNight(await openJournal(storage, 'me', TODAY), '2026-12-30', night);
    storage.values.set(KEY, text);
    return storage;
}

describe.each([
    ['cut short', '{"v":1,"data":[{"da', 'damaged'],
    ['of the wrong shape', '{"v":1,"data":[{"date":"soon"}]}', 'damaged'],
    ['empty', '', 'damaged'],
    ['from a newer version', '{"v":2,"data":{"anything":true}}', 'newer'],
])('a value that is %s', (_, text, fault) => {
    test('is reported and never written over, while the rest loads', async () => {
        const storage = await withJanuaryHolding(text);
        const before = new Map(storage.values);
        const journal = await openJournal(storage, 'me', TODAY);

        expect(journal.shelf.faults.getState()).toEqual({ 'days/2027-01': fault });
        expect(journal.days.getState().rows).toEqual([{ date: '2026-12-30', typed: night }]);
        await expect(saveTypedNight(journal, TODAY, night)).rejects.toThrow(/^Not saved/);
        await storeScores(journal, TODAY);
        expect(storage.values).toEqual(before);
    });

    test('survives being set aside, which frees its place only if it was damaged', async () => {
        const storage = await withJanuaryHolding(text);
        const journal = await openJournal(storage, 'me', TODAY);
        await journal.shelf.setDamagedAside();
        const [saving] = await Promise.allSettled([saveTypedNight(journal, TODAY, night)]);

        expect(saving.status).toBe(fault === 'damaged' ? 'fulfilled' : 'rejected');
        expect([...storage.values.values()]).toContain(text);
    });
});

test('a value that cannot be read is not written over, and loads once it can be', async () => {
    const stored = JSON.stringify({ v: 1, data: [{ date: '2027-01-01', sleepMinutes: 400 }] });
    const storage = await withJanuaryHolding(stored);
    let failing = true;
    const getItem = (key) => (failing && key === KEY ? Promise.reject(new Error('Row too big')) : storage.getItem(key));
    const journal = await openJournal({ ...storage, getItem }, 'me', TODAY);

    expect(journal.shelf.faults.getState()).toEqual({ 'days/2027-01': 'unreadable' });
    await expect(saveTypedNight(journal, TODAY, night)).rejects.toThrow(/could not be read/);
    expect(storage.values.get(KEY)).toBe(stored);

    failing = false;
    await saveTypedNight(journal, TODAY, night);
    expect(journal.shelf.faults.getState()).toEqual({});
    expect(journal.days.getState().rows.map(({ date }) => date)).toEqual(['2026-12-30', '2027-01-01', TODAY]);
});

test('damage to a value that no score is made from does not hold scores back', async () => {
    const journal = await openJournal(createMemoryStorage(new Map([['limberday/me/staffDone', '{']])), 'me', TODAY);
    await saveTypedNight(journal, TODAY, night);
    await storeScores(journal, TODAY);
    expect(journal.readiness.getState().rows).toMatchObject([{ date: TODAY, score: 50 }]);
});

test('an older version is upgraded step by step', async () => {
    const vault = createVault(createMemoryStorage(), 'me');
    await vault.write({ name: 'count', schema: z.number(), empty: 0 }, 4);
    const upgrades = [(count) => count * 2, (count) => ({ count })];
    const latest = { name: 'count', schema: z.object({ count: z.number() }), empty: { count: 0 }, upgrades };
    expect(await vault.read(latest)).toEqual({ value: { count: 8 } });
});

test('saves made at the same moment all land', async () => {
    const storage = createMemoryStorage();
    const journal = await openJournal(storage, 'me', TODAY);
    await Promise.all([1, 2, 3].map((day) => saveTypedNight(journal, `2027-01-0${day}`, night)));
    expect((await openJournal(storage, 'me', TODAY)).days.getState().rows).toHaveLength(3);
});

test('saving into a month that launch did not read keeps what that month held', async () => {
    const storage = createMemoryStorage();
    for (const date of ['2020-05-01', '2020-05-02'])
        await saveTypedNight(await openJournal(storage, 'me', TODAY), date, night);
    expect((await openJournal(storage, 'me', '2020-05-03')).days.getState().rows).toHaveLength(2);
});
