/**
 * Romanises Indic words for search. The Indic Unicode blocks share one layout, so each character is
 * mapped to its Devanagari counterpart and one table serves all scripts.
 */

const BLOCK_SIZE = 0x80;
const DEVANAGARI_START = 0x900;
const TAMIL_START = 0xb80;
const TELUGU_START = 0xc00;

/** Marks a consonant's inherent vowel until a spelling keeps or drops it. */
const SCHWA = 'ə';

function buildTable(charactersByLatin: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(charactersByLatin).flatMap(([latin, characters]) =>
      [...characters].map((character) => [character, latin] as const),
    ),
  );
}

// prettier-ignore
const CONSONANTS = buildTable({
  k: 'कख', g: 'गघ', c: 'चछ', j: 'जझ', t: 'टठतथ', d: 'डढदध', n: 'ङञणन\u0929', p: 'पफ', b: 'बभ',
  m: 'म', y: 'य', r: 'र\u0931\u095c', l: 'लळ', z: '\u0934', v: 'व', s: 'शषस', h: 'ह',
});
const VOWELS = buildTable({ a: 'अआ', i: 'इई', u: 'उऊ', ri: 'ऋ', e: 'ऍऎए', ai: 'ऐ', o: 'ऑऒओ', au: 'औ' });
/** A dependent sign replaces the inherent vowel; the virama replaces it with nothing. */
const VOWEL_SIGNS = buildTable({ a: 'ा', i: 'िी', u: 'ुू', ri: 'ृ', e: 'ॅॆे', ai: 'ै', o: 'ॉॊो', au: 'ौ', '': '्' });
/** Candrabindu, anusvara, and the position of the Gurmukhi tippi. */
const NASAL_SIGNS = buildTable({ n: '\u0901\u0902\u0970' });

/** Sequences that are not pronounced as the sum of their letters. */
const IRREGULAR_SEQUENCES: [RegExp, string][] = [
  [/ज्ञ/g, 'ग्य'],
  [/\u0902ह/g, 'न्घ'],
  [/[\u0902\u0970](?=[पफबभम])/g, 'म्'],
];

/** A schwa between a vowel-consonant pair and a further syllable, in reversed text. */
const REVERSED_SILENT_SCHWA = /([aeiouə][ry]?[^aeiouə])ə(?=[^aeiouə]n?[aeiouə])/g;

function toDevanagari(word: string): string {
  return word.replace(/./g, (character) =>
    String.fromCharCode(DEVANAGARI_START + (character.charCodeAt(0) % BLOCK_SIZE)),
  );
}

function replaceIrregularSequences(devanagari: string): string {
  return IRREGULAR_SEQUENCES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    devanagari,
  );
}

function romaniseLetters(devanagari: string): string {
  let latin = '';
  let inherentVowel = '';
  for (const character of devanagari) {
    const consonant = CONSONANTS.get(character);
    const letter = consonant ?? VOWELS.get(character) ?? NASAL_SIGNS.get(character) ?? '';
    latin += VOWEL_SIGNS.get(character) ?? inherentVowel + letter;
    inherentVowel = consonant ? SCHWA : '';
  }
  return latin + inherentVowel;
}

function reverseText(text: string): string {
  return [...text].reverse().join('');
}

/** Schwa deletion in the northern languages runs right to left: kəməla is "kamla", kəmələ is "kamal". */
function deleteSilentSchwas(latin: string): string {
  const stem = /[^aeiouə][nrvy]ə$/.test(latin) ? latin : latin.replace(/ə$/, '');
  return reverseText(reverseText(stem).replace(REVERSED_SILENT_SCHWA, '$1'));
}

function voiceStops(latin: string): string {
  return latin.replace(/k/g, 'g').replace(/t/g, 'd').replace(/p/g, 'b');
}

/** Tamil writes k/g, t/d, p/b and ch/s with one letter each, and names are romanised either way. */
function listTamilSpellings(latin: string): string[] {
  const unvoiced = latin.replace(/nc/g, 'nj').replace(/c/g, 's');
  const spoken = unvoiced.replace(/[aeiouən]k(?=[aeiouə])|[mn]p/g, voiceStops);
  return [spoken, unvoiced, spoken.replace(/^./, voiceStops), voiceStops(unvoiced), voiceStops(latin)];
}

function listSpokenSpellings(latin: string, firstCodePoint: number): string[] {
  if (firstCodePoint < TAMIL_START) return [deleteSilentSchwas(latin)];
  return firstCodePoint < TELUGU_START ? listTamilSpellings(latin) : [latin];
}

/**
 * Lists the Latin spellings of one Indic word, the usual pronunciation first. The last is letter by
 * letter, so a partly typed word is always a prefix of the whole word's last spelling.
 */
export function listLatinSpellings(word: string): string[] {
  const devanagari = toDevanagari(word);
  const spellings = [
    ...listSpokenSpellings(romaniseLetters(replaceIrregularSequences(devanagari)), word.charCodeAt(0)),
    romaniseLetters(devanagari).replace(/ə$/, ''),
  ];
  return spellings.map((spelling) => spelling.replace(/ə/g, 'a'));
}
