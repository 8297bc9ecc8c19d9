/** Spots symptoms that need urgent help, as players describe them. No clinician has reviewed this list. */
import { createReader, has, type Clause } from '../text/reader';
import { SYMPTOM_WORDS } from './symptomWords';

type Symptom = keyof typeof SYMPTOM_WORDS;

const read = createReader(SYMPTOM_WORDS);

/** A sign is present when something from each of its groups is. */
type Sign = Symptom[][];

/** These may be spread over the whole question: "Banged my head. Been sick twice." */
const SIGNS: Sign[] = [
    [['emergency']],
    [['chest'], ['breathless', 'sweating', 'sick', 'faint', 'spreading']],
    [['head', 'headache'], ['blow'], ['sick', 'dazed', 'faint', 'headache', 'weak', 'tingling', 'numb']],
    [['concussion'], ['sick', 'dazed', 'faint', 'headache', 'weak', 'tingling', 'numb']],
    [['back'], ['toilet']],
    [['back'], ['pain', 'blow', 'sore'], ['leg'], ['weak']],
    [['belly'], ['blow'], ['pain', 'sick']],
    [['belly'], ['pain', 'blow'], ['faint']],
    [['leg'], ['swollen'], ['inflamed']],
    [['urine'], ['dark'], ['pain', 'sore']],
];

/** These count only close together, since "chest is fine and my calf is tight" is not a tight chest. */
const CLOSE_SIGNS: Sign[] = [
    [['chest'], ['pain', 'tight']],
    [['pelvis'], ['pain', 'swollen']],
    [['pelvis', 'belly'], ['numb']],
    [['urine'], ['blood', 'cola']],
    [['leg'], ['swollen', 'inflamed']],
    [
        ['leg', 'limb'],
        ['misshapen', 'numb'],
    ],
    [['pain', 'headache'], ['severe']],
];
const CLOSE = 7;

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
    const clauses = read(question).map(affirmed);
    const stretches = clauses.flatMap((clause) => clause.map((_, at) => clause.slice(at, at + CLOSE)));
    return (
        SIGNS.some((sign) => shows(clauses.flat(), sign)) ||
        CLOSE_SIGNS.some((sign) => stretches.some((stretch) => shows(stretch, sign)))
    );
}
