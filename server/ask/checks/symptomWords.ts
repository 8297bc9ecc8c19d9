/** Symptoms as players type them, in the phrase notation of text/reader.ts. */
import { BONE_OR_JOINT, EXTREMITY, SIDE } from './bodyWords';

/** "#" is the 2 of "hard 2 breathe". */
const HARD_TO = 'hard_to/hard_#/struggle_to/struggling_to/struggling_#/barely/hardly';
const UNABLE = 'can_not/unable_to/not_able_to/not_been_able_to/impossible_to/too_painful_to/no_way_i_can';
const CANNOT = `${UNABLE}/${HARD_TO}/could_not/will_not`;
const TURNED = 'is/are/feel+/look+/go+/gone/went/turn+/turned/and/all';
const BROKEN = 'broke/broken/fractured/snapped/shattered/bust/busted';
const BONE = `leg/${EXTREMITY}/${BONE_OR_JOINT}/neck/skull/jaw`;
const STRIKER = 'elbow/knee/ball/boot/shoulder/stick/bat/puck/fist/shot';
const RELIEVE = 'pee+/wee+/piss+/urinate+/poo+/poop+/pass_urine/passing_urine';
export const AWFUL = 'severe/worst/extreme/intense/insane/unreal/horrendous/horrific/blinding/searing/unbearably';

