import { createHealthKitDouble } from '../../../../dev/doubles/healthKitDouble';
import { connectedRig, openRig } from '../../../stores/__tests__/healthRig';
import { createAppleHealthReader } from '../appleHealthService';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const WORKOUT = 'HKWorkoutTypeIdentifier';
const [RESTING_HR, SDNN, RMSSD, STEPS, EFFORT, ESTIMATE] = [
    'RestingHeartRate',
    'HeartRateVariabilitySDNN',
    'HeartRateVariabilityRMSSD',
    'StepCount',
    'WorkoutEffortScore',
    'EstimatedWorkoutEffortScore',
].map((name) => `HKQuantityTypeIdentifier${name}`);

function record(type, start, end, value, rest = {}) {
    return { type, start: `2026-11-${start}Z`, end: `2026-11-${end}Z`, value, ...rest };
}
const night = record(SLEEP, '09T23:00', '10T06:30', 1);

async function iPhone(setUp, open = connectedRig) {
    const { phone, library } = createHealthKitDouble(setUp);
    const openUrl = jest.fn();
    return { phone, library, openUrl, rig: await open({ reader: createAppleHealthReader(library, openUrl) }) };
}

it('asks to read the five kinds and effort, and nothing else', async () => {
    const { phone } = await iPhone();
    expect(phone.asked.sort()).toEqual([SLEEP, RESTING_HR, SDNN, RMSSD, STEPS, WORKOUT, EFFORT, ESTIMATE].sort());
});

it("reads Apple's stage numbers, where 1 is asleep and 2 is awake", async () => {
    const stages = [1, 2, 3, 4, 5, 99].map((stage, hour) =>
        record(SLEEP, `10T0${hour}:00`, `10T0${hour}:5${hour}`, stage),
    );
    const { rig } = await iPhone({ records: [record(SLEEP, '09T22:00', '10T08:00', 0), ...stages] });
    expect(rig.day().sleepMinutes).toBe(50 + 52 + 53 + 54);
});

it('names its units, and keeps the two HRV metrics apart', async () => {
    const records = [
        record(RESTING_HR, '10T00:00', '10T20:00', 52),
        record(SDNN, '09T03:00', '09T03:01', 48),
        record(SDNN, '10T03:00', '10T03:01', 50),
        record(RMSSD, '10T03:00', '10T03:01', 70),
    ];
    const { rig } = await iPhone({ records });
    expect(rig.day()).toEqual({ date: '2026-11-10', restingHr: 52, hrvMs: 50, hrvSource: 'sdnn:watch' });
});

it("takes steps from HealthKit's own daily totals, by date", async () => {
    const records = [
        record(STEPS, '07T00:00', '07T23:59', 8000),
        record(STEPS, '09T00:00', '09T23:59', 0),
        record(STEPS, '10T00:00', '10T20:00', 4999.7),
    ];
    const { rig, library } = await iPhone({ records });
    const totals = jest.spyOn(library, 'queryStatisticsCollectionForQuantity');
    await rig.refresh();

    expect(rig.days()).toEqual([
        { date: '2026-11-07', steps: 8000 },
        { date: '2026-11-10', steps: 5000 },
    ]);
    expect(totals.mock.calls[0].slice(0, 4)).toEqual([STEPS, ['cumulativeSum'], new Date(2026, 10, 4), { day: 1 }]);
});

it.each([
    ['Asia/Tokyo', '2026-11-10', '07:00'],
    ['Asia/Kathmandu', '2026-11-10', '03:45'],
    ['Africa/Cairo', '2026-11-10', '00:00'],
    ['America/New_York', '2026-11-09', '17:00'],
    ['Nowhere/At_All', '2026-11-09', '22:00'],
])('dates a sleep recorded in %s', async (zone, date, wakeTime) => {
    const { rig } = await iPhone({ records: [record(SLEEP, '09T14:00', '09T22:00', 1, { zone })] });
    expect(rig.days()).toEqual([{ date, wakeTime, sleepMinutes: 480 }]);
});

