import { getLocalizer } from './localizer';
import { TRANSLATED_LANGUAGES } from './translations';

const { t, format } = getLocalizer('en');

it.each([
  [160, '2 h 40 min'],
  [120, '2 h'],
  [45, '45 min'],
])('formats %i minutes as %s', (durationMinutes, expected) => {
  expect(format.duration(durationMinutes)).toBe(expected);
});

it.each([
  [{ unit: 'acre', quantity: '2', durationMinutes: null }, '2 acre × ₹1,200'],
  [{ unit: 'trip', quantity: '1', durationMinutes: null }, '1 trip × ₹1,200'],
  [{ unit: 'trip', quantity: '3', durationMinutes: null }, '3 trips × ₹1,200'],
  [{ unit: 'hour', quantity: null, durationMinutes: 160 }, '2 h 40 min × ₹1,200'],
  [{ unit: 'fixed', quantity: '1', durationMinutes: null }, 'Fixed price'],
])('formats the calculation of %j as %s', (work, expected) => {
  expect(format.workCalculation({ ...work, ratePaise: 120_000 })).toBe(expected);
});

it.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-02', '2 Jan'],
  ['2026-11-18', '18 Nov 2026'],
])('formats %s as %s on 9 January 2027', (date, expected) => {
  expect(format.relativeDate(date, '2027-01-09')).toBe(expected);
});

it.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['18:40', '6:40 pm'],
])('formats the time %s as %s', (time, expected) => {
  expect(format.time(new Date(`2026-11-18T${time}:00`))).toBe(expected);
});

it.each(TRANSLATED_LANGUAGES)('prints dates with ASCII digits in %s', (language) => {
  expect(getLocalizer(language).format.date('2026-11-18')).toMatch(/^18 \D+ 2026$/);
});

it.each(['Ramesh S/o <b>A&B</b>', '$t(common.save)', '{{limit}}'])(
  'interpolates %s as plain text',
  (field) => {
    expect(t('validation.required', { field })).toBe(`Fill in “${field}”.`);
  },
);
