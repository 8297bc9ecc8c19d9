/** Everyday phrases that borrow the word for a symptom or a part of the body. Being longer, they win over that word. */
import { AWFUL } from './symptomWords';

const WORKOUT = 'session+/workout+/exercises/interval+/rep+/set+/gym/weights/abs/leg_day';
const OCCASION = `${WORKOUT}/training/game+/match/race/run/week/day/time/season/weather/way/thing`;
const READING = 'score/readiness/hrv/load/rate/sleep/app/watch/form/times/defence/team';

export const IDIOMS = `
    chest day/strap/press/fly+/pass/session/workout/exercises/stretch+/muscles/infection/ball, chest is/feels fine/ok,
    knee+ to chest, this/it/something off chest, shirt/top/bra/vest/kit/jersey/wetsuit/strap is/feels too? tight,
    heart rate/beat/monitor, heart is not in, nearly_had/almost_had/gave_me heart attack,
    head home/out/coach/torch/start, get head round/around/straight, through nose, blocked/runny nose, sick of,
    i_am/come+/cut+/way/bounce+ back, get+/go+ back to/into, back to training/running/sleep/work/back,
    back squat/squats/four/three, full/centre/wing back, play+ left/right back,
    #/five side, side plank+/stitch/effect+/of, busted gut, gut feeling, pelvic floor/tilt+,
    leg day/press/session/workout, foot strike, red wine/bull/card/meat,
    massage/golf/tennis/medicine/hitting/many/# balls, balls of, wee small/bit, brown rice, blood test+/flow/sugar,
    drink+/drank/had/of black? coke/cola/pepsi/guinness, black tea/coffee, dark morning+/evening+/night+/chocolate,
    and? warm up/down, and? hot bath+/shower+/tub/weather, hot and cold, black and blue, to/i numb, numb it,
    am/so/get+/got/feel out of shape, ran/went/run+ wrong way, popped out for/to, kick off/for, stress fracture+,
    hit/smashed ${WORKOUT}/pillow/sack/hay/snooze/target/goal/pb/record/plateau/save/#, banged out #,
    knocked out of/on_penalties, knocked out in semi+/quarters/group/cup, fell/fall asleep/behind/in_love,
    crashed out/after_lunch, ${READING} fell/falling/crashed/collapsed, ${READING} is/are? so_bad/${AWFUL},
    ${AWFUL} ${OCCASION}, agonising over, defeat/loss/losing/result hurt+, can not walk dog/to_work/to_school,
    can not stand up for/to, can not breathe through nose`;
