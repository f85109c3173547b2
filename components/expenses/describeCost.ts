import type { CostEntryDetails } from '@/db/reports/entries';
import type { Localizer } from '@/i18n/localizer';

/** The details that tell one cost from another of its category, such as `40 L · Swaraj 744`. */
export function describeCost(entry: CostEntryDetails, { t, format }: Localizer): string {
  const { litres, note, tractorName, driverName, sourceType } = entry;
  const driver =
    driverName && sourceType === 'shiftSettlement' ? t('expenses.paidBy', { name: driverName }) : driverName;
  return [litres && format.litres(litres), note, tractorName, driver].filter(Boolean).join(' · ');
}
