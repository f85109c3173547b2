import { countCreditMonths, findHistoryShortfall, getCreditWindow } from './creditHistory';

describe('getCreditWindow', () => {
  it('covers the last 12 calendar months, the current one included', () => {
    expect(getCreditWindow('2026-11-18')).toEqual({ from: '2025-12-01', to: '2026-11-30' });
  });
});

describe('countCreditMonths', () => {
  it('counts both end months and the idle months between them', () => {
    expect(countCreditMonths('2026-07-31', '2026-11-01')).toBe(5);
  });

  it('counts at most 12 months', () => {
    expect(countCreditMonths('2020-01-01', '2026-11-18')).toBe(12);
  });
});

describe('findHistoryShortfall', () => {
  it('finds 31 January to 1 March insufficient and states what is missing', () => {
    expect(findHistoryShortfall({ firstSessionDate: '2026-01-31', latestEntryDate: '2026-03-01' })).toEqual({
      recordedDays: 29,
      missingDays: 60,
      sufficientDate: '2026-04-30',
    });
  });

  it('finds one day less than three full months insufficient', () => {
    expect(
      findHistoryShortfall({ firstSessionDate: '2026-01-15', latestEntryDate: '2026-04-14' })?.missingDays,
    ).toBe(1);
  });

  it('accepts exactly three full months', () => {
    expect(
      findHistoryShortfall({ firstSessionDate: '2026-01-15', latestEntryDate: '2026-04-15' }),
    ).toBeNull();
  });
});
