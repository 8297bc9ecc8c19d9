/** Reads database errors without repeating the SQL and parameters that Drizzle puts in them. */
import { DrizzleQueryError } from 'drizzle-orm';

/** SQLSTATEs for a lost link, a read-only standby, a refused login, a deadlock, no resources and a shutdown. */
const PASSING_STATE = /^(08|25006|25P03|28|3D|40|53|55|57|58)/;
const SOCKET_CODE = /^E(?!RR_)[A-Z_]+$/;
/** node-postgres gives these no code. */
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

function rootOf(error: unknown): Error & { code?: string } {
    const root = error instanceof DrizzleQueryError ? error.cause : error;
    return Object(root) as Error;
}

export function isOutage(error: unknown): boolean {
    const { code = '', message } = rootOf(error);
    return PASSING_STATE.test(code) || SOCKET_CODE.test(code) || LOST_CONNECTION.test(message);
}

/** One line for an operator's terminal. */
export function describeFault(error: unknown): string {
    const { message, code } = rootOf(error);
    return message || String(code);
}

/** For the log. The message is left out, because it can quote what a player sent. */
export function traceOf(error: unknown) {
    const { name, code, message = '', stack = '' } = rootOf(error);
    return { name, code, frames: stack.split('\n').slice(message.split('\n').length) };
}
