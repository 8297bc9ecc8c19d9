/** Symptoms as players type them, in the phrase notation of text/reader.ts. */

export const SYMPTOM_WORDS = {
    /** Urgent with no more said. */
    emergency: `
        can_not/can_barely/can_hardly/struggling_to/hard_to/hurts_to breathe/breath, trouble/difficulty breathing,
        passed/blacked/knocked out, unconscious, lost consciousness, fainted, collapsed, seizure, heart attack,
        cough+/coughed/vomiting/vomited/throw+/threw up? blood, concussed,
        have/got/suspected/possible/it/be concussion, can_not/unable_to/will_not bear/put/take/hold any? weight,
        can_not/unable_to walk/weight_bear/stand_on/stand_up,
        can not feel/move left/right? leg+/foot/feet/toe+/arm+/hand+/finger+/neck, bone is? sticking/poking/showing,
        lost/losing/no bladder/bowel control, lost/losing/can_not control of? bladder/bowels, rhabdo, excruciating,
        unbearable, agony, agonising`,
    chest: `chest, heart, sternum, breastbone`,
    head: `head, heads, neck, skull, temple, face, jaw`,
    concussion: `concussion, whiplash, headbutt, headbutted`,
    back: `back, spine, sciatica`,
    belly: `abdomen, abdominal, stomach, belly, tummy, gut, side, flank, kidney+, rib+, groin`,
    pelvis: `testicle+, testicular, balls, scrotum, pelvis, pelvic, crotch, genitals, saddle area, between legs`,
    leg: `leg, legs, calf, calves, quad+, thigh+, hamstring+`,
    limb: `
        arm+, forearm, hand+, finger+, thumb, wrist, elbow, shoulder, collarbone, knee, kneecap, shin, ankle, foot,
        feet, toe+`,
    urine: `urine, pee+, peed, wee+, piss+, urinate+`,
    toilet: `
        bladder, bowel+, incontinent, incontinence, wet/wetting/soiled myself, leaking urine,
        can_not/trouble/struggling_to/hard_to pee+/wee+/urinate+/poo`,
    blow: `
        knock, knocked, hit, blow, bang, banged, bump, bumped, clash, clashed, kick, kicked, kneed, elbowed, punched,
        punch, whacked, smacked, smashed, cracked, struck, tackle, tackled, collision, collided, crash, crashed, fell,
        fall, landed, elbow/knee/ball/boot/shoulder to`,
    pain: `pain+, painful, hurt+, ache+, stabbing, killing`,
    sore: `sore, soreness, doms, wrecked, stiff`,
    tight: `tight, tightness, heavy, heaviness, pressure, crushing, squeezing, squeezed`,
    spreading: `spread+, radiate+, down left? arm`,
    severe: `
        severe, worst, extreme, intense, worse fast/quickly/rapidly/by_minute/by_hour/and_worse/every_hour,
        rapidly/quickly/fast worsening/getting_worse, worsening fast/quickly/rapidly`,
    breathless: `breathless, breathlessness, short/shortness/out of breath, catch breath, gasping`,
    sweating: `sweat+, sweaty, clammy`,
    sick: `sick, nausea, nauseous, queasy, vomit, vomiting, vomited, puke+, puked, throw+/threw/thrown up`,
    dazed: `
        confused, confusion, dazed, drowsy, drowsiness, sleepy, groggy, foggy, blurry, blurred, slurring,
        seeing/saw stars/double, not remember`,
    faint: `faint, faintness, dizzy, dizziness, lightheaded, light headed, woozy`,
    headache: `headache+, head is? ache+/hurt+/pounding/throbbing`,
    weak: `weak, weaker, weakness, weakening, giving way`,
    tingling: `tingle+, tingly, pins and needles`,
    numb: `numb, numbness, no/lost feeling, is/gone/went/feels/turned ice? cold/blue, cold and pale/blue/white`,
    swollen: `swollen, swelling, swelled, puffy, ballooned`,
    inflamed: `is/feels/looks/and/gone/all warm/hot/red, warm/hot/red and/to_touch, redness`,
    misshapen: `
        deformed, misshapen, crooked, wonky, dislocated, out of shape/place/socket,
        wrong/weird/funny/odd angle/shape/way, looks bent`,
    blood: `blood, bloody, bleeding, pink`,
    cola: `cola, coke, brown, tea coloured/colored`,
    dark: `dark`,
    denial: `no, not, without, never, not have/feel/feeling/been any?`,
    /** Carries a denial on to the next symptom. */
    nor: `or, nor`,
    /** Idioms that borrow a word from the lists above. */
    other: `
        chest day/strap/press/session/workout/exercises/muscles/infection, heart rate, knocked out of/in/on_penalties,
        to/i numb, numb it, passed out on sofa/couch, leg day, wee small, brown rice, #/five side,
        chest is/feels fine/ok, intense session/training/workout`,
};
