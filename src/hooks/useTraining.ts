/** The weekly chart and the session list, each reading only as far back as it shows. */
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { firstChartedDay, weeklyLoadOn } from '../rules/weeks';
import { byDate, monthOf } from '../utils/dates';
import { useToday } from './useClock';
import { usePlayer, useSessions } from './usePlayer';

function useNewestUnreadMonth() {
    return useStore(usePlayer().journal.sessions, ({ unread }) => unread.at(-1));
}

/** Undefined until its weeks are read, so that an unread week never shows as rest. */
export function useWeeklyLoad() {
    const { journal } = usePlayer();
    const sessions = useSessions();
    const today = useToday();
    const unread = useNewestUnreadMonth();
    const since = firstChartedDay(today);
    const read = !unread || (unread < monthOf(since) && sessions.some(({ date }) => date < since));

    useEffect(() => {
        if (!read) void journal.loadSessionsSince(since);
    }, [journal, read, since]);
    return useMemo(() => (read ? weeklyLoadOn(sessions, today) : undefined), [read, sessions, today]);
}

/** Newest first. `readOlder` reads back until there is more to show. */
export function useSessionHistory() {
    const { loadMonth } = usePlayer().journal.sessions.getState();
    const known = useSessions();
    const unread = useNewestUnreadMonth();
    const [wanted, setWanted] = useState(1);

    // Saving into a distant month reads that month alone. It is listed once the gap before it is read.
    const sessions = useMemo(
        () =>
            known
                .filter(({ date }) => !unread || monthOf(date) > unread)
                .sort((a, b) => byDate(b, a) || b.endedAt - a.endedAt),
        [known, unread],
    );
    const short = sessions.length < wanted;
    useEffect(() => {
        if (short && unread) void loadMonth(unread);
    }, [loadMonth, short, unread]);

    return { sessions, readOlder: () => setWanted(sessions.length + 1) };
}
