/**
 * Reads text as clauses of concepts. A lexicon lists each concept's phrases, separated by commas:
 * `a/b` is either word, `a_b` is two words as one choice, `a?` may be left out, and `a+` also takes -s and -ing.
 * The longest phrase wins, which is how "run me through" is told from "run".
 */
import { toClauses } from './clauses';
import { createSpeller } from './speller';

/** `other` stands for each word that the lexicon does not know. */
export type Clause<Concept extends string> = (Concept | 'other')[];

/** Dropped before matching, so no phrase has to allow for them. */
const FILLER = new Set(
    `a an the my your his her their our some really just still actually even please honestly definitely probably totally
    basically maybe perhaps very quite pretty completely perfectly absolutely certainly likely also already ever bit
    little lol mate bro then officially technically realistically currently`.split(/\s+/),
);

function inflect(word: string): string[] {
    if (!word.endsWith('+')) return [word];
    const base = word.slice(0, -1);
    const plural = /(?:s|x|ch|sh|o)$/.test(base) ? `${base}es` : `${base.replace(/(?<![aeiou])y$/, 'ie')}s`;
    const doubles = /(?:^|_)(?:[^aeiou_]|qu)+[aeiou][^aeiouwxy]$/.test(base);
    return [base, plural, `${doubles ? base + base.slice(-1) : base.replace(/(?<!e)e$/, '')}ing`];
}

function expand(pattern: string): string[] {
    return pattern.split(/\s+/).reduce(
        (starts, slot) => {
            const choices = slot.replace(/\?$/, '/').split('/').flatMap(inflect);
            return starts.flatMap((start) => choices.map((word) => `${start} ${word.replaceAll('_', ' ')}`.trim()));
        },
        [''],
    );
}

export function createReader<Concept extends string>(lexicon: Record<Concept, string>) {
    const phrases = new Map<string, Concept>();
    for (const concept in lexicon) {
        for (const phrase of lexicon[concept].split(',').flatMap(expand)) phrases.set(phrase, concept);
    }
    const phraseWords = [...phrases.keys()].map((phrase) => phrase.split(' '));
    const longest = phraseWords.reduce((most, words) => Math.max(most, words.length), 1);
    const correct = createSpeller(new Set([...phraseWords.flat(), ...FILLER]));

    const conceptOf = (phrase: string) =>
        phrases.get(phrase) ?? phrases.get(phrase.replace(/(?<=...)s$/, '')) ?? 'other';

    function toConcepts(words: string[]): Clause<Concept> {
        const clause: Clause<Concept> = [];
        for (let at = 0; at < words.length;) {
            const phrase = words.slice(at, at + longest);
            while (phrase.length > 1 && !phrases.has(phrase.join(' '))) phrase.pop();
            clause.push(conceptOf(phrase.join(' ')));
            at += phrase.length;
        }
        return clause;
    }

    return (text: string) =>
        toClauses(text).map((words) => toConcepts(words.flatMap(correct).filter((word) => !FILLER.has(word))));
}

export function has<Concept>(clause: Concept[], ...wanted: NoInfer<Concept>[]): boolean {
    return clause.some((concept) => wanted.includes(concept));
}

/** What follows the first of these concepts, or nothing if none is there. */
export function after<Concept>(clause: Concept[], ...marks: NoInfer<Concept>[]): Concept[] {
    return clause.slice(before(clause, ...marks).length + 1);
}

/** What leads up to the first of these concepts, or the whole clause if none is there. */
export function before<Concept>(clause: Concept[], ...marks: NoInfer<Concept>[]): Concept[] {
    const at = clause.findIndex((concept) => marks.includes(concept));
    return at < 0 ? clause : clause.slice(0, at);
}
