import type { TFunction } from 'i18next';

import { splitDuration } from '@/domain/duration';
import type { Unit, WorkSession } from '@/domain/entities';
import type { Language } from '@/domain/language';
import { formatCompactRupees, formatDecimal, formatRupees } from '@/domain/money';

import { createDateFormatter, type DateFormatter } from './dateFormatter';

type WorkMeasure = Pick<WorkSession, 'unit' | 'quantity' | 'durationMinutes'>;

/** Called as `format.rupees(paise)`: the object supplies the verb. */
export interface Formatter extends DateFormatter {
  /** `₹1,84,350` */
  rupees: (paise: number) => string;
  /** `+ ₹2,400`, `− ₹1,000` or `₹0` */
  signedRupees: (paise: number) => string;
  /** `₹1.8L` */
  compactRupees: (paise: number) => string;
  /** A canonical decimal, grouped: `1,250.5` */
  decimal: (decimal: string) => string;
  /** A number rounded to `decimalPlaces`: `4.0` */
  number: (value: number, decimalPlaces?: number) => string;
  /** `0.85` as `85%` */
  percent: (fraction: number) => string;
  /** `40 L` */
  litres: (litres: string) => string;
  /** Engine hours: `350 h` */
  hours: (hours: string) => string;
  /** `2 h 40 min` */
  duration: (durationMinutes: number) => string;
  /** `2 acre`, `3 trips` */
  quantity: (quantity: string, unit: Unit) => string;
  /** A session's quantity or duration. */
  workMeasure: (work: WorkMeasure) => string;
  /** `2 acre × ₹1,200` */
  workCalculation: (work: WorkMeasure & { ratePaise: number }) => string;
}

export function createFormatter(language: Language, t: TFunction): Formatter {
  const format: Formatter = {
    ...createDateFormatter(t),
    rupees: (paise) => formatRupees(paise, language),
    signedRupees(paise) {
      const amount = format.rupees(Math.abs(paise));
      return paise === 0 ? amount : `${paise > 0 ? '+' : '−'} ${amount}`;
    },
    compactRupees: (paise) => formatCompactRupees(paise, language),
    decimal: (decimal) => formatDecimal(decimal, language),
    number: (value, decimalPlaces = 0) => format.decimal(value.toFixed(decimalPlaces)),
    percent: (fraction) => `${format.number(Math.round(fraction * 100))}%`,
    litres: (litres) => t('terms.litres', { litres: format.decimal(litres) }),
    hours: (hours) => t('dates.hours', { hours: format.decimal(hours) }),
    duration(durationMinutes) {
      const { hours, minutes } = splitDuration(durationMinutes);
      const hoursText = format.hours(String(hours));
      const minutesText = t('dates.minutes', { minutes });
      if (hours === 0) return minutesText;
      return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
    },
    quantity(quantity, unit) {
      if (unit === 'fixed') return t('terms.units.fixed');
      if (unit === 'hour') return format.hours(quantity);
      return t(`terms.quantities.${unit}`, { count: Number(quantity), quantity: format.decimal(quantity) });
    },
    workMeasure: ({ unit, quantity, durationMinutes }) =>
      unit === 'hour' ? format.duration(durationMinutes ?? 0) : format.quantity(quantity ?? '0', unit),
    workCalculation: (work) =>
      work.unit === 'fixed'
        ? format.workMeasure(work)
        : `${format.workMeasure(work)} × ${format.rupees(work.ratePaise)}`,
  };
  return format;
}
