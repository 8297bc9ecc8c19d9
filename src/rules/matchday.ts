/** The club's current notes, the next match, and the regions that are recovering set against its kick-off. */
import type { RegionId } from '../../contract/regions';
import type { ClubNote, Match } from '../../contract/team';
import type { Session } from '../models/session';
import type { LocalDate } from '../models/time';
import { dateOf, daysBetween } from '../utils/dates';
import { recoveringUntil } from './muscles';

/** After this, a note to everyone, such as a lighter week, no longer speaks of the next match. */
const NOTE_DAYS = 14;

/** The regions whose 48 hours end at the same instant. */
export interface RecoveringGroup {
    until: number;
    regions: RegionId[];
    /** Unset when there is no match. */
    beforeKickoff?: boolean;
}

/** `days` counts calendar days where the phone is, so 0 is today however many hours remain. */
export type NextMatch = Match & { days: number };

/** Of `notes`, newest first, the latest to everyone and the latest to this player, which stands until staff end it. */
export function currentNotes(notes: readonly ClubNote[], today: LocalDate): ClubNote[] {
    return notes
        .filter((note) => note === notes.find(({ personal }) => personal === note.personal))
        .filter(
            ({ personal, createdAt }) => personal || daysBetween(dateOf(Date.parse(createdAt)), today) <= NOTE_DAYS,
        );
}

export function nextMatch(matches: readonly Match[], now: number): NextMatch | undefined {
    const match = matches.find(({ kickoff }) => Date.parse(kickoff) > now);
    return match && { ...match, days: daysBetween(dateOf(now), dateOf(Date.parse(match.kickoff))) };
}

/** The last to end comes first. */
export function recoveringAgainst(
    match: Match | undefined,
    sessions: readonly Session[],
    now: number,
): RecoveringGroup[] {
    const ends = recoveringUntil(sessions, now);
    return [...new Set(ends.values())]
        .sort((a, b) => b - a)
        .map((until) => ({
            until,
            regions: [...ends.keys()].filter((region) => ends.get(region) === until),
            beforeKickoff: match && until <= Date.parse(match.kickoff),
        }));
}
