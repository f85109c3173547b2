import type { TFunction } from 'i18next';

import type { AccountSummary } from '@/domain/allocation';
import { type BusinessDate, countDaysBetween } from '@/domain/dates';
import type { Farmer } from '@/domain/entities';

export function describeFather({ fatherName }: Pick<Farmer, 'fatherName'>, t: TFunction): string | null {
  return fatherName && t('farmers.childOf', { name: fatherName });
}

/** Returns the details that tell namesakes apart, or an empty string. */
export function describeFarmer(farmer: Pick<Farmer, 'fatherName' | 'village'>, t: TFunction): string {
  return [describeFather(farmer, t), farmer.village].filter(Boolean).join(' · ');
}

/** Returns the age of the oldest unpaid charge, or `null` when nothing is due. */
export function describeDueAge(
  { oldestUnpaidDate }: AccountSummary,
  today: BusinessDate,
  t: TFunction,
): string | null {
  if (oldestUnpaidDate === null) return null;
  const dayCount = countDaysBetween(oldestUnpaidDate, today);
  return dayCount > 0 ? t('dates.days', { count: dayCount }) : t('dates.today');
}
