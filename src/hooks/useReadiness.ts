/** The last 7 days' scores, worked out from the stored data. */
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Assessment, DataFactor } from '../models/assessment';
import type { LocalDate } from '../models/time';
import { assess, weekOfData } from '../rules/assessment';
import { bodyDataOn } from '../rules/readiness';
import { trendOf } from '../rules/trend';
import { useToday } from './useClock';
import { useBody, useDays, usePlayer, useSessions } from './usePlayer';

/** Oldest first, ending today. */
export function useWeek(): Assessment[] {
    const today = useToday();
    const days = useDays();
    const sessions = useSessions();
    const { marks } = useBody();
    const week = useMemo(() => weekOfData(days, sessions, today), [days, sessions, today]);
    return useMemo(() => week.map((data) => assess(data, marks, today)), [week, marks, today]);
}

export function useAssessment(): Assessment {
    const date = useToday();
    const days = useDays();
    const sessions = useSessions();
    const { marks } = useBody();
    const data = useMemo(() => ({ date, ...bodyDataOn(days, sessions, date) }), [days, sessions, date]);
    return useMemo(() => assess(data, marks, data.date), [data, marks]);
}

/** A score as it was stored, for a day too old to be worked out again. */
export function useStoredReadiness(date: LocalDate) {
    return useStore(usePlayer().journal.readiness, ({ rows }) => rows.find((row) => row.date === date));
}

export function useTrend(factor: DataFactor, last: LocalDate, count: number) {
    const days = useDays();
    const sessions = useSessions();
    return useMemo(() => trendOf(factor, { days, sessions }, last, count), [factor, days, sessions, last, count]);
}
