import { getDriverBalanceState, sumLinesPaise, type DriverLedgerEntry } from '@/domain/driverAccount';
import type { Localizer } from '@/i18n/localizer';

/** A sentence that reads the same to the owner and to the driver: `Owner owes ₹300`. */
export function describeDriverBalance(balancePaise: number, { t, format }: Localizer): string {
  return t(`drivers.result.${getDriverBalanceState(balancePaise)}`, {
    amount: format.rupees(Math.abs(balancePaise)),
  });
}

/** Lists the non-zero amounts behind an entry's balance change, followed by its note. */
export function describeDriverEntry(
  { kind, shift, amountPaise, note }: DriverLedgerEntry,
  { t, format }: Localizer,
): string[] {
  const amounts = [
    ['collected', shift?.cashCollectedPaise ?? 0],
    ['spent', sumLinesPaise(shift?.expenses ?? [])],
    ['handedOver', shift?.cashHandedOverPaise ?? 0],
    ['paid', kind === 'wage_expense' ? amountPaise : 0],
  ] as const;
  const lines = amounts
    .filter(([, paise]) => paise > 0)
    .map(([name, paise]) => t(`drivers.amounts.${name}`, { amount: format.rupees(paise) }));
  return note ? [...lines, note] : lines;
}
