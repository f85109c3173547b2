import { convertForDisplay } from './units';

describe('convertForDisplay', () => {
  it.each([
    ['10', 'hectare', '24.71'],
    ['20', 'guntha', '0.5'],
    ['8', 'kanal', '1'],
    ['8', 'bigha', '5'],
  ] as const)('shows %s %s as %s acre', (quantity, unit, expected) => {
    expect(convertForDisplay({ quantity, unit }, 27_225)).toEqual({ quantity: expected, unit: 'acre' });
  });

  it('shows acres in bigha once the bigha size is set', () => {
    expect(convertForDisplay({ quantity: '2', unit: 'acre' }, 17_424)).toEqual({
      quantity: '5',
      unit: 'bigha',
    });
  });

  it.each(['bigha', 'trip'] as const)('has no conversion for %s without a known area', (unit) => {
    expect(convertForDisplay({ quantity: '2', unit }, null)).toBeNull();
  });
});
