import { calculateDurationMinutes, splitDuration } from './duration';

describe('durations', () => {
  it('measures a job within one day', () => {
    expect(calculateDurationMinutes({ hours: 9, minutes: 20 }, { hours: 12, minutes: 0 })).toBe(160);
  });

  it('measures a job across midnight', () => {
    expect(calculateDurationMinutes({ hours: 22, minutes: 30 }, { hours: 1, minutes: 10 })).toBe(160);
  });

  it('splits minutes into hours and minutes', () => {
    expect(splitDuration(160)).toEqual({ hours: 2, minutes: 40 });
  });
});
