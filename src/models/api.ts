/** The app's own interface to its server. Every failure is an ApiError. */
import type { RouteInput, RouteName, RouteReply } from '../../contract/routes';

export type ApiClient = <Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    token?: string,
) => Promise<RouteReply<Name>>;

/** Calls made as the signed-in player. */
export type PlayerApi = <Name extends RouteName>(name: Name, input: RouteInput<Name>) => Promise<RouteReply<Name>>;

/** Reports each change of connection until the returned function is called. */
export type ConnectionWatcher = (listener: (online: boolean) => void) => () => void;
