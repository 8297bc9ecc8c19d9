/** How consent and unsent messages are tied to one link with one club. */
import type { ClubLink } from '../../contract/club';
import type { Membership, Sharing, Unsent } from '../models/club';

/** Leaving a club and joining it again makes a new link. */
export function isSameLink(a: Membership['link'], b: Membership['link']): boolean {
    return Boolean(a && b && a.club.id === b.club.id && a.linkedAt === b.linkedAt);
}

/** Takes in what the server says. That can end this phone's consent, but never give it. */
export function withServerLink(known: Membership, link: ClubLink | null): Membership {
    if (!link || !isSameLink(known.link, link)) return { link };
    if (link.sharing)
        return { ...known, link, consent: link.sharingSince === known.link?.sharingSince ? known.consent : undefined };
    return { ...known, link, consent: undefined, withdrawal: known.withdrawal === 'link' ? 'link' : undefined };
}

export function activeLink({ link, withdrawal }: Membership): ClubLink | null {
    return link && withdrawal !== 'link' ? link : null;
}

export function sharingOf({ link, consent, withdrawal }: Membership, shareClub: boolean): Sharing {
    if (!link?.sharing) return 'off';
    if (withdrawal) return 'stopping';
    return consent && shareClub ? 'on' : 'elsewhere';
}

/** The unsent messages that were written to this club. */
export function unsentTo(link: ClubLink, messages: readonly Unsent[]): Unsent[] {
    return messages
        .filter(({ clubId }) => clubId === link.club.id)
        .map((message) =>
            message.linkedAt === link.linkedAt ? message : { ...message, refusal: 'You left the club before it went' },
        );
}
