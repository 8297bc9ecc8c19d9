import * as fc from 'fast-check';

import { askRoutes } from '../../../contract/ask';
import { STAFF_ROLES } from '../../../contract/vocabulary';
import { factsFor } from '../askFacts';
import { watchedSpots } from '../episodes';
import { anyDays, anyMarks, anySessions, assessed, DATA_80, mark, SEEDED, TODAY } from './coreBuilders';

function textsFor(role, days, marks = [], sessions = []) {
    const facts = factsFor(role, assessed(days, marks, sessions), watchedSpots({ marks, past: {} }, TODAY));
    return facts.map(({ text }) => text.replaceAll('\u00a0', ' '));
}

test.each(STAFF_ROLES)('with no data, %s offers no facts', (role) => {
    expect(textsFor(role, [])).toEqual([]);
});

test('Recovery offers last night against the usual', () => {
    expect(textsFor('recovery', DATA_80)).toEqual([
        'Sleep: 10 h, usual 7 h 30',
        'HRV: 60 ms, usual 60 ms',
        'Resting heart rate: 46 bpm, usual 50 bpm',
        'Readiness today: 80 of 100',
    ]);
});

test('Medical offers the worst spots first', () => {
    const marks = [
        mark('rightKnee', 'pain', 1, { painType: 'sharp', severity: 7 }),
        mark('leftCalf', 'sore', 1),
        mark('leftCalf', 'sore'),
        mark('neck', 'stiff'),
        mark('lowerBack', 'loose'),
    ];
    expect(textsFor('medical', DATA_80, marks)).toEqual([
        'Right knee: pain, sharp, 7 of 10, for 2 days',
        'Left calf: sore, for 2 days',
        'Neck: stiff',
        'Readiness today: 40 of 100',
    ]);
});

test('for any data, the server accepts all the facts at once, and none holds a note or a gap', () => {
    const property = fc.property(
        fc.constantFrom(...STAFF_ROLES),
        anyDays,
        anyMarks.map((marks) => marks.map((each) => ({ ...each, note: 'private' }))),
        anySessions,
        (role, ...data) => {
            const facts = textsFor(role, ...data);
            expect(askRoutes.ask.body.parse({ role, question: 'Why?', facts }).facts).toEqual(facts);
            expect(facts.join()).not.toMatch(/private|undefined|NaN/);
        },
    );
    fc.assert(property, SEEDED);
});
