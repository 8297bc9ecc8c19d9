import { createMemoryStorage } from '../memoryStorage';
import { createReminderStandIn } from '../reminderStandIn';

function setUp(seed = {}) {
    const storage = createMemoryStorage(new Map([['preview/reminders', JSON.stringify(seed)]]));
    return {
        reminders: createReminderStandIn(storage),
        recorded: () => JSON.parse(storage.values.get('preview/reminders')),
    };
}

test('records one pending reminder and only the latest calls', async () => {
    const { reminders, recorded } = setUp();
    await Promise.all(Array.from({ length: 80 }, (_, index) => reminders.schedule('22:30', `Night ${index}`)));
    expect(recorded().pending).toEqual([{ id: 'wind-down', time: '22:30', text: 'Night 79' }]);
    await reminders.cancel('wind-down');
    expect(recorded().pending).toEqual([]);
    expect(recorded().calls).toHaveLength(50);
    expect(recorded().calls.at(-1)).toEqual({ name: 'cancel', args: ['wind-down'] });
});

test.each([
    [{}, 'undecided', 'granted'],
    [{ answer: 'refused' }, 'undecided', 'refused'],
    [{ permission: 'refused' }, 'refused', 'refused'],
])('from %j, permission is %s and then %s once asked', async (seed, before, after) => {
    const { reminders } = setUp(seed);
    expect(await reminders.permission()).toBe(before);
    expect(await reminders.requestPermission()).toBe(after);
    expect(await reminders.permission()).toBe(after);
});

test('passes on taps until unsubscribed', () => {
    const { reminders } = setUp();
    const listener = jest.fn();
    const stop = reminders.onTapped(listener);
    reminders.tap();
    stop();
    reminders.tap();
    expect(listener).toHaveBeenCalledTimes(1);
});
