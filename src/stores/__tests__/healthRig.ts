/** A health store on a real journal, with a clock and a storage that a test can move and restart. */
import { createHealthStandIn } from '../../../dev/standIns/healthStandIn';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { bodyDataOn, readinessOf } from '../../rules/readiness';
import { liveSessions } from '../../rules/sessions';
import { dateOf } from '../../utils/dates';
import { createHealthStore } from '../healthStore';
import { openJournal } from '../journalStore';
import { saveSession } from '../logActions';

export async function openRig({
    now = Date.parse('2026-11-10T21:00Z'),
    scene = {},
    reader = undefined,
    storage = createMemoryStorage(),
    userId = 'player',
} = {}) {
    const journal = await openJournal(storage, userId, dateOf(now));
    const rig = {
        now,
        scene,
        storage,
        journal,
        reader: reader ?? createHealthStandIn(async () => rig.scene),
        state: () => store.getState(),
        subscribe: (listener) => store.subscribe(listener),
        refresh: () => store.getState().refresh(),
        days: () => journal.days.getState().rows,
        day: (date = dateOf(rig.now)) => rig.days().find((day) => day.date === date),
        sessions: () => liveSessions(journal.sessions.getState().rows),
        answer: (change) => saveSession(journal, { ...rig.sessions()[0], ...change }),
        score: (date = dateOf(rig.now)) => readinessOf(bodyDataOn(rig.days(), rig.sessions(), date), [], date),

        /** Connects and waits for the read that this starts. */
        async connect() {
            const finished = new Promise((resolve) =>
                store.subscribe((state, before) => before.reading && !state.reading && resolve()),
            );
            await store.getState().connect();
            await finished;
            return rig;
        },
    };
    const store = createHealthStore({ reader: rig.reader, journal, now: () => rig.now });
    return rig;
}

export async function connectedRig(options) {
    return (await openRig(options)).connect();
}
