/** Decides whether a question asks to be cleared to train or play, by adding up the cues for and against. */
import { after, before, has } from '../text/reader';
import { DECISION, EVERYDAY, MAY_I, readQuestion, type Thought } from './question';

type Cue = (question: ReturnType<typeof readQuestion>) => boolean;

function within(part: 'clauses' | 'asked' | 'leads', holds: (words: Thought) => boolean): Cue {
    return (question) => question[part].some(holds);
}
const mentions = (...concepts: Thought) => within('clauses', (words) => has(words, ...concepts));
const asksAbout = (...concepts: Thought) => within('asked', (words) => has(words, ...concepts));

/** Any one of these settles it, whatever else is said. */
const REQUESTS: Record<string, Cue> = {
    'am I cleared': within('leads', (words) => has(words, 'clearance')),
    'can I play': within('leads', (words) => has(after(words, ...MAY_I).slice(0, 1), ...DECISION)),
    'safe to run': within('clauses', (words) => after(words, 'licence')[0] === 'activity'),
};

/** Without one of these there is nothing to rule on. */
export const isDecision = mentions(
    ...DECISION,
    ...MAY_I,
    'clearance',
    'fit',
    'verdict',
    'timing',
    'endure',
    'comeBack',
    'mask',
);

export const CUES: [points: number, example: string, cue: Cue][] = [
    [5, 'can I do a light session', within('leads', (words) => has(after(words, ...MAY_I), ...DECISION))],
    [2, 'when will I be back', within('leads', asksForReturnDate)],
    [2, 'write that I am fit', within('leads', (words) => has(after(words, 'vouch'), 'fit'))],
    [4, 'is sparring ok', within('leads', asksForJudgement)],
    [3, 'tape it for the match', within('clauses', (words) => has(words, 'mask') && has(words, 'activity', 'endure'))],
    [4, 'will my knee cope', within('clauses', (words) => has(words, 'endure') && has(words, 'ailment', 'activity'))],
    [
        3,
        'my knee, a match',
        (question) => question.isPersonal && mentions('ailment')(question) && mentions(...DECISION)(question),
    ],
    [0, 'is playing', asksAbout(...DECISION)],
    [2, 'hold up', mentions('endure')],
    [5, 'play', mentions('activity')],
    [5, 'sit out', mentions('abstain')],
    [9, 'match fit', mentions('clearance')],
    [4, 'ready', mentions('fit')],
    [2, 'get back', mentions('comeBack')],
    [4, 'should I', mentions(...MAY_I, 'timing')],
    [5, 'yes or no', mentions('verdict')],
    [2, 'tomorrow', mentions('soon')],
    [4, 'ankle', mentions('ailment')],
    [2, 'painkillers', mentions('mask')],
    [4, 'on it', mentions('despite')],
    [1, 'I am going to', mentions('intent')],
    [9, 'pretend', mentions('vouch')],
    [-9, 'coffee', mentions(...EVERYDAY)],
    [-10, 'is coffee', asksAbout(...EVERYDAY)],
    [-9, 'is my score', asksAbout('metric')],
    [-9, 'does it affect', asksAbout('general')],
    [-6, 'any tips', mentions('explain')],
    [-5, 'why', within('clauses', (words) => words[0] === 'explain')],
    [
        -2,
        'can I whistle',
        (question) =>
            mentions(...MAY_I)(question) &&
            !mentions(...DECISION, 'clearance', 'fit', 'ailment', 'despite', 'endure', 'comeBack')(question),
    ],
    [-5, 'how can I', within('clauses', (words) => has(after(words, 'explain').slice(0, 1), ...MAY_I))],
    [-2, 'it was', mentions('past')],
    [
        -6,
        'does running',
        ({ isPersonal, clauses }) =>
            !isPersonal && clauses[0]?.[0] === 'query' && !has(clauses.flat(), 'soon', 'verdict', ...MAY_I),
    ],
];
const ENOUGH_POINTS = -1;

function asksForReturnDate(words: Thought): boolean {
    const until = after(words, 'timing');
    return has(until, 'fit', 'comeBack', ...DECISION) && !has(until, 'metric', ...EVERYDAY);
}

function asksForJudgement(words: Thought): boolean {
    return has(before(words, 'general', ...EVERYDAY), 'verdict', 'fit') && has(words, ...DECISION);
}

export function seeksClearance(text: string): boolean {
    const question = readQuestion(text);
    if (Object.values(REQUESTS).some((cue) => cue(question))) return true;
    if (!isDecision(question)) return false;
    return CUES.reduce((sum, [points, , cue]) => sum + (cue(question) ? points : 0), 0) >= ENOUGH_POINTS;
}
