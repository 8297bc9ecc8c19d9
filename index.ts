/** The phone's entry point: builds the real device services and hands them to App. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent, reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import App from './App';
import type { Services } from './src/models/services';
import { createHttpClient } from './src/services/api/httpService';
import { createConnectionWatcher } from './src/services/connectionService';
import { createPhoneHealthReader } from './src/services/health/phoneHealthService';
import { createNotificationReminders } from './src/services/reminders/notificationService';
import { createSecureTokenStore } from './src/services/tokenService';
import { restartAfterTravel } from './src/services/travelService';

// The app config refuses to load without it, so no bundle lacks it.
const apiUrl = process.env.EXPO_PUBLIC_API_URL!;

const services: Services = {
    api: createHttpClient(apiUrl),
    health: createPhoneHealthReader(),
    reminders: createNotificationReminders(Notifications),
    storage: AsyncStorage,
    tokens: createSecureTokenStore(SecureStore),
    watchConnection: createConnectionWatcher(apiUrl),
};

restartAfterTravel(() => getCalendars()[0].timeZone, reloadAppAsync);
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
