import { Linking } from 'react-native';

import { createNotificationsDouble } from '../../../../dev/doubles/notificationsDouble';
import { createNotificationReminders } from '../notificationService';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

function setUp(state) {
    const { library, phone } = createNotificationsDouble();
    return { library, phone: Object.assign(phone, state), reminders: createNotificationReminders(library) };
}

test.each([
    ['iOS, not asked', 'undecided'],
    ['iOS, allowed', 'granted'],
    ['iOS, provisional', 'granted'],
    ['iOS, refused', 'refused'],
    ['Android, not asked', 'undecided'],
    ['Android, allowed', 'granted'],
    ['Android, refused once', 'undecided'],
    ['Android, refused for good', 'refused'],
    ['Android, allowed but switched off', 'refused'],
])('reads "%s" as %s without prompting', async (permission, expected) => {
    const { library, reminders } = setUp({ permission });
    const prompt = jest.spyOn(library, 'requestPermissionsAsync');
    expect(await reminders.permission()).toBe(expected);
    expect(prompt).not.toHaveBeenCalled();
});

test.each([
    ['iOS, not asked', 'iOS, allowed', 'granted'],
    ['iOS, not asked', 'iOS, refused', 'refused'],
    ['iOS, refused', 'iOS, allowed', 'refused'],
    ['Android, not asked', 'Android, allowed', 'granted'],
    ['Android, not asked', 'Android, refused once', 'refused'],
    ['Android, refused once', 'Android, allowed', 'granted'],
    ['Android, refused for good', 'Android, allowed', 'refused'],
])('asking from "%s", where a prompt would give "%s", is %s', async (permission, answer, expected) => {
    expect(await setUp({ permission, answer }).reminders.requestPermission()).toBe(expected);
});

test('a blocked channel is a refusal, whatever is asked or scheduled afterwards', async () => {
    const { library, phone, reminders } = setUp({ permission: 'Android, allowed' });
    const { trigger } = phone.listed.get(await reminders.schedule('22:30', 'Rest'));
    phone.channels.get(trigger.channelId).importance = library.AndroidImportance.NONE;
    await reminders.schedule('22:30', 'Rest');
    expect(await reminders.permission()).toBe('refused');
    expect(await reminders.requestPermission()).toBe('refused');
});

test('opens the system settings', async () => {
    await setUp({}).reminders.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
