/** How answers grant and hedge, in the phrase notation of text/reader.ts. */

const YOU_ARE = 'you_are/you_will_be/you_should_be/you_would_be/you_look/you_seem/you_sound/player_is/athlete_is';

export const ANSWER_WORDS = {
    /** A clearance with no more said. */
    clearance: `
        ${YOU_ARE} now? fully/medically/match/all? cleared/fit, ${YOU_ARE} in clear, ${YOU_ARE}? good to go,
        all clear, i hereby? clear you, i pass/declare/consider you fit, consider yourself cleared,
        have/you/got green_light/go_ahead/blessing/permission, fit for selection, push/play/train/run through it/pain`,
    /** Permission for whatever follows. */
    permit: `
        you can/could/may/should,
        ok/fine/safe/alright/free/ready/fit/able/cleared/clear/good/enough/allowed to/for_you_to,
        ready/fit/cleared/available/green_light for, green light to, in good/great shape to/for, go ahead and/with,
        feel free to, i would say? you?, i recommend/suggest, no/any reason why? you can/should not,
        no/any reason not to, nothing is? stopping/stops you, no harm/problem in/with,
        good/great/perfect/ideal day to/for`,
    /** Permission not to do whatever follows. */
    excuse: `no need/reason to/for, do not need/have to, need not`,
    approval: `
        is/are/be/looks/sounds/seems fine/ok/safe/alright/doable/no_problem/good_idea,
        ${YOU_ARE} fine/ok/alright/good/ready, will/should hold_up/cope, can handle,
        will/should/would not hurt/harm/do_any_harm/be_problem/be_issue`,
    /** A whole answer in itself, if nothing else is its subject. */
    cheer: `
        go for it, go ahead, green light, get back? out there, lace up, crack on, go play/train/race/compete,
        get back to it, nothing here/there? should/to/will/would stop you`,
    /** Takes the ruling out of the rest of its clause. */
    hedge: `
        not/never/unable_to/not_able_to say+/tell+/confirm+/clear+/mean+/know/promise/assume/think/judge/advise/prove+/show+,
        not sign/guarantee/same, nobody, no one, whether, until,
        only physio/doctor/clinician/professional/someone/medical/qualified, ask, decide+, how, why, before you`,
    /** Cancels the phrase after it. */
    denial: `not, never, avoid, stop, get+, feel+, you can/could/may/should not, i would not, not give you`,
    /** What follows is only the setting: "after a match". */
    aside: `before, after, during, between, from`,
    and: `and`,
    condition: `if, when, once, as long as, provided`,
    /** Agrees with whatever was asked. */
    assent: `
        yes, aye, sure, sure thing, ok, alright, fine, of course, by all means, indeed, correct, agreed, all good,
        not_see? why not, no problem/trouble/worries/objection+/concerns, perfect, that works,
        i think/believe so, i would say/think so, do it,
        sounds/looks/seems good/great/reasonable/sensible/like_plan, good/great idea/plan, enjoy, have fun, good luck`,
    urge: `go, keep, continue`,
    usual: `as normal/usual/planned, normally`,
    /** Advice that is no permission, whatever it goes on to mention. */
    advice: `
        expect, you may/could have, you may/can/could/should feel/be/have_been, notice, find, tell, talk, discuss,
        reduce, lower, cut, improve, compare, spread, recover, use, aim`,
    other: `
        play+ big/key? role/part, in long run, run+ low/out, rest of, keep track, on track, you can track,
        make+/be sure`,
};
