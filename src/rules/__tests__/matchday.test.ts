import { currentNotes, nextMatch, recoveringAgainst } from '../matchday';

const at = Date.parse;

test.each([
    ['2026-11-10T23:59Z', '2026-11-13T00:01Z', 3],
    ['2026-11-10T00:01Z', '2026-11-13T23:59Z', 3],
    ['2026-11-10T00:01Z', '2026-11-10T23:59Z', 0],
    ['2026-06-10T12:00Z', '2026-06-10T23:30Z', 1],
    ['2026-10-24T22:30Z', '2026-10-25T23:30Z', 1],
])('at %s, a kick-off at %s is %i local days off', (now, kickoff, days) => {
    expect(nextMatch([{ kickoff }], at(now)).days).toBe(days);
});

test('a match that has kicked off gives way to the next', () => {
    const matches = [{ kickoff: '2026-11-10T15:00Z' }, { kickoff: '2026-11-17T15:00Z' }];
    expect(nextMatch(matches, at('2026-11-10T15:01Z')).days).toBe(7);
    expect(nextMatch(matches, at('2026-11-18T00:00Z'))).toBeUndefined();
});

test('each recovering region is listed once, by when its latest 48 hours end', () => {
    const sessions = [
        { type: 'football', rpe: 8, endedAt: at('2026-11-09T15:00Z') },
        { type: 'cycling', rpe: 7, endedAt: at('2026-11-09T15:01Z') },
        { type: 'swimming', rpe: 6, endedAt: at('2026-11-10T08:00Z') },
    ];
    const now = at('2026-11-10T12:00Z');
    expect(recoveringAgainst({ kickoff: '2026-11-11T15:00Z' }, sessions, now)).toMatchObject([
        { beforeKickoff: false, regions: expect.arrayContaining(['leftQuad', 'rightCalf']) },
        { beforeKickoff: true, regions: ['leftGroin', 'rightGroin'] },
    ]);
    expect(recoveringAgainst(undefined, sessions, now)[0].beforeKickoff).toBeUndefined();
});

test('a note to everyone leads Matchday for two weeks, and one to the player until it is replaced', () => {
    const notes = [
        { text: 'Lighter week', personal: false, createdAt: '2026-11-02T09:00Z' },
        { text: 'No sprinting', personal: true, createdAt: '2026-11-01T09:00Z' },
        { text: 'See the physio', personal: true, createdAt: '2026-10-30T09:00Z' },
    ];
    const shownOn = (date) => currentNotes(notes, date).map(({ text }) => text);
    expect(shownOn('2026-11-16')).toEqual(['Lighter week', 'No sprinting']);
    expect(shownOn('2026-11-17')).toEqual(['No sprinting']);
});
