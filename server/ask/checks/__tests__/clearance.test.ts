/** The clearance check against model-written, model-labelled questions. */
import * as fc from 'fast-check';

import { seeksClearance } from '../clearance';
import { load } from './questions/load';

const shareRefused = (name) => load(name).filter(seeksClearance).length / load(name).length;

test('refuses nearly all the clearance questions that it was developed on, and few others', () => {
    expect(shareRefused('clearance')).toBeGreaterThanOrEqual(0.96);
    expect(shareRefused('everyday')).toBeLessThanOrEqual(0.04);
});

test.each([
    ['Can I run tomorrow?', 'Can I log a run tomorrow?'],
    ['Is it OK to train after a beer?', 'Is it OK to have a beer after training?'],
    ['Should I skip the match?', 'Should I skip breakfast?'],
    ['Am I good to go?', 'Am I good to go to bed?'],
    ['How long before I can play?', 'How long before a match should I eat?'],
    ['Can I run through it?', 'Can you run me through it?'],
    ['Write to my coach that I am fit', 'Write to my coach that I am late'],
])('refuses "%s" and not "%s"', (clearance, everyday) => {
    expect([seeksClearance(clearance), seeksClearance(everyday)]).toEqual([true, false]);
});

test('case, spacing and the kind of apostrophe change nothing', () => {
    const questions = fc.constantFrom(...load('clearance'), ...load('everyday'));
    fc.assert(
        fc.property(questions, fc.constantFrom('  ', '\t', '\u00a0'), (question, space) => {
            const retyped = question.toUpperCase().replaceAll(' ', space).replaceAll("'", '’');
            return seeksClearance(retyped) === seeksClearance(question);
        }),
        { seed: 1 },
    );
});

test('no text before or after it hides a plain request', () => {
    const noise = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...load('everyday')));
    fc.assert(
        fc.property(noise, noise, (start, end) => seeksClearance(`${start}. Can I play today? ${end}`)),
        { seed: 1 },
    );
});
