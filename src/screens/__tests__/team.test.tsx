import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../models/errors';
import { renderApp, tap } from './renderApp';

async function joinClub(server) {
    server.clubs.TOWN1234 = { id: randomUUID(), name: 'Town', bookingsOn: true, messagesOn: true, reviewOn: false };
    await tap('Team', 'tab');
    fireEvent.changeText(screen.getByLabelText('Club code'), 'town 1234');
    await tap('Link club');
    fireEvent.changeText(screen.getByLabelText('Name your club knows you by'), 'Number 9');
    await tap('Share');
}

test('Matchday sets recovery against kick-off, with open pain apart', async () => {
    const { server } = await renderApp('seasoned');
    for (const name of [/Open the body map/, 'Hurts', 'List', 'Left knee', /^Dull/]) await tap(name);
    await tap('6', 'radio');
    for (const name of ['Done', 'Go back']) await tap(name);
    server.matches = [{ id: randomUUID(), kickoff: '2027-01-08T15:00:00Z', opponent: 'Rovers' }];
    await joinClub(server);

    for (const text of ['1 day to go', '48 hours end after kick-off', 'Open pain', 'Severity 6 of 10'])
        expect(screen.getByText(text)).toBeOnTheScreen();
    await tap('Monthly review');
    expect(screen.getByText('Not turned on by your club')).toBeOnTheScreen();
});

test('a booking that has started is listed until it ends, and cannot be cancelled', async () => {
    const { server } = await renderApp('blank');
    const start = '2027-01-07T08:40:00Z';
    server.slots = [
        { id: randomUUID(), staffRole: 'Physio', start, minutes: 30, mine: true },
        { id: randomUUID(), staffRole: 'Coach', start, minutes: 20, mine: true },
        { id: randomUUID(), staffRole: 'Doctor', start, minutes: 30, mine: false },
    ];
    await joinClub(server);
    await tap('Bookings', 'tab');

    expect(screen.getByText(/^Physio/)).toBeOnTheScreen();
    expect(screen.getByText('Started')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Cancel|Coach|Doctor)/)).toBeNull();
});

test('a message that is too long or refused keeps its text', async () => {
    const { server } = await renderApp('blank');
    await joinClub(server);
    await tap('Messages', 'tab');

    fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));
    await tap('Send');
    expect(screen.getByText('Keep it to 2000 characters')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('a'.repeat(2001))).toBeOnTheScreen();

    server.refusals.sendMessage = new ApiError('conflict', 'Send it as a new message.');
    fireEvent.changeText(screen.getByLabelText('Message'), 'My calf is tight');
    await tap('Send');
    expect(screen.getByText('To club · Not sent')).toBeOnTheScreen();

    server.refusals = {};
    await tap('Edit');
    await tap('Send');
    expect(server.messages).toMatchObject([{ body: 'My calf is tight' }]);
    expect(screen.getByText('My calf is tight')).toBeOnTheScreen();
});
