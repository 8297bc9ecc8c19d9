/** Reads again the link and whatever is showing from the club. Tabs stay mounted, so it also runs on focus. */
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { TEAM_KEY } from './useClub';
import { usePlayer } from './usePlayer';

export function useTeamRefresh(): () => Promise<unknown> {
    const { club } = usePlayer();
    const client = useQueryClient();
    const refresh = useCallback(
        () =>
            Promise.allSettled([
                club.check(),
                client.refetchQueries({ queryKey: [TEAM_KEY], type: 'active' }, { cancelRefetch: false }),
            ]),
        [club, client],
    );
    useFocusEffect(useCallback(() => void refresh(), [refresh]));
    return refresh;
}
