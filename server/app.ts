/** Builds the API. It keeps no state of its own, so any number of instances can share a database. */
import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { registerAsk } from './ask/routes';
import { registerAuth } from './auth/routes';
import { registerClub } from './club/routes';
import type { Config } from './config';
import { registerConsensus } from './consensus/routes';
import { type Database, openDatabase } from './db/connection';
import { acceptJson, BODY_LIMIT_KB } from './http/body';
import { sendError } from './http/errors';
import { Refusal } from './http/refusal';
import { openRoute } from './http/route';
import { registerReview } from './review/routes';
import { registerBookings } from './team/bookingRoutes';
import { registerMatchday } from './team/matchdayRoutes';
import { registerMessages } from './team/messageRoutes';

declare module 'fastify' {
    interface FastifyInstance {
        db: Database;
    }
}

/** The API serves JSON and no pages, so it needs no more than these. */
const SAFETY_HEADERS = {
    'cache-control': 'no-store',
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
};

/** The database must already be migrated. Closing the app closes its connections. */
export async function buildApp(config: Config): Promise<FastifyInstance> {
    const app = fastify({
        // Requests are logged at a lower level, and would record addresses and URLs.
        logger: { level: 'warn' },
        bodyLimit: BODY_LIMIT_KB * 1024,
        requestTimeout: 30_000,
        trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
        frameworkErrors: sendError,
        // Its own 503 is not in the contract's form, and the pool stays open until the last request ends.
        return503OnClosing: false,
    });
    app.decorate('db', openDatabase(config.databaseUrl));
    app.addHook('onClose', () => app.db.$client.end());

    await app.register(cors, { origin: config.corsOrigins, methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
    let closing = false;
    app.addHook('preClose', async () => {
        closing = true;
    });
    app.addHook('onSend', (_request, reply, _payload, done) => {
        reply.headers(SAFETY_HEADERS);
        // Or the caller's kept-alive connection would hold up the shutdown.
        if (closing) reply.header('Connection', 'close');
        done();
    });
    acceptJson(app);
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(sendError);
    app.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found', 'No such route'), request, reply));

    openRoute(app, 'health', async () => {
        await app.db.$client.query('select 1');
        return { ok: true as const };
    });
    registerAuth(app);
    registerClub(app);
    registerMatchday(app);
    registerBookings(app);
    registerMessages(app);
    registerReview(app);
    registerConsensus(app);
    registerAsk(app, config.ai);

    return app;
}
