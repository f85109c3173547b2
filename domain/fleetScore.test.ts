import { calculateFleetScore } from './fleetScore';

const EMPTY_INPUT = {
  hasSessions: true,
  recoveryRate: null,
  outstandingPaise: 0,
  outstandingOver60DaysPaise: 0,
  revenuePaise: 0,
  netProfitPaise: 0,
  fuelIntervalCount: 0,
  alertIntervalCount: 0,
  taskCount: 0,
  overdueTaskCount: 0,
};

function calculateScore(overrides) {
  return calculateFleetScore({ ...EMPTY_INPUT, ...overrides })?.score ?? null;
}

describe('calculateFleetScore', () => {
  it('weights the five parts 30, 20, 20, 15 and 15', () => {
    const score = calculateScore({
      recoveryRate: 0.9,
      outstandingPaise: 100_000,
      outstandingOver60DaysPaise: 25_000,
      revenuePaise: 1_000_000,
      netProfitPaise: 200_000,
      fuelIntervalCount: 10,
      alertIntervalCount: 2,
      taskCount: 3,
      overdueTaskCount: 1,
    });

    expect(score).toBe(27 + 15 + 10 + 12 + 10);
  });

  it('excludes parts without data from the mean', () => {
    expect(calculateScore({ recoveryRate: 0.5, taskCount: 4 })).toBe(67);
  });

  it('reports a null ratio for a part without data', () => {
    const fleetScore = calculateFleetScore({ ...EMPTY_INPUT, recoveryRate: 1 });

    expect(fleetScore?.parts).toContainEqual({ name: 'fuel', weight: 15, ratio: null });
  });

  it('caps the profit part at a margin of 40%', () => {
    expect(calculateScore({ revenuePaise: 1_000, netProfitPaise: 900 })).toBe(100);
  });

  it('scores a loss as 0', () => {
    expect(calculateScore({ revenuePaise: 1_000, netProfitPaise: -500 })).toBe(0);
  });

  it('returns no score without sessions', () => {
    expect(calculateScore({ hasSessions: false, taskCount: 3 })).toBeNull();
  });

  it('returns no score when no part has data', () => {
    expect(calculateScore({})).toBeNull();
  });
});
