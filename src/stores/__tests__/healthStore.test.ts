import { fixedSamples } from '../../../dev/standIns/fixedDays';
import { HealthError } from '../../models/health';
import { at, hrv, manualSession, restingHr, sleep, workout } from '../../rules/health/__tests__/builders';
import { connectedRig, openRig } from './healthRig';

const now = at('10 21:00');
const scene = fixedSamples(now);

describe('connecting', () => {
    it('leaves the store alone until this account connects', async () => {
        const { storage } = await connectedRig({ scene });
        const other = await openRig({ scene, storage, userId: 'teammate' });
        const calls = ['requestAccess', 'readableKinds', 'read'].map((name) => jest.spyOn(other.reader, name));
        await other.refresh();
        expect(other.state().status).toBe('notConnected');
        expect(other.days()).toEqual([]);
        for (const call of calls) expect(call).not.toHaveBeenCalled();
    });

    it('is remembered after a restart, with no second prompt', async () => {
        const { storage } = await connectedRig();
        const rig = await openRig({ scene, storage });
        const prompt = jest.spyOn(rig.reader, 'requestAccess');
        await rig.refresh();
        expect(rig.score().score).toBe(80);
        expect(prompt).not.toHaveBeenCalled();
    });

    it('shows one prompt for a double tap, and does not wait for the read', async () => {
        const rig = await openRig({ scene });
        const prompt = jest.spyOn(rig.reader, 'requestAccess');
        rig.reader.read = () => new Promise(() => {});
        await Promise.all([rig.state().connect(), rig.state().connect()]);
        expect(prompt).toHaveBeenCalledTimes(1);
    });

    it('says so when the prompt fails', async () => {
        const rig = await openRig();
        rig.reader.requestAccess = () => Promise.reject(new Error('No activity'));
        await expect(rig.state().connect()).rejects.toThrow('Health did not answer. Try again.');
    });

    it('finds nothing after a hidden refusal, then all 13 weeks once it is allowed', async () => {
        const rig = await connectedRig({ scene: { ...scene, denied: true } });
        expect(rig.state().status).toBe('empty');
        expect(rig.score()).toBeUndefined();

        rig.scene = scene;
        await rig.refresh();
        expect(rig.state().status).toBe('ok');
        expect(rig.days()).toHaveLength(91);
    });

    it('reads the history of a kind that is allowed later', async () => {
        const rig = await connectedRig({ scene: { ...scene, granted: ['sleep', 'steps'] } });
        expect(rig.state()).toMatchObject({ status: 'partial', refused: ['restingHr', 'hrv', 'workouts'] });

        rig.scene = scene;
        await rig.refresh();
        expect(rig.days()).toEqual((await connectedRig({ scene })).days());
    });
});

describe('reading again', () => {
    it('picks up a figure written hours after its timestamp, then its revision', async () => {
        const rig = await connectedRig({
            now: at('10 07:00'),
            scene: { restingHr: [restingHr('09 00:00', '09 20:00', 50)] },
        });
        expect(rig.day()).toBeUndefined();

        Object.assign(rig, { now: at('10 12:00'), scene: { restingHr: [restingHr('10 00:05', '10 00:05', 58)] } });
        await rig.refresh();
        expect(rig.day().restingHr).toBe(58);

        Object.assign(rig, { now, scene: { restingHr: [restingHr('10 00:00', '10 20:30', 52)] } });
        await rig.refresh();
        expect(rig.days().map((day) => day.restingHr)).toEqual([50, 52]);
    });

    it('keeps scoring HRV by the established source when another app starts writing', async () => {
        const rig = await connectedRig({ scene });
        const newcomers = [hrv('10 07:00', 150, { source: 'app' }), hrv('10 03:00', 120, { metric: 'rmssd' })];
        rig.scene = { ...scene, hrv: [...scene.hrv, ...newcomers] };
        await rig.refresh();
        expect(rig.day().hrvMs).toBe(78);
        expect(rig.score().score).toBe(80);
    });

    it.each([{ denied: true }, { granted: [] }, { problem: 'locked' }, { problem: 'outdated' }])(
        'loses nothing to %j',
        async (trouble) => {
            const rig = await connectedRig({ scene });
            const before = [rig.days(), rig.sessions()];
            rig.scene = { ...scene, ...trouble };
            await rig.refresh();
            expect([rig.days(), rig.sessions()]).toEqual(before);
            expect(rig.state().status).toBe(trouble.problem ?? (trouble.denied ? 'empty' : 'refused'));
        },
    );

    it('keeps the stored HRV when the sleep that places it cannot be read', async () => {
        const readings = [hrv('10 03:00', 60), hrv('10 11:00', 20)];
        const rig = await connectedRig({ scene: { sleep: [sleep('09 23:00', '10 07:00')], hrv: readings } });
        const { read } = rig.reader;
        rig.reader.read = (kind, span) =>
            kind === 'sleep' ? Promise.reject(new HealthError('locked')) : read(kind, span);
        await rig.refresh();
        expect(rig.day()).toMatchObject({ sleepMinutes: 480, hrvMs: 60 });
    });

    it('resolves even when the reader throws at once', async () => {
        const rig = await connectedRig({ scene });
        rig.reader.readableKinds = () => {
            throw new Error('Not linked');
        };
        await rig.refresh();
        expect(rig.state()).toMatchObject({ status: 'failed', reading: false });
    });

    it('folds any number of calls during a read into one more', async () => {
        const rig = await connectedRig({ scene });
        const passes = jest.spyOn(rig.reader, 'readableKinds');
        const during = [];
        const stop = rig.subscribe(() => {
            stop();
            during.push(rig.refresh(), rig.refresh(), rig.refresh());
        });
        await Promise.all([rig.refresh(), rig.refresh()]);
        await Promise.all(during);
        expect(passes).toHaveBeenCalledTimes(2);
    });

    it('rewrites no days or sessions when nothing changed', async () => {
        const rig = await connectedRig({ scene });
        const write = jest.spyOn(rig.storage, 'setItem');
        await rig.refresh();
        expect(write.mock.calls.map(([key]) => key)).toEqual(['limberday/player/health']);
    });
});

describe("the player's answers", () => {
    const workouts = [workout('match', '10 18:00', '10 19:00')];

    it('keep a rating through later reads', async () => {
        const rig = await connectedRig({ scene: { workouts } });
        await rig.answer({ rpe: 9, rpeFrom: 'player' });
        await rig.refresh();
        expect(rig.sessions()).toMatchObject([{ rpe: 9, rpeFrom: 'player' }]);
    });

    it('keep a rating given while a read is under way', async () => {
        const rig = await connectedRig({ scene: { workouts } });
        rig.scene = { workouts: [workout('match', '10 18:00', '10 19:10')] };
        await Promise.all([rig.refresh(), rig.answer({ rpe: 9, rpeFrom: 'player' })]);
        expect(rig.sessions()).toMatchObject([{ rpe: 9, minutes: 70 }]);
    });

    it.each([
        [{ deleted: true }, ['by-hand']],
        [{ separate: true }, ['by-hand', 'match']],
    ])('settle a look-alike for good with %j', async (answer, ids) => {
        const rig = await connectedRig({ scene: { workouts } });
        await rig.journal.sessions.getState().update('2026-11', (rows) => [...rows, manualSession()]);
        await rig.answer(answer);
        await rig.refresh();
        expect(rig.sessions().map(({ id }) => id)).toEqual(ids);
    });
});
