/** A month's review, and whether Home should announce the latest. */
import { useEffect } from 'react';

import type { Review } from '../../contract/team';
import { isReviewNews, latestReviewMonth } from '../rules/review';
import { MEMBERSHIP } from '../services/storage/formats';
import { useToday } from './useClock';
import { useClubLink, useTeamQuery } from './useClub';
import { usePlayer, useStored } from './usePlayer';

export function useAnnouncedReview(): Review | undefined {
    const link = useClubLink();
    const { reviewOpened } = useStored(MEMBERSHIP).value;
    const today = useToday();
    const due = link?.club.reviewOn === true && isReviewNews(today, reviewOpened);
    const { data } = useTeamQuery('review', { params: { month: latestReviewMonth(today) } }, due);
    return due && data?.themes.length ? data : undefined;
}

/** A review that has shown its themes counts as opened. */
export function useOpenedReview(month: string) {
    const { club } = usePlayer();
    const query = useTeamQuery('review', { params: { month } });
    const shown = Boolean(query.data?.themes.length);

    useEffect(() => {
        if (!shown) return;
        const noting = club.change((known) =>
            month > (known.reviewOpened ?? '') ? { ...known, reviewOpened: month } : known,
        );
        // If this cannot be saved, Home only goes on announcing it.
        void Promise.allSettled([noting]);
    }, [club, shown, month]);
    return query;
}
