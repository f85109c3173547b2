import type { TFunction } from 'i18next';

import type { Farmer } from '@/domain/entities';

/** Returns the details that tell namesakes apart, or an empty string. */
export function describeFarmer(
  { fatherName, village }: Pick<Farmer, 'fatherName' | 'village'>,
  t: TFunction,
): string {
  return [fatherName && t('farmers.childOf', { name: fatherName }), village].filter(Boolean).join(' · ');
}
