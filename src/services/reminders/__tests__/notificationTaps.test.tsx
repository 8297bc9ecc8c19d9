import { createNotificationsDouble } from '../../../../dev/doubles/notificationsDouble';
import { createNotificationReminders } from '../notificationService';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

async function afterThreeNights() {
    const { library, phone } = createNotificationsDouble('2026-11-10T12:00Z');
    const reminders = createNotificationReminders(library);
    await reminders.schedule('22:30', 'Rest');
    return { phone, reminders, nights: await phone.runUntil('2026-11-13T12:00Z'), listener: jest.fn() };
}

test("reports each night's tap, although they share an id", async () => {
    const { phone, reminders, nights, listener } = await afterThreeNights();
    reminders.onTapped(listener);
    expect(listener).not.toHaveBeenCalled();
    for (const night of nights) await phone.tap(night);
    expect(listener).toHaveBeenCalledTimes(3);
});

test('reports the tap that launched the app, to the first subscription only', async () => {
    const { phone, reminders, nights, listener } = await afterThreeNights();
    await phone.tap(nights[0]);
    reminders.onTapped(listener)();
    reminders.onTapped(listener);
    expect(listener).toHaveBeenCalledTimes(1);
});

test('reports once a launching tap whose event is still on its way', async () => {
    const { phone, reminders, nights, listener } = await afterThreeNights();
    const event = phone.tap(nights[0]);
    reminders.onTapped(listener);
    await event;
    expect(listener).toHaveBeenCalledTimes(1);
});

test('does not replay a tap to a later subscription', async () => {
    const { phone, reminders, nights, listener } = await afterThreeNights();
    const stop = reminders.onTapped(() => {});
    await phone.tap(nights[0]);
    stop();
    reminders.onTapped(listener);
    expect(listener).not.toHaveBeenCalled();
});

test('ignores other notifications, and every tap after unsubscribing', async () => {
    const { phone, reminders, nights, listener } = await afterThreeNights();
    const stop = reminders.onTapped(listener);
    await phone.tap({ ...nights[0], request: { ...nights[0].request, identifier: 'other' } });
    stop();
    await phone.tap(nights[1]);
    expect(listener).not.toHaveBeenCalled();
});
