/** When a month is over. Pure. */

const EARLIEST_ZONE_MS = 14 * 60 * 60 * 1000;

/** The server knows no player's time zone, so a month (YYYY-MM) is over once it is over anywhere. */
export function hasEnded(month: string, now: Date): boolean {
    return month < new Date(now.getTime() + EARLIEST_ZONE_MS).toISOString().slice(0, 7);
}
