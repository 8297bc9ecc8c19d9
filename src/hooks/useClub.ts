/** The player's club, and what is read from it. */
import { useQuery } from '@tanstack/react-query';

import type { ClubLink } from '../../contract/club';
import type { Match } from '../../contract/team';
import { usePlayer } from './usePlayer';
import { useServerQuery } from './useServerQuery';

const NO_MATCHES: Match[] = [];

/** The link as last known, or null. */
export function useClubLink(): ClubLink | null {
    return useServerQuery('club', {}).data?.link ?? null;
}

export function useMatches(): Match[] {
    const { api } = usePlayer();
    const clubId = useClubLink()?.club.id;
    const { data } = useQuery({
        queryKey: ['team', clubId, 'matches'],
        queryFn: () => api('matches', {}),
        enabled: clubId !== undefined,
    });
    return data ?? NO_MATCHES;
}
