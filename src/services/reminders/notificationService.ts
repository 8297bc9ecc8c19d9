/** The nightly reminder, as one repeating local notification. */
import type * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { type ReminderPermission, type ReminderService, WIND_DOWN_ID } from '../../models/reminder';
import { clockTime } from '../../models/time';
import { minutesOf } from '../../utils/dates';

export type NotificationLibrary = Pick<
    typeof Notifications,
    | 'AndroidImportance'
    | 'IosAuthorizationStatus'
    | 'SchedulableTriggerInputTypes'
    | 'addNotificationResponseReceivedListener'
    | 'cancelScheduledNotificationAsync'
    | 'clearLastNotificationResponse'
    | 'getLastNotificationResponse'
    | 'getNotificationChannelAsync'
    | 'getPermissionsAsync'
    | 'requestPermissionsAsync'
    | 'scheduleNotificationAsync'
    | 'setNotificationChannelAsync'
    | 'setNotificationHandler'
>;

const CHANNEL_ID = 'wind-down';

export function createNotificationReminders(library: NotificationLibrary): ReminderService {
    // Without a handler, a reminder that falls while the app is open is dropped.
    library.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    const createChannel = () =>
        library.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Wind-down reminder',
            importance: library.AndroidImportance.HIGH,
            showBadge: false,
        });

    async function toPermission(answer: Notifications.NotificationPermissionsStatus): Promise<ReminderPermission> {
        // On Android `granted` can stay true with notifications switched off, and asking again changes nothing.
        const shows = answer.status === 'granted' || answer.ios?.status === library.IosAuthorizationStatus.PROVISIONAL;
        if (!shows) return answer.canAskAgain && !answer.granted ? 'undecided' : 'refused';
        // Android lets the player block one channel while the app as a whole stays allowed.
        const channel = await library.getNotificationChannelAsync(CHANNEL_ID);
        return channel?.importance === library.AndroidImportance.NONE ? 'refused' : 'granted';
    }

    return {
        async schedule(time, text) {
            // The library's own check lets NaN through.
            const minutes = minutesOf(clockTime.parse(time));
            await createChannel();
            return library.scheduleNotificationAsync({
                identifier: WIND_DOWN_ID,
                content: { title: 'Time to wind down', body: text, sound: true },
                trigger: {
                    type: library.SchedulableTriggerInputTypes.DAILY,
                    hour: Math.floor(minutes / 60),
                    minute: minutes % 60,
                    channelId: CHANNEL_ID,
                },
            });
        },
        cancel: (id) => library.cancelScheduledNotificationAsync(id),
        permission: async () => toPermission(await library.getPermissionsAsync()),
        async requestPermission() {
            // Android 13 shows no prompt until a channel exists.
            await createChannel();
            const answer = await library.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
            // Android would ask once more after a first no, but it is still a no.
            return (await toPermission(answer)) === 'granted' ? 'granted' : 'refused';
        },
        openSettings: () => Linking.openSettings(),
        onTapped(listener) {
            let delivered: number | undefined;
            function deliver(response: Notifications.NotificationResponse | null) {
                if (response?.notification.request.identifier !== WIND_DOWN_ID) return;
                // The launching tap can arrive both ways. Every night has the same id, so the date tells taps apart.
                if (response.notification.date === delivered) return;
                delivered = response.notification.date;
                library.clearLastNotificationResponse();
                listener();
            }
            const subscription = library.addNotificationResponseReceivedListener(deliver);
            deliver(library.getLastNotificationResponse());
            return () => subscription.remove();
        },
    };
}
