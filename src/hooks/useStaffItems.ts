/** Today's staff items, and the spots that Medical is watching. */
import { useMemo } from 'react';

import { watchedSpots } from '../rules/episodes';
import { type StaffItem, staffItemsOf } from '../rules/staffItems';
import { STAFF_DONE } from '../services/storage/formats';
import { useToday } from './useClock';
import { useBody, useStored } from './usePlayer';
import { useAssessment } from './useReadiness';

/** More than one day can hold, so that a flight west does not reopen anything. */
const DONE_IDS_KEPT = 100;

export function useWatchedSpots() {
    const body = useBody();
    const today = useToday();
    return useMemo(() => watchedSpots(body, today), [body, today]);
}

export function useStaffItems() {
    const assessment = useAssessment();
    const spots = useWatchedSpots();
    const { value: doneIds, update } = useStored(STAFF_DONE);
    const items = useMemo(() => staffItemsOf(assessment, spots, doneIds), [assessment, spots, doneIds]);

    return {
        items,
        covered: items.every(({ done }) => done),
        setDone: ({ id }: StaffItem, done: boolean) =>
            update((ids) => [...ids.filter((other) => other !== id), ...(done ? [id] : [])].slice(-DONE_IDS_KEPT)),
    };
}
