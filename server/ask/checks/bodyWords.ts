/** Parts of the body as players name them, in the phrase notation of text/reader.ts. */

/** Each of these is one slot of a phrase. */
export const SIDE = 'left/right/lower/big/both?';
export const EXTREMITY = 'arm+/hand+/finger+/thumb+/pinky/foot/feet/toe+';
const JOINT = 'wrist+/elbow+/shoulder+/hip+/knee+/ankle+';
export const BONE_OR_JOINT = `${JOINT}/bone+/forearm+/collarbone/collar_bone/kneecap/knee_cap/shin+/heel+/tibia/femur`;

export const BODY_WORDS = {
    chest: `chest, heart, sternum, breastbone, breast bone, ticker`,
    head: `head, heads, neck, skull, temple, face, jaw, mouth, nose, chin, forehead, noggin, bonce, helmet, lid`,
    back: `back, backache, spine, spinal, lumbar, disc, sciatica, tailbone, coccyx`,
    belly: `abdomen, abdominal, stomach, belly, tummy, gut, guts, side, flank, kidney+, rib+, spleen, solar plexus`,
    groin: `groin`,
    seat: `bum, butt, buttock+, backside, arse, ass, anus, inner thigh+`,
    pelvis: `
        testicle+, testicular, testes, testie+, scrotum, balls, ballsack, ball sack, bollock+, goolies, nads,
        crown jewels, left/right nut/ball, in/to nuts, nut/nuts is/are, pelvis, pelvic, ovary, ovaries, crotch,
        genitals, privates, private parts, penis, willy, vagina, perineum, saddle area/region, between legs,
        down there`,
    leg: `leg, legs, calf, calves, quad+, thigh+, hamstring+`,
    limb: `${EXTREMITY}, ${BONE_OR_JOINT}, limb+, achilles, bicep+`,
};
