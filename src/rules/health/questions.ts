/** What Home asks the player about imported workouts. Both take the sessions that count, with none deleted. */
import type { Session } from '../../models/session';
import type { LocalDate } from '../../models/time';
import { shiftDate } from '../../utils/dates';

/** A session counted twice skews the load ratio for this long. */
const LOOK_ALIKE_DAYS = 28;

/** Later than this, a player's memory of the effort is little better than the estimate. */
const RATING_DAYS = 7;

function likeness(imported: Session, manual: Session): number {
    const lengths = Math.min(imported.minutes, manual.minutes) / Math.max(imported.minutes, manual.minutes);
    const types = [imported.type, manual.type];
    if (imported.type === manual.type || types.includes('other')) return lengths >= 0.4 ? 1 + lengths : 0;
    // Watches often file a match as a run, so a very close length is enough. Walks are recorded all day long.
    return lengths >= 0.85 && !types.includes('walking') ? lengths : 0;
}

/** The latest imported workout that may be one the player also added by hand that day. */
export function findLookAlike(sessions: readonly Session[], today: LocalDate) {
    const since = shiftDate(today, -LOOK_ALIKE_DAYS);
    const recent = sessions.filter((session) => session.date >= since);
    const manuals = recent.filter((session) => session.source === 'manual');
    return recent
        .filter((session) => session.source === 'health' && !session.separate)
        .flatMap((imported) =>
            manuals.filter(({ date }) => date === imported.date).map((manual) => ({ imported, manual })),
        )
        .filter(({ imported, manual }) => likeness(imported, manual) > 0)
        .sort(
            (a, b) =>
                b.imported.endedAt - a.imported.endedAt ||
                likeness(b.imported, b.manual) - likeness(a.imported, a.manual),
        )[0];
}

/** The latest imported workout, if its effort is still an estimate. Answering never brings up an older one. */
export function findUnrated(sessions: readonly Session[], today: LocalDate): Session | undefined {
    const since = shiftDate(today, -RATING_DAYS);
    const [latest] = sessions
        .filter((session) => session.source === 'health' && session.date > since)
        // A stroll must not hide the match before it.
        .sort((a, b) => Number(a.type === 'walking') - Number(b.type === 'walking') || b.endedAt - a.endedAt);
    return latest?.rpeFrom === 'estimate' ? latest : undefined;
}
