import { getImplementName } from '@/components/fleet/implementName';
import type { AccountEntryDetails } from '@/db/repositories/accountEntries';
import type { Localizer } from '@/i18n/localizer';

export interface AccountEntryText {
  title: string;
  detail: string;
}

function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

function describeWork(
  { work, contractTitle, amountPaise }: AccountEntryDetails,
  { format }: Localizer,
): string {
  if (!work) return '';
  const isBilledByContract = contractTitle !== null && amountPaise === 0;
  return isBilledByContract
    ? joinDetails(format.workMeasure(work), contractTitle)
    : format.workCalculation(work);
}

/** The farmer reads this text, so it leaves out the owner's notes on sessions and adjustments. */
export function describeAccountEntry(entry: AccountEntryDetails, localizer: Localizer): AccountEntryText {
  const { t } = localizer;
  const { kind, implement, mode, note, contractTitle, driverName } = entry;
  switch (kind) {
    case 'session':
      return {
        title: implement ? getImplementName(implement, t) : t('farmers.entry.work'),
        detail: describeWork(entry, localizer),
      };
    case 'milestone':
    case 'closing_charge':
      return { title: note ?? t('farmers.entry.closingCharge'), detail: joinDetails(contractTitle) };
    case 'payment':
      return {
        title: t('farmers.entry.payment'),
        detail: joinDetails(mode && t(`terms.paymentModes.${mode}`), note, contractTitle),
      };
    case 'collection':
      return {
        title: t('farmers.entry.payment'),
        detail: t('farmers.entry.collectedBy', { name: driverName ?? t('common.driver') }),
      };
    default:
      return { title: t(`terms.adjustmentKinds.${kind}`), detail: '' };
  }
}

/** `Balance ₹1,400`, or `Advance ₹500` for a negative `balancePaise`. */
export function describeRunningBalance(balancePaise: number, { t, format }: Localizer): string {
  const amount = format.rupees(Math.abs(balancePaise));
  return t(balancePaise < 0 ? 'farmers.ledger.runningAdvance' : 'farmers.ledger.runningBalance', { amount });
}
