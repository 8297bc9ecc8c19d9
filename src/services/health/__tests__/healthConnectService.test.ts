import { createHealthConnectDouble } from '../../../../dev/doubles/healthConnectDouble';
import { at } from '../../../rules/health/__tests__/builders';
import { loadOn } from '../../../rules/load';
import { connectedRig } from '../../../stores/__tests__/healthRig';
import { createHealthConnectReader } from '../healthConnectService';

const HRV = 'HeartRateVariabilityRmssd';
const HISTORY = 'ReadHealthDataHistory';
const KINDS = ['SleepSession', 'RestingHeartRate', HRV, 'Steps', 'ExerciseSession'];

const iso = (time) => new Date(at(time)).toISOString();
const during = (start, end) => ({ startTime: iso(start), endTime: iso(end) });
const metadata = { dataOrigin: 'band' };

function interval(recordType, start, end, rest) {
    const offsets = { startZoneOffset: null, endZoneOffset: null };
    return { recordType, ...during(start, end), ...offsets, metadata: { ...metadata, id: start }, ...rest };
}
const night = (rest) => interval('SleepSession', '09 23:00', '10 07:00', { stages: [], ...rest });
const match = (day, rest) => interval('ExerciseSession', `${day} 18:00`, `${day} 19:00`, { exerciseType: 64, ...rest });
const instant = (recordType, time, rest) => ({ recordType, time: iso(time), zoneOffset: null, metadata, ...rest });
const hrv = (time, heartRateVariabilityMillis) => instant(HRV, time, { heartRateVariabilityMillis });

async function android(setUp, now = at('10 21:00')) {
    const { phone, library } = createHealthConnectDouble(setUp);
    const openUrl = jest.fn();
    return {
        phone,
        library,
        openUrl,
        rig: await connectedRig({ now, reader: createHealthConnectReader(library, openUrl, () => now) }),
    };
}

describe('records', () => {
    it("reads Android's stage numbers, where 1 is awake and 2 is asleep", async () => {
        const stages = [
            { ...during('09 23:00', '09 23:20'), stage: 7 },
            { ...during('09 23:20', '10 01:00'), stage: 4 },
            { ...during('10 01:00', '10 03:00'), stage: 2 },
            { ...during('10 03:00', '10 03:10'), stage: 3 },
            { ...during('10 03:10', '10 05:00'), stage: 5 },
            { ...during('10 05:00', '10 06:45'), stage: 6 },
            { ...during('10 06:45', '10 07:00'), stage: 1 },
        ];
        const { rig } = await android({ records: [night({ stages })] });
        expect(rig.day().sleepMinutes).toBe(435);
    });

    it.each([[[]], [null], [[{ ...during('09 23:00', '10 07:00'), stage: 0 }]]])(
        'counts a session whole when its stages are %j',
        async (stages) => {
            const { rig } = await android({ records: [night({ stages })] });
            expect(rig.day().sleepMinutes).toBe(480);
        },
    );

    it('dates a sleep in the offset that it ended in', async () => {
        const { rig } = await android({ records: [night({ endZoneOffset: { id: '-08:00', totalSeconds: -28_800 } })] });
        expect(rig.days()).toEqual([{ date: '2026-11-09', sleepMinutes: 480, wakeTime: '23:00' }]);
    });

    it('scores sleep alone for a wearable that writes no heart figures, or writes zero', async () => {
        const nights = ['06', '07', '08'].map((day) => interval('SleepSession', `${day} 00:00`, `${day} 08:00`));
        const zero = instant('RestingHeartRate', '10 07:00', { beatsPerMinute: 0 });
        const { rig } = await android({ records: [...nights, night(), zero] });
        expect(rig.day()).toEqual({ date: '2026-11-10', sleepMinutes: 480, wakeTime: '07:00' });
        expect([rig.score().dataScore, rig.state().status]).toEqual([50, 'ok']);
    });

    it('reads resting heart rate and HRV', async () => {
        const records = [instant('RestingHeartRate', '10 07:00', { beatsPerMinute: 51 }), hrv('10 03:00', 61.27)];
        const { rig } = await android({ records });
        expect(rig.day()).toMatchObject({ restingHr: 51, hrvMs: 61.3, hrvSource: 'rmssd:band' });
    });

    it("takes the store's step totals rather than adding records, and an empty day as missing", async () => {
        const records = [4000, 3800, 1000].map((count) => interval('Steps', '10 09:00', '10 10:00', { count }));
        const { rig } = await android({ records, dailySteps: { '2026-11-10': 5000 } });
        expect(rig.days()).toEqual([{ date: '2026-11-10', steps: 5000 }]);
    });

    it('takes pauses out of a workout, but not rests, and estimates its effort', async () => {
        const segments = [
            { ...during('10 18:20', '10 18:35'), segmentType: 39 },
            { ...during('10 18:40', '10 18:45'), segmentType: 44 },
        ];
        const { rig } = await android({
            records: [match('09', { exerciseType: 999, segments: null }), match('10', { segments })],
        });
        expect(rig.sessions()).toMatchObject([
            { type: 'other', minutes: 60 },
            { type: 'football', minutes: 45, rpe: 7, rpeFrom: 'estimate' },
        ]);
    });
});

