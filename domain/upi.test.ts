import { buildUpiLink, isValidUpiId, MAX_UPI_AMOUNT_PAISE } from './upi';

const request = { upiId: 'yadav@okaxis', payeeName: 'Yadav Tractors', amountPaise: 140_000 };

describe('buildUpiLink', () => {
  it('writes a literal @, %20 for a space and whole rupees without decimals', () => {
    expect(buildUpiLink(request)).toBe('upi://pay?pa=yadav@okaxis&pn=Yadav%20Tractors&am=1400&cu=INR');
  });

  it('writes two decimals for an amount with paise', () => {
    expect(buildUpiLink({ ...request, amountPaise: 97_808 })).toContain('&am=978.08&');
  });

  it('keeps the amount at the transfer cap', () => {
    expect(buildUpiLink({ ...request, amountPaise: MAX_UPI_AMOUNT_PAISE })).toContain('&am=100000&');
  });

  it.each([0, -100, MAX_UPI_AMOUNT_PAISE + 1])('omits an amount of %i paise', (amountPaise) => {
    expect(buildUpiLink({ ...request, amountPaise })).not.toContain('am=');
  });

  it('encodes a payee name that looks like a parameter', () => {
    expect(buildUpiLink({ ...request, payeeName: 'A&am=1' })).toContain('&pn=A%26am%3D1&am=1400');
  });
});

describe('isValidUpiId', () => {
  it.each(['9876543210@ybl', 'Ram.Lal-1@okhdfcbank', '123456@SBIN0001.ifsc.npci'])('accepts %s', (text) => {
    expect(isValidUpiId(text)).toBe(true);
  });

  it.each(['', 'ramesh', 'ramesh@', '@ybl', 'ram lal@ybl', 'a@b@ybl', 'a@ybl&am=1'])(
    'rejects "%s"',
    (text) => {
      expect(isValidUpiId(text)).toBe(false);
    },
  );
});
