import { createNotificationsDouble } from '../../../../dev/doubles/notificationsDouble';
import { createNotificationReminders } from '../notificationService';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

function setUp(start?) {
    const { library, phone } = createNotificationsDouble(start);
    const firedUntil = async (end) =>
        (await phone.runUntil(end)).map(({ date }) => new Date(date).toISOString().replace(':00.000', ''));
    return { library, phone, firedUntil, reminders: createNotificationReminders(library) };
}

test('shows the text every night while the app stays closed', async () => {
    const { phone, reminders } = setUp('2026-11-10T12:00Z');
    await reminders.schedule('22:30', 'Screens off.');
    const shown = await phone.runUntil('2026-11-24T12:00Z');
    expect(shown.map(({ request }) => request.content.body)).toEqual(Array(14).fill('Screens off.'));
});

test.each([
    ['00:00', '2026-11-11T00:00Z'],
    ['01:30', '2026-11-11T01:30Z'],
    ['23:59', '2026-11-10T23:59Z'],
])('fires at %s', async (time, expected) => {
    const { firedUntil, reminders } = setUp('2026-11-10T12:00Z');
    await reminders.schedule(time, 'Rest');
    expect(await firedUntil('2026-11-11T12:00Z')).toEqual([expected]);
});

test('keeps one reminder, the latest, through quick edits and relaunches', async () => {
    const { library, phone, firedUntil, reminders } = setUp('2026-11-10T12:00Z');
    await createNotificationReminders(library).schedule('21:00', 'Rest');
    await Promise.all(['22:30', '22:30', '22:15'].map((time) => reminders.schedule(time, 'Rest')));
    expect([...phone.listed.keys()]).toEqual(['wind-down']);
    expect(await firedUntil('2026-11-11T12:00Z')).toEqual(['2026-11-10T22:15Z']);
});

test.each([
    ['back', 'Europe/London', ['2026-10-24T21:30Z', '2026-10-25T22:30Z']],
    ['forward', 'Europe/London', ['2027-03-27T22:30Z', '2027-03-28T21:30Z']],
    ['forward by half an hour', 'Australia/Lord_Howe', ['2026-10-03T12:00Z', '2026-10-04T11:30Z']],
])('stays at 22:30 when the clocks go %s', async (_, zone, nights) => {
    const { phone, firedUntil, reminders } = setUp(`${nights[0].slice(0, 10)}T06:00Z`);
    phone.zone = zone;
    await reminders.schedule('22:30', 'Rest');
    expect(await firedUntil(nights[1])).toEqual(nights);
});

test.each([
    ['America/New_York', '2026-11-11T03:30Z'],
    ['Asia/Kathmandu', '2026-11-11T16:45Z'],
])('moves to local time when the same time is set again in %s', async (zone, expected) => {
    const { phone, firedUntil, reminders } = setUp('2026-11-10T06:00Z');
    await reminders.schedule('22:30', 'Rest');
    await phone.runUntil('2026-11-10T18:00Z');
    phone.zone = zone;
    await reminders.schedule('22:30', 'Rest');
    expect(await firedUntil('2026-11-11T18:00Z')).toEqual([expected]);
});

test('arms again a reminder that is still listed but has lost its alarm', async () => {
    const { phone, firedUntil, reminders } = setUp('2026-11-10T12:00Z');
    await reminders.schedule('22:30', 'Rest');
    phone.alarms.clear();
    expect(await firedUntil('2026-11-11T12:00Z')).toEqual([]);
    await reminders.schedule('22:30', 'Rest');
    expect(await firedUntil('2026-11-12T12:00Z')).toEqual(['2026-11-11T22:30Z']);
});

test('needs only notification permission, and names no time that an inexact alarm could miss', async () => {
    const { phone, reminders } = setUp();
    const { content, trigger } = phone.listed.get(await reminders.schedule('22:30', 'Rest'));
    expect(await reminders.permission()).toBe('granted');
    expect(trigger).toEqual({ type: 'daily', hour: 22, minute: 30, channelId: [...phone.channels.keys()][0] });
    expect(content.title).not.toMatch(/\d/);
});

test('shows while the app is open', async () => {
    const { phone, firedUntil, reminders } = setUp('2026-11-10T12:00Z');
    phone.appOpen = true;
    await reminders.schedule('22:30', 'Rest');
    expect(await firedUntil('2026-11-10T23:00Z')).toEqual(['2026-11-10T22:30Z']);
});

test('stops once cancelled', async () => {
    const { firedUntil, reminders } = setUp('2026-11-10T12:00Z');
    await reminders.cancel(await reminders.schedule('22:30', 'Rest'));
    expect(await firedUntil('2026-11-13T12:00Z')).toEqual([]);
});

test.each(['', '24:00', '22:60', '7:30', '-1:30', 'NaN:NaN', '22:27.5', '22:30:00'])(
    'refuses the time "%s" and keeps the earlier reminder',
    async (time) => {
        const { firedUntil, reminders } = setUp('2026-11-10T12:00Z');
        await reminders.schedule('22:30', 'Rest');
        await expect(reminders.schedule(time, 'Rest')).rejects.toThrow();
        expect(await firedUntil('2026-11-11T12:00Z')).toEqual(['2026-11-10T22:30Z']);
    },
);
