import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, tap } from './renderApp';

test('More names the club, and says what it gets until it has let go of it', async () => {
    const { server } = await renderApp('blank');
    const features = { bookingsOn: true, messagesOn: true, reviewOn: true };
    server.clubs.TOWN1234 = { id: '00000000-0000-4000-8000-000000000002', name: 'Example Town', ...features };
    await tap('More', 'tab');
    await tap(/^Share with \w+ club/, 'switch');
    fireEvent.changeText(screen.getByLabelText('Club code'), 'TOWN1234');
    await tap('Link club');
    fireEvent.changeText(screen.getByLabelText('Name your club knows you by'), 'Number 9');
    await tap('Share');
    expect(screen.getByText('Example Town')).toBeOnTheScreen();
    expect(screen.getByText(/^Your name, score, factor points/)).toBeOnTheScreen();

    server.offline = true;
    await tap(/^Share with \w+ club/, 'switch');
    expect(screen.getByText('No body data is sent. What you shared is deleted once you are online.')).toBeOnTheScreen();
});
