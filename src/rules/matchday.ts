/** The next match, and the regions that are recovering set against its kick-off. */
import type { RegionId } from '../../contract/regions';
import type { Match } from '../../contract/team';
import type { Session } from '../models/session';
import { dateOf, daysBetween } from '../utils/dates';
import { recoveringUntil } from './muscles';

/** The regions whose 48 hours end at the same instant. */
export interface RecoveringGroup {
    until: number;
    regions: RegionId[];
    /** Unset when there is no match. */
    beforeKickoff?: boolean;
}

/** `days` counts calendar days where the phone is, so 0 is today however many hours remain. */
export type NextMatch = Match & { days: number };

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