describe('paging and limits', () => {
    it.each([undefined, null, ''])('reads every page until the token is %j', async (lastPageToken) => {
        const records = [hrv('08 03:00', 60), hrv('09 03:00', 62), hrv('10 03:00', 41)];
        const { rig, phone } = await android({ records, pageSize: 2, lastPageToken });
        phone.reads = [];
        await rig.refresh();
        expect(rig.day().hrvMs).toBe(41);
        expect(phone.reads.filter((type) => type === HRV)).toHaveLength(2);
    });

    it('spends one call on each kind in a routine read', async () => {
        const heart = [hrv('10 03:00', 60), instant('RestingHeartRate', '10 07:00', { beatsPerMinute: 51 })];
        const { rig, phone } = await android({
            records: [night(), match('10'), ...heart],
            dailySteps: { '2026-11-10': 9 },
        });
        phone.reads = [];
        await rig.refresh();
        expect(phone.reads.sort()).toEqual([...KINDS].sort());
    });

    it('discards a kind that the quota cut short, keeps the others, and catches up later', async () => {
        const { rig, phone } = await android({ records: [hrv('10 03:00', 61)], pageSize: 1 });
        phone.records.push(night(), hrv('10 00:00', 31));
        phone.quota[HRV] = 1;
        await rig.refresh();
        expect(rig.day()).toMatchObject({ sleepMinutes: 480, hrvMs: 61 });
        expect(rig.state().status).toBe('rateLimited');

        phone.quota = {};
        await rig.refresh();
        expect([rig.day().hrvMs, rig.state().status]).toEqual([46, 'ok']);
    });

    it('reads on the stroke of midnight', async () => {
        const { rig } = await android({ dailySteps: { '2026-11-09': 8000 } }, at('10 00:00'));
        expect([rig.state().status, rig.days()]).toEqual(['ok', [{ date: '2026-11-09', steps: 8000 }]]);
    });

    it('does not take a busy service for a missing one', async () => {
        const { rig, library } = await android({ records: [night()] });
        library.readRecords = () => Promise.reject(Object.assign(new Error('Busy'), { code: 'SERVICE_UNAVAILABLE' }));
        await rig.refresh();
        expect(rig.state().status).toBe('failed');
    });
});

describe('access', () => {
    it('drops the only workout once it is deleted, but not when the whole store is empty', async () => {
        const { rig, phone } = await android({ records: [night(), match('10')] });
        phone.records = [];
        await rig.refresh();
        expect([rig.sessions().length, rig.day().sleepMinutes]).toEqual([1, 480]);

        phone.records = [night()];
        await rig.refresh();
        expect(rig.sessions()).toEqual([]);
    });

    it('reads only what a partial grant allows, and never asks again by itself', async () => {
        const { rig, phone } = await android({ records: [night()], refuses: KINDS.slice(1) });
        await rig.refresh();
        expect(rig.state()).toMatchObject({ status: 'partial', found: ['sleep'] });
        expect(new Set(phone.reads)).toEqual(new Set(['SleepSession']));
        expect(phone.prompts).toEqual([KINDS, [HISTORY]]);
    });

    it('does not ask for history after a flat refusal, and offers the settings', async () => {
        const { rig, phone } = await android({ refuses: KINDS });
        await rig.state().openSettings();
        expect([rig.state().status, phone.prompts, phone.settingsOpened]).toEqual(['refused', [KINDS], 1]);
    });

    it('starts the history at the first session that it may see, so hidden weeks are not rest', async () => {
        const setUp = { records: [match('09-15'), match('10-27')], visibleFrom: at('10-11 12:00'), refuses: [HISTORY] };
        const { rig, phone } = await android(setUp);
        expect(rig.sessions()).toMatchObject([{ date: '2026-10-27' }]);
        expect(loadOn(rig.sessions(), '2026-11-10')).toEqual({ points: 0, lacks: 'weeks' });

        phone.refuses = [];
        await rig.connect();
        expect(rig.sessions()).toMatchObject([{ date: '2026-09-15' }, { date: '2026-10-27' }]);
    });

    it('reads the last 30 days from a store that refuses any span reaching further back', async () => {
        const limits = { visibleFrom: at('10-11 21:00'), refusesOlder: true, refuses: [HISTORY] };
        const { rig } = await android({ records: [match('09-15'), match('10-12'), night()], ...limits });
        expect([rig.state().status, rig.day()?.sleepMinutes]).toEqual(['ok', 480]);
        await rig.refresh();
        expect([rig.state().status, rig.sessions()]).toMatchObject(['ok', [{ date: '2026-10-12' }]]);
    });

    it.each([
        [1, 'missing'],
        [2, 'outdated'],
    ])('reports status %d as %s, and opens the Play Store rather than crash', async (status, problem) => {
        const { rig, phone, openUrl } = await android({ status });
        await rig.state().openSettings();
        expect([rig.state().status, phone.prompts]).toEqual([problem, []]);
        expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('com.google.android.apps.healthdata'));
    });
});
