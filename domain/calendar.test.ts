import { listMonthWeeks } from './calendar';

it('pads the first week up to the weekday of the 1st', () => {
  expect(listMonthWeeks('2026-08-20')[0]).toEqual([null, null, null, null, null, null, '2026-08-01']);
});

it.each([
  ['2026-02-10', 4],
  ['2026-11-18', 5],
  ['2026-08-31', 6],
])('lists the month of %s in %i weeks', (date, weekCount) => {
  expect(listMonthWeeks(date)).toHaveLength(weekCount);
});
