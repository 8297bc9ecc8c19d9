/** The pain flow's urgent signs, as groups of concepts. No clinician has reviewed them. */
import type { BODY_WORDS } from './bodyWords';
import type { SYMPTOM_WORDS } from './symptomWords';

export type Concept = keyof typeof BODY_WORDS | keyof typeof SYMPTOM_WORDS;

/** A sign is present when something from each of its groups is. */
export type Sign = Concept[][];

const LIMB: Concept[] = ['leg', 'limb', 'fracture'];
const TRUNK: Concept[] = ['belly', 'groin'];
const NERVES: Concept[] = ['numb', 'unfelt', 'tingling'];
const HEAD_SYMPTOMS: Concept[] = ['sick', 'dazed', 'amnesia', 'faint', 'headache', 'weak', ...NERVES];

/** Urgent by name alone, unless the player speaks of them as past or in general. */
export const INJURIES: Concept[] = ['concussion', 'fracture', 'clot'];

/** These may be spread over the whole question: "Banged my head. Been sick twice." */
export const SPREAD_SIGNS: Sign[] = [
    [['emergency']],
    [['chest'], ['breathless', 'sweating', 'sick', 'faint', 'spreading', 'tingling', 'numb']],
    [['breathless'], ['atRest']],
    [['head', 'headache'], ['blow'], [...HEAD_SYMPTOMS, 'severe', 'worse', 'unwell']],
    [['concussion', 'headBlow'], HEAD_SYMPTOMS],
    [['blow'], ['amnesia', 'faint']],
    [['blow'], ['dazed'], ['sick']],
    [['back'], ['seat', 'pelvis', 'groin'], NERVES],
    [['back'], ['toilet']],
    [['back'], ['leg'], ['weak']],
    [[...TRUNK, 'pelvis'], ['blow'], ['pain', 'sore', 'sick', 'rigid', 'swollen']],
    [TRUNK, ['pain', 'sore'], ['faint']],
    [['belly'], ['pain'], ['sudden']],
    [LIMB, ['swollen'], ['inflamed']],
    [LIMB, ['unsupported', 'broken']],
    [['agony'], ['pain', 'sore', 'blow', 'headache', 'chest', 'head', 'back', 'pelvis', ...TRUNK, ...LIMB]],
    [['urine'], ['dark'], ['pain', 'sore']],
];

/** These count only close together, since "chest is fine and my calf is tight" is not a tight chest. */
export const CLOSE_SIGNS: Sign[] = [
    [INJURIES, ['suspected']],
    [['chest'], ['pain', 'tight']],
    [['pelvis'], ['pain', 'swollen', 'twisted']],
    [['pelvis', 'seat'], ['unfelt']],
    [['pelvis', ...TRUNK], ['numb']],
    [['urine'], ['blood', 'cola', 'inflamed']],
    [['leg'], ['swollen', 'inflamed']],
    [LIMB, ['misshapen', 'numb', 'bloodless']],
    [['pain', 'headache'], ['severe']],
    [['pain', 'headache'], ['worse'], ['fast']],
];
