import fc from 'fast-check';

import { LANGUAGES } from '@/domain/language';
import { MAX_AMOUNT_PAISE } from '@/domain/limits';
import { formatRupeeInput } from '@/domain/money';
import { getLocalizer } from '@/i18n/localizer';

import { createFieldSchemas } from './fieldSchemas';
import { groupAmountText } from './groupAmountText';

it.each([
  ['en', '1200', '1,200'],
  ['en', '125,000', '1,25,000'],
  ['en', '92,5', '92.50'],
  ['hi', '१२५०००', '1,25,000'],
  ['es', '125000,5', '125.000,50'],
])('in %s groups "%s" as %s', (language, text, expected) => {
  expect(groupAmountText(text, language)).toBe(expected);
});

it.each(['', '1.2.3', '1.005', '9'.repeat(20)])('returns null for "%s"', (text) => {
  expect(groupAmountText(text, 'en')).toBeNull();
});

it.each(LANGUAGES)('in %s parses the grouped text of any amount as that amount', (language) => {
  const amountSchema = createFieldSchemas(getLocalizer(language)).amount('Amount');
  const wholeRupees = fc.integer({ min: 1, max: MAX_AMOUNT_PAISE / 100 }).map((rupees) => rupees * 100);

  fc.assert(
    fc.property(fc.oneof(wholeRupees, fc.integer({ min: 1, max: MAX_AMOUNT_PAISE })), (paise) => {
      const groupedText = groupAmountText(formatRupeeInput(paise, language), language);

      expect(amountSchema.parse(groupedText)).toBe(paise);
    }),
    { seed: 1 },
  );
});
