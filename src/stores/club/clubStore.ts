/** The link to a club and the consent to share with it. All that goes to the club passes through `whileSharing`. */
import { Mutex } from 'async-mutex';

import type { ClubLink } from '../../../contract/club';
import type { PlayerApi } from '../../models/api';
import type { Membership, Withdrawal } from '../../models/club';
import { ApiError, errorCode } from '../../models/errors';
import { isSameLink, sharingOf, withServerLink } from '../../rules/membership';
import { MEMBERSHIP } from '../../services/storage/formats';
import { dateOf } from '../../utils/dates';
import type { Journal } from '../journalStore';

export type ClubStore = ReturnType<typeof createClubStore>;

const linkChanged = () => new ApiError('no_club', 'You are no longer linked to that club.');

export function createClubStore(api: PlayerApi, { shelf, profile }: Journal) {
    const membership = shelf.open(MEMBERSHIP);
    const known = () => membership.getState().value;
    // Calls take turns, so that an older reply never replaces a newer one and nothing lands after a withdrawal.
    const turns = new Mutex();
    let checking: Promise<void> | undefined;

    const setSwitch = (shareClub: boolean) =>
        profile.getState().update((saved) => (saved.shareClub === shareClub ? saved : { ...saved, shareClub }));

    async function change(next: (known: Membership) => Membership): Promise<void> {
        await membership.getState().update((before) => {
            const after = next(before);
            return JSON.stringify(after) === JSON.stringify(before) ? before : after;
        });
        if (!known().consent && profile.getState().value.shareClub) await setSwitch(false);
    }
    const hear = (link: ClubLink | null) => change((before) => withServerLink(before, link));
    const stopSharing = () => api('setSharing', { body: { sharing: false } });

    // The server is asked first, so that a withdrawal cannot hit a club that was linked since, on another phone.
    async function catchUp(): Promise<void> {
        await hear((await api('club', {})).link);
        if (known().withdrawal === 'sharing') await hear(await stopSharing());
        if (known().withdrawal === 'link') await api('leaveClub', {}).then(() => hear(null));
    }

    /** Learns what the server holds, and hands it any withdrawal. Callers at the same time share one call. */
    function check(): Promise<void> {
        checking ??= turns.runExclusive(catchUp).finally(() => (checking = undefined));
        return checking;
    }

    /** Rejects unless `link` is still the player's. */
    async function confirm(link: ClubLink | null): Promise<void> {
        await check();
        if (!isSameLink(known().link, link)) throw linkChanged();
    }

    /** The link, while this phone may send to it. */
    function sharedLink(): ClubLink | undefined {
        const on = sharingOf(known(), profile.getState().value.shareClub) === 'on';
        return (on && known().link) || undefined;
    }

    /** Takes effect on the phone at once, offline too. The next `check` tells the server. */
    function withdraw(withdrawal: Withdrawal): Promise<void> {
        return change((before) =>
            before.withdrawal === 'link' ? before : { ...before, consent: undefined, withdrawal },
        );
    }

    return {
        membership,
        change,
        check,
        confirm,
        sharedLink,
        withdraw,

        async link(code: string): Promise<ClubLink> {
            await check();
            return turns.runExclusive(async () => {
                const link = await api('linkClub', { body: { code } });
                await hear(link);
                return link;
            });
        },

        /** `named` is the link whose club the player was shown. */
        async share(named: ClubLink, playerName: string): Promise<void> {
            await confirm(named);
            await turns.runExclusive(async () => {
                // Stored ahead, so that a lost reply cannot leave the server sharing behind a switch that shows off.
                const wasOff = !known().link?.sharing;
                if (wasOff) await withdraw('sharing');
                const link = await api('setSharing', { body: { sharing: true, playerName } });
                if (!isSameLink(link, named)) {
                    await change(() => ({ link, withdrawal: 'sharing' }));
                    throw linkChanged();
                }
                const today = dateOf(Date.now());
                const consent = { since: today, dueFrom: today, sent: [] };
                await change(({ withdrawal, ...rest }) => {
                    const takenBack = wasOff ? withdrawal === 'link' : withdrawal !== undefined;
                    return takenBack ? { ...rest, link, withdrawal } : { ...rest, link, consent };
                });
                await setSwitch(known().consent !== undefined);
            });
        },

        /** Runs `send` only if the server still has this link, and the player is sharing with it from this phone. */
        async whileSharing<Reply>(link: ClubLink, send: () => Promise<Reply>): Promise<Reply> {
            await confirm(link);
            return turns.runExclusive(async () => {
                if (!isSameLink(sharedLink(), link))
                    throw new ApiError('sharing_off', 'Turn on sharing with your club first.');
                try {
                    return await send();
                } catch (error) {
                    if (errorCode(error) === 'sharing_off' || errorCode(error) === 'no_club') await catchUp();
                    throw error;
                }
            });
        },
    };
}
