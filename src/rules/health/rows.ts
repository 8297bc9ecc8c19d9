/** Lets a read that changed nothing skip its write, and so its redraw. */

export function withoutBlanks<Row extends object>(row: Row): Row {
    return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== undefined)) as Row;
}

function fingerprint(rows: readonly object[]): string {
    const each = rows.map((row) => JSON.stringify(Object.entries(withoutBlanks(row)).sort()));
    return each.sort().join();
}

/** `next`, or `stored` itself if both hold the same rows in any order. */
export function unlessSame<Row extends object>(stored: Row[], next: Row[]): Row[] {
    return fingerprint(stored) === fingerprint(next) ? stored : next;
}
