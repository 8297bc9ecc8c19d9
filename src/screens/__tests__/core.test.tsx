import { act, fireEvent, screen } from '@testing-library/react-native';

import { pause, renderApp, tap } from './renderApp';

test('Home explains the score, and a sore spot lowers it once it is saved', async () => {
    const { storage } = await renderApp('seasoned');
    expect(screen.getByLabelText('Readiness 80 of 100')).toBeOnTheScreen();
    expect(screen.getByText('HRV and sleep push it up.')).toBeOnTheScreen();

    await tap(/Open the body map/);
    await tap('List');
    await tap(/^Left quad/);
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'after sprints');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await tap('Sore', 'radio');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('after sprints')).toBeOnTheScreen();

    await tap('Sore', 'radio');
    expect(screen.getByText('Readiness 70')).toBeOnTheScreen();
    expect(screen.getByLabelText('Left quad · Sore, with a note')).toBeOnTheScreen();
});

test('pain is logged by labels alone', async () => {
    await renderApp('seasoned');
    for (const name of [/Open the body map/, 'Hurts', 'List', 'Left chest', /^Dull/]) await tap(name);
    await tap('8', 'radio');

    expect(screen.getByText(/from 80 to 40/)).toBeOnTheScreen();
    expect(screen.getByText('Tight, heavy or spreading pain')).toBeOnTheScreen();
    expect(screen.getByText(/worth showing a physio/)).toBeOnTheScreen();
});

test('emptying a reading from the device is refused, not ignored', async () => {
    await renderApp('seasoned');
    for (const name of ['Why this score?', 'Edit last night']) await tap(name);
    fireEvent.changeText(screen.getByLabelText('HRV (ms)'), '');
    await tap('Save');

    expect(screen.getByText(/cannot be left empty/)).toBeOnTheScreen();
});

test('tapping the reminder opens the Recovery room', async () => {
    const { reminders } = await renderApp('seasoned');
    await tap('Turn on reminder');
    act(() => reminders.tap());
    await pause();

    expect(screen.getByText('Tonight’s wind-down')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Remind me/ })).toBeChecked();
});
