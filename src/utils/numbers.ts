/** Small statistics. */

export function sum(values: readonly number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

export function median(values: readonly number[]): number | undefined {
    const sorted = [...values].sort((a, b) => a - b);
    const low = sorted[Math.floor((sorted.length - 1) / 2)];
    const high = sorted[Math.floor(sorted.length / 2)];
    return low === undefined || high === undefined ? undefined : (low + high) / 2;
}

export function clamp(value: number, least: number, most: number): number {
    return Math.min(most, Math.max(least, value));
}

/** Rounds halves away from zero, so that equal rises and falls earn equal points. Never gives −0. */
export function roundHalfAway(value: number): number {
    // The nudge keeps a true half, such as 2.5 computed as 2.4999999999999996, on the right side.
    return Math.sign(value) * Math.round(Math.abs(value) + 1e-9) || 0;
}
