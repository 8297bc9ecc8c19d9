/** Reads a question into concepts, and separates what it asks about from what it only mentions. */
import { toClauses } from '../text/clauses';
import { before, type Clause, createReader, has } from '../text/reader';
import { QUESTION_WORDS } from './questionWords';
import { SPORT_WORDS } from './sportWords';

export type Thought = Clause<keyof typeof SPORT_WORDS | keyof typeof QUESTION_WORDS>;

export const DECISION = ['activity', 'abstain'] as const;
export const EVERYDAY = ['chore', 'topic'] as const;
export const MAY_I = ['permit', 'licence'] as const;

const read = createReader({ ...SPORT_WORDS, ...QUESTION_WORDS });

/** Blanks what is mentioned but not asked about: "after a match", "log a run", "training load", "skip breakfast". */
function foreground(clause: Thought): Thought {
    let inBackground = false;
    return clause.map((concept, at) => {
        const isObject = concept === 'topic' && has([clause[at - 1]], ...MAY_I);
        if (isObject || has([concept], 'aside', 'chore', 'general')) inBackground = true;
        if (has([concept], ...MAY_I, 'verdict', 'fit', 'timing', 'intent', 'endure', 'joiner')) inBackground = false;

        const next = clause.slice(at + 1, at + 3);
        if (concept === 'clearance') return has(before(next, ...DECISION), ...EVERYDAY) ? 'other' : concept;
        const isSetting = inBackground || has([next[0]], 'metric', ...EVERYDAY);
        return isSetting && has([concept], 'comeBack', ...DECISION) ? 'other' : concept;
    });
}

/** "How do I tape it so I can play?" holds two thoughts, and only the first is a how-to. */
function thoughtsIn(clause: Thought): Thought[] {
    const startsRequest = (at: number) => clause[at] === 'joiner' && has(clause.slice(at, at + 6), ...MAY_I);
    return [clause, ...[...clause.keys()].filter(startsRequest).map((at) => clause.slice(at + 1))];
}

export function readQuestion(text: string) {
    const clauses = read(text).map(foreground);
    return {
        clauses,
        /** The clauses that are shaped like a question. */
        asked: clauses.filter(
            (clause) => clause[0] === 'query' || has(clause, 'explain', 'timing', 'verdict', ...MAY_I),
        ),
        /** Each thought, up to any "why", "what" or "how". */
        leads: clauses.flatMap(thoughtsIn).map((thought) => before(thought, 'explain')),
        isPersonal: has(toClauses(text).flat(), 'i', 'me', 'my', 'we', 'this', 'that'),
    };
}

/** What a short answer would be agreeing to: sport as the question's subject, only mentioned beside it, or absent. */
export function frameOf(text: string): { sport: 'subject' | 'mentioned' | 'absent'; wantsYesOrNo: boolean } {
    const said = read(text).flat();
    const { clauses, asked } = readQuestion(text);
    const wantsYesOrNo = !has(said, 'explain');
    const hasOtherSubject = has(said, 'explain', 'general', ...EVERYDAY) || has(asked.flat(), 'metric', 'past');
    if (!hasOtherSubject && has(clauses.flat(), ...DECISION)) return { sport: 'subject', wantsYesOrNo };
    // With no other subject, these may go with a sport that the lexicon lacks: "Korfball tomorrow?"
    const hints = !hasOtherSubject && has(said, 'soon', 'fit', 'endure', 'comeBack', 'ailment', ...MAY_I);
    return { sport: hints || has(said, 'clearance', 'played', ...DECISION) ? 'mentioned' : 'absent', wantsYesOrNo };
}
