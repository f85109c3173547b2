import type { Option } from '@/components/common/option';
import { addDays, addMonths, getMonthRange, type BusinessDate, type DateRange } from '@/domain/dates';
import type { Localizer } from '@/i18n/localizer';

export type SessionPeriod = 'today' | 'yesterday' | 'thisMonth' | 'lastMonth' | 'custom';

/** Lists the choices of the date filter. The `range` of `custom` is where its two date fields start. */
export function listPeriodOptions(
  today: BusinessDate,
  { t, format }: Localizer,
): (Option<SessionPeriod> & { range: DateRange })[] {
  const yesterday = addDays(today, -1);
  const lastMonthDate = addMonths(today, -1);
  return [
    { value: 'today', label: t('dates.today'), range: { from: today, to: today } },
    { value: 'yesterday', label: t('dates.yesterday'), range: { from: yesterday, to: yesterday } },
    { value: 'thisMonth', label: format.monthYear(today), range: getMonthRange(today) },
    { value: 'lastMonth', label: format.monthYear(lastMonthDate), range: getMonthRange(lastMonthDate) },
    { value: 'custom', label: t('dates.custom'), range: { from: lastMonthDate, to: today } },
  ];
}
