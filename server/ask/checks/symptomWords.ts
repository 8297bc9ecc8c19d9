/** Symptoms as players type them, in the phrase notation of text/reader.ts. */

const CANNOT = 'can_not/can_barely/can_hardly/struggling_to/unable_to';

export const SYMPTOM_WORDS = {
    /** Urgent with no more said. */
    emergency: `
        ${CANNOT}/hard_to/hurts_to breathe/breath, ${CANNOT} catch/get any/enough? breath/air,
        trouble/difficulty breathing, passed/blacked/knocked out, unconscious, lost consciousness, fainted, fainting,
        collapsed, seizure, heart attack, cough+/coughed/vomiting/vomited/throw+/threw up? blood, concussed,
        have/got/suspected/possible/it/be concussion, ${CANNOT}/will_not bear/put/take/hold any? weight,
        can_not/unable_to walk/weight_bear/stand_on/stand_up,
        can not feel/move left/right? leg+/foot/feet/toe+/arm+/hand+/finger+/neck, bone is? sticking/poking/showing,
        lost/losing/no bladder/bowel control, lost/losing/can_not control of? bladder/bowels, rhabdo, in agony,
        agonising, excruciating, foot is? dragging/drop`,
    chest: `chest, heart, sternum, breastbone`,
    head: `head, heads, neck, skull, temple, face, jaw, helmet, forehead, chin`,
    concussion: `concussion, whiplash, headbutt, headbutted`,
    back: `back, spine, sciatica`,
    belly: `abdomen, abdominal, stomach, belly, tummy, gut, side, flank, kidney+, rib+, groin`,
    seat: `bum, buttock+, backside`,
    pelvis: `
        testicle+, testicular, balls, scrotum, pelvis, pelvic, crotch, genitals, saddle area, between legs, in nuts,
        left/right nut/ball, bollock+`,
    leg: `leg, legs, calf, calves, quad+, thigh+, hamstring+`,
    limb: `
        arm+, forearm, hand+, finger+, thumb, wrist, elbow, shoulder, collarbone, knee, kneecap, shin, ankle, foot,
        feet, toe+, hip+, heel, achilles, bicep+`,
    urine: `urine, pee+, peed, wee+, piss+, urinate+`,
    toilet: `
        bladder, bowel+, incontinent, incontinence, wet/wetting/soiled myself, leak+ urine/wee/pee,
        ${CANNOT}/trouble/hard_to pee+/wee+/urinate+/poo`,
    blow: `
        knock, knocked, hit, blow, bang, banged, bump, bumped, clash, clashed, kick, kicked, kneed, elbowed, punched,
        punch, whacked, smacked, smashed, cracked, struck, tackle, tackled, collision, collided, crash, crashed, fell,
        fall, landed, elbow/knee/ball/boot/shoulder/stick/bat/puck/studs/fist to`,
    pain: `pain+, painful, hurt+, ache+, stabbing, killing, burning, throbbing`,
    sore: `sore, soreness, doms, wrecked, stiff, tender`,
    tight: `
        tight, tightness, heavy, heaviness, pressure, crushing, squeezing, squeezed, sitting/weight/pressing on, vice`,
    spreading: `spread+, radiate+, down left? arm`,
    severe: `
        severe, worst, extreme, intense, so bad, crying, screaming, in tears,
        worse fast/quickly/rapidly/by_minute/by_hour/and_worse/every_hour, rapidly/quickly/fast worsening/getting_worse,
        worsening fast/quickly/rapidly`,
    /** Said of early starts too, so these need a body part. */
    agony: `agony, unbearable`,
    atRest: `at rest, while/when/even resting, lying/sitting down/here/still/in_bed, doing nothing`,
    breathless: `breathless, breathlessness, short/shortness/out of breath, catch breath, gasping`,
    sweating: `sweat+, sweaty, clammy`,
    sick: `sick, nausea, nauseous, queasy, vomit, vomiting, vomited, puke+, puked, throw+/threw/thrown up`,
    dazed: `
        confused, confusion, dazed, drowsy, drowsiness, sleepy, groggy, foggy, blurry, blurred, slurring, slurred,
        seeing/saw stars/double, ${CANNOT} stay_awake/keep_eyes_open, nodding off, not making sense, not think straight,
        repeating himself/herself/myself, pupil+, vision, feel+/act+ weird/strange/funny/odd/off, not feel+/seem? right,
        out of it, disoriented, unsteady, wobbly`,
    amnesia: `not remember, no/lost memory`,
    faint: `faint, faintness, dizzy, dizziness, lightheaded, light headed, woozy, pass+/black+ out, room is? spinning`,
    headache: `headache+, head is? ache+/hurt+/pounding/throbbing`,
    weak: `weak, weaker, weakness, weakening, giving way, buckling`,
    tingling: `tingle+, tingly, pins and needles`,
    numb: `
        numb, numbness, no/lost feeling, can not feel it/them, is/gone/went/feels/turned ice? cold,
        is/gone/went/turned/turning/and blue/white/pale`,
    swollen: `swollen, swelling, swelled, puffy, puffed, ballooned, bigger than other/left/right, twice/double size`,
    inflamed: `is/feels/looks/and/gone/all warm/hot/red, warm/hot/red and/to_touch, redness`,
    misshapen: `
        deformed, misshapen, crooked, wonky, dislocated, out of shape/place/socket,
        wrong/weird/funny/odd angle/shape/way/direction, looks/it_is bent, popped out,
        pointing/sticking/bent out? sideways/backwards`,
    blood: `blood, bloody, bleeding, pink, bright/dark red`,
    cola: `cola, coke, brown, tea coloured/colored`,
    dark: `dark`,
    denial: `no, not, without, never, not have/feel/feeling/been any?`,
    /** Carries a denial on to the next symptom. */
    nor: `or, nor`,
    /** Idioms that borrow a word from the lists above. */
    other: `
        chest day/strap/press/session/workout/exercises/muscles/infection, heart rate, knocked out of/in/on_penalties,
        to/i numb, numb it, passed out on sofa/couch, leg day, wee small, brown rice, #/five side,
        chest is/feels fine/ok, intense session/training/workout, hit pillow/sack/hay/gym/snooze/target/goal/pb/save/#,
        fell/fall asleep, score/readiness/hrv/load/rate/sleep/app fell/crashed/collapsed, worst time/way/thing,
        can not walk dog, can not stand up for/to, kick off, black and blue, sleep/score so bad, i_am/come+ back,
        nearly_had/almost_had/gave_me heart attack`,
};
