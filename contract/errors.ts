/** Every refusal has this body. `message` is written for the player. */
import * as z from 'zod';

export const ERROR_STATUS = {
    invalid: 400,
    signed_out: 401,
    wrong_credentials: 401,
    feature_off: 403,
    not_found: 404,
    no_club: 404,
    conflict: 409,
    sharing_off: 409,
    ai_not_set_up: 409,
    too_large: 413,
    too_many: 429,
    fault: 500,
    unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
});
