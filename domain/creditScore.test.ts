import { calculateCreditScore, getCreditBand } from './creditScore';

const EXAMPLE_INPUT = {
  turnoverPaise: 78_000_000,
  netReceiptsPaise: 66_300_000,
  openingDuesPaise: 0,
  activeMonthCount: 9,
  monthCount: 12,
};

function calculateWith(overrides) {
  return calculateCreditScore({ ...EXAMPLE_INPUT, ...overrides });
}

describe('calculateCreditScore', () => {
  it('scores 781 for turnover ₹7,80,000, recovery 0.85 and 9 of 12 months', () => {
    expect(calculateWith({}).score).toBe(781);
  });

  it('scores 900 when every component exceeds its target', () => {
    const { score } = calculateWith({
      turnoverPaise: 300_000_000,
      netReceiptsPaise: 400_000_000,
      activeMonthCount: 12,
    });

    expect(score).toBe(900);
  });

  it('scores 300 when discounts and refunds exceed work and payments', () => {
    expect(calculateWith({ turnoverPaise: -100, netReceiptsPaise: -100, activeMonthCount: 0 }).score).toBe(
      300,
    );
  });

  it('gives recovery 0.5 for ₹2,00,000 of opening dues collected and ₹2,00,000 billed and unpaid', () => {
    const { components } = calculateWith({
      turnoverPaise: 20_000_000,
      openingDuesPaise: 20_000_000,
      netReceiptsPaise: 20_000_000,
    });

    expect(components.recovery.ratio).toBe(0.5);
  });

  it('gives recovery 0 with nothing billed', () => {
    expect(calculateWith({ turnoverPaise: 0 }).components.recovery.ratio).toBe(0);
  });

  it('states the shortfall and the remaining points of each component', () => {
    expect(calculateWith({}).components).toMatchObject({
      turnover: { shortfall: 22_000_000, remainingPoints: 53 },
      recovery: { shortfall: 11_700_000, remainingPoints: 36 },
      consistency: { shortfall: 3, remainingPoints: 30 },
    });
  });
});

describe('getCreditBand', () => {
  it.each([
    [549, 'weak'],
    [550, 'fair'],
    [650, 'good'],
    [749, 'good'],
    [750, 'strong'],
  ])('classifies %d as %s', (score, expected) => {
    expect(getCreditBand(score)).toBe(expected);
  });
});
