export const FARMER_FIELDS = ['name', 'openingDue', 'village', 'phone', 'fatherName', 'dueDate'] as const;
export type FarmerField = (typeof FARMER_FIELDS)[number];

/** Returns lower-case words without punctuation, digits, Latin accents, zero-width characters or nuktas. */
export function splitWords(text: string): string[] {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u200b-\u200d]|\u093c|\u09bc|\u0a3c/g, '')
    .split(/[^\p{L}\p{M}]+/u)
    .filter(Boolean);
}

/**
 * The words that identify a heading, in every app language. A heading belongs to the first field that has one of
 * its words, so "Village name" is a village. Within a field an earlier word is stronger evidence.
 */
export const HEADING_KEYWORDS: [FarmerField, string[]][] = [
  [
    'dueDate',
    splitWords('since date tarikh तारीख दिनांक तिथि कब તારીખ ਤਾਰੀਖ ਮਿਤੀ তারিখ தேதி తేదీ ದಿನಾಂಕ fecha desde'),
  ],
  [
    'fatherName',
    splitWords(
      'father fathers husband pita पिता पति वल्द वडील वडिलांचे પિતા પિતાનું ਪਿਤਾ পিতা পিতার বাবার தந்தை తండ్రి ತಂದೆ ತಂದೆಯ padre',
    ),
  ],
  [
    'phone',
    splitWords(`mobile phone mob ph telephone tel whatsapp contact मोबाइल मोबाईल फोन મોબાઇલ મોબાઈલ ફોન ਮੋਬਾਈਲ ਫੋਨ মোবাইল ফোন
      கைபேசி தொலைபேசி மொபைல் போன் మొబైల్ ఫోన్ ಮೊಬೈಲ್ ಫೋನ್ teléfono móvil celular`),
  ],
  [
    'village',
    splitWords(`village gaon gaanv gram गाँव गांव ग्राम गाव गावाचे ગામ ਪਿੰਡ গ্রাম கிராமம் ஊர் గ్రామం ఊరు ಗ್ರಾಮ ಊರು pueblo aldea
      town place address पता`),
  ],
  [
    'openingDue',
    splitWords(`due dues balance outstanding owes owed pending baki baaki bakaya udhar udhaar udhari बकाया बाकी उधार उधारी शेष लेना
      थकबाकी બાકી ઉધાર ਬਕਾਇਆ ਬਾਕੀ ਉਧਾਰ বকেয়া বাকি பாக்கி நிலுவை బాకీ బకాయి ಬಾಕಿ deuda saldo debe
      ਲੈਣੇ পাবেন வேண்டியது రావాల్సింది ಬರಬೇಕಾದದ್ದು
      opening amount rakam रकम राशि रक्कम રકમ ਰਕਮ টাকা தொகை ಮೊತ್ತ importe monto`),
  ],
  [
    'name',
    splitWords(`name naam नाम नाव નામ ਨਾਮ ਨਾਂ নাম பெயர் పేరు ಹೆಸರು nombre
      farmer customer party kisan किसान ग्राहक शेतकरी ખેડૂત ਕਿਸਾਨ কৃষক চাষি চাষী விவசாயி రైతు ರೈತ agricultor cliente`),
  ],
];

const CURRENCY_WORDS = splitWords('rs inr rupees rupaye रु रुपये रुपए રૂપિયા ਰੁਪਏ টাকা ரூபாய் రూపాయలు ರೂಪಾಯಿ');
const PAYMENT_WORDS = splitWords('paid received advance जमा पेशगी pagado');

/** A heading with one of these words belongs to no field: "Farmer ID", "Amount paid". */
export const UNRELATED_WORDS = [...splitWords('id code paise'), ...PAYMENT_WORDS];

const TOTAL_WORDS = splitWords(
  'total totals subtotal sum कुल योग महायोग जोड़ टोटल एकूण કુલ ਕੁੱਲ মোট மொத்தம் మొత్తం ಒಟ್ಟು',
);
/** Words for a total that are also given names. */
const AMBIGUOUS_TOTAL_WORDS = splitWords('suma kul yog');
const TOTAL_QUALIFIERS = [
  ...splitWords('grand g sub general net'),
  ...CURRENCY_WORDS,
  ...AMBIGUOUS_TOTAL_WORDS,
  ...HEADING_KEYWORDS.flatMap(([, words]) => words),
];
const TOTAL_LABEL_WORDS = new Set([...TOTAL_WORDS, ...TOTAL_QUALIFIERS]);

const AMOUNT_WORDS = new Set([
  ...splitWords('bill billed बिल'),
  ...CURRENCY_WORDS,
  ...PAYMENT_WORDS,
  ...TOTAL_WORDS,
  ...HEADING_KEYWORDS.flatMap(([field, words]) => (field === 'openingDue' ? words : [])),
]);
const NOTE_WORDS =
  splitWords(`note notes remark remarks comment comments details description टिप्पणी नोट विवरण शेरा टीप
  નોંધ ਨੋਟ ਟਿੱਪਣੀ মন্তব্য নোট குறிப்பு గమనిక ಟಿಪ್ಪಣಿ nota notas observaciones`);

/** Matches "105 RB", but not "250 baki" or "250/-". */
export function hasNonAmountWord(text: string): boolean {
  return splitWords(text).some((word) => !AMOUNT_WORDS.has(word));
}

/** Matches "Bill" and "Amount paid", but not "Bill no." or "Total acres". */
export function isAmountHeading(heading: string): boolean {
  return splitWords(heading).length > 0 && !hasNonAmountWord(heading);
}

export function isNoteHeading(heading: string): boolean {
  return splitWords(heading).some((word) => NOTE_WORDS.includes(word));
}

/** Matches "Grand total" and "कुल बकाया", but not a name such as "Total Agro Farm" or "योग राज". */
export function isTotalLabel(text: string): boolean {
  const words = splitWords(text);
  return (
    words.some((word) => TOTAL_WORDS.includes(word)) && words.every((word) => TOTAL_LABEL_WORDS.has(word))
  );
}

/** Matches "Rampur Total", and also names such as "Total Agro Farm" and "Suma". */
export function containsTotalWord(text: string): boolean {
  return splitWords(text).some((word) => TOTAL_WORDS.includes(word) || AMBIGUOUS_TOTAL_WORDS.includes(word));
}
