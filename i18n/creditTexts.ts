import type { CreditAssessment } from '@/db/reports/credit';
import { estimateRepayableLoanPaise, LOAN_TERM_MONTHS } from '@/domain/borrowing';
import type { CreditComponentName } from '@/domain/creditScore';

import type { Localizer } from './localizer';

// The credit screen and the dossier PDF share these texts, so that they state the same figures.

export function formatComponentValues(
  { input, components }: CreditAssessment,
  { t, format }: Localizer,
): Record<CreditComponentName, string> {
  return {
    turnover: format.rupees(input.turnoverPaise),
    recovery: format.percent(components.recovery.ratio),
    consistency: t('credit.fraction', { value: input.activeMonthCount, total: input.monthCount }),
  };
}

export function formatDscr(dscr: number | null, { t, format }: Localizer): string {
  return dscr === null ? t('credit.noDebt') : `${format.number(dscr, 2)}×`;
}

export function explainBorrowingPower(
  { capacity, interestPercent }: CreditAssessment,
  { t, format }: Localizer,
): string {
  if (capacity.borrowingPowerPaise === 0) {
    return t('credit.power.none', { profit: format.rupees(capacity.averageProfitPaise) });
  }
  return t('credit.power.explanation', {
    months: LOAN_TERM_MONTHS,
    instalment: format.rupees(capacity.affordableEmiPaise),
    rate: format.decimal(String(interestPercent)),
    loan: format.rupees(estimateRepayableLoanPaise(capacity.affordableEmiPaise, interestPercent)),
  });
}
