/** The club stores on a real journal and the fake server, with a phone that a test can restart. Needs fake timers. */
import { randomUUID } from 'node:crypto';

import { createFakeApi } from '../../../../dev/standIns/fakeApi';
import { createHealthStandIn } from '../../../../dev/standIns/healthStandIn';
import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import { sharingOf } from '../../../rules/membership';
import { dateOf } from '../../../utils/dates';
import { createHealthStore } from '../../healthStore';
import { openJournal } from '../../journalStore';
import { archiveOldMarks } from '../../markActions';
import { createClubStore } from '../clubStore';
import { startClubSync } from '../clubSync';
import { createOutboxStore } from '../outboxStore';

export const pass = (ms = 3000) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-11-10T09:00Z') }));
afterEach(() => jest.useRealTimers());

function serverWithClubs() {
    const server = createFakeApi();
    for (const name of ['TOWN', 'CITY'])
        server.state.clubs[name] = { id: randomUUID(), name, bookingsOn: true, messagesOn: true, reviewOn: true };
    return server;
}

export async function openPhone(server = serverWithClubs(), storage = createMemoryStorage()) {
    const api = (name, input) => server.api(name, input);
    const journal = await openJournal(storage, 'player', dateOf(Date.now()));
    const club = createClubStore(api, journal);
    const outbox = createOutboxStore(api, journal.shelf, club);
    const scene = {};
    const health = createHealthStore({ reader: createHealthStandIn(async () => scene), journal, now: Date.now });
    const sync = startClubSync({ api, journal, health, club, outbox }, () => undefined);
    const membership = () => club.membership.getState().value;

    const phone = {
        server,
        state: server.state,
        storage,
        scene,
        journal,
        health,
        club,
        outbox,
        shareClub: () => journal.profile.getState().value.shareClub,
        sharing: () => sharingOf(membership(), phone.shareClub()),
        queue: () => outbox.waiting.getState().value.messages,
        received: () => server.state.messages.map(({ body }) => body),
        /** The calls since it was last asked, apart from those that only read the link. */
        writes: () => server.state.calls.splice(0).flatMap(({ name }) => (name === 'club' ? [] : name)),
        /** In the worst order for the club: marks are archived first, and health data arrives last. */
        async foreground() {
            await archiveOldMarks(journal, dateOf(Date.now()));
            await Promise.allSettled([club.check(), sync.send()]);
            await health.getState().refresh();
            await pass();
        },
        async join(code) {
            await club.share(await club.link(code), 'Number 9');
            await pass();
        },
        async mark(region, more = {}) {
            const mark = { id: randomUUID(), date: dateOf(Date.now()), region, feel: 'stiff', ...more };
            await journal.body.getState().update((body) => ({ ...body, marks: [...body.marks, mark] }));
        },
        unmark: () => journal.body.getState().update((body) => ({ ...body, marks: [] })),
        async write(...texts) {
            const { club: to, linkedAt } = membership().link;
            for (const body of texts)
                await outbox.add({ id: randomUUID(), clubId: to.id, linkedAt, party: 'club', body });
            await pass();
        },
        async restart() {
            sync.stop();
            await journal.shelf.close();
            return openPhone(server, storage);
        },
    };
    await phone.foreground();
    return phone;
}

export async function sharingPhone() {
    const phone = await openPhone();
    await phone.join('TOWN');
    phone.writes();
    return phone;
}
