import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../../App';
import { withPersonas } from '../../../dev/personas';
import { createFakeApi } from '../../../dev/standIns/fakeApi';
import { fixedSamples } from '../../../dev/standIns/fixedDays';
import { createHealthStandIn } from '../../../dev/standIns/healthStandIn';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createReminderStandIn } from '../../../dev/standIns/reminderStandIn';
import { createTokenStandIn } from '../../../dev/standIns/tokenStandIn';

/** Lets saves finish and double-tap guards lapse. */
export const pause = () => act(() => jest.advanceTimersByTimeAsync(400));

export async function tap(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await pause();
    await pause();
}

/** The whole app under the native preset, signed in as one of the preview's personas. */
export async function renderApp(persona) {
    jest.useFakeTimers({ now: new Date('2027-01-07T09:00:00Z') });
    const storage = createMemoryStorage();
    const server = createFakeApi();
    const reminders = createReminderStandIn(storage);
    const services = withPersonas({
        api: server.api,
        health: createHealthStandIn(async () => fixedSamples(Date.now())),
        reminders,
        storage,
        tokens: createTokenStandIn(storage),
        watchConnection: () => () => {},
    });

    render(<App services={services} />);
    await pause();
    fireEvent.changeText(screen.getByLabelText('Email'), `${persona}@limberday.test`);
    fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
    await tap('Sign in');
    return { storage, reminders, server: server.state };
}
