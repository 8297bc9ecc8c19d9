/** expo-notifications on a phone with a clock and a zone. Like Android, it arms one alarm at a time per request. */
import {
    AndroidImportance,
    DEFAULT_ACTION_IDENTIFIER,
    IosAuthorizationStatus,
    type Notification,
    type NotificationChannel,
    type NotificationHandler,
    type NotificationRequestInput,
    type NotificationResponse,
    SchedulableTriggerInputTypes,
} from 'expo-notifications';

import type { NotificationLibrary } from '../../src/services/reminders/notificationService';
import { clockOf, HOUR_MS, MINUTE_MS } from '../../src/utils/dates';
import { type PermissionState, permissionStates } from './notificationPermissions';

function nextFiring({ trigger }: NotificationRequestInput, after: number, timeZone: string): number {
    if (!trigger || !('type' in trigger) || trigger.type !== SchedulableTriggerInputTypes.DAILY) {
        throw new Error('Only a daily trigger follows the wall clock on both platforms.');
    }
    const clock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
    const time = clockOf(trigger.hour * 60 + trigger.minute);
    for (let at = after + MINUTE_MS; at <= after + 48 * HOUR_MS; at += MINUTE_MS) {
        if (clock.format(at) === time) return at;
    }
    return Infinity;
}

function toNotification(
    identifier: string,
    { content, trigger }: NotificationRequestInput,
    date: number,
): Notification {
    const { title = null, subtitle = null, body = null } = content;
    return {
        date,
        request: { identifier, trigger, content: { title, subtitle, body, categoryIdentifier: null, sound: null } },
    };
}

export function createNotificationsDouble(start = '2026-11-10T12:00Z') {
    let now = Date.parse(start);
    let madeUpIds = 0;
    let handler: NotificationHandler | null = null;
    let lastResponse: NotificationResponse | null = null;
    const listeners = new Set<(response: NotificationResponse) => void>();

    const phone = {
        zone: 'Europe/London',
        appOpen: false,
        permission: 'Android, allowed' as PermissionState,
        /** The state that a prompt leads to. */
        answer: 'Android, allowed' as PermissionState,
        channels: new Map<string, Pick<NotificationChannel, 'name' | 'importance'>>(),
        /** What the library lists as scheduled. Only those in `alarms` will fire. */
        listed: new Map<string, NotificationRequestInput>(),
        alarms: new Map<string, number>(),

        /** Moves the clock on, and gives what was shown on the way. */
        async runUntil(instant: string): Promise<Notification[]> {
            now = Date.parse(instant);
            const shown = [];
            for (const [id, request] of phone.listed) {
                let at = phone.alarms.get(id) ?? Infinity;
                for (; at <= now; at = nextFiring(request, at, phone.zone)) {
                    const notification = toNotification(id, request, at);
                    if (!phone.appOpen || (await handler?.handleNotification(notification))?.shouldShowBanner) {
                        shown.push(notification);
                    }
                }
                phone.alarms.set(id, at);
            }
            return shown;
        },

        /** The native side knows of a tap at once; its event reaches JavaScript a moment later. */
        async tap(notification: Notification) {
            const response = { notification, actionIdentifier: DEFAULT_ACTION_IDENTIFIER };
            lastResponse = response;
            await Promise.resolve();
            listeners.forEach((listener) => listener(response));
        },
    };

    const onAndroid = () => !permissionStates[phone.permission].ios;

    const library: NotificationLibrary = {
        AndroidImportance,
        IosAuthorizationStatus,
        SchedulableTriggerInputTypes,
        setNotificationHandler: (next) => void (handler = next),
        getNotificationChannelAsync: async (id) => (phone.channels.get(id) as NotificationChannel | undefined) ?? null,
        async setNotificationChannelAsync(id, channel) {
            // Once a channel exists, its importance is the player's to set.
            if (onAndroid() && !phone.channels.has(id)) phone.channels.set(id, channel);
            return library.getNotificationChannelAsync(id);
        },
        getPermissionsAsync: async () => permissionStates[phone.permission],
        async requestPermissionsAsync() {
            const { granted, canAskAgain } = permissionStates[phone.permission];
            if (!granted && canAskAgain && (!onAndroid() || phone.channels.size > 0)) phone.permission = phone.answer;
            return permissionStates[phone.permission];
        },
        async scheduleNotificationAsync(request) {
            const id = request.identifier ?? `made-up-${++madeUpIds}`;
            phone.alarms.set(id, nextFiring(request, now, phone.zone));
            phone.listed.set(id, request);
            return id;
        },
        async cancelScheduledNotificationAsync(id) {
            phone.listed.delete(id);
            phone.alarms.delete(id);
        },
        addNotificationResponseReceivedListener(listener) {
            listeners.add(listener);
            return { remove: () => void listeners.delete(listener) };
        },
        getLastNotificationResponse: () => lastResponse,
        clearLastNotificationResponse: () => void (lastResponse = null),
    };

    return { library, phone };
}