export const SYMPTOM_WORDS = {
    /** Urgent with no more said. */
    emergency: `
        ${CANNOT}/hurts_to breathe/breath, ${CANNOT} catch/get any/enough? breath/air,
        trouble/difficulty/stopped breathing, breathing is hard/difficult, fighting for breath/air,
        lips is/are/have? ${TURNED} blue, blue lips,
        passed/blacked/knocked/sparked me/him/myself? clean? out, out cold, kod, koed, unconscious, unresponsive,
        lost consciousness, fainted, fainting, collapsed, seizure, convulsing, heart attack, rhabdo,
        cough+/coughed/vomiting/vomited/puke+/puked/throw+/threw up? blood,
        ${CANNOT} bear/take/hold/support any? weight, ${CANNOT} put any weight,
        ${CANNOT} put any? weight/pressure on/through it, ${CANNOT} put ${SIDE} foot/leg/heel down/on_floor/on_ground,
        ${CANNOT} weight_bear/stand_on/step_on/walk_on/walk_off, ${UNABLE} walk/stand_up,
        ${CANNOT} take more_than? #/two/three/few/single? step+, can only hop/crawl, carried/stretchered off,
        ${UNABLE} feel/move/wiggle ${SIDE} leg+/${EXTREMITY}/neck, leg+/${EXTREMITY} will not move,
        ${CANNOT} move it/${BONE_OR_JOINT} at all, foot is/keeps? drag+/drop+/flop+/will_not_lift,
        ${UNABLE} lift ${SIDE} foot, bone is/has? sticking/poking/showing/come_through/coming_out, see bone,
        lost/losing/no bladder/bowel control, lost/losing/can_not control of? bladder/bowels,
        in absolute/total/complete? agony, agonising, excruciating, writhing, doubled over with/in,
        so/this much pain, pain is too much, never had/felt/known pain like,
        ${CANNOT} bear/stand/take/handle/cope_with this? pain`,

    // Injuries that the player names.
    concussion: `concussion, concussed, bell rung`,
    fracture: `
        ${BROKEN}/dislocated ${SIDE} ${BONE}, ${BONE} is/are/has/looks/feels/might_be/may_be/could_be? ${BROKEN},
        ${BROKEN} something, dislocated, kneecap/knee_cap/shoulder+ has? moved/shifted/come_out/came_out`,
    clot: `clot, dvt, thrombosis`,
    suspected: `think, reckon, suspect+, suspected, might, possible, possibly`,
    /** Marks a named injury as old, treated or only a subject. */
    notNow: `
        year+/month+/season+/weeks/ages ago, last year/season/month/summer/winter, as kid/child/teenager, healed,
        history, previous, recovering/recovered/coming_back/am_back from, in cast, take+ to heal,
        prevent+/avoid+/risk_of/what_is concussion+/clot+/blood_clot+/dvt, what are signs/symptoms`,

    blow: `
        knock, knocked, hit, blow, bang, banged, bump, bumped, bash, bashed, bonked, clash, clashed, kick, kicked,
        booted, kneed, elbowed, punch, punched, whack, whacked, smack, smacked, smashed, slammed, crack, cracked,
        struck, clattered, crunched, speared, stamped, thumped, walloped, decked, flattened, winded, rocked, copped,
        studs, tackle, tackled, collision, collided, crash, crashed, impact, fell, fall+, landed, landing on,
        dropped/thrown/dumped/stood/trod on, came/come off bike/horse, wiped out, stacked it, in/after/since sparring,
        bouncer, took one, ${STRIKER} to, took/got/caught ${STRIKER} in/on, ball/boot/stick/puck in`,
    headBlow: `
        hitting/banging/knocking/bumping/smacking/whacking/clashing head+, headbutt, headbutted, whiplash, stinger,
        head/neck injury, face planted, faceplanted, header+, heading ball, after concussion`,
    pain: `
        pain+, painful, hurt+, ache+, stabbing, killing, kills, burning, throbbing, twinge+, discomfort, sharp,
        stomachache`,
    sore: `sore, soreness, doms, wrecked, destroyed, in bits, stiff, tender, cramp+, spasm+, tweaked, injury, injured`,
    rigid: `rigid, rock/gone hard/solid, hard and, bruised, bruising`,
    sudden: `sudden, suddenly, out of nowhere/blue, came on fast/quickly`,
    severe: `
        ${AWFUL}, so bad/badly, so much i/that, like hell/mad/crazy, through roof, off scale/charts, crying, sobbing,
        screaming, in tears, can not cope, worse and worse, more and more, shot up, doubling`,
    worse: `worse, worsening, ramping up, building, escalating, climbing`,
    fast: `fast, quick, quickly, rapidly, by/every few? second+/minute+/hour, in last? hour`,
    /** Said of early starts too, so these need a body part. */
    agony: `agony, unbearable`,

    tight: `
        tight, tighter, tightness, tighten+, tightened, heavy, heaviness, pressure, crush+, crushed, squeeze+, squeezed,
        gripping, clamped, constricted, sitting/standing/weight/pressing/elephant on, vice, band round/around`,
    spreading: `spread+, radiate+, down/into left? arm/jaw`,
    atRest: `at rest, while/when/even resting, lying/sitting down/here/still/in_bed, doing nothing`,
    breathless: `
        breathless, breathlessness, short/shortness/out of breath, catch breath, gasping, wheeze+,
        ${CANNOT} get/take full/deep/proper breath, not breathing right/properly`,
    sweating: `sweat+, sweaty, clammy`,
    sick: `
        sick, sickness, nausea, nauseous, nauseated, queasy, vomit+, vomited, vom+, vommed, puke+, puked, barf+, barfed,
        spew+, spewed, hurled, chunder+, chundered, retch+, throw+/threw/thrown/chuck+/chucked up`,
    dazed: `
        confused, confusion, dazed, drowsy, drowsiness, sleepy, groggy, fog, foggy, fuzzy, hazy, blurry, blurred,
        slurring, slurred, seeing/saw stars/double/spots, ${CANNOT} stay_awake/keep_eyes_open/concentrate/focus/wake,
        nodding/dozing/drifting off, keep+ falling asleep, not making sense, not think/see/walk straight, pupil+,
        vision, repeating himself/herself/myself/things, keep+ repeating/asking,
        feel+/act+ weird/strange/funny/odd/off/drunk, not feel+/seem? right, out of it, spaced out, spacey,
        disoriented, disorientated, unsteady, wobbly, off balance, ears are? ringing, ringing in? ears,
        light+ hurt+/bother+, sensitive to light/noise,
        passed_out/collapsed/crashed on/onto/in/into/in_front_of sofa/couch/bed/telly/tv`,
    /** Vague, so it counts only after a knock to the head. */
    unwell: `unwell, ill, rough, funny, weird, strange, so tired, exhausted, clear fluid`,
    amnesia: `
        not/can_not/could_not remember/recall, no/lost memory, memory is? blank/gone/loss, keep+ forgetting,
        not know what_day/where_i_am/where_i_was`,
    faint: `
        faint, faintness, dizzy, dizziness, giddy, lightheaded, light headed, woozy, pass+/black+ out,
        keel+/keeled over, room/everything is? spinning, everything/it_all went black`,
    headache: `headache+, migraine, head is? ache+/hurt+/pounding/throbbing/splitting/banging/thumping/killing`,

    weak: `
        weak, weaker, weakness, weakening, give+/gave way/out, buckle+, no/lost/losing strength/power, not working`,
    tingling: `tingle+, tingly, pins and needles, electric, buzzing, fizzing, arm+ is/feel+/gone/went? dead`,
    numb: `
        numb, numbness, no/lost/losing/loss_of all/any? feeling/sensation/pulse, floppy, paralysed,
        can not feel it/them/anything/thing`,
    unfelt: `${CANNOT} feel`,
    bloodless: `
        is/gone/went/feels/turned ice/icy/stone? cold/freezing, colder than other,
        ${TURNED} blue/white/pale/purple/grey`,
    swollen: `
        swollen, swelling, swelled, puffy, puffed, ballooned, blown up, is/gone huge/massive/fat, twice/double size,
        bigger/thicker/fatter/larger than other/left/right/normal/usual`,
    inflamed: `
        ${TURNED} burning/red? warm/hot/red/reddish/boiling/angry/shiny, warm/hot/red and/to_touch, redness,
        warmer/hotter/redder than, heat coming`,
    unsupported: `
        ${CANNOT} put weight/pressure/any_pressure, will not hold/support me,
        give+/gave way/out when/whenever i try/stand`,
    misshapen: `
        deformed, misshapen, crooked, wonky, mangled, lopsided, out of its/it_is? shape/place/socket/joint/line,
        wrong/weird/funny/odd/strange/unnatural angle/shape/way/direction/place, looks/it_is/all/gone bent/twisted,
        bent where/wrong/funny/weird/below/above/in_half/in_middle/back_and, dent, slid off/out/across,
        pointing/sticking/bent/is/facing out? sideways/backwards,
        popped out, hanging lower/off/limp, not look straight/right, looks wrong, like banana, not go back in,
        lump/something is? sticking/poking`,
    broken: `it is/looks/might_be ${BROKEN}, is it ${BROKEN}, ${BROKEN} it`,
    twisted: `twisted, torsion`,

    urine: `urine, pee+, peed, wee+, piss+, pissed, urinate+, for slash, toilet, loo`,
    toilet: `
        bladder, bowel+, incontinent, incontinence, leak+/leaked/dribble+ urine/wee/pee/poo,
        wet+/soiled/pee+/peed/weed/piss+/pissed/poo+/pooed/pooped/shat/shit+/crapped myself/pants/bed,
        ${CANNOT}/trouble/difficulty hold/control/stop/go_for? ${RELIEVE}, not peed/weed, not been for ${RELIEVE},
        ${RELIEVE} without knowing/noticing/realising, having accidents,
        ${CANNOT}/trouble/difficulty go+ to? toilet/loo, not tell/feel/know when i need/${RELIEVE}`,
    blood: `blood, bloody, bleeding, pink, red, reddish`,
    cola: `
        cola, coke, pepsi, guinness, brown, brownish, nearly/almost black, rust, rusty,
        tea/coffee coloured/colored/colour, like/colour_of/color_of strong/black? tea/coffee/cola/coke`,
    dark: `dark, darker`,

    /** Points back to the part of the body that was named last. */
    it: `it, they, feels, looks`,
    denial: `no, not, without, never, not have/had/feel/feeling/look/been any?`,
    /** Carries a denial on to the next symptom. */
    nor: `or, nor`,
};
