/** Turns whatever went wrong into the contract's error body. */
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUS } from '../../contract/errors';
import { isOutage, traceOf } from '../db/faults';
import { BODY_LIMIT_KB } from './body';
import { Refusal } from './refusal';

/** The contract's own messages name their field. Zod's do not. */
const ZOD_WORDING = /^(Invalid|Too (big|small)|Unrecognized)/;
const LONGEST_MESSAGE = 300;

function toRefusal(error: FastifyError | Refusal): Refusal {
    if (error instanceof Refusal) return error;
    if (error.validation?.[0]) {
        const { instancePath, message = 'Invalid input' } = error.validation[0];
        const field = instancePath.slice(1) || error.validationContext;
        return new Refusal('invalid', ZOD_WORDING.test(message) ? `${field}: ${message}` : message);
    }
    if (error.statusCode === 413) return new Refusal('too_large', `The request is over ${BODY_LIMIT_KB} KB`);
    if (error.statusCode === 415) return new Refusal('invalid', 'Send the body as application/json');
    if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', error.message);
    if (isOutage(error)) return new Refusal('unavailable', 'The server is unavailable. Try again soon.');
    return new Refusal('fault', 'Something went wrong on the server. Try again.');
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
    const { code, message, retryAfterSeconds } = toRefusal(error);
    const status = ERROR_STATUS[code];
    if (status >= 500) {
        request.log.error({ method: request.method, route: request.routeOptions.url, fault: traceOf(error) }, code);
    }
    if (retryAfterSeconds) reply.header('Retry-After', retryAfterSeconds);
    reply.status(status).send({ code, message: message.slice(0, LONGEST_MESSAGE) });
}
