/** The API over HTTP. Replies are checked against the contract. */
import { create, isAxiosError } from 'axios';

import { errorSchema } from '../../../contract/errors';
import { type Route, type RouteReply, routes } from '../../../contract/routes';
import type { ApiClient } from '../../models/api';
import { ApiError, offlineError } from '../../models/errors';

const TIMEOUT_MS = 10_000;

interface Input {
    params?: Record<string, string>;
    query?: unknown;
    body?: unknown;
}

/** Only our server's own refusals count. A 401 from a Wi-Fi portal, say, must not sign anyone out. */
function toApiError(error: unknown): ApiError {
    const refusal = errorSchema.safeParse(isAxiosError(error) ? error.response?.data : undefined).data;
    if (!refusal || refusal.code === 'unavailable') return offlineError();
    return new ApiError(refusal.code, refusal.message);
}

export function createHttpClient(baseURL: string): ApiClient {
    const http = create({ baseURL, timeout: TIMEOUT_MS });

    return async (name, input, token) => {
        const route: Route = routes[name];
        const { params = {}, query, body } = input as Input;
        try {
            const { data, status } = await http.request({
                method: route.method,
                url: route.url.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key] ?? '')),
                params: query,
                data: body,
                headers: {
                    Authorization: token ? `Bearer ${token}` : false,
                    'Content-Type': body === undefined ? false : 'application/json',
                },
            });
            // A portal answers anything with a 200, which must not pass for a deletion or an upload.
            if (!route.reply && status !== 204) throw offlineError();
            return route.reply?.parse(data) as RouteReply<typeof name>;
        } catch (error) {
            throw toApiError(error);
        }
    };
}
