/** Thrown to refuse a request. The message is shown to the player. */
import type { ErrorCode } from '../../contract/errors';

export class Refusal extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly retryAfterSeconds?: number,
    ) {
        super(message);
    }
}

export const signedOut = () => new Refusal('signed_out', 'Sign in again');
export const noClub = () => new Refusal('no_club', 'You are not linked to a club');
export const sharingOff = () => new Refusal('sharing_off', 'Turn on sharing with your club first');
