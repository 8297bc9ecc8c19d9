/** Booking and cancelling a slot. */
import { useQueryClient } from '@tanstack/react-query';

import type { ClubLink } from '../../contract/club';
import type { Slot } from '../../contract/team';
import { useAction } from './useAction';
import { teamKey } from './useClub';
import { usePlayer } from './usePlayer';
import { useToast } from './useToast';

/** Books the slot, or cancels it if it is the player's. */
export function useSlotChange(link: ClubLink, { id, mine }: Slot) {
    const { api, club } = usePlayer();
    const client = useQueryClient();
    const toast = useToast();
    const queryKey = teamKey(link.club.id, 'slots');

    return useAction(async () => {
        try {
            if (mine) await api('cancelSlot', { params: { id } });
            else await club.whileSharing(link, () => api('bookSlot', { params: { id } }));
            client.setQueriesData<Slot[]>({ queryKey }, (slots) =>
                slots?.map((slot) => (slot.id === id ? { ...slot, mine: !mine } : slot)),
            );
            toast({ text: mine ? 'Booking cancelled' : 'Slot booked' });
        } finally {
            // After a lost race or a lost reply, only the server knows how the slots stand.
            void client.invalidateQueries({ queryKey });
        }
    });
}
