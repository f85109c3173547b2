import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { toAsciiDigits } from './digits';

const DEFAULT_REGION = 'IN';

/** Parses typed text into E.164. Returns `null` when `text` is not a valid number. */
export function parsePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(toAsciiDigits(text), DEFAULT_REGION);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number for display: `+91 98765 43210`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
