/** How the player's entries become sessions, and which stored sessions count. */
import type { Session, SessionEntry } from '../models/session';
import { dateOf, instantOf, monthOf } from '../utils/dates';

/** Drops deleted imports, and the copy left behind by a move between months that was cut short. */
export function liveSessions(stored: readonly Session[]): Session[] {
    const moves = new Map<string, number>();
    for (const session of stored) {
        if (session.moves) moves.set(session.id, Math.max(session.moves, moves.get(session.id) ?? 0));
    }
    return stored.filter((session) => !session.deleted && session.moves === moves.get(session.id));
}

function endOf({ date }: SessionEntry, now: number): number {
    return date === dateOf(now) ? now : instantOf(date, '18:00').getTime();
}

export function newSession(entry: SessionEntry, id: string, now: number): Session {
    return { ...entry, id, source: 'manual', endedAt: endOf(entry, now) };
}

/** An imported session keeps the store's date, and remembers what the player set so that later reads keep it. */
export function editedSession(session: Session, entry: SessionEntry, now: number): Session {
    if (session.source === 'health') {
        const edited = session.edited || entry.type !== session.type || entry.minutes !== session.minutes;
        return { ...session, ...entry, date: session.date, rpeFrom: 'player', edited: edited || undefined };
    }
    return {
        ...session,
        ...entry,
        endedAt: entry.date === session.date ? session.endedAt : endOf(entry, now),
        moves: monthOf(entry.date) === monthOf(session.date) ? session.moves : (session.moves ?? 0) + 1,
    };
}
