import { AppState } from 'react-native';

import { restartAfterTravel } from '../travelService';

/** The engine stays at UTC+9 wherever the phone goes, as Hermes would. */
function restartsAfter(startedIn, landedIn, state = 'active') {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);
    const listen = jest.spyOn(AppState, 'addEventListener');
    const restart = jest.fn();
    restartAfterTravel(jest.fn().mockReturnValueOnce(startedIn).mockReturnValue(landedIn), restart);
    listen.mock.lastCall[1](state);
    return restart.mock.calls.length;
}

test('restarts on the first return to the app after a flight', () => {
    expect(restartsAfter('Asia/Tokyo', 'Pacific/Auckland')).toBe(1);
    expect(restartsAfter('Asia/Tokyo', 'Pacific/Auckland', 'background')).toBe(0);
});

test('carries on where the new zone has the same time', () => {
    expect(restartsAfter('Asia/Tokyo', 'Asia/Seoul')).toBe(0);
});

test('never restarts in the zone that it started in, so it cannot loop', () => {
    expect(restartsAfter('Pacific/Auckland', 'Pacific/Auckland')).toBe(0);
});
