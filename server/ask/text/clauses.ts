/** Turns text as people type it into clauses of plain lower-case words. Every number becomes "#". */
import { SHORTHAND } from './shorthand';

const CLAUSE_BREAK =
    /[.?!;:,()\n–—…]| - |\bbut\b|\b(?:and|so|also) (?=(?:can|should|am|will|do|could) i\b|is it\b|when\b|how\b|why\b|what)/;

function tidy(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/['’‘`]ll\b/g, ' will')
        .replace(/[\p{M}\p{Cf}'’‘`*_]/gu, '')
        .replace(/[^\S\n]+/g, ' ')
        .replace(/([a-z])\1{2,}/g, '$1$1')
        .replace(/(?<=\d)[.,:](?=\d)/g, '')
        .replace(/\by\/n\b/g, 'yes or no')
        .replace(/%/g, ' percent ')
        .replace(/[&+]/g, ' and ');
}

function spellOut(word: string): string[] {
    return (
        SHORTHAND.get(word) ??
        word
            .replace(/^\d+(?:st|nd|rd|th)?/, '# ')
            .trim()
            .split(' ')
    );
}

export function toClauses(text: string): string[][] {
    return tidy(text)
        .split(CLAUSE_BREAK)
        .map((clause) => (clause.match(/[a-z\d]+/g) ?? []).flatMap(spellOut))
        .filter((words) => words.length > 0);
}
