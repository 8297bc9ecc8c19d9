/** Keeps the phone and the club in step, behind every screen. */
import { onlineManager, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startClubSync } from '../stores/club/clubSync';
import { useApp } from './useApp';
import { TEAM_KEY, useClub } from './useClub';
import { usePlayer } from './usePlayer';
import { cacheMessage } from './useThread';

export function useClubSync(): void {
    const player = usePlayer();
    const { clock } = useApp();
    const client = useQueryClient();

    useEffect(() => {
        const sync = startClubSync(player, (clubId, message) => cacheMessage(client, clubId, message));
        // A check that fails leaves the link as it was last known. Whatever waits to be sent has its own retries.
        const catchUp = () => void Promise.allSettled([player.club.check(), sync.send()]);
        catchUp();

        const offOnline = onlineManager.subscribe((online) => online && catchUp());
        const offMidnight = clock.subscribe(({ today }, before) => today !== before.today && catchUp());
        const app = AppState.addEventListener('change', (state) => (state === 'active' ? catchUp() : void sync.send()));
        return () => {
            sync.stop();
            offOnline();
            offMidnight();
            app.remove();
        };
    }, [player, clock, client]);

    const { link, loaded } = useClub();
    const ready = !useIsRestoring() && loaded;
    const clubId = link?.club.id;
    useEffect(() => {
        if (!ready) return;
        client.removeQueries({
            queryKey: [TEAM_KEY],
            predicate: ({ queryKey: [, owner] }) => owner !== undefined && owner !== clubId,
        });
    }, [client, ready, clubId]);
}
