import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createReminderStandIn } from '../../../dev/standIns/reminderStandIn';
import { dateOf, instantOf, shiftDate } from '../../utils/dates';
import { openJournal } from '../journalStore';
import { saveTypedNight } from '../logActions';
import { createReminderStore } from '../reminderStore';

async function setUp(recording = {}) {
    const storage = createMemoryStorage(new Map([['preview/reminders', JSON.stringify(recording)]]));
    const service = createReminderStandIn(storage);
    const journal = await openJournal(storage, 'me', dateOf(Date.now()));
    const store = createReminderStore(service, journal);
    const recorded = () => JSON.parse(storage.values.get('preview/reminders'));
    return {
        ...store.getState(),
        store,
        service,
        journal,
        recorded,
        pending: () => recorded().pending.map(({ time }) => time),
        wakeAt: (wakeTime) => journal.profile.getState().update((profile) => ({ ...profile, wakeTime })),
    };
}

const settle = () => new Promise(setImmediate);

test('permission is asked on turning it on, never at launch', async () => {
    const { arm, turnOn, turnOff, recorded, pending } = await setUp();
    await arm();
    expect(recorded().permission).toBe('undecided');
    await turnOn('07:00');
    expect(pending()).toEqual(['22:30']);
    await turnOff();
    expect(pending()).toEqual([]);
});

test('it follows the usual sleep by itself', async () => {
    const { turnOn, journal, pending } = await setUp();
    await turnOn('07:00');
    for (const days of [1, 2, 3])
        await saveTypedNight(journal, shiftDate(dateOf(Date.now()), -days), { sleepMinutes: 360 });
    await settle();
    expect(pending()).toEqual(['00:30']);
});

test('it follows a late night that puts back the time it had before a new day', async () => {
    const { turnOn, arm, journal, pending } = await setUp();
    const today = dateOf(Date.now());
    const slept = (days) => saveTypedNight(journal, shiftDate(today, -days), { sleepMinutes: 360 });
    for (const days of [1, 2, 28]) await slept(days);
    await turnOn('07:00');

    const clock = jest.spyOn(Date, 'now').mockReturnValue(instantOf(shiftDate(today, 1), '09:00').getTime());
    await arm();
    expect(pending()).toEqual(['22:30']);
    await slept(0);
    await settle();
    clock.mockRestore();
    expect(pending()).toEqual(['00:30']);
});

test('the newest wake time wins, though the phone answers an earlier call late', async () => {
    const { turnOn, service, wakeAt, pending } = await setUp();
    await turnOn('07:00');
    const { schedule } = service;
    let answer;
    jest.spyOn(service, 'schedule').mockImplementationOnce((...call) =>
        new Promise((resolve) => (answer = resolve)).then(() => schedule(...call)),
    );

    await wakeAt('06:00');
    await settle();
    await Promise.all(['06:15', '06:30', '09:00'].map(wakeAt));
    answer();
    await settle();
    expect(pending()).toEqual(['00:30']);
});

test('it is set again although nothing changed, in case the phone lost it or changed zone', async () => {
    const { turnOn, arm, service } = await setUp();
    await turnOn('07:00');
    const schedule = jest.spyOn(service, 'schedule');
    await arm();
    expect(schedule).toHaveBeenCalledWith('22:30', expect.not.stringMatching(/\d/));
});

test('refused, it shows as off, and starts once the system allows it', async () => {
    const { turnOn, arm, store, service, pending } = await setUp({ answer: 'refused' });
    await turnOn('07:00');
    expect(store.getState()).toMatchObject({ setFor: undefined, blocked: true });
    expect(pending()).toEqual([]);

    service.permission = async () => 'granted';
    await arm();
    expect(store.getState()).toMatchObject({ setFor: '22:30', blocked: false });
});

test('one that the phone could not schedule is not shown as working', async () => {
    const { turnOn, store, service } = await setUp();
    service.schedule = () => Promise.reject(new Error('No alarms left'));
    await turnOn('07:00');
    expect(store.getState()).toMatchObject({ setFor: undefined, failed: true });
});

test('once stopped, nothing schedules it again', async () => {
    const { turnOn, stop, arm, service, wakeAt } = await setUp();
    await turnOn('07:00');
    await stop();
    const schedule = jest.spyOn(service, 'schedule');
    await wakeAt('05:00');
    await arm();
    expect(schedule).not.toHaveBeenCalled();
});
