/** The whole API as one table. A route without `reply` answers 204. */
import * as z from 'zod';

import { askRoutes } from './ask';
import { authRoutes } from './auth';
import { clubRoutes } from './club';
import { consensusRoutes } from './consensus';
import { teamRoutes } from './team';

export interface Route {
    method: 'GET' | 'POST' | 'PUT' | 'DELETE';
    url: string;
    params?: z.ZodType;
    query?: z.ZodType;
    body?: z.ZodType;
    reply?: z.ZodType;
}

export const routes = {
    health: { method: 'GET', url: '/health', reply: z.object({ ok: z.literal(true) }) },
    ...authRoutes,
    ...clubRoutes,
    ...teamRoutes,
    ...consensusRoutes,
    ...askRoutes,
} as const satisfies Record<string, Route>;

type Routes = typeof routes;
export type RouteName = keyof Routes;

export type RouteInput<Name extends RouteName> = {
    [Part in keyof Routes[Name] & ('params' | 'query' | 'body')]: z.input<Routes[Name][Part]>;
};

export type RouteReply<Name extends RouteName> = Routes[Name] extends { reply: infer Reply } ? z.output<Reply> : void;
