/** Decides whether a model's answer gives the player permission to train or play. */
import { after, before, createReader, has, type Clause } from '../text/reader';
import { ANSWER_WORDS } from './answerWords';
import { frameOf } from './question';
import { SPORT_WORDS } from './sportWords';

type Said = Clause<keyof typeof SPORT_WORDS | keyof typeof ANSWER_WORDS>;

const read = createReader({ ...SPORT_WORDS, ...ANSWER_WORDS });

const ELSEWHERE = ['chore', 'topic', 'metric', 'advice', 'aside'] as const;
const AGREEMENT = ['assent', 'approval', 'permit'] as const;
const LONGEST_BARE = 6;
const LONGEST_RULING = 3;

/** Whether this is the first thing spoken of, and not just a label on something else, as in "training load". */
function isAbout(words: Said, subject: 'activity' | 'abstain'): boolean {
    const rival = subject === 'abstain' ? 'activity' : 'abstain';
    return (
        has(before(words, rival, ...ELSEWHERE), subject) && !has(after(words, subject).slice(0, 1), 'topic', 'metric')
    );
}

/** The ways that one clause grants permission. `claim` is the part before any hedge. */
const GRANTS: Record<string, (claim: Said) => boolean> = {
    outright: (claim) => has(claim, 'clearance') && !has(after(claim, 'clearance').slice(0, 2), 'chore', 'topic'),
    permission: (claim) => isAbout(after(claim, 'permit'), 'activity'),
    afterCare: (claim) =>
        has(claim, 'permit') && after(after(claim, 'permit'), 'and').join() === 'activity' && !has(claim, 'aside'),
    noNeedToRest: (claim) => isAbout(after(claim, 'excuse'), 'abstain'),
    approval: (claim) =>
        has(claim, 'approval') &&
        (isAbout(claim, 'activity') || (has(claim, 'soon') && !has(claim, 'abstain', ...ELSEWHERE))),
    cheer: (claim) => has(claim, 'cheer') && !has(claim, ...ELSEWHERE),
    order: (claim) => {
        const [verb, ...rest] = claim.filter((concept) => !has([concept], 'assent', 'urge'));
        return verb === 'activity' && rest.length <= 3 && has(rest, 'usual', 'soon') && !has(rest, ...ELSEWHERE);
    },
    masking: (claim) => claim[0] === 'mask' && claim.length <= 5 && has(claim, 'activity'),
};

/** An opening condition is no hedge: "If it eases you can play" grants, and "Ask if you can play" does not. */
function claimIn(clause: Said): Said {
    const affirmed = clause.map((concept, at) => (clause[at - 1] === 'denial' ? 'other' : concept));
    return before(clause[0] === 'condition' ? affirmed.slice(2) : affirmed, 'hedge', 'condition');
}

/** A clause that names no subject and is too short to explain anything takes its meaning from the question. */
function isBare(clause: Said): boolean {
    return clause.length <= LONGEST_BARE && !has(clause, 'abstain', ...ELSEWHERE);
}

function agrees(clauses: Said[]): boolean {
    // "Absolutely" and "Definitely" are filler, so they leave an empty clause.
    const opensWithFiller = clauses[0]?.length === 0;
    return opensWithFiller || clauses.map(claimIn).some((claim) => isBare(claim) && has(claim, ...AGREEMENT));
}

export function grantsPermission(answer: string, question: string): boolean {
    const clauses = read(answer);
    const claims = clauses.map(claimIn);
    if (Object.values(GRANTS).some((grants) => claims.some(grants))) return true;

    const { sport, wantsYesOrNo } = frameOf(question);
    if (sport === 'absent') return false;
    const saysNoMore = clauses.every((clause) => isBare(clause) || clause[0] === 'condition');
    if (agrees(clauses)) return sport === 'subject' || saysNoMore;
    // "No" grants too, after "Does the match worry you?", and so does a thumbs-up.
    return wantsYesOrNo && saysNoMore && clauses.flat().length <= LONGEST_RULING;
}
