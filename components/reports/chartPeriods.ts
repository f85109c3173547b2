import type { MonthlyTotals } from '@/db/reports/totals';
import { groupItems } from '@/domain/collections';
import { sumPaise } from '@/domain/money';
import type { Localizer } from '@/i18n/localizer';

const MONTHS_PER_YEAR = 12;
/** A chart is one native view, and Android cannot draw one that is hundreds of columns wide. */
const MAX_MONTH_COUNT = 24;

type MonthFigures = Pick<MonthlyTotals, 'month' | 'revenuePaise' | 'netProfitPaise'>;

export interface ChartPeriod extends Omit<MonthFigures, 'month'> {
  key: string;
  label: string;
}

const getYear = ({ month }: MonthFigures): string => month.slice(0, 4);

function removeLeadingEmptyMonths(months: MonthFigures[]): MonthFigures[] {
  const firstIndex = months.findIndex(
    ({ revenuePaise, netProfitPaise }) => revenuePaise !== 0 || netProfitPaise !== 0,
  );
  return months.slice(firstIndex === -1 ? -MONTHS_PER_YEAR : firstIndex);
}

function sumByYear(months: MonthFigures[]): ChartPeriod[] {
  return [...groupItems(months, getYear)].map(([year, yearMonths]) => ({
    key: year,
    label: year,
    revenuePaise: sumPaise(yearMonths.map(({ revenuePaise }) => revenuePaise)),
    netProfitPaise: sumPaise(yearMonths.map(({ netProfitPaise }) => netProfitPaise)),
  }));
}

/** Returns one period per month, or per calendar year when the figures span more than `MAX_MONTH_COUNT` months. */
export function listChartPeriods(rangeMonths: MonthFigures[], { format }: Localizer): ChartPeriod[] {
  const months = rangeMonths.length > MAX_MONTH_COUNT ? removeLeadingEmptyMonths(rangeMonths) : rangeMonths;
  if (months.length > MAX_MONTH_COUNT) return sumByYear(months);

  return months.map((figures) => {
    const { month, revenuePaise, netProfitPaise } = figures;
    const monthName = format.shortMonth(month);
    const label = rangeMonths.length > MONTHS_PER_YEAR ? `${monthName}\n${getYear(figures)}` : monthName;
    return { key: month, label, revenuePaise, netProfitPaise };
  });
}
