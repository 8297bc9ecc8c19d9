/** The player's club, and what is read from it. */
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ClubLink } from '../../contract/club';
import type { RouteInput } from '../../contract/routes';
import type { Match } from '../../contract/team';
import { ApiError } from '../models/errors';
import { activeLink, sharingOf } from '../rules/membership';
import { usePlayer, useProfile } from './usePlayer';

const NO_MATCHES: Match[] = [];
const TURNED_OFF = new ApiError('feature_off', 'Not turned on by your club');

/** The routes that read from the club, and the club's switch for each. */
const READS = { matches: null, notes: null, slots: 'bookingsOn', messages: 'messagesOn', review: 'reviewOn' } as const;
type Read = keyof typeof READS;

/** Every cached reply is filed under its club, so that it can show under no other. */
export const TEAM_KEY = 'team';
export const teamKey = (clubId: string | undefined, name: Read) => [TEAM_KEY, clubId, name];

/** Many screens use it, so it leaves out what changes with each upload. `heldLink` may be one that is being left. */
export function useClub() {
    const { shareClub } = useProfile().profile;
    return useStore(
        usePlayer().club.membership,
        useShallow(({ value, loaded }) => ({
            loaded,
            link: activeLink(value),
            heldLink: value.link,
            withdrawal: value.withdrawal,
            sharing: sharingOf(value, shareClub),
        })),
    );
}

/** The link as last known, or null. */
export function useClubLink(): ClubLink | null {
    return useClub().link;
}

/** The refusal that a read would meet, which is known offline too. */
export function turnedOff(link: ClubLink | null, name: Read): ApiError | undefined {
    const feature = READS[name];
    return feature && link && !link.club[feature] ? TURNED_OFF : undefined;
}

export function useTeamQuery<Name extends Read>(name: Name, input: RouteInput<Name>, enabled = true) {
    const { api, club } = usePlayer();
    const link = useClubLink();
    const { data, error, refetch } = useQuery({
        queryKey: [...teamKey(link?.club.id, name), input],
        // The server answers for whichever club is linked now, which another phone may have changed.
        queryFn: () => club.confirm(link).then(() => api(name, input)),
        enabled: enabled && link !== null,
    });
    return { data, error: turnedOff(link, name) ?? error, refetch };
}

export function useMatches(): Match[] {
    return useTeamQuery('matches', {}).data ?? NO_MATCHES;
}
