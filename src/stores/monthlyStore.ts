/** Dated rows kept a month to a value, and read only as far back as they are needed. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '../models/time';
import type { Format } from '../services/storage/vaultService';
import { byDate, monthOf } from '../utils/dates';
import type { Shelf, ValueStore } from './shelfStore';

interface MonthlyState<Row> {
    /** The rows of every month read so far, oldest first. */
    rows: Row[];
    /** The stored months that have not been read, oldest first. */
    unread: string[];
    loadMonth(month: string): Promise<void>;
    loadSince(date: LocalDate): Promise<void>;
    /** Changes one month (YYYY-MM) in one write. Return the same array to skip the write. */
    update(month: string, change: (rows: Row[]) => Row[]): Promise<void>;
}
export type MonthlyStore<Row> = StoreApi<MonthlyState<Row>>;

export function createMonthlyStore<Row extends { date: LocalDate }>(
    shelf: Shelf,
    format: Format<Row[]>,
    storedNames: readonly string[],
): MonthlyStore<Row> {
    const prefix = `${format.name}/`;
    const opened = new Set<ValueStore<Row[]>>();

    return createStore<MonthlyState<Row>>((set, get) => {
        function open(month: string) {
            const store = shelf.open({ ...format, name: prefix + month });
            if (!opened.has(store)) {
                opened.add(store);
                store.subscribe(() => set({ rows: [...opened].flatMap((each) => each.getState().value).sort(byDate) }));
            }
            return store.getState();
        }

        async function loadMonth(month: string) {
            await open(month).load();
            const { unread } = get();
            if (unread.includes(month)) set({ unread: unread.filter((each) => each !== month) });
        }

        return {
            rows: [],
            unread: storedNames
                .filter((name) => name.startsWith(prefix))
                .map((name) => name.slice(prefix.length))
                .sort(),
            loadMonth,
            async loadSince(date) {
                const wanted = get().unread.filter((month) => month >= monthOf(date));
                await Promise.all(wanted.map(loadMonth));
            },
            async update(month, change) {
                await open(month).update(change);
                await loadMonth(month);
            },
        };
    });
}
