/** Runs NetInfo's own JavaScript over a stand-in for its native half. */
const HEALTH = 'https://api.example.com/health';
const healthy = () =>
    new Promise((resolve) => setTimeout(resolve, 50, { status: 200, json: async () => ({ ok: true }) }));

async function watch(state, server = healthy, apiUrl = 'https://api.example.com') {
    jest.resetModules();
    const { DeviceEventEmitter, NativeModules } = jest.requireActual('react-native');
    Object.assign(NativeModules.RNCNetInfo, { configure() {}, getCurrentState: async () => state });
    global.fetch = jest.fn(server);
    const reports = [];
    const { createConnectionWatcher } = jest.requireActual('../connectionService');
    const stop = createConnectionWatcher(apiUrl)((online) => reports.push(online));
    await jest.advanceTimersByTimeAsync(0);

    async function change(next) {
        DeviceEventEmitter.emit('netInfo.networkStatusDidChange', next);
        await jest.advanceTimersByTimeAsync(0);
    }
    return { reports, change, stop };
}

const wifi = { type: 'wifi', isConnected: true };
const none = { type: 'none', isConnected: false };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('reports each change once, until stopped', async () => {
    const { reports, change, stop } = await watch(wifi);
    for (const state of [{ ...wifi, type: 'cellular' }, none, none, wifi]) await change(state);
    stop();
    await change(none);
    expect(reports).toEqual([true, false, true]);
});

test.each(['https://api.example.com', 'https://api.example.com/'])(
    'asks only the health route of %s, four times an hour',
    async (apiUrl) => {
        await watch(wifi, healthy, apiUrl);
        const atLaunch = fetch.mock.calls.length;
        await jest.advanceTimersByTimeAsync(61 * 60_000);
        expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set([HEALTH]));
        expect(fetch).toHaveBeenCalledTimes(atLaunch + 4);
    },
);

test.each([
    ['there is no network', none, false],
    ['Android reports reachability itself', { ...wifi, isInternetReachable: true }, true],
])('asks nothing when %s', async (_, state, online) => {
    const { reports } = await watch(state);
    await jest.advanceTimersByTimeAsync(61 * 60_000);
    expect(fetch).not.toHaveBeenCalled();
    expect(reports).toEqual([online]);
});

test('is online before the first probe answers', async () => {
    const { reports } = await watch(wifi, () => new Promise(() => {}));
    expect(reports).toEqual([true]);
});

test.each([
    ['a Wi-Fi portal answers', async () => ({ status: 200, json: async () => JSON.parse('<html>') })],
    ['nothing answers', () => Promise.reject(new TypeError('Network request failed'))],
])('is offline while %s, and notices the way clear', async (_, obstacle) => {
    const { reports } = await watch(wifi, obstacle);
    expect(reports.at(-1)).toBe(false);
    fetch.mockImplementation(healthy);
    await jest.advanceTimersByTimeAsync(11_000);
    expect(reports.at(-1)).toBe(true);
});
