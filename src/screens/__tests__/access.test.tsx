import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { pause, renderApp, tap } from './renderApp';

const NOTCH = 59;
const HOME_BAR = 34;
Object.assign(initialWindowMetrics.insets, { top: NOTCH, bottom: HOME_BAR });

// The library's mock never finishes closing.
jest.spyOn(BottomSheet.prototype, 'close').mockImplementation(function () {
    this.props.onClose();
});

const backHandlers = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
});

/** Android asks the newest handler first. False means that it would leave the app. */
async function pressBack() {
    let handled;
    act(() => void (handled = [...backHandlers].reverse().some((handler) => handler())));
    await pause();
    await pause();
    return handled;
}

const heading = (name) => screen.queryByRole('heading', { name });

test('a sheet hides the screen from screen readers and takes their focus, and Back leaves its chart first', async () => {
    await renderApp('seasoned');
    AccessibilityInfo.sendAccessibilityEvent.mockClear();
    await tap('Why this score?');
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');

    await tap(/^Sleep/);
    await pressBack();
    expect(heading('Why 80?')).toBeOnTheScreen();
    await pressBack();
    expect(heading('Why 80?')).toBeNull();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(await pressBack()).toBe(false);
});

test('Back takes back one pain step at a time', async () => {
    await renderApp('seasoned');
    for (const name of [/Open the body map/, 'Hurts', 'List', 'Left chest', /^Dull/]) await tap(name);
    for (const step of ['What is it like?', 'Where is it?', 'Body map']) {
        await pressBack();
        expect(heading(step)).toBeOnTheScreen();
    }
});

test('a sheet makes way for a tapped reminder, and neither that nor Back loses its note', async () => {
    const { reminders } = await renderApp('seasoned');
    for (const name of [/Open the body map/, 'List', 'Left chest']) await tap(name);
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'after press-ups');

    act(() => reminders.tap());
    await pause();
    expect(heading('Recovery')).toBeOnTheScreen();
    expect(heading('Left chest')).toBeNull();

    for (const title of ['Left chest', 'Discard your note?', 'Left chest']) {
        await pressBack();
        expect(heading(title)).toBeOnTheScreen();
    }
    expect(screen.getByDisplayValue('after press-ups')).toBeOnTheScreen();
});

test('Back returns to the first run’s first step before it leaves the app', async () => {
    await renderApp('new');
    await tap('Not now');
    expect(heading('Have a club code?')).toBeOnTheScreen();
    await pressBack();
    expect(heading('Your health data')).toBeOnTheScreen();
    expect(await pressBack()).toBe(false);
});

test('screens and sheets keep clear of the notch and the home bar', async () => {
    await renderApp('seasoned');
    expect(screen.getByTestId('screen')).toHaveStyle({ marginTop: NOTCH, marginBottom: 0 });
    expect(screen.getByTestId('tab bar')).toHaveStyle({ paddingBottom: HOME_BAR });
    await tap(/Open the body map/);
    expect(screen.getByTestId('screen')).toHaveStyle({ marginTop: NOTCH, marginBottom: HOME_BAR });
    await tap('List');
    await tap('Left chest');
    expect(screen.getByLabelText('Left chest')).toHaveStyle({ paddingBottom: HOME_BAR + 24 });
});
