/** Small pieces of English. */

export function capitalise(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "a", "a and b", "a, b and c". */
export function listOf(items: readonly string[]): string {
    return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function countOf(count: number, noun: string): string {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function signed(points: number): string {
    return points > 0 ? `+${points}` : String(points).replace('-', '−');
}

/** "7 h 40", "8 h" or "45 min", kept on one line. */
export function durationOf(minutes: number): string {
    const hours = Math.floor(Math.round(minutes) / 60);
    const rest = Math.round(minutes) % 60;
    const parts = hours === 0 ? [rest, 'min'] : [hours, 'h', ...(rest ? [String(rest).padStart(2, '0')] : [])];
    return parts.join('\u00a0');
}
