import type { Ledger } from '@/db/ledger';
import { runWrite, saveRecord, type PayloadInput } from '@/db/records';
import type { FarmerAdjustment, Payment } from '@/domain/entities';

export function savePayment(ledger: Ledger, input: PayloadInput<'payment'>, id?: string): Payment {
  return saveRecord(ledger, 'payment', input, id);
}

export function saveAdjustment(
  ledger: Ledger,
  input: PayloadInput<'farmerAdjustment'>,
  id?: string,
): FarmerAdjustment {
  return saveRecord(ledger, 'farmerAdjustment', input, id);
}

/** Saves a payment and, in the same transaction, a discount of `discountPaise` on the same date. */
export function savePaymentWithDiscount(
  ledger: Ledger,
  input: PayloadInput<'payment'>,
  discountPaise: number,
): Payment {
  return runWrite(ledger, () => {
    const payment = savePayment(ledger, input);
    saveAdjustment(ledger, {
      farmerId: input.farmerId,
      kind: 'discount',
      amountPaise: discountPaise,
      date: input.date,
    });
    return payment;
  });
}
