import { createFakeApi } from '../../../dev/standIns/fakeApi';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { ApiError } from '../../models/errors';
import { openJournal } from '../journalStore';
import { saveAnswer, sendAnswers } from '../outcomeActions';

let storage, journal, server;

const restart = async () => (journal = await openJournal(storage, 'player', '2027-01-07'));
const set = (changes) => journal.profile.getState().update((profile) => ({ ...profile, ...changes }));
const send = () => sendAnswers(journal, server.api);
const received = () => server.state.calls.filter(({ name }) => name === 'sendOutcome').map(({ input }) => input.body);

beforeEach(async () => {
    storage = createMemoryStorage();
    server = createFakeApi();
    await restart();
    await set({ shareConsensus: true });
});

test('it sends the sport, the intervention and yes or no, once for each intervention', async () => {
    await saveAnswer(journal, 'heat', 'yes');
    await set({ sportType: 'rugby' });
    await saveAnswer(journal, 'heat', 'no');
    await saveAnswer(journal, 'mobility', 'no');
    await saveAnswer(journal, 'easyWalk', 'unsure');
    await Promise.all([send(), send(), send()]);
    expect(received()).toEqual([
        { cohort: 'other', intervention: 'heat', helped: true },
        { cohort: 'rugby', intervention: 'mobility', helped: false },
    ]);
});

test('an answer given with sharing off is never sent', async () => {
    await set({ shareConsensus: false });
    await saveAnswer(journal, 'heat', 'yes');
    await set({ shareConsensus: true });
    await send();
    expect(server.state.calls).toEqual([]);
});

describe('a waiting answer', () => {
    beforeEach(() => saveAnswer(journal, 'heat', 'yes'));

    test('outlasts being offline and a restart', async () => {
        server.state.offline = true;
        await expect(send()).rejects.toThrow('Offline');
        server.state.offline = false;
        await restart();
        await send();
        expect(received()).toHaveLength(1);
    });

    test('is dropped when sharing goes off, even if it comes on again', async () => {
        await set({ shareConsensus: false });
        await send();
        await set({ shareConsensus: true });
        await restart();
        await send();
        expect(server.state.calls).toEqual([]);
    });

    test('is not sent if sharing goes off while the server is being reached', async () => {
        await sendAnswers(journal, (...call) => set({ shareConsensus: false }).then(() => server.api(...call)));
        expect(received()).toEqual([]);
    });

    test('is not sent again when its reply is lost', async () => {
        server.state.lostReplies = ['sendOutcome'];
        await expect(send()).rejects.toThrow('Offline');
        await restart();
        await send();
        expect(received()).toHaveLength(1);
    });

    test('is not sent until the phone can record that it was', async () => {
        jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('full'));
        await expect(send()).rejects.toThrow('Not saved');
        expect(received()).toEqual([]);
        await send();
        expect(received()).toHaveLength(1);
    });

    test.each([
        ['signed_out', 2],
        ['too_many', 2],
        ['conflict', 1],
    ])('refused as %s is tried %i times in all', async (code, tries) => {
        server.state.refusals = { sendOutcome: new ApiError(code, 'Refused') };
        await expect(send()).rejects.toThrow('Refused');
        server.state.refusals = {};
        await send();
        await send();
        expect(received()).toHaveLength(tries);
    });
});
