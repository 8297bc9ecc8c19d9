/** The open marks, how the body is drawn, and what the player can do to a mark. */
import { formatISO } from 'date-fns/formatISO';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { regionTitle } from '../data/regions';
import type { BodyMark } from '../models/body';
import { isLive, lingers, openMarks, withMark, withResolved } from '../rules/marks';
import { bodyStateOf, recoveringUntil } from '../rules/muscles';
import { changeMarks } from '../stores/markActions';
import { dateOf } from '../utils/dates';
import { newRowId } from '../utils/ids';
import { useApp } from './useApp';
import { useToday } from './useClock';
import { useBody, usePlayer, useSessions } from './usePlayer';
import { useToast } from './useToast';

export function useOpenMarks() {
    const { marks } = useBody();
    const today = useToday();
    return useMemo(() => openMarks(marks, today), [marks, today]);
}

export function useBodyState() {
    const marks = useOpenMarks();
    const sessions = useSessions();
    const today = useToday();
    const recovering = useStore(
        useApp().clock,
        useShallow(({ now }) => [...recoveringUntil(sessions, now).keys()]),
    );
    return useMemo(() => bodyStateOf(marks, recovering, today), [marks, recovering, today]);
}

export function useMarkActions() {
    const { journal } = usePlayer();
    const toast = useToast();

    /** Whether the region has a live mark of this feel from before `date`. */
    function openBefore({ region, feel, date }: Pick<BodyMark, 'region' | 'feel' | 'date'>): boolean {
        const today = dateOf(Date.now());
        const { marks } = journal.body.getState().value;
        return marks.some(
            (mark) => mark.region === region && mark.feel === feel && mark.date < date && isLive(mark, today),
        );
    }

    return {
        /** Marks a spot for today. Given an earlier day's mark, that is "Still sore" or "Still hurting". */
        async mark(entry: Omit<BodyMark, 'id' | 'date'>) {
            const now = Date.now();
            const mark: BodyMark = { ...entry, id: newRowId(), date: dateOf(now) };
            const resolves = !lingers(mark) && openBefore({ ...mark, feel: 'sore' });
            const undo = await changeMarks(journal, (marks) => withMark(marks, mark, formatISO(now)));
            toast(resolves ? { text: `${regionTitle(mark.region)} is no longer sore`, undo } : undefined);
            void impactAsync(ImpactFeedbackStyle.Light);
            return { mark, undo };
        },

        async setNote({ id }: BodyMark, note: string | undefined) {
            await changeMarks(journal, (marks) => marks.map((mark) => (mark.id === id ? { ...mark, note } : mark)));
        },

        async resolve(mark: BodyMark) {
            const undo = await changeMarks(journal, (marks) => withResolved(marks, mark, formatISO(Date.now())));
            toast({ text: `${regionTitle(mark.region)} is better`, undo });
        },

        async remove(mark: BodyMark) {
            const undo = await changeMarks(journal, (marks) => marks.filter(({ id }) => id !== mark.id));
            toast({ text: openBefore(mark) ? 'Removed. An earlier day’s mark is still open' : 'Mark removed', undo });
        },
    };
}
