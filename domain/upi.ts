import type { Profile } from './entities';
import { MAX_NAME_LENGTH } from './limits';
import { convertPaiseToRupees } from './money';

/** ₹1,00,000, the cap on one payment to a personal UPI ID. */
export const MAX_UPI_AMOUNT_PAISE = 10_000_000;

const UPI_ID_PATTERN = /^[a-z0-9][a-z0-9._-]*@[a-z][a-z0-9.]*[a-z0-9]$/i;

export interface UpiRequest {
  upiId: string;
  payeeName: string;
  amountPaise: number;
}

export function isValidUpiId(text: string): boolean {
  return text.length <= MAX_NAME_LENGTH && UPI_ID_PATTERN.test(text);
}

/**
 * Builds a `upi://pay` link. `am` locks the amount in the payer's app, so it is omitted unless
 * `amountPaise` is payable in one transfer. `URLSearchParams` is avoided because some bank apps
 * reject `%40` for `@` and `+` for a space.
 */
export function buildUpiLink({ upiId, payeeName, amountPaise }: UpiRequest): string {
  const payeeAddress = encodeURIComponent(upiId).replace('%40', '@');
  const isPayable = amountPaise > 0 && amountPaise <= MAX_UPI_AMOUNT_PAISE;
  const amountParameter = isPayable ? `&am=${convertPaiseToRupees(amountPaise)}` : '';
  return `upi://pay?pa=${payeeAddress}&pn=${encodeURIComponent(payeeName)}${amountParameter}&cu=INR`;
}

export type UpiPayee = Omit<UpiRequest, 'amountPaise'>;

/** Returns `null` while `profile` has no UPI ID. */
export function getUpiPayee({ upiId, businessName, ownerName }: Profile): UpiPayee | null {
  return upiId === null ? null : { upiId, payeeName: businessName ?? ownerName ?? upiId };
}
