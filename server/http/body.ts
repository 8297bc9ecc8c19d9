/** Reads JSON bodies, refusing what no route could store. */
import type { FastifyInstance } from 'fastify';

import { Refusal } from './refusal';

export const BODY_LIMIT_KB = 128;
const DEEPEST = 8;

function checkValue(value: unknown, depth: number): void {
    if (typeof value === 'string') {
        if (value.includes('\0'))
            throw new Refusal('invalid', 'That text holds a NUL character, which cannot be saved');
        if (/\p{Surrogate}/u.test(value))
            throw new Refusal('invalid', 'That text holds half of an emoji or symbol, which cannot be saved');
    } else if (typeof value === 'object' && value !== null) {
        if (depth > DEEPEST) throw new Refusal('invalid', `The request is nested more than ${DEEPEST} levels deep`);
        for (const inner of Object.values(value)) checkValue(inner, depth + 1);
    }
}

export function acceptJson(app: FastifyInstance): void {
    const parse = app.getDefaultJsonParser('error', 'error');
    app.removeAllContentTypeParsers();
    // Many clients send this content type on every call, with or without a body.
    app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
        text === '' ? done(null, undefined) : parse(request, text, done),
    );
    app.addHook('preValidation', (request, _, done) => {
        checkValue(request.body, 1);
        done();
    });
}
