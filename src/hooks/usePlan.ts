/** The 7-day plan from today. */
import { useMemo } from 'react';

import { planOf } from '../rules/plan';
import { dateOf } from '../utils/dates';
import { useMatches } from './useClub';
import { useBody, useSessions } from './usePlayer';
import { useAssessment } from './useReadiness';
import { useWatchedSpots } from './useStaffItems';

export function usePlan() {
    const { date: today, readiness, load } = useAssessment();
    const matches = useMatches();
    const sessions = useSessions();
    const spots = useWatchedSpots();
    const { marks } = useBody();

    return useMemo(() => {
        const matchDates = matches.map(({ kickoff }) => dateOf(Date.parse(kickoff)));
        return {
            today,
            plan: planOf({ today, matchDates, sessions, spots, marks, score: readiness?.score, ratio: load.ratio }),
        };
    }, [today, matches, sessions, spots, marks, readiness, load]);
}
