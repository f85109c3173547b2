import { getLocalizer } from '@/i18n/localizer';

import { createFieldSchemas } from './fieldSchemas';

const fields = createFieldSchemas(getLocalizer('en'));
const getMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

it.each([
  ['1,25,000', 12_500_000],
  ['₹ ৮৫০.৫০', 85_050],
  ['10,00,00,000', 10_000_000_000],
])('parses the amount %s as %i paise', (text, expected) => {
  expect(fields.amount('Rate').parse(text)).toBe(expected);
});

it.each([
  [' ', 'Fill in “Rate”.'],
  ['1.2.3', 'Rate must be a number, like 12.5.'],
  ['0', 'Rate must be more than 0.'],
  ['1.005', 'Rate can have up to 2 decimal places.'],
  ['100000000.01', 'Rate can be at most ₹10,00,00,000.'],
])('refuses the amount "%s" with: %s', (text, expected) => {
  expect(getMessage(fields.amount('Rate'), text)).toBe(expected);
});

it('accepts a zero amount where the rule allows it', () => {
  expect(fields.amount('Rate', { allowsZero: true }).parse('0')).toBe(0);
});

it('refuses a quantity above 10,000', () => {
  expect(getMessage(fields.decimal('Quantity'), '10000.001')).toBe('Quantity can be at most 10,000.');
});

it('refuses a fraction in an integer field', () => {
  expect(getMessage(fields.integer('HP'), '47.5')).toBe('HP must be a whole number.');
});

it('parses a phone number as E.164', () => {
  expect(fields.phone().parse('098765 43210')).toBe('+919876543210');
});

it('parses blank optional text as null', () => {
  expect(fields.optional(fields.phone()).parse('  ')).toBeNull();
});

it('validates optional text that is not blank', () => {
  expect(getMessage(fields.optional(fields.phone()), '123')).toBe('Enter a 10-digit phone number.');
});

it('refuses a missing choice', () => {
  expect(getMessage(fields.choice('Farmer'), null)).toBe('Choose “Farmer”.');
});
