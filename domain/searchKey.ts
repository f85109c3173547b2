import { removeDuplicates } from './collections';
import { toAsciiDigits } from './digits';
import { listLatinSpellings } from './transliteration';

const INDIC_WORD = /([\u0900-\u0963\u0970-\u0cff]+)/;
/** Latin accents, zero-width characters and the nukta of each script. */
const IGNORED_MARKS = /[\u0300-\u036f]|[\u200b-\u200d]|\u093c|\u09bc|\u0a3c|\u0abc|\u0cbc/g;

/** Letters that romanised names interchange: Laxmi and Lakshmi, Geeta and Gita, Vikas and Bikas. */
const EQUIVALENT_LETTERS: Record<string, string> = {
  e: 'i',
  y: 'i',
  o: 'u',
  v: 'b',
  w: 'b',
  f: 'p',
  q: 'k',
  x: 'ks',
  z: 'j',
};

function normalizeText(text: string): string {
  return toAsciiDigits(text.normalize('NFKC'))
    .replace(/[\u00c0-\u024f\u1e00-\u1eff]/g, (letter) => letter.normalize('NFD'))
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/(\d)[ -](?=\d)/g, '$1')
    .trim();
}

/** Adds the phonetic forms of anglicised names: Choudhary, Gowda, Balwinder, and Marathi Gaikwad and Dnyanesh. */
function listAlternativeSpellings(latin: string): string[] {
  const phoneticForm = latin.replace(/o[uw]/g, 'au').replace(/nder\b/g, 'ndar');
  const marathiForm = phoneticForm.replace(/aik/g, 'ayak').replace(/dny/g, 'gy');
  return [latin, phoneticForm, marathiForm];
}

function foldSpelling(latin: string): string {
  return latin
    .replace(/([bcdgjkpstvz])h+/g, '$1')
    .replace(/[eyovwfqxz]/g, (letter) => EQUIVALENT_LETTERS[letter] ?? letter)
    .replace(/([a-z])\1+/g, '$1');
}

/**
 * Builds the distinct keys of `text`, the usual pronunciation first. There is one key per
 * spelling (कमला is "kamla" and "kamala"). A query matches a text when any of its
 * keys is a substring of any of the text's keys. No key contains a line break.
 */
export function buildSearchKeys(text: string): string[] {
  const segments = normalizeText(text)
    .split(INDIC_WORD)
    .map((segment) =>
      INDIC_WORD.test(segment) ? listLatinSpellings(segment) : listAlternativeSpellings(segment),
    );
  const keyCount = segments.reduce((count, spellings) => Math.max(count, spellings.length), 1);
  const wholeSpellings = Array.from({ length: keyCount }, (_, index) =>
    segments.map((spellings) => spellings[index] ?? spellings.at(-1)).join(''),
  );
  return removeDuplicates(removeDuplicates(wholeSpellings).map(foldSpelling));
}

/**
 * Builds the primary key of `text`: lower-case Latin with spelling differences folded.
 * A stable export with callers outside the app, which itself uses `buildSearchKeys`.
 */
export function buildSearchKey(text: string): string {
  return buildSearchKeys(text)[0] ?? '';
}

/** Matches in memory, for short lists that are not in the search index. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const textKeys = buildSearchKeys(text).join('\n');
  return buildSearchKeys(query).some((queryKey) => textKeys.includes(queryKey));
}
