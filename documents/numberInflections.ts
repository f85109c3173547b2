import type { Language } from '@/domain/language';

type InflectionRule = readonly [pattern: RegExp, replacement: string];

const GUJARATI_RULES: InflectionRule[] = [
  // 200 is irregular.
  [/બે સો /g, 'બસો '],
];

const PUNJABI_RULES: InflectionRule[] = [
  // `to-words` has non-standard words for 19, 35, 37 and 59.
  [/ਉਨੀ/g, 'ਉੱਨੀ'],
  [/ਪੰਜੱਤੀ/g, 'ਪੈਂਤੀ'],
  [/ਸੰਤੀ/g, 'ਸੈਂਤੀ'],
  [/ਉਣੱਠ/g, 'ਉਣਾਹਠ'],
];

const TAMIL_RULES: InflectionRule[] = [
  // Each multiple of 100 is one word.
  [/ஒன்று நூறு/g, 'நூறு'],
  [/இரண்டு நூறு/g, 'இருநூறு'],
  [/மூன்று நூறு/g, 'முந்நூறு'],
  [/நான்கு நூறு/g, 'நானூறு'],
  [/ஐந்து நூறு/g, 'ஐந்நூறு'],
  [/ஆறு நூறு/g, 'அறுநூறு'],
  [/ஏழு நூறு/g, 'எழுநூறு'],
  [/எட்டு நூறு/g, 'எண்ணூறு'],
  [/ஒன்பது நூறு/g, 'தொள்ளாயிரம்'],
  // 1 takes its attributive form, which differs before a vowel.
  [/ஒன்று(?= ஆயிரம்)/g, 'ஓர்'],
  [/ஒன்று/g, 'ஒரு'],
  // A scale word takes its oblique form before another number.
  [/கோடி(?! ரூபாய்)/g, 'கோடியே'],
  [/(லட்ச|யிர)ம்(?! ரூபாய்)/g, '$1த்து'],
  [/(நூ|னூ|ணூ)று(?! ரூபாய்| பைசா| ஆயிர| லட்ச)/g, '$1ற்று'],
];

const TELUGU_RULES: InflectionRule[] = [
  // 1 takes its attributive form, which differs after a multiple of ten (these end in U+0C48).
  [/(\u0C48 )ఒకటి/g, '$1ఒక్క'],
  [/ఒకటి/g, 'ఒక'],
  // A scale word takes its oblique plural after any multiplier except 1.
  [/(?<!ఒక )కోటి/g, 'కోట్ల'],
  [/(?<!ఒక )లక్ష/g, 'లక్షల'],
  [/(?<!ఒక )వెయ్యి/g, 'వేల'],
  [/(?<!ఒక )వంద/g, 'వందల'],
];

const SPANISH_RULES: InflectionRule[] = [
  [/Millon /g, 'Millón '],
  [/Veintiuno Mil/g, 'Veintiún Mil'],
  [/ientos/g, 'ientas'],
  [/(Millón|Millones) Rupias/g, '$1 De Rupias'],
];

/** `to-words` joins uninflected number words in these languages. The rules apply in order. */
export const INFLECTION_RULES: Partial<Record<Language, InflectionRule[]>> = {
  gu: GUJARATI_RULES,
  pa: PUNJABI_RULES,
  ta: TAMIL_RULES,
  te: TELUGU_RULES,
  es: SPANISH_RULES,
};
