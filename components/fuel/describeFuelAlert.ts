import Big from 'big.js';

import { getImplementName } from '@/components/fleet/implementName';
import type { FuelAlert } from '@/db/repositories/fuelAlerts';
import type { BusinessDate } from '@/domain/dates';
import { PAISE_PER_RUPEE } from '@/domain/money';
import type { Localizer } from '@/i18n/localizer';

import { formatConsumption } from './formatConsumption';

/** A change of implement comes first and replaces the advice, because heavier work is not theft. */
export function describeFuelAlert(alert: FuelAlert, today: BusinessDate, localizer: Localizer): string {
  const { t, format } = localizer;
  const figures = t('fuel.alert.figures', {
    date: format.relativeDate(alert.toDate, today),
    consumption: formatConsumption(alert.litresPerHour, localizer),
    baseline: format.number(alert.baselineLitresPerHour, 1),
    litres: format.litres(new Big(alert.extraLitres).round(1).toFixed()),
    amount: format.rupees(Math.round(alert.extraPaise / PAISE_PER_RUPEE) * PAISE_PER_RUPEE),
  });
  if (alert.implementChange === null) return `${figures} ${t('fuel.alert.advice')}`;

  const explanation = t('fuel.alert.implementChange', {
    current: getImplementName(alert.implementChange.current, t),
    usual: getImplementName(alert.implementChange.usual, t),
  });
  return `${explanation}\n${figures}`;
}
