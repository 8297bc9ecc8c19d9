/** Brings the app's clock into a new time zone. Hermes keeps the zone that it started in, and React Native never resets it. */
import { AppState } from 'react-native';

import { phoneOffset } from '../rules/health/samples';
import { offsetInZone } from '../utils/timeZones';

export function restartAfterTravel(systemZone: () => string | null, restart: () => Promise<void>): void {
    const startedIn = systemZone();
    AppState.addEventListener('change', (state) => {
        const zone = systemZone();
        if (state !== 'active' || !zone || zone === startedIn) return;
        // A border with the same time on both sides is no reason to close an open form.
        const now = Date.now();
        if (offsetInZone(zone, now) !== phoneOffset(now)) void restart();
    });
}
