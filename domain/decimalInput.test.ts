import { formatDecimalInput, parseDecimalInput } from './decimalInput';
import { LANGUAGES } from './language';

describe('parseDecimalInput', () => {
  it.each(['१२००', '১২০০', '੧੨੦੦', '૧૨૦૦', '௧௨௦௦', '౧౨౦౦', '೧೨೦೦'])('reads the digits of %s', (text) => {
    expect(parseDecimalInput(text, 'en')).toBe('1200');
  });

  it.each([
    ['२.५', '2.5'],
    ['₹ 1,250.50', '1250.5'],
    ['Rs. 500/-', '500'],
    ['500 Rs', '500'],
    ['500 ₹/-', '500'],
    ['रु. ५००/-', '500'],
    ['500/- INR', '500'],
    ['1,25,000', '125000'],
    ['1,250,000', '1250000'],
    ['1 25 000', '125000'],
    ['40,5', '40.5'],
    ['92,50', '92.5'],
    ['.5', '0.5'],
    ['2.', '2'],
    ['007', '7'],
  ])('parses %s as %s', (text, expected) => {
    expect(parseDecimalInput(text, 'hi')).toBe(expected);
  });

  it('ignores the invisible direction marks around pasted text', () => {
    expect(parseDecimalInput('\u202a₹500\u202c', 'en')).toBe('500');
  });

  it.each([
    ['1.250', '1250'],
    ['1.250,5', '1250.5'],
    ['1,250', '1.25'],
    ['2.5', '2.5'],
    ['0.125', '0.125'],
  ])('parses Spanish %s as %s', (text, expected) => {
    expect(parseDecimalInput(text, 'es')).toBe(expected);
  });

  it.each(['', '.', '₹', '1.2.3', '1,2,3', '12,3456', '0,125', '-5', '1e3', 'abc', '2 hrs', '9'.repeat(41)])(
    'rejects "%s"',
    (text) => {
      expect(parseDecimalInput(text, 'en')).toBeNull();
    },
  );

  it.each(LANGUAGES)('reads back a formatted quantity in %s', (language) => {
    expect(parseDecimalInput(formatDecimalInput('1.125', language), language)).toBe('1.125');
  });
});