it("gives each workout its active minutes and its own effort, the player's before Apple's", async () => {
    const records = [
        record(WORKOUT, '10T17:00', '10T18:00', 41, { seconds: 3000 }),
        record(ESTIMATE, '10T17:00', '10T18:00', 5),
        record(EFFORT, '10T17:00', '10T18:00', 8),
        record(WORKOUT, '10T18:00', '10T18:30', 37),
        record(EFFORT, '10T18:00', '10T18:30', 0),
        record(ESTIMATE, '10T18:00', '10T18:30', 4),
        record(WORKOUT, '10T18:30', '10T18:50', 3000),
    ];
    const { rig, phone } = await iPhone({ records });
    expect(rig.sessions()).toMatchObject([
        { type: 'football', minutes: 50, rpe: 8, rpeFrom: 'store' },
        { type: 'running', minutes: 30, rpe: 4, rpeFrom: 'store' },
        { type: 'other', minutes: 20, rpeFrom: 'estimate' },
    ]);
    expect(phone.liveProxies).toBe(0);
});

it('works on an older iOS, and after an update brings types that were never asked for', async () => {
    const records = [record(WORKOUT, '10T17:00', '10T18:00', 41), record(SDNN, '10T03:00', '10T03:01', 50)];
    const { rig, phone } = await iPhone({ records, unknown: [RMSSD, EFFORT, ESTIMATE] });
    expect(rig.state()).toMatchObject({ status: 'ok', found: ['hrv', 'workouts'] });
    phone.unknown = [];
    await rig.refresh();
    expect(rig.state()).toMatchObject({ status: 'ok', found: ['hrv', 'workouts'] });
});

it('cannot tell a refusal from an empty store, and gives no score for either', async () => {
    const { rig } = await iPhone({ records: [night], refused: [SLEEP] });
    expect(rig.state()).toMatchObject({ status: 'empty', refused: [] });
    expect(rig.score()).toBeUndefined();
});

it.each([SLEEP, WORKOUT, EFFORT])('keeps what it had when %s alone is withdrawn', async (type) => {
    const records = [night, record(WORKOUT, '10T17:00', '10T18:00', 41), record(EFFORT, '10T17:00', '10T18:00', 9)];
    const { rig, phone } = await iPhone({ records });
    phone.refused = [type];
    await rig.refresh();
    expect([rig.day(), ...rig.sessions()]).toMatchObject([{ sleepMinutes: 450 }, { rpe: 9 }]);
});

it('has nothing to query before the prompt has been answered', async () => {
    const { rig } = await iPhone({ records: [night] }, openRig);
    expect(await rig.reader.readableKinds()).toEqual([]);
});

it.each([{ locked: true }, { shutFor: Infinity }])(
    'keeps the stored night while the store is shut (%j)',
    async (shut) => {
        const { rig, phone } = await iPhone({ records: [record(SLEEP, '09T23:00', '10T06:20', 1)] });
        Object.assign(phone, shut, { records: [night] });
        await rig.refresh();
        expect([rig.state().status, rig.day().sleepMinutes]).toEqual(['locked', 440]);

        Object.assign(phone, { locked: false, shutFor: 0 });
        await rig.refresh();
        expect([rig.state().status, rig.day().sleepMinutes]).toEqual(['ok', 450]);
    },
);

it('waits out the moment after unlocking', async () => {
    const { rig } = await iPhone({ records: [night], shutFor: 3 });
    expect([rig.state().status, rig.day().sleepMinutes]).toEqual(['ok', 450]);
});

it('says when the device has no health store', async () => {
    const { rig } = await iPhone({ hasStore: false });
    expect(rig.state().status).toBe('missing');
});

it('opens the Health app to change access', async () => {
    const { rig, openUrl } = await iPhone();
    await rig.state().openSettings();
    expect(openUrl).toHaveBeenCalledWith('x-apple-health://');
});
