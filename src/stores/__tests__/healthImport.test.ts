import { fixedSamples } from '../../../dev/standIns/fixedDays';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { HealthError } from '../../models/health';
import { at, hrv, workout } from '../../rules/health/__tests__/builders';
import { dateOf, datesEnding, instantOf } from '../../utils/dates';
import { connectedRig, openRig } from './healthRig';

const now = at('10 21:00');
const scene = fixedSamples(now);
const contents = (rig) => ({ days: rig.days(), sessions: rig.sessions() });

it("gives today's final score before the older weeks, and reports progress only the first time", async () => {
    const rig = await openRig({ scene });
    const seen = [];
    rig.subscribe((state, before) => {
        if (state.progress !== before.progress) seen.push([state.progress, rig.days().length, rig.score()?.score]);
    });
    await rig.connect();
    await rig.refresh();
    expect(seen).toEqual([
        [0, 0, undefined],
        [1 / 3, 35, 80],
        [2 / 3, 63, 80],
        [1, 91, 80],
        [undefined, 91, 80],
    ]);
});

it('resumes an interrupted first read where it stopped', async () => {
    const first = await openRig({ scene });
    const { read } = first.reader;
    first.reader.read = (kind, span) =>
        span.end < now ? Promise.reject(new HealthError('rateLimited')) : read(kind, span);
    await first.connect();
    expect(first.state().status).toBe('rateLimited');
    expect(first.days()).toHaveLength(35);

    const second = await openRig({ scene, storage: first.storage });
    const reads = jest.spyOn(second.reader, 'read');
    await second.refresh();
    const starts = reads.mock.calls.filter(([kind]) => kind === 'steps').map(([, span]) => dateOf(span.start));
    expect(starts).toEqual(['2026-11-04', '2026-09-09', '2026-08-12']);
    expect(contents(second)).toEqual(contents(await connectedRig({ scene })));
});

it('catches up after half a year unopened, including the day that was half read', async () => {
    const dates = datesEnding('2026-11-10', 200);
    const rig = await connectedRig({
        now: +instantOf(dates[0], '09:00'),
        scene: { steps: [{ date: dates[0], steps: 20 }] },
    });
    Object.assign(rig, { now, scene: { steps: dates.map((date) => ({ date, steps: 8000 })) } });
    await rig.refresh();
    expect(rig.days()).toEqual(rig.scene.steps);
});

it('moves to a new HRV source on the day that it has more of the last 28, reading a week at a time', async () => {
    const dates = datesEnding('2026-11-10', 56);
    const readingOn = (source) => (date) => hrv(`${date.slice(5)} 05:00`, 60, { source });
    const watch = dates.filter((_, index) => index % 7 !== 0).map(readingOn('watch'));
    const ring = dates.slice(28).map(readingOn('ring'));

    const rig = await connectedRig({ now: +instantOf(dates[27], '09:00'), scene: { hrv: [...watch, ...ring] } });
    for (const date of dates.slice(28)) {
        rig.now = +instantOf(date, '09:00');
        await rig.refresh();
    }
    // The watch has 24 days in any 28, so the ring's 25th day is its first win.
    expect(dates.slice(50).map((date) => rig.day(date).hrvSource.slice(5))).toEqual([
        ...['watch', 'watch'],
        ...['ring', 'ring', 'ring', 'ring'],
    ]);
});

it('saves today around a damaged month, which it leaves untouched', async () => {
    const damaged = 'limberday/player/days/2026-10';
    const rig = await connectedRig({ scene, storage: createMemoryStorage(new Map([[damaged, '{"v":1,"da']])) });
    expect(rig.day().sleepMinutes).toBe(521);
    expect(rig.storage.values.get(damaged)).toBe('{"v":1,"da');
    expect(rig.state()).toMatchObject({ status: 'notSaved', saveError: expect.stringContaining('damaged') });
});

describe('when each write fails in turn', () => {
    /** `forGood` is a full disk or a killed app. Otherwise only that one write fails. */
    function failingStorage(values, turn, forGood) {
        const storage = { ...createMemoryStorage(values), writes: 0 };
        storage.setItem = async (key, value) => {
            storage.writes++;
            if (forGood ? storage.writes >= turn : storage.writes === turn) throw new Error('Disk full');
            values.set(key, value);
        };
        return storage;
    }

    async function failEachWrite({ saved, forGood, act, check, ...options }) {
        const clean = await openRig({ ...options, storage: failingStorage(new Map(saved), Infinity) });
        await act(clean);
        expect(clean.storage.writes).toBeGreaterThan(2);

        for (let turn = 1; turn <= clean.storage.writes; turn++) {
            const values = new Map(saved);
            const failed = await openRig({ ...options, storage: failingStorage(values, turn, forGood) });
            const told = await act(failed).then(
                () => failed.state().saveError,
                (error) => error.message,
            );
            expect(told).toMatch(/^Not saved/);

            const restarted = await openRig({ ...options, storage: createMemoryStorage(values) });
            await restarted.journal.days.getState().loadSince('2000-01-01');
            await restarted.journal.sessions.getState().loadSince('2000-01-01');
            expect(contents(restarted)).toEqual(contents(failed));
            check?.(restarted);

            await act(restarted);
            const ignoringIds = (rig) => rig.sessions().map(({ id, ...rest }) => rest);
            expect([restarted.days(), ignoringIds(restarted)]).toEqual([clean.days(), ignoringIds(clean)]);
            expect(restarted.state().status).toBe('ok');
        }
    }

    it.each([false, true])('a first read keeps what it showed, and the next completes it (for good: %s)', (forGood) =>
        failEachWrite({ scene, saved: [], forGood, act: (rig) => rig.connect() }),
    );

    it.each([false, true])('a rated workout that changes month counts once (for good: %s)', async (forGood) => {
        const morning = at('01 09:00');
        const before = await connectedRig({
            now: morning,
            scene: { workouts: [workout('old', '10-31 23:58', '01 01:00')] },
        });
        await before.answer({ rpe: 9, rpeFrom: 'player' });
        await failEachWrite({
            now: morning,
            scene: { workouts: [workout('new', '01 00:01', '01 01:00')] },
            saved: before.storage.values,
            forGood,
            act: (rig) => rig.refresh(),
            check: (rig) => expect(rig.sessions()).toMatchObject([{ rpe: 9 }]),
        });
    });
});
