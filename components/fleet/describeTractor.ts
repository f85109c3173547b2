import type { TFunction } from 'i18next';

import type { Tractor } from '@/domain/entities';

/** `48 HP · MH 12 QR 4471` */
export function describeTractor({ hp, regNo }: Tractor, t: TFunction): string {
  return [t('fleet.horsepowerValue', { hp }), regNo].filter(Boolean).join(' · ');
}
