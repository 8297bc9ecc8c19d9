/** A month's review, and whether Home should announce the latest. */
import { useEffect } from 'react';

import type { Review } from '../../contract/team';
import { isReviewNews, latestReviewMonth } from '../rules/review';
import { useToday } from './useClock';
import { useClub, useTeamQuery } from './useClub';
import { usePlayer } from './usePlayer';

export function useAnnouncedReview(): Review | undefined {
    const { membership, link } = useClub();
    const today = useToday();
    const due = link?.club.reviewOn === true && isReviewNews(today, membership.reviewOpened);
    const { data } = useTeamQuery('review', { params: { month: latestReviewMonth(today) } }, due);
    return due && data?.themes.length ? data : undefined;
}

/** A review that has shown its themes counts as opened. */
export function useOpenedReview(month: string) {
    const { club } = usePlayer();
    const query = useTeamQuery('review', { params: { month } });
    const shown = Boolean(query.data?.themes.length);
    const opened = useClub().membership.reviewOpened ?? '';

    useEffect(() => {
        // If this cannot be saved, Home only goes on announcing it.
        if (shown && month > opened)
            void Promise.allSettled([club.change((known) => ({ ...known, reviewOpened: month }))]);
    }, [club, shown, month, opened]);
    return query;
}
