import { sleep } from '../../../rules/health/__tests__/builders';
import { datesEnding } from '../../../utils/dates';
import { pass, sharingPhone } from './clubRig';

const moveTo = (date) => jest.setSystemTime(Date.parse(`${date}T09:00Z`));
const dayAtClub = (phone, date) => phone.state.sharedDays.find((day) => day.date === date);
const datesAtClub = (phone) => phone.state.sharedDays.map(({ date }) => date).sort();

test('three weeks offline reach the club whole, and only then are their marks archived', async () => {
    const before = await sharingPhone();
    before.state.offline = true;
    moveTo('2026-11-12');
    await before.mark('leftCalf');
    moveTo('2026-11-30');
    const phone = await before.restart();

    phone.state.offline = false;
    await phone.foreground();
    expect(datesAtClub(phone)).toEqual(datesEnding('2026-11-30', 21));
    expect(dayAtClub(phone, '2026-11-12').marks).toEqual([{ region: 'leftCalf', feel: 'stiff' }]);

    phone.writes();
    await phone.foreground();
    expect([phone.writes(), phone.journal.body.getState().value.marks]).toEqual([[], []]);
});

test('days spent away get their scores, even if the health store answers only the next day', async () => {
    const phone = await sharingPhone();
    await phone.health.getState().connect();
    await pass();
    Object.assign(phone.scene, { sleep: [sleep('11 23:00', '12 07:00')], problem: 'locked' });
    moveTo('2026-11-29');
    await phone.foreground();
    expect(dayAtClub(phone, '2026-11-12').score).toBeNull();

    phone.scene.problem = undefined;
    moveTo('2026-11-30');
    await phone.foreground();
    expect(dayAtClub(phone, '2026-11-12').score).toBe(50);
});

test('a catch-up that is cut short sends the newest days first, and resumes', async () => {
    const phone = await sharingPhone();
    phone.state.lostReplies = ['shareDays'];
    moveTo('2026-11-30');
    await phone.foreground();
    expect(datesAtClub(phone)).toEqual(['2026-11-10', ...datesEnding('2026-11-30', 7)]);

    phone.state.lostReplies = [];
    await pass(60_000);
    expect(datesAtClub(phone)).toEqual(datesEnding('2026-11-30', 21));
});
