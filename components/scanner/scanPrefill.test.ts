import { buildFuelFillPrefill } from './scanPrefill';

const buildPrefill = (date) =>
  buildFuelFillPrefill({ fuelBill: { date }, lowConfidenceFields: [] }, '2026-06-15');

it('keeps the past date of a fuel bill', () => {
  expect(buildPrefill('2026-06-10')).toMatchObject({ date: '2026-06-10', uncertainFields: [] });
});

it('replaces the future date of a fuel bill with today, and asks to check it', () => {
  expect(buildPrefill('2028-06-10')).toMatchObject({ date: '2026-06-15', uncertainFields: ['date'] });
});
