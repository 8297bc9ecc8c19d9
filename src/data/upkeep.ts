/** A few gentle minutes for each body part. No clinician has reviewed this list. */
import type { BodyPart } from '../../contract/regions';
import type { Intervention } from '../../contract/vocabulary';

export interface Upkeep {
    intervention: Intervention;
    minutes: number;
    how: string;
}

/** As each reads inside a sentence. */
export const INTERVENTION_WORDS: Record<Intervention, string> = {
    mobility: 'mobility work',
    stretching: 'stretching',
    foamRolling: 'foam rolling',
    easyWalk: 'easy walking',
    heat: 'heat',
};

const move = (how: string): Upkeep => ({ intervention: 'mobility', minutes: 3, how });
const stretch = (how: string): Upkeep => ({
    intervention: 'stretching',
    minutes: 3,
    how: `${how} Hold a mild pull for 30 seconds, rest and repeat.`,
});
const roll = (where: string): Upkeep => ({
    intervention: 'foamRolling',
    minutes: 2,
    how: `Roll slowly and lightly ${where}, keeping off bone and any bruise.`,
});
const WALK: Upkeep = { intervention: 'easyWalk', minutes: 5, how: 'Stroll on flat ground, with short, even steps.' };
const HEAT: Upkeep = {
    intervention: 'heat',
    minutes: 5,
    how: 'Rest a warm pack on it, wrapped in a towel. Skip this if it is swollen, bruised or numb.',
};

const SHOULDER_ROLLS = move('Roll your shoulders slowly backwards, then forwards.');
const ARM_CIRCLES = move('Lean on a table, let the arm hang, and swing it in small circles.');
const ELBOW_BENDS = move('Bend and straighten the elbow slowly, with nothing in your hand.');
const ANKLE_CIRCLES = move('Sit down, point and lift the foot, then draw slow circles with it.');
const HEEL_SLIDES = move('Lie on your back and slide the heel slowly towards you and away.');

/** The head, chest and abdomen have none: soreness there is not something to work on alone. */
export const UPKEEP: Record<BodyPart, readonly Upkeep[]> = {
    head: [],
    chest: [],
    abdomen: [],
    neck: [move('Sit tall and turn your head slowly each way. Skip this after a knock, or if you feel dizzy.'), HEAT],
    trap: [SHOULDER_ROLLS, stretch('Tip your ear towards the other shoulder, without pulling.'), HEAT],
    shoulder: [ARM_CIRCLES, SHOULDER_ROLLS],
    rearShoulder: [ARM_CIRCLES, stretch('Draw the arm across your chest.')],
    upperBack: [
        move('Sit with your arms crossed and turn slowly each way.'),
        roll('beside your shoulder blades'),
        HEAT,
    ],
    side: [move('Stand tall and slide a hand slowly down each leg in turn.'), WALK],
    upperArm: [ELBOW_BENDS, HEAT],
    triceps: [ELBOW_BENDS, stretch('Reach the hand behind your neck, with the elbow up.')],
    forearm: [
        move('Circle the wrist slowly, then open and close the hand.'),
        stretch('Hold the arm straight and ease the hand down.'),
    ],
    lowerBack: [move('Lie on your back with your knees bent, and rock them from side to side.'), WALK, HEAT],
    groin: [move('Lie on your back with your knees bent, and let one knee drift a little way out and back.'), WALK],
    glute: [stretch('Lie on your back and hug the knee towards the other shoulder.'), roll('over the buttock'), WALK],
    quad: [stretch('Hold a wall and bring your heel up behind you.'), roll('along the front of the thigh'), WALK],
    hamstring: [
        move('Lie on your back, hold behind the thigh, and slowly bend and half straighten the knee.'),
        WALK,
        roll('along the back of the thigh'),
    ],
    knee: [HEEL_SLIDES, WALK],
    shin: [ANKLE_CIRCLES],
    calf: [ANKLE_CIRCLES, stretch('Lean on a wall with that leg behind you, heel down.'), WALK],
    ankle: [ANKLE_CIRCLES],
    achilles: [ANKLE_CIRCLES],
};
