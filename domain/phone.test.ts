import { formatPhone, parsePhone } from './phone';

describe('phone numbers', () => {
  it.each(['098765 43210', '+91 98765-43210', '919876543210', '੯੮੭੬੫੪੩੨੧੦'])(
    'parses %s as an Indian number',
    (text) => {
      expect(parsePhone(text)).toBe('+919876543210');
    },
  );

  it('keeps an explicit country code', () => {
    expect(parsePhone('+34 612 345 678')).toBe('+34612345678');
  });

  it.each(['', '98765', 'Ramesh'])('rejects "%s"', (text) => {
    expect(parsePhone(text)).toBeNull();
  });

  it('groups the digits for display', () => {
    expect(formatPhone('+919876543210')).toBe('+91 98765 43210');
  });
});
