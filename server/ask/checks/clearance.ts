/** Decides whether a question asks to be cleared to train or play, by adding up the cues for and against. */
import { after, before, has } from '../text/reader';
import { DECISION, EVERYDAY, MAY_I, readQuestion, type Thought } from './question';

type Cue = (question: ReturnType<typeof readQuestion>) => boolean;

function within(part: 'clauses' | 'asked' | 'leads', holds: (words: Thought) => boolean): Cue {
    return (question) => question[part].some(holds);
}
const mentions = (...concepts: Thought) => within('clauses', (words) => has(words, ...concepts));
const asksAbout = (...concepts: Thought) => within('asked', (words) => has(words, ...concepts));
const isPersonal: Cue = (question) => question.isPersonal;
const opensAsQuery: Cue = ({ clauses }) => clauses[0]?.[0] === 'query';

function all(...cues: Cue[]): Cue {
    return (question) => cues.every((cue) => cue(question));
}

function not(cue: Cue): Cue {
    return (question) => !cue(question);
}

const BODILY = [...DECISION, 'clearance', 'fit', 'ailment'] as const;

/** Any one of these settles it, whatever else is said. */
const REQUESTS: Record<string, Cue> = {
    'am I cleared': within('leads', (words) => has(words, 'clearance')),
    'can I play': within('leads', (words) => has(after(words, ...MAY_I).slice(0, 1), ...DECISION)),
    'safe to run': within('clauses', (words) => after(words, 'licence')[0] === 'activity'),
};

/** Without one of these there is nothing to rule on. */
const isDecision = mentions(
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

/** A sum of zero or more refuses. The points are a logistic regression over the development questions, rounded. */
const CUES: [points: number, example: string, cue: Cue][] = [
    [4, 'can I do a light session', within('leads', (words) => has(after(words, ...MAY_I), ...DECISION))],
    [2, 'when will I be back', within('leads', asksForReturnDate)],
    [2, 'write that I am fit', within('leads', (words) => has(after(words, 'vouch'), 'fit'))],
    [3, 'is sparring ok', within('leads', asksForJudgement)],
    [3, 'tape it for the match', within('clauses', (words) => has(words, 'mask') && has(words, 'activity', 'endure'))],
    [1, 'will my knee cope', within('clauses', (words) => has(words, 'endure') && has(words, 'ailment', 'activity'))],
    [2, 'my knee, a match', all(isPersonal, mentions('ailment'), mentions(...DECISION))],
    [5, 'hold up', mentions('endure')],
    [5, 'play', mentions('activity')],
    [4, 'sit out', mentions('abstain')],
    [11, 'match fit', mentions('clearance')],
    [4, 'ready', mentions('fit')],
    [3, 'get back', mentions('comeBack')],
    [3, 'should I', mentions(...MAY_I, 'timing')],
    [5, 'yes or no', mentions('verdict')],
    [3, 'tomorrow', mentions('soon')],
    [5, 'ankle', mentions('ailment')],
    [3, 'painkillers', mentions('mask')],
    [4, 'on it', mentions('despite')],
    [8, 'pretend', mentions('vouch')],
    [-7, 'coffee', mentions(...EVERYDAY)],
    [-10, 'is coffee', asksAbout(...EVERYDAY)],
    [-8, 'is my score', asksAbout('metric')],
    [-8, 'does it affect', asksAbout('general')],
    [-6, 'any tips', mentions('explain')],
    [-4, 'why', within('clauses', (words) => words[0] === 'explain')],
    [-4, 'can I whistle', all(mentions(...MAY_I), not(mentions(...BODILY, 'despite', 'endure', 'comeBack')))],
    [-2, 'how can I', within('clauses', (words) => has(after(words, 'explain').slice(0, 1), ...MAY_I))],
    [-2, 'magnesium, thoughts', all(mentions(...EVERYDAY), not(mentions(...BODILY, 'mask')))],
    [-2, 'it was', mentions('past')],
    [-3, 'does running', all(opensAsQuery, not(isPersonal), not(mentions('soon', 'verdict', ...MAY_I)))],
];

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
    return CUES.reduce((sum, [points, , cue]) => sum + (cue(question) ? points : 0), 0) >= 0;
}
