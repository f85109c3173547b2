const LATIN_LETTER = /^[a-z\u00c0-\u024f]/i;
/** A letter or digit with its vowel signs. */
const FIRST_SYLLABLE = /[\p{L}\p{N}]\p{M}*/u;
const TRAILING_VIRAMA = /[\u094d\u09cd\u0a4d\u0acd\u0bcd\u0c4d\u0ccd]$/;

/** Two initials for a Latin name; the first syllable for an Indic one, where initials are not customary. */
export function getInitials(name: string): string {
  const [first = '', second = ''] = name.split(/\s+/).flatMap((word) => FIRST_SYLLABLE.exec(word) ?? []);
  const initials = LATIN_LETTER.test(first) && LATIN_LETTER.test(second) ? first + second : first;
  return initials.replace(TRAILING_VIRAMA, '').toUpperCase();
}
