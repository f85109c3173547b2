import { calculateEngineHours, findReadingViolation } from './hourMeter';

function buildReading(hourMeter, overrides = {}) {
  return { hourMeter, isNewMeter: false, ...overrides };
}

const NEW_METER = { isNewMeter: true };

describe('calculateEngineHours', () => {
  it('returns the starting value when there is no reading', () => {
    expect(calculateEngineHours('100', []).currentHours).toBe('100');
  });

  it('keeps the highest reading when a later one is lower', () => {
    expect(calculateEngineHours('100', [buildReading('120.5'), buildReading('115')]).currentHours).toBe(
      '120.5',
    );
  });

  it('continues 2,340 hours with 12 on a new meter as 2,352', () => {
    const readings = [buildReading('2340'), buildReading('12', NEW_METER)];

    expect(calculateEngineHours('0', readings)).toMatchObject({ currentHours: '2352', currentReading: '12' });
  });

  it('accumulates the hours of several replaced meters', () => {
    const readings = [buildReading('0.1', NEW_METER), buildReading('0.2', NEW_METER)];

    expect(calculateEngineHours('1000', readings).currentHours).toBe('1000.3');
  });

  it('converts each reading with the meter that was installed at the time', () => {
    const readings = [buildReading('2340'), buildReading('12', NEW_METER), buildReading('30')];

    const { events } = calculateEngineHours('0', readings);

    expect(events.map((event) => event.engineHours)).toEqual(['2340', '2352', '2370']);
  });

  it('gives an event without a reading the hours reached before it', () => {
    const { events } = calculateEngineHours('0', [
      buildReading('120'),
      buildReading(null),
      buildReading('150'),
    ]);

    expect(events[1].engineHours).toBe('120');
  });
});

describe('findReadingViolation', () => {
  const neighbours = { previous: buildReading('100'), next: buildReading('120') };

  it('accepts 110 between 100 and 120', () => {
    expect(findReadingViolation(buildReading('110'), neighbours)).toBeNull();
  });

  it.each(['125', '120'])('rejects %s before a fill at 120', (hourMeter) => {
    expect(findReadingViolation(buildReading(hourMeter), neighbours)).toEqual({
      kind: 'too_high',
      limit: '120',
    });
  });

  it.each(['99', '100'])('rejects %s after a fill at 100', (hourMeter) => {
    expect(findReadingViolation(buildReading(hourMeter), neighbours)).toEqual({
      kind: 'too_low',
      limit: '100',
    });
  });

  it('accepts a lower reading on a new meter', () => {
    expect(
      findReadingViolation(buildReading('12', NEW_METER), { previous: buildReading('2340') }),
    ).toBeNull();
  });

  it('does not compare a reading with the next fill when that one has a new meter', () => {
    expect(findReadingViolation(buildReading('2340'), { next: buildReading('12', NEW_METER) })).toBeNull();
  });
});
