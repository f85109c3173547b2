import { assessFuelIntervals, calculateExcessConsumption } from './fuelAlerts';

function buildIntervals(figures) {
  return figures.map((litresPerHour) => ({
    litresPerHour,
    status: litresPerHour === null ? 'missed_fill' : 'measured',
  }));
}

function assessLastInterval(figures) {
  return assessFuelIntervals(buildIntervals(figures)).at(-1);
}

describe('assessFuelIntervals', () => {
  it('gives the first interval no baseline and no alert', () => {
    expect(assessLastInterval([9])).toMatchObject({ baselineLitresPerHour: null, isAlert: false });
  });

  it('opens an alert at 6 L/h after a single interval of 4 L/h', () => {
    expect(assessLastInterval([4, 6])).toMatchObject({ baselineLitresPerHour: 4, isAlert: true });
  });

  it.each([
    [4, 5],
    [3.3, 4.125],
    [10 / 3, 12.5 / 3],
  ])('opens no alert at exactly 1.25 times a baseline of %d', (baseline, litresPerHour) => {
    expect(assessLastInterval([baseline, litresPerHour]).isAlert).toBe(false);
  });

  it('takes the median of the five latest earlier intervals', () => {
    expect(assessLastInterval([20, 20, 3, 4, 12, 5, 2, 30]).baselineLitresPerHour).toBe(4);
  });

  it('averages the two middle values of an even number of intervals', () => {
    expect(assessLastInterval([4, 5, 9]).baselineLitresPerHour).toBe(4.5);
  });

  it('does not count intervals without a figure towards the five', () => {
    expect(assessLastInterval([4, null, null, null, null, null, 6]).baselineLitresPerHour).toBe(4);
  });

  it('resumes from earlier intervals with the same result as a single pass', () => {
    const [resumedInterval] = assessFuelIntervals(buildIntervals([6]), buildIntervals([4, 5, 3]));

    expect(resumedInterval).toEqual(assessLastInterval([4, 5, 3, 6]));
  });
});

describe('calculateExcessConsumption', () => {
  it('reports 20 L and ₹1,840 extra for 60 L at 6 L/h over a baseline of 4', () => {
    const interval = { litres: 60, costPaise: 552_000, litresPerHour: 6, baselineLitresPerHour: 4 };

    expect(calculateExcessConsumption(interval)).toEqual({
      extraPercent: 50,
      extraLitres: 20,
      extraPaise: 184_000,
    });
  });
});
