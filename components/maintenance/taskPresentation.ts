import type { TFunction } from 'i18next';

import type { IconName } from '@/components/common/Icon';
import type { StatusTone } from '@/components/common/theme';
import type { MaintenanceTask, MaintenanceType } from '@/domain/entities';
import type { MaintenanceInterval, MaintenanceState, MaintenanceStatus } from '@/domain/maintenance';
import type { Localizer } from '@/i18n/localizer';

export const TASK_ICONS: Record<MaintenanceType, IconName> = {
  engine_oil: 'oil',
  hydraulic_filter: 'filter-outline',
  greasing: 'water-outline',
  custom: 'wrench-outline',
};

export const STATE_TONES: Record<MaintenanceState, StatusTone> = {
  ok: 'success',
  due: 'warning',
  overdue: 'danger',
};

export function getTaskName({ label, type }: Pick<MaintenanceTask, 'label' | 'type'>, t: TFunction): string {
  return label ?? t(`terms.maintenanceTypes.${type}`);
}

function joinAlternatives(first: string | null, second: string | null, t: TFunction): string {
  return first && second ? t('maintenance.either', { first, second }) : (first ?? second ?? '');
}

/** `Every 250 h or 180 days` */
export function describeInterval(
  { intervalHours, intervalDays }: MaintenanceInterval,
  { t, format }: Localizer,
): string {
  const hoursText = intervalHours === null ? null : format.hours(String(intervalHours));
  const daysText = intervalDays === null ? null : t('dates.days', { count: intervalDays });
  return t('maintenance.every', { interval: joinAlternatives(hoursText, daysText, t) });
}

/** `350 h or 1 Jul 2026` */
export function describeNextDue({ dueHours, dueDate }: MaintenanceStatus, { t, format }: Localizer): string {
  return joinAlternatives(dueHours && format.hours(dueHours), dueDate && format.date(dueDate), t);
}

/** `40 h left`, `Due now` or `9 days late` */
export function describeCountdown(
  { state, limitingUnit, remainingAmount }: MaintenanceStatus,
  { t, format }: Localizer,
): string {
  const count = Math.abs(remainingAmount);
  const amount = limitingUnit === 'hours' ? format.hours(String(count)) : t('dates.days', { count });
  return t(`maintenance.states.${state}`, { amount });
}
