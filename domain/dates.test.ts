import {
  addDays,
  addMonths,
  countDaysBetween,
  getFinancialYearRange,
  getMonthRange,
  getTrailingMonthsRange,
  listMonthKeys,
  toBusinessDate,
} from './dates';

describe('business dates', () => {
  it('counts 00:30 local time on 1 April in April', () => {
    expect(toBusinessDate(new Date(2026, 3, 1, 0, 30))).toBe('2026-04-01');
  });

  it('adds days across a year boundary', () => {
    expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
  });

  it('clamps to the end of a shorter month', () => {
    expect(addMonths('2026-01-31', 1)).toBe('2026-02-28');
  });

  it('counts the leap day between two dates', () => {
    expect(countDaysBetween('2028-02-01', '2028-03-01')).toBe(29);
  });
});

describe('date ranges', () => {
  it('spans a whole month', () => {
    expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });

  it('includes the current month in the trailing months', () => {
    expect(getTrailingMonthsRange('2027-01-09', 12)).toEqual({ from: '2026-02-01', to: '2027-01-31' });
  });

  it.each(['2026-04-01', '2027-03-31'])('puts %s in the financial year 2026-27', (date) => {
    expect(getFinancialYearRange(date)).toEqual({ from: '2026-04-01', to: '2027-03-31' });
  });

  it('lists every month that a range touches', () => {
    expect(listMonthKeys({ from: '2026-11-30', to: '2027-01-01' })).toEqual([
      '2026-11',
      '2026-12',
      '2027-01',
    ]);
  });
});
