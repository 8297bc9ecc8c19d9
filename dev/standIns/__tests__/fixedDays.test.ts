import { execFileSync } from 'node:child_process';

import { connectedRig } from '../../../src/stores/__tests__/healthRig';
import { dateOf, datesEnding, shiftDate } from '../../../src/utils/dates';
import { fixedSamples } from '../fixedDays';

const TIMES = ['00:00', '00:05', '06:59', '07:00', '23:59'];

// The second and third days have a clock change in London.
const moments = ['2027-01-01', '2026-10-25', '2027-03-28'].flatMap((date) => TIMES.map((time) => `${date}T${time}`));

it.each(moments)('scores 80 at %s, after a middling week', async (moment) => {
    const now = Date.parse(moment);
    const rig = await connectedRig({ now, scene: fixedSamples(now) });
    const yesterday = shiftDate(dateOf(now), -1);

    expect(rig.score().dataScore).toBe(80);
    expect(Object.fromEntries(rig.score().factors.map(({ name, delta }) => [name, delta]))).toEqual({
        hrv: 13,
        sleep: 8,
        load: 5,
        restingHr: 4,
    });
    expect(datesEnding(yesterday, 6).map((date) => rig.score(date).score)).toEqual([58, 65, 41, 49, 57, 62]);
    expect(rig.days()).toHaveLength(91);
    expect(rig.day().wakeTime).toBe('07:00');
    expect(rig.sessions().at(-1)).toMatchObject({ date: yesterday, type: 'football', rpe: 8, rpeFrom: 'store' });
});

// Jest cannot change zone once it has started.
it.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Kathmandu'])('scores 80 all day in %s', (zone) => {
    const script = `
        import { fixedSamples } from './dev/standIns/fixedDays';
        import { connectedRig } from './src/stores/__tests__/healthRig';
        const scores = ${JSON.stringify(moments)}.map(Date.parse).map(async (now) =>
            (await connectedRig({ now, scene: fixedSamples(now) })).score().dataScore);
        Promise.all(scores).then((all) => console.log(JSON.stringify(all)));`;
    const output = execFileSync('npx', ['tsx', '--eval', script], { env: { ...process.env, TZ: zone } });
    expect(JSON.parse(output)).toEqual(moments.map(() => 80));
});
