/** Whether the phone is online, from NetInfo. */
import NetInfo from '@react-native-community/netinfo';

import { routes } from '../../contract/routes';
import type { ConnectionWatcher } from '../models/api';
import { MINUTE_MS } from '../utils/dates';

export function createConnectionWatcher(apiUrl: string): ConnectionWatcher {
    // Android reports reachability itself. Elsewhere NetInfo probes, by default a Google host every minute.
    NetInfo.configure({
        reachabilityUrl: apiUrl.replace(/\/+$/, '') + routes.health.url,
        reachabilityMethod: routes.health.method,
        // A Wi-Fi portal answers 200 too, so only our server's own reply counts.
        reachabilityTest: async (response) => routes.health.reply.safeParse(await response.json()).success,
        reachabilityLongTimeout: 15 * MINUTE_MS,
        reachabilityShortTimeout: 10_000,
    });

    return (listener) => {
        let reported: boolean | undefined;
        return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
            // Unknown counts as online, so that no call waits for a probe.
            const online = isConnected !== false && isInternetReachable !== false;
            if (online === reported) return;
            reported = online;
            listener(online);
        });
    };
}
