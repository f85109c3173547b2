import type { Ledger } from '@/db/ledger';
import { saveRecord, type PayloadInput } from '@/db/records';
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
