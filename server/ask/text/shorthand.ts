/** Contractions and text-speak, as "plain words: the ways they are typed". Apostrophes are gone by now. */

const TABLE = `
    i am: im iam; i have: ive; i would: id; am i: ami; can i: cani; it is: its; that is: thats; there is: theres;
    what is: whats wats wots; how is: hows; when is: whens; where is: wheres; why is: whys; who is: whos;
    you are: youre; you have: youve; you would: youd; you will: youll; it will: itll; do you: dya dyou;
    can not: cant cannot cnt; will not: wont; do not: dont dnt; does not: doesnt; did not: didnt; is not: isnt aint;
    are not: arent; should not: shouldnt; could not: couldnt; would not: wouldnt; have not: havent; has not: hasnt;
    going to: gonna gunna gna finna; i am going to: imma ima; want to: wanna wana; have to: gotta hafta;
    let me: lemme; give me: gimme; good to go: g2g gtg good2go; return to play: rtp; yes or no: yn; is it not: innit;
    what do you think: wdyt; let me know: lmk; i do not know: idk dunno; we are: wer; he is: hes; she is: shes;
    you: u ya yu; your: ur yr; are: r; be: b; why: y wy; and: n nd; the: da teh th; with: w wiv wit; without: wo;
    should: shud shld shd shuld shoud sud shod; could: cud cld; would: wud wld; can: cn cna kan; have: hav hv;
    what: wat wot wht wut; when: wen whn; how: hw; does: duz dus; this: dis; that: dat; about: abt bout;
    because: cos coz cuz bc; before: b4 bfore; after: aftr; until: til till untill; through: thru thro; though: tho;
    please: pls plz; today: 2day tdy 2dy; tonight: 2nite 2night tonite tn 2nyt; morning: morn; afternoon: arvo;
    weekend: wknd wkend; tomorrow: tmrw tmr tmw tomoz tomo 2moro 2mrw 2morrow 2moz tmoz tmro; week: wk; weeks: wks;
    next: nxt; now: rn; monday: mon; tuesday: tue tues; wednesday: wed weds; thursday: thu thur thurs; friday: fri;
    saturday: sat satdy; ok: okay okey oke kk; alright: alrite aight ight orite; yes: yeah yea yep yup yay;
    no: nah nope nay naw; good: gd gud; right: rite; ready: rdy; enough: enuf enuff nuff; night: nite; back: bk bak;
    play: ply; fit: fir; session: sesh; training: trng; game: gm; competition: comp; tournament: tourney;
    football: footy footie; hamstring: hammy hammie hammies hams; minutes: min mins; hours: hrs;
    ibuprofen: ibu ibus brufen; message: msg dm; practice: practise prac; practicing: practising; sleep: slp kip zzz;
    probably: prob probs prolly; definitely: def defo; really: rly rlly; tight: tite; ache: ake`;

export const SHORTHAND = new Map(
    TABLE.split(';').flatMap((row) => {
        const [plain = [], typed = []] = row.split(':').map((side) => side.trim().split(' '));
        return typed.map((word) => [word, plain] as const);
    }),
);
