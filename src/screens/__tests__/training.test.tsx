import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, tap } from './renderApp';

jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-US' }],
    getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

test('the calendar follows the phone’s locale, while training weeks still run from Monday', async () => {
    await renderApp('blank');
    await tap('Training', 'tab');
    await tap('Add a workout');
    await tap('Earlier…', 'radio');
    const letters = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true }).slice(-7);
    expect(letters.map(({ props }) => props.children).join('')).toBe('SMTWTFS');
    expect(screen.getByRole('radio', { name: 'Thursday, Jan 7' })).toBeChecked();

    await tap('Sunday, Jan 3', 'radio');
    fireEvent.changeText(screen.getByLabelText('Minutes'), '60');
    await tap('8', 'radio');
    await tap('Save');
    expect(screen.getByLabelText('Weekly load: week of Dec 28, 480; this week so far, 0')).toBeOnTheScreen();
});

test('a workout that cannot be written keeps its form, and counts once when it is', async () => {
    const { storage } = await renderApp('blank');
    await tap('Training', 'tab');
    await tap('Add a workout');
    fireEvent.changeText(screen.getByLabelText('Minutes'), '30');
    await tap('5', 'radio');
    const full = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await tap('Save');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();

    full.mockRestore();
    await tap('Save');
    expect(screen.getByLabelText('This week so far: 150')).toBeOnTheScreen();
});
