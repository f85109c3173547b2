import { buildFuelIntervals } from './fuelIntervals';

function buildIntervals(...fills) {
  return buildFuelIntervals(
    fills.map((overrides, index) => ({
      id: `fill-${index}`,
      date: '2026-06-01',
      createdAt: `2026-06-01T0${index}:00:00.000Z`,
      litres: '40',
      totalPaise: 360_000,
      fullTank: true,
      isAfterMissedFill: false,
      isNewMeter: false,
      ...overrides,
    })),
  );
}

describe('buildFuelIntervals', () => {
  it('divides the litres of the later full tank by the hours between the two', () => {
    const intervals = buildIntervals({ hourMeter: '100', litres: '55' }, { hourMeter: '110', litres: '40' });

    expect(intervals).toMatchObject([{ fromFillId: 'fill-0', toFillId: 'fill-1', litresPerHour: 4 }]);
  });

  it('adds partial fills to the litres and cost of their interval', () => {
    const intervals = buildIntervals(
      { hourMeter: '100' },
      { hourMeter: '105', litres: '20', totalPaise: 180_000, fullTank: false },
      { hourMeter: '110', litres: '20', totalPaise: 184_000 },
    );

    expect(intervals).toMatchObject([{ litres: 40, costPaise: 364_000, litresPerHour: 4 }]);
  });

  it('ignores partial fills before the first full tank', () => {
    const intervals = buildIntervals(
      { hourMeter: '90', fullTank: false },
      { hourMeter: '100' },
      { hourMeter: '110' },
    );

    expect(intervals).toMatchObject([{ litresPerHour: 4 }]);
  });

  it('builds no interval until a second full tank closes it', () => {
    expect(buildIntervals({ hourMeter: '100' }, { hourMeter: '110', fullTank: false })).toEqual([]);
  });

  it('gives no figure to the interval with a missed fill, and measures the next one', () => {
    const intervals = buildIntervals(
      { hourMeter: '100' },
      { hourMeter: '120', isAfterMissedFill: true },
      { hourMeter: '130' },
    );

    expect(intervals).toMatchObject([
      { status: 'missed_fill', litresPerHour: null },
      { status: 'measured', litresPerHour: 4 },
    ]);
  });

  it('gives no figure to the intervals on either side of a broken meter', () => {
    const intervals = buildIntervals({ hourMeter: '100' }, { hourMeter: null }, { hourMeter: '120' });

    expect(intervals).toMatchObject([
      { status: 'broken_meter', litresPerHour: null },
      { status: 'broken_meter', litresPerHour: null },
    ]);
  });

  it('counts the reading of a new meter as the hours since the previous fill', () => {
    const intervals = buildIntervals(
      { hourMeter: '2340' },
      { hourMeter: '12', litres: '48', isNewMeter: true },
    );

    expect(intervals).toMatchObject([{ litresPerHour: 4 }]);
  });

  it('gives no figure to an interval that ends on a new meter at zero', () => {
    const intervals = buildIntervals({ hourMeter: '2340' }, { hourMeter: '0', isNewMeter: true });

    expect(intervals).toMatchObject([{ status: 'broken_meter', litresPerHour: null }]);
  });

  it.each(['100', '95'])('flags a reading of %s after 100 as out of order', (hourMeter) => {
    expect(buildIntervals({ hourMeter: '100' }, { hourMeter })).toMatchObject([
      { status: 'out_of_order', litresPerHour: null },
    ]);
  });
});
