import type { StatusTone } from '@/components/common/theme';
import type { Localizer } from '@/i18n/localizer';

interface ProfitFigure {
  label: string;
  value: string;
  tone: StatusTone;
}

/** A loss is named as one, so that its colour and sign are not the only signals. */
export function describeProfit(netProfitPaise: number, { t, format }: Localizer): ProfitFigure {
  const value = format.rupees(netProfitPaise);
  return netProfitPaise < 0
    ? { label: t('reports.netLoss'), value, tone: 'danger' }
    : { label: t('reports.netProfit'), value, tone: 'success' };
}
