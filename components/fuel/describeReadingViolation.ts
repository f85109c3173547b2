import type { ReadingViolation } from '@/domain/hourMeter';
import type { Localizer } from '@/i18n/localizer';

export function describeReadingViolation(
  { kind, limit }: ReadingViolation,
  { t, format }: Localizer,
): string {
  return t(`fuel.reading.${kind}`, { hours: format.hours(limit) });
}
