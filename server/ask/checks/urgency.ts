/** Spots symptoms that need urgent help, as players describe them. No clinician has reviewed this list. */
import { createReader, has, type Clause } from '../text/reader';
import { SYMPTOM_WORDS } from './symptomWords';

type Symptom = keyof typeof SYMPTOM_WORDS;

const read = createReader(SYMPTOM_WORDS);

/** A sign is present when something from each of its groups is. */
type Sign = Symptom[][];

const HEAD_SYMPTOMS: Symptom[] = ['sick', 'dazed', 'amnesia', 'faint', 'headache', 'weak', 'tingling', 'numb'];

/** These may be spread over the whole question: "Banged my head. Been sick twice." */
const SIGNS: Sign[] = [
    [['emergency']],
    [['chest'], ['breathless', 'sweating', 'sick', 'faint', 'spreading']],
    [['head', 'headache'], ['blow'], HEAD_SYMPTOMS],
    [['concussion'], HEAD_SYMPTOMS],
    [['blow'], ['amnesia', 'faint']],
    [['breathless'], ['atRest']],
    [['agony'], ['pain', 'sore', 'blow', 'headache', 'chest', 'head', 'back', 'belly', 'pelvis', 'leg', 'limb']],
    [['back'], ['seat'], ['numb']],
    [['back'], ['toilet']],
    [['back'], ['pain', 'blow', 'sore'], ['leg'], ['weak']],
    [['belly'], ['blow'], ['pain', 'sore', 'sick']],
    [['belly'], ['pain'], ['faint']],
    [['leg'], ['swollen'], ['inflamed']],
    [['urine'], ['dark'], ['pain', 'sore']],
];

/** These count only close together, since "chest is fine and my calf is tight" is not a tight chest. */
const CLOSE_SIGNS: Sign[] = [
    [['chest'], ['pain', 'tight']],
    [['pelvis'], ['pain', 'swollen']],
    [['pelvis', 'belly'], ['numb']],
    [['urine'], ['blood', 'cola', 'inflamed']],
    [['leg'], ['swollen', 'inflamed']],
    [
        ['leg', 'limb'],
        ['misshapen', 'numb'],
    ],
    [['pain', 'headache'], ['severe']],
];
const CLOSE = 7;

/** The reader keeps no numbers, so this one is put into words first. */
const TOP_RATING = /\b(?:9|10)\s*(?:\/|out\s+of)\s*10\b/gi;

/** Drops what the player says they do not have: "no vomiting or confusion". */
function affirmed(clause: Clause<Symptom>): Clause<Symptom> {
    let denied = false;
    return clause.map((concept) => {
        denied = concept === 'denial' || (denied && concept !== 'other');
        return denied ? 'other' : concept;
    });
}

const shows = (said: Clause<Symptom>, sign: Sign) => sign.every((group) => has(said, ...group));

export function soundsUrgent(question: string): boolean {
    const clauses = read(question.replace(TOP_RATING, 'severe')).map(affirmed);
    const stretches = clauses.flatMap((clause) => clause.map((_, at) => clause.slice(at, at + CLOSE)));
    return (
        SIGNS.some((sign) => shows(clauses.flat(), sign)) ||
        CLOSE_SIGNS.some((sign) => stretches.some((stretch) => shows(stretch, sign)))
    );
}
