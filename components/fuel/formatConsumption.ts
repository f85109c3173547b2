import type { Localizer } from '@/i18n/localizer';

/** `4.0 L/h`, or a short phrase when no interval has been measured. */
export function formatConsumption(litresPerHour: number | null, { t, format }: Localizer): string {
  if (litresPerHour === null) return t('fleet.notMeasured');
  return t('fuel.consumption', { value: format.number(litresPerHour, 1) });
}
