/** Failures that the screen can explain. */
import type { ErrorCode } from '../../contract/errors';

/** An error whose message is written for the player. */
export class PlayerError extends Error {}

/** A refusal from the server, or `offline` when no usable answer came. */
export class ApiError extends PlayerError {
    readonly code: ErrorCode | 'offline';

    constructor(code: ErrorCode | 'offline', message: string) {
        super(message);
        this.code = code;
    }
}

export function offlineError(): ApiError {
    return new ApiError('offline', 'Offline. Check your connection and try again.');
}

export function errorCode(error: unknown): ApiError['code'] | undefined {
    return error instanceof ApiError ? error.code : undefined;
}

export function errorText(error: unknown): string {
    return error instanceof PlayerError ? error.message : 'Something went wrong. Try again.';
}
