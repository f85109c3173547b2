import { listMonthKeys } from '@/domain/dates';
import { getLocalizer } from '@/i18n/localizer';

import { listChartPeriods } from './chartPeriods';

/** Every month from `firstActiveMonth` to June 2026 has a revenue of 100 and a profit of 40. */
function listPeriods(from, firstActiveMonth) {
  const months = listMonthKeys({ from, to: '2026-06-30' }).map((month) =>
    month >= firstActiveMonth
      ? { month, revenuePaise: 100, netProfitPaise: 40 }
      : { month, revenuePaise: 0, netProfitPaise: 0 },
  );
  return listChartPeriods(months, getLocalizer('en'));
}

it('keeps the empty months of a short range', () => {
  expect(listPeriods('2026-04-01', '2026-06').map(({ label }) => label)).toEqual(['Apr', 'May', 'Jun']);
});

it('adds the year when a month name repeats', () => {
  expect(listPeriods('2025-06-01', '2025-06')[0].label).toBe('Jun\n2025');
});

it('starts a range of a century at its first month with figures', () => {
  expect(listPeriods('1926-01-01', '2026-05').map(({ key }) => key)).toEqual(['2026-05', '2026-06']);
});

it('sums more than 24 months by year', () => {
  expect(listPeriods('2020-01-01', '2024-03')).toMatchObject([
    { label: '2024', revenuePaise: 1_000, netProfitPaise: 400 },
    { label: '2025', revenuePaise: 1_200, netProfitPaise: 480 },
    { label: '2026', revenuePaise: 600, netProfitPaise: 240 },
  ]);
});
