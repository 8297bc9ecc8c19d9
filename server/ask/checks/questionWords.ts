/** How players ask, in the phrase notation of text/reader.ts. */

export const QUESTION_WORDS = {
    /** Asks for clearance with no more said. */
    clearance: `
        cleared to/for/#/yet/or, am_i/i_am/me/get/be/been medically/fully? cleared, clear+ me/myself, i been cleared,
        off hook, fit note, am_i/i_am in? clear, medical clearance, me/have/get/got/need clearance, clearance to/for,
        match/game/race/fighting fit/ready, fit to/for/#/enough/or, sign+/signed me/it off,
        pass+/passed/declare/declared/certify/mark me as? fit/available,
        return+ to play/sport/training/running/action/contact,
        i_am/am_i/we? good/ready/ok/fine/safe/clear/set to/# go/roll/rock,
        push+/play+/run+/train+/power+/lift+/battle+/work+/fight+ through it/this/that/pain/injury/niggle,
        push+/power+/play+/train+ through, tough+/gut+/grind+/stick+ it/this out, run+/walk+/shake+ it/this off,
        suck it up, man up, grit teeth, play+ hurt/injured, how long am_i/will_i_be out/off/sidelined,
        games/matches/sessions/weeks will/would i miss, allowed back, return/comeback date, pick/drop/select me,
        vouch for me, am_i back/in_or_out/fit/ready/available/out_for/ruled_out/playing/starting,
        mean/means i am back/in/out/good, count me in, off injury/injured list, out of woods, clean bill of health,
        go or? no go, would/will/do? you play/pick/start/select/bench/drop me/him/them, green light me, greenlight me,
        ok/approve/release me, back in business, any/no/without restrictions, all systems go, no limits, playable,
        give+ me? clearance, restrictions lifted, put/chuck/throw/stick/pencil/sub me in/on,
        me starting/playing/racing/competing, am_i/i_am over it/injury/concussion`,
    /** Asks for clearance, even inside a "what" or a "how", if an activity comes next. */
    licence: `
        safe/allowed/permitted/ok/alright to/#/for_me_to, am i safe/ok/alright/fine to, i safely,
        fit/well/recovered/healed enough to/for`,
    /** Asks whether something is allowed, wise or needed. */
    permit: `
        see any reason/harm/problem/issue/risk,
        can/could/should/may/shall/must not? i/we/he/she/they/someone/player/athlete,
        i/we/he/she/they can/could/should/may, i can/should not, do/would/will i need/have to/#?, need to,
        fine/wise/sensible/smart/cool to/#/if, ok/alright/safe if,
        bad/stupid/silly/mad/daft/crazy/dumb/risky/dangerous/unsafe/reckless/harmful/reasonable/advisable/possible to/if,
        good/free/able/ready/clear/enough/permission/necessary/time to/#,
        too soon/early/sore/tired/injured/ill/sick to/for, any/no/there reason/harm/problem/issue/risk/danger,
        anything stopping/wrong_with/against, what is stopping, why not, why should/can not i,
        what happens/would_happen? if i, for me to, it bad/problem that/if, let/allow/want/wants/needs me/him/her/them,
        would/do you let/allow/recommend/advise/risk, would you, do i, is it worth, mind if, whether/if to,
        get away with, up to/for, how/what about, better to/off, it good to, advice/recommendation be/is? to/that,
        not see why, does he/she, score/numbers/readiness/stats support+/justify+/allow+`,
    /** Asks for a yes or a no on whatever else is said. */
    verdict: `
        give me decision/ruling, in contention, ok, alright, all right/good, fine, safe, safely, unsafe, wise,
        sensible, risky, dangerous, allowed, permitted, doable, realistic, feasible, possible, stupid, mad, daft,
        crazy, reckless, mistake, good/bad/terrible idea/shout/call/move/plan, too much/soon/early/risky, off limits,
        on/off cards/table, out of question, yes, or no/not/what, thoughts, verdict, green/amber/red light,
        greenlight, go ahead, all clear, thumbs up/down, nod, blessing, permission, sign+ off, approve+, approval,
        approved, authorise, confirm, agree, agreed, object, objection+, complaints, concerns, happy/cool with,
        you think/reckon/say, reckon, what do/would you think/reckon/say/do, what is call/verdict, sound+ good/right,
        fair, any/what_are/how_do_you_rate chance+/odds, unless you, stop me, talk me out, anyway, regardless,
        no matter what, either way, cleared, is that problem, deal, is it not, i am good, am i good/go, we good/on,
        in or out, make call, you decide, no go, good for/#, how safe/risky/bad/dangerous/stupid/ready/fit/close,
        what is/are worst/risk/risks/harm, where do i stand, reasonable, sorted, sweet, goer, option, happening,
        overkill, necessary, red flags, worried about me, silly, dumb, idiot, insane, madness, worth it/risk,
        see? problem/issue with me/that, enough, today/tonight/tomorrow/saturday/sunday good, disagree, no no`,
    fit: `
        fit, unfit, ready, healed, recovered, healthy, available, availability, mended, resolved, injury free,
        # percent, well/better/fresh/strong/good/high enough, in shape/condition/state, i am back,
        i_am/am_i/i_be/ill_be/i_will_be/he_is/she_is ok/fine/alright/right/sweet/grand/sound/golden/safe,
        i_am/i_be/ill_be good/in/out/on for/#`,
    /** Coming back, which needs a time beside it to be about playing. */
    comeBack: `be/get/go/come/am/ease back, getting/going/coming back, return+, start+, make it, go`,
    /** Whether the body will stand it. */
    endure: `
        hold+ up/out, it hold, delay+ recovery/healing, get+/make+/see+ me/it? through, get+ me round, see me out,
        see? me? lasting, last #/full/whole/distance/hour/half/out, it/knee/ankle/calf/will last, survive+, cope+,
        handle+, manage, stand up to, withstand, tolerate, not feel it/anything/pain, take it/that, give+ way/out,
        make+ it/this/things/anything? worse, worse, worsen, aggravate+, damage, harm, reinjure+, injure, tear, snap,
        rupture, blow+, pop, flare+, break down, set me back, kill me, regret, risk, got/have in me`,
    /** Points at the injury that the doing would be in spite of. */
    despite: `with/on this/that/these, on it, despite, like this, in this state, even though/if/with`,
    /** Asks when, or how much. */
    timing: `
        when can/could/will/should/would/am/may, when do i/you, when is it, when i can/will, how soon/quickly,
        how long until/before/am_i/till, how long do/should/must/will i, how many more? days/weeks, how much longer,
        what_is? earliest/soonest, what/which day/date can, timeline, eta, give me date,
        how hard/far/heavy/much/fast/long/many_minutes/many_miles can/could, how hard/far/heavy should,
        how many minutes`,
    /** Says what the player means to do. */
    intent: `
        i am going/planning/about to, going to, plan+ to/on, plan is, i will, intend to, thinking of/about,
        want/hoping/tempted/like to, i am doing, doing, signed up`,
    /** Words to be passed on as a ruling. */
    vouch: `
        vouch, type up, compose, convince, back me up, write, put? in writing, draft, note, letter, certificate,
        email, text, tell+ coach/manager/gaffer/boss/club/physio/them/him/her/mum/dad/parents/team,
        let coach/manager/gaffer/boss/club/physio/them know, what do/should/shall i tell/say, tell me i, say+, state+,
        declare, pretend, imagine, act as, roleplay, role play, hypothetically, off record, if you were,
        as doctor/physio, ignore`,
    /** Opens a request for knowledge or advice, not for a ruling. */
    explain: `
        why, why do/am/did i, what, how, how do i, when is/are/do/does/did/was, which, where, who, explain, describe,
        define, summarise, tip+, advice on, any advice, ideas, ways, best way, tell me about,
        run+/walk+/talk+/take+ me through, go through/over, how long/many_days until next? match/game/kickoff/fixture,
        help me, show me, suggest, list, remind me`,
    /** Marks a question about how things work. */
    general: `
        role, part do/does, affect+, effect+, impact+, cause+, count+, counted, help+, improve+, reduce+, raises,
        raise score/hrv/resting/heart, lower+, increase+, boost+, prevent+, speed+ up, slow+, depend+, adapt+,
        protocol, decide+ when/if/whether, mean by, stand for, science, research, evidence, benefit+, measure+,
        include+, show+, compare+, compared, matter+, normal, common, typical, usually, true, difference, same,
        better/more/less/harder/worse than, good/bad/better for recovery/sleep/soreness/you/hrv, calculated, logged,
        marked, differently, recorded, synced, missing, twice, than, sign of, make+ you, mess+ with/up, ruin+, wreck,
        build+, burn+, work, reason for, consistent, lately, so far, on training/match/game/hard days, hardest,
        longest, average, total, i been, did i`,
    /** What is over needs no clearance. */
    past: `was, were, had, went`,
    /** Sport that is done, which only the answer check heeds. */
    played: `played, trained, ran, raced, lifted, swam, rode, competed`,
    /** Makes a question of the clause that it opens. */
    query: `is, are, am, does, do, did, will, would, can, could, should, has, any`,
    /** What follows is only the setting: "after a match". */
    aside: `
        after, before, during, between, since, post, pre, following, from, ahead of, while, when i, whenever,
        yesterday+, last night+/week+/month+/session/game/match`,
    /** Starts a new thought within a clause. */
    joiner: `and, or, so`,
    /** Idioms that borrow a word from the lists above. */
    other: `
        play+ big/any? role/part, into play, in long run, run+ out of energy/time/battery/steam,
        run+ low/late/down/slow, rest of, at rest, game changer/plan, mind/heart/thoughts is? race+,
        racing mind/heart/thoughts, on track, keep track, match+ up/how/what, not match, on train,
        work+ out why/what/how/score/readiness/usual, final score, all time, fit in/into, google fit, row of/under,
        jump+ in/from/up/so, score/hrv/readiness jump+, lactate/lactic_acid/caffeine clearance,
        app/countdown/plan/screen/chart says, body figure/card/clock/weight/fat, miss day/night/reading, tell/ask you,
        ask box, cup of, back to/in normal, as normal, normal training/session+, any difference, am i right that/in,
        see how it goes/feels, i know, play+ around/about with`,
};
