/** Registers a handler for a route of the contract, which types and checks its input and its reply. */
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';

import { type Route, type RouteName, type RouteReply, routes } from '../../contract/routes';
import { authenticate, type Player } from '../auth/player';

type Parsed<Name extends RouteName, Part extends string> =
    (typeof routes)[Name] extends Record<Part, infer Schema> ? z.output<Schema> : unknown;

type RouteRequest<Name extends RouteName> = FastifyRequest & {
    [Part in 'params' | 'query' | 'body']: Parsed<Name, Part>;
};

/** A reply that PostgreSQL has already written as JSON. Fastify sends a string as it is. */
export type JsonText = string & z.$brand<'json'>;

type Answer<Name extends RouteName> = RouteReply<Name> | JsonText;

/** A route that anyone may call, or that checks the token by itself. */
export function openRoute<Name extends RouteName>(
    app: FastifyInstance,
    name: Name,
    handler: (request: RouteRequest<Name>, reply: FastifyReply) => Promise<Answer<Name>>,
): void {
    const { method, url, params, query, body, reply: replySchema }: Route = routes[name];
    app.route({
        method,
        url,
        schema: {
            ...(params && { params }),
            ...(query && { querystring: query }),
            ...(body && { body }),
            ...(replySchema && { response: { 200: replySchema } }),
        },
        handler: async (request, reply) => {
            const answer = await handler(request as RouteRequest<Name>, reply);
            if (replySchema) reply.type('application/json; charset=utf-8');
            else (reply as FastifyReply).status(204);
            return replySchema && answer;
        },
    });
}

/** A route for signed-in players. Anyone else gets a 401. */
export function playerRoute<Name extends RouteName>(
    app: FastifyInstance,
    name: Name,
    handler: (request: RouteRequest<Name>, player: Player, reply: FastifyReply) => Promise<Answer<Name>>,
): void {
    openRoute(app, name, async (request, reply) => handler(request, await authenticate(request), reply));
}
