/** The reader for this phone's own health store. Each library is inert on the other platform. */
import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking, Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import type { HealthReader } from '../../models/health';
import { createAppleHealthReader } from './appleHealthService';
import { createHealthConnectReader } from './healthConnectService';

export function createPhoneHealthReader(): HealthReader {
    const openUrl = (url: string) => Linking.openURL(url);
    return Platform.OS === 'ios'
        ? createAppleHealthReader(HealthKit, openUrl)
        : createHealthConnectReader(HealthConnect, openUrl, Date.now);
}
