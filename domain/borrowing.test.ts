import {
  calculateBorrowingCapacity,
  calculateMonthlyEmiPaise,
  estimateRepayableLoanPaise,
  sumMonthlyEmiPaise,
} from './borrowing';

describe('calculateMonthlyEmiPaise', () => {
  it.each([
    ['monthly', 9_000_000],
    ['quarterly', 3_000_000],
    ['half_yearly', 1_500_000],
    ['yearly', 750_000],
  ] as const)('converts a %s instalment of ₹90,000 to %d paise a month', (frequency, expected) => {
    expect(calculateMonthlyEmiPaise({ instalmentPaise: 9_000_000, frequency })).toBe(expected);
  });
});

describe('sumMonthlyEmiPaise', () => {
  it('excludes closed loans', () => {
    const totalPaise = sumMonthlyEmiPaise([
      { instalmentPaise: 1_200_000, frequency: 'monthly', isClosed: false },
      { instalmentPaise: 500_000, frequency: 'monthly', isClosed: true },
    ]);

    expect(totalPaise).toBe(1_200_000);
  });
});

describe('calculateBorrowingCapacity', () => {
  it('averages ₹6,00,000 over twelve months to ₹50,000, idle months included', () => {
    expect(calculateBorrowingCapacity(60_000_000, 12, 0).averageProfitPaise).toBe(5_000_000);
  });

  it('gives DSCR 2.50 and power ₹7,20,000 for profit ₹30,000 and EMIs ₹12,000', () => {
    expect(calculateBorrowingCapacity(36_000_000, 12, 1_200_000)).toMatchObject({
      dscr: 2.5,
      affordableEmiPaise: 1_200_000,
      borrowingPowerPaise: 72_000_000,
    });
  });

  it('has no DSCR without loans', () => {
    expect(calculateBorrowingCapacity(36_000_000, 12, 0).dscr).toBeNull();
  });

  it('has no borrowing power after a loss', () => {
    expect(calculateBorrowingCapacity(-1_000_000, 6, 1_200_000).borrowingPowerPaise).toBe(0);
  });

  it('averages to 0 over zero months', () => {
    expect(calculateBorrowingCapacity(-1_000_000, 0, 0).averageProfitPaise).toBe(0);
  });
});

describe('estimateRepayableLoanPaise', () => {
  it('estimates ₹5,39,000 for ₹12,000 a month at 12%', () => {
    expect(estimateRepayableLoanPaise(1_200_000, 12)).toBe(53_900_000);
  });

  it('equals the sum of the instalments at 0%', () => {
    expect(estimateRepayableLoanPaise(1_200_000, 0)).toBe(72_000_000);
  });
});
