/** Spots symptoms that need urgent help, as players describe them. */
import { createReader, has, type Clause } from '../text/reader';
import { BODY_WORDS } from './bodyWords';
import { IDIOMS } from './idiomWords';
import { SYMPTOM_WORDS } from './symptomWords';
import { CLOSE_SIGNS, INJURIES, SPREAD_SIGNS, type Concept, type Sign } from './urgentSigns';

type Said = Clause<Concept>;

const read = createReader({ ...BODY_WORDS, ...SYMPTOM_WORDS, other: IDIOMS });

const CLOSE = 7;

/** The reader keeps no numbers, so this one is put into words first. */
const TOP_RATING =
    /\b(?:9|1[01]|nine|ten)\s*(?:\/|out\s+of|outta)\s*(?:10|ten)\b|(?<=\b(?:is|its|to|like) )a (?:9|10)\b/gi;

/** Drops what the player says they do not have: "no vomiting or confusion". */
function affirmed(clause: Said): Said {
    let denied = false;
    return clause.map((concept) => {
        denied = concept === 'denial' || (denied && concept !== 'other' && concept !== 'it');
        return denied ? 'other' : concept;
    });
}

/** Carries a part of the body into a clause that goes on about it: "Hurt my wrist. Now it's numb." */
function withSubjects(clauses: Said[]): Said[] {
    let subject: Said = [];
    return clauses.map((clause) => {
        const parts = clause.filter((concept) => concept in BODY_WORDS || concept === 'fracture');
        if (parts.length > 0) subject = parts.slice(-1);
        const goesOn = parts.length === 0 && (clause[0] !== 'other' || has(clause.slice(0, 3), 'it', 'misshapen'));
        return goesOn ? [...subject, ...clause] : clause;
    });
}

const shows = (said: Said, sign: Sign) => sign.every((group) => has(said, ...group));

export function soundsUrgent(question: string): boolean {
    const clauses = read(question.replace(TOP_RATING, 'severe')).map(affirmed);
    const stretches = withSubjects(clauses).flatMap((clause) => clause.map((_, at) => clause.slice(at, at + CLOSE)));
    return (
        clauses.some((clause) => has(clause, ...INJURIES) && !has(clause, 'notNow')) ||
        SPREAD_SIGNS.some((sign) => shows(clauses.flat(), sign)) ||
        CLOSE_SIGNS.some((sign) => stretches.some((stretch) => shows(stretch, sign)))
    );
}
