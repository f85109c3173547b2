const INDIC_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯௦-௯౦-౯೦-೯]/g;
/** In every Indic Unicode block the code point of digit zero ends in hexadecimal 6. */
const ZERO_DIGIT_NIBBLE = 6;

export function toAsciiDigits(text: string): string {
  return text.replace(INDIC_DIGIT_PATTERN, (digit) => String((digit.charCodeAt(0) % 16) - ZERO_DIGIT_NIBBLE));
}
