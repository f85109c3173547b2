import fc from 'fast-check';

import { LANGUAGES } from './language';
import { MAX_AMOUNT_PAISE } from './limits';
import {
  calculateAmountPaise,
  calculateHourlyAmountPaise,
  formatCompactRupees,
  formatRupeeInput,
  formatRupees,
  parseRupeeInput,
} from './money';

describe('amounts', () => {
  it('rounds half a paisa up where floating point rounds down', () => {
    expect(calculateAmountPaise('1.15', 85_050)).toBe(97_808);
  });

  it('multiplies a decimal quantity exactly', () => {
    expect(calculateAmountPaise('40.5', 9_250)).toBe(374_625);
  });

  it('bills 2 h 40 min at ₹900 as ₹2,400', () => {
    expect(calculateHourlyAmountPaise(160, 90_000)).toBe(240_000);
  });
});

describe('formatRupees', () => {
  it.each([
    [0, '₹0'],
    [97_808, '₹978.08'],
    [85_050, '₹850.50'],
    [18_435_000, '₹1,84,350'],
    [MAX_AMOUNT_PAISE, '₹10,00,00,000'],
    [-6_000_000, '−₹60,000'],
  ])('formats %i paise as %s', (paise, expected) => {
    expect(formatRupees(paise, 'mr')).toBe(expected);
  });

  it('uses Spanish separators in Spanish', () => {
    expect(formatRupees(18_435_050, 'es')).toBe('₹184.350,50');
  });
});

describe('formatCompactRupees', () => {
  it.each([
    [95_000, '₹950'],
    [1_250_000, '₹12.5K'],
    [9_999_900, '₹1L'],
    [27_477_500, '₹2.7L'],
    [-18_435_000, '−₹1.8L'],
    [2_000_000_000, '₹2Cr'],
  ])('formats %i paise as %s', (paise, expected) => {
    expect(formatCompactRupees(paise, 'en')).toBe(expected);
  });
});

describe('parseRupeeInput', () => {
  it('converts lakh-grouped rupees to paise', () => {
    expect(parseRupeeInput('1,25,000', 'en')).toBe(12_500_000);
  });

  it('rejects a fraction of a paisa', () => {
    expect(parseRupeeInput('10.005', 'en')).toBeNull();
  });

  it.each([formatRupeeInput, formatRupees])('reads back every amount from %p', (formatAmount) => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT_PAISE }),
        fc.constantFrom(...LANGUAGES),
        (paise, language) => {
          expect(parseRupeeInput(formatAmount(paise, language), language)).toBe(paise);
        },
      ),
      { seed: 1 },
    );
  });
});
