import {
  formatElapsedTime,
  getBillableMinutes,
  getElapsedMs,
  pauseTimer,
  resumeTimer,
  startTimer,
} from '@/domain/workTimer';

const MINUTE_MS = 60_000;
const parseTime = (time: string, date = '2026-06-15') => new Date(`${date}T${time}`);
const timer = startTimer({ farmerId: null, implementId: null }, parseTime('22:00'));

it('counts across midnight', () => {
  expect(getElapsedMs(timer, parseTime('00:40', '2026-06-16'))).toBe(160 * MINUTE_MS);
});

it('does not count a pause', () => {
  const resumedTimer = resumeTimer(pauseTimer(timer, parseTime('22:30')), parseTime('23:00'));

  expect(getElapsedMs(resumedTimer, parseTime('23:10'))).toBe(40 * MINUTE_MS);
});

it('ignores a second pause', () => {
  const pausedTimer = pauseTimer(timer, parseTime('22:30'));

  expect(pauseTimer(pausedTimer, parseTime('23:00'))).toEqual(pausedTimer);
});

it('ignores a resume while running', () => {
  expect(resumeTimer(timer, parseTime('23:00'))).toEqual(timer);
});

it('never goes negative when the clock is set back', () => {
  expect(getElapsedMs(timer, parseTime('21:00'))).toBe(0);
});

it.each([
  [5_000, 1],
  [89_999, 1],
  [90_000, 2],
])('bills %d ms as %d minutes', (elapsedMs, expected) => {
  expect(getBillableMinutes(elapsedMs)).toBe(expected);
});

it.each([
  [0, '0:00:00'],
  [9_605_900, '2:40:05'],
  [90_000_000, '25:00:00'],
])('formats %d ms as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
