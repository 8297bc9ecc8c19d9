/** What happens by itself after launch, on each return to the foreground and at each new day. */
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { archiveOldMarks } from '../stores/markActions';
import { storeScores } from '../stores/scoreActions';
import { useToday, useWakings } from './useClock';
import { usePlayer } from './usePlayer';

export function useHousekeeping(): void {
    const { journal, health, reminder } = usePlayer();
    const today = useToday();
    const wakings = useWakings();

    useEffect(() => {
        // Both only refile what is already saved, so a failure loses nothing and the next run makes it good.
        const file = () => Promise.allSettled([storeScores(journal, today), archiveOldMarks(journal, today)]);

        async function catchUp() {
            await Promise.all([journal.shelf.retry(), journal.loadFor(today)]);
            await Promise.all([reminder.getState().arm(), health.getState().refresh()]);
            await file();
        }
        void catchUp();

        const leaving = AppState.addEventListener('change', (state) => state !== 'active' && void file());
        return () => leaving.remove();
    }, [journal, health, reminder, today, wakings]);
}
