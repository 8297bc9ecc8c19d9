/** The preview's entry point: hands App the real server and storage, and stand-ins for what a browser lacks. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import type { Services } from '../src/models/services';
import { createHttpClient } from '../src/services/api/httpService';
import { createConnectionWatcher } from '../src/services/connectionService';
import { withPersonas } from './personas';
import PhoneFrame from './PhoneFrame';
import { fixedSamples } from './standIns/fixedDays';
import { createHealthStandIn, type HealthScene } from './standIns/healthStandIn';
import { createReminderStandIn } from './standIns/reminderStandIn';
import { createTokenStandIn } from './standIns/tokenStandIn';

/** What a journey sets before the page loads, and what it can call afterwards. */
const page = globalThis as { previewApiUrl?: string; tapReminder?(): void };

const apiUrl = page.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';

/** A journey can put a scene of its own under `preview/health`. */
async function healthScene(): Promise<HealthScene> {
    const scene = await AsyncStorage.getItem('preview/health');
    return scene ? JSON.parse(scene) : fixedSamples(Date.now());
}

const reminders = createReminderStandIn(AsyncStorage);
page.tapReminder = reminders.tap;

const services: Services = withPersonas({
    api: createHttpClient(apiUrl),
    health: createHealthStandIn(healthScene),
    reminders,
    storage: AsyncStorage,
    tokens: createTokenStandIn(AsyncStorage),
    watchConnection: createConnectionWatcher(apiUrl),
});

// A phone does this by default. Without it, a browser lays out every tab under the one that is showing.
enableScreens();
registerRootComponent(() => createElement(PhoneFrame, { services }));
