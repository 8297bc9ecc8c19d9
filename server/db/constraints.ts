/** Columns and checks that tables share. They make a mistaken staff row fail at once. */
import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, check, timestamp, uuid } from 'drizzle-orm/pg-core';

export const randomId = () => uuid().primaryKey().defaultRandom();
export const instant = () => timestamp({ withTimezone: true });

// Staff see only a check's name when it fails, so each name states its rule.
const rule = (name: string, holds: SQL) => check(name, holds.inlineParams());

export function readable(name: string, column: AnyPgColumn, most: number) {
    return rule(`${name}_needs_1_to_${most}_characters`, sql`is_readable(${column}, ${most})`);
}

export function between(name: string, column: AnyPgColumn, least: number, most: number) {
    return rule(`${name}_must_be_${least}_to_${most}`, sql`${column} between ${least} and ${most}`);
}

export function oneOf(name: string, column: AnyPgColumn, values: readonly string[]) {
    return rule(`${name}_must_be_${values.join('_or_')}`, sql`${column} in ${values}`);
}

export function thisCentury(name: string, column: AnyPgColumn) {
    return rule(`${name}_must_be_in_2000_to_2099`, sql`${column} >= '2000-01-01Z' and ${column} < '2100-01-01Z'`);
}
