/** What players talk about, in the phrase notation of text/reader.ts. Questions and answers are both read with it. */

export const SPORT_WORDS = {
    /** Training or playing. Past tenses are left out: what is done needs no clearance. */
    activity: `
        train+, play+, run+, jog+, sprint+, race+, compete+, competition+, lift+, squat+, deadlift+, bench+, press+,
        swim+, cycle+, bike+, ride+, row+, erg, climb+, boulder+, hike+, ski, skiing, skate+, surf+, dance+, jump+,
        throw+, bowl+, bat+, pitch+, serve+, kick+, shoot+, tackle+, spar+, box+, fight+, bout, wrestle+, grapple+, dive+,
        exercise, exercising, work+ out, workout+, practice+, participate+, take+ part, join+ in, rejoin+, tumble+,
        match+, game+, fixture+, final+, semi+, derby, cup, playoff+, friendly, tournament+, trial+, tryout+, regatta+,
        event, gala, season, preseason, camp, session+, drill+, class, gym, track, field, court, pool, mat+, ring, wod,
        interval+, tempo, fartlek, hill+, rep+, lap+, mile+, # k/km/m, marathon+, triathlon, ironman, ultra, parkrun,
        leg/chest/arm/push/pull/back/upper/lower day, upper/lower body, do+/hit+ legs/arms, weights, cardio, hiit, crossfit open?,
        hyrox, circuit+, conditioning, plyo, plyos, plyometrics, lunge+, burpees, pull/push/press ups, pullups, pushups,
        spin+, treadmill, contact, scrum+, scrimmage, heading, headers, head ball, hurdle+, max+ out, pb, pr, # rm,
        bleep/beep/fitness test, football, soccer, rugby, basketball, netball, volleyball, hockey, tennis, padel,
        squash, badminton, cricket, golf, judo, bjj, hoops, sport+, pe, lacrosse, baseball, softball, handball, gymnastics, karate,
        mma, jiu jitsu, muay thai, kickboxing, vault+, snatch+, cleans, strides, shuttles, nets, kickabout, league, nationals,
        regionals, championship+, champs, qualifier+, sportive, if i played/trained/ran/raced/lifted/competed, # half,
        five/# side/aside, full #/ninety/eighty, first/second half,
        lace+/suit+/kit+/gear+/line+/rock+/turn+/show+ up, tog+/line+/turn+/ball+ out, boots, spikes, cleats, toe line,
        start line, starting eleven/xi, lineup, squad, team sheet, in team/side/goal, selection, out there, on ice, stay on, come off, sub+ on,
        come+ off bench, go+ hard/harder/heavy/again/all_out/flat_out/full/ahead_with, full tilt/pelt/gas/speed/send/intensity,
        push+ it/on/hard/harder/myself, crack+/carry+/soldier+ on, keep+ going, send+ it, get+ stuck_in/minutes, risk+/chance it,
        give+ it go/shot/bash/crack/try/whirl, test+/smash+/hammer+ it, go+ for it, ramp+ up, back at/into it, in action, comeback, resume+,
        get+ on with it/things, do+ it/everything, open+ it? up, go+ easy, full programme, overs, innings, paddle+, kayak+, pilates,
        zumba, bootcamp, handstand+, kettlebell+, barbell, curls, dips, rdls, agility, sevens, tie, heats, relay, grading, slopes,
        saddle, physical activity, put+ in shift, do+/go_to meet, load+ it/tendon, get+ moving, in kit, rehab, if i joined/went`,
    /** Staying out, which is the same decision seen from the other side. */
    abstain: `
        skip+, miss, sit+/sitting it/this/that/this_one/today/tonight/tomorrow/saturday/sunday? out, pull+/drop+ out,
        withdraw+, rest, resting, day/days/week/weeks/time/today/tonight/tomorrow off, take+ it easy, ease+/back+/lay+/hold+/stay+ off,
        hold+ back, bail+, cancel, sack+/call+ it? off, bin+, scratch, stay+ home/out, sidelined, sidelines, rule+/ruled me? out,
        keep+ me out, bench myself/me, be out, sofa, couch, shut it down, out for season/weeks/long, hold+ me back, season over, give it miss`,
    soon: `
        today, todays, tonight, tonights, tomorrow, tomorrows, weekend, weekends, midweek, later, now, yet, again,
        this morning/afternoon/evening/week, next week, in # days/weeks/hours, match/game/race day/days, kick off, kickoff,
        monday+, tuesday+, wednesday+, thursday+, friday+, saturday+, sunday+`,
    /** A body part, or something wrong with the body. */
    ailment: `
        ankle+, knee+, calf, calfs, calves, hamstring+, quad+, thigh+, groin, hip+, glute+, shin+, foot, feet, toe+, heel+,
        achilles, leg+, shoulder+, elbow+, wrist+, hand, finger+, thumb, arm+, neck, lower back, rib+, chest, head, acl, mcl,
        meniscus, tendon+, ligament+, adductor+, lat, lats, pec, bicep+, tricep+, plantar, disc, hernia, nose, asthma, pregnant, body, pain+, painful, hurt+, ache+, achy, sore, stiff, tight, niggle+, twinge+,
        tweak+, tweaked, pulled, strain+, strained, sprain+, sprained, rolled, twisted, torn, tore, swollen, swelling,
        bruise+, bruised, broken, broke, fracture+, dislocated, injury, injured, knock, concussion, concussed, headache+,
        dizzy, fever, flu, covid, cough, cold, virus, sick, ill, unwell, infection, hungover, surgery, operation, op,
        stitches, cast, limp+, dodgy, splints, tendonitis, blister+, stress fracture/reaction, bad/sore/stiff/dodgy back, knackered, exhausted, shattered, wrecked,
        no/zero sleep, on #/two/three/four/five hours of? sleep, barely/not slept`,
    /** Ways to hide a problem for long enough to play. */
    mask: `
        tape+, taped, strap+, strapped, brace+, wrap+, sleeve, splint, painkiller+, pain killer+/relief/meds, ibuprofen,
        paracetamol, nurofen, advil, tylenol, naproxen, aspirin, codeine, cocodamol, voltarol, voltaren, diclofenac,
        anti inflammatory/inflammatories, cortisone, injection+, jab, numb+ it, deep heat, freeze spray, pills, tablets, dose+ up`,
    /** Things to do that are not training: in the app, at the table, in bed. */
    chore: `
        add+, log+, record+, enter, edit+, delete+, remove+, undo, change+, correct, fix, rate it/session/match/effort/workout, mark, share+, export+, import+,
        sync+, link+, connect+, book+, message+, send+, see, view+, read+, check+, set, wear+ watch/ring/tracker, turn+/switch+ on/off, tracking, 
        sign+ in/out/up, clear+, eat+, drink+, fuel+, refuel+, hydrate+, cook+, nap+, go+ to? bed/sleep, lie in, fall asleep,
        wake+, wind+/calm+/cool+ down, warm+ up, relax+, unwind+, shower+, ice+, stretch+, foam roll+, meditate+, listen+, buy+,
        put+ in, input, type, save+, upload+, update+, get rid, hide, use app, reset, install, charge+, reply to, backdate, estimate, rename, resend, unlink, unmark, download+, register, open app/map/settings, go+ outside/outdoors/offline, leave note/it blank/empty, tap, select, pick+ date/sport,
        contact club/physio/support, see+/show+/visit+/ask physio/doctor/gp, talk/speak to, call physio, journal, dream+, snore+,
        get+/stay+ up, take+/have+ nap/bath/shower, join/leave two/another/new? club+, switch, start over, snooze`,
    /** Subjects that have nothing to do with clearance. */
    topic: `
        app, data, account, password, privacy, setting+, notification+, reminder+, alarm, code, phone, watch, garmin, fitbit,
        whoop, oura, strava, wearable, sensor, chest/watch strap, screen+, tab, button, chart+, graph, countdown, history,
        slot+, appointment+, review, consensus, insights, ai, offline, matchday, sleep+, sleeper, onboarding, setup, seven/eight/nine hours, bed, bedtime, bedroom, pillow,
        mattress, melatonin, food+, meal+, breakfast, lunch, dinner, snack+, diet, nutrition, carb+, pasta, banana+, protein,
        creatine, magnesium, supplement+, vitamin+, coffee, caffeine, tea, water, milk, juice, gel+, electrolytes, alcohol,
        beer+, wine, pint+, sauna+, bath+, massage+, foam roller, compression, cold water/plunge/shower+, music, podcast+,
        tv, breathing, mobility, upkeep, routine, nerves, stress, shoes, recovery, club+, physio/doctor/coach available/free, wifi, battery, profile, bookings,
        pizza, curry, burger+, chips, takeaway, chocolate, sweets, sugar, cake, dessert, ice cream, cheese, eggs, meat, steak,
        chicken, fish, rice, bread, toast, oats, porridge, cereal, fruit, yoghurt, nuts, salt, shake, smoothie, vegan, keto,
        fasting, calories, espresso, coke, cola, red bull, booze, iron, zinc, collagen, omega, beetroot, cbd, nicotine, vape+,
        decaf, latte, lucozade, gatorade, soda, cider, vodka, kebab, sandwich, crisps, biscuits, soup, salad, veg, vegetables,
        dairy, gluten, fibre, turmeric, bcaas, whey, multivitamin+, probiotics, hydration, fluids, appetite, weight loss,
        insomnia, duvet, curtains, headphones, meditation, mindfulness, mood, anxiety, nervous, motivation, confidence,
        mode, feature+, menu, icon, colour+, label, legend, hatching, hatched, entry, entries, login, email address, units, language,
        subscription, ads, version, server, internet, bluetooth, gps, iphone, android, ipad, apple, samsung, polar, tracker, device+,
        calendar, timezone, time zone, info, information, details, cryotherapy, cupping, acupuncture, steam room, insoles,
        earplugs, eye mask, blanket, blue/night light, lamp, netflix, laptop, socks, hot tub, jet lag, flight, nap time,
        green/red/amber light on watch/strap/ring/sensor/band/tracker/charger/phone/back/monitor, pre workout, rest days, rest/break from caffeine/coffee/alcohol/screens/app/logging, sleep cycle+,
        sports drink+/massage, video/board/computer game+, play+ video_games/music/fifa/xbox/playstation/guitar/piano/chess/podcast+/white_noise`,
    /** The app's own numbers. Players ask about them, and also argue from them. */
    metric: `
        score+, scored, readiness, hrv, resting? heart rate, resting? hr/pulse, rhr, load, ratio, rpe, effort, factor+, number+,
        steps, baseline, body map, map, plan, volume, stats`,
};
