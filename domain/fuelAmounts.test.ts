import { completeFuelAmounts, isFuelTotalConsistent } from './fuelAmounts';

const AMOUNTS = { litres: '40.5', pricePerLitrePaise: 9_250, totalPaise: 374_625 };

describe('completeFuelAmounts', () => {
  it.each(Object.keys(AMOUNTS))('derives %s from the other two', (field) => {
    expect(completeFuelAmounts({ ...AMOUNTS, [field]: null })).toEqual(AMOUNTS);
  });

  it('rounds derived litres to two places and keeps the total as paid', () => {
    const amounts = completeFuelAmounts({ litres: null, pricePerLitrePaise: 9_250, totalPaise: 200_000 });

    expect(amounts).toMatchObject({ litres: '21.62', totalPaise: 200_000 });
  });

  it('keeps a typed total when all three are given', () => {
    expect(completeFuelAmounts({ ...AMOUNTS, totalPaise: 374_600 }).totalPaise).toBe(374_600);
  });

  it.each(Object.keys(AMOUNTS))('returns null when only %s is given', (field) => {
    expect(
      completeFuelAmounts({
        litres: null,
        pricePerLitrePaise: null,
        totalPaise: null,
        [field]: AMOUNTS[field],
      }),
    ).toBeNull();
  });

  it.each([
    { litres: '0', pricePerLitrePaise: null },
    { litres: null, pricePerLitrePaise: 0 },
  ])('returns null for the zero divisor in %j', (amounts) => {
    expect(completeFuelAmounts({ ...amounts, totalPaise: 100 })).toBeNull();
  });
});

describe('isFuelTotalConsistent', () => {
  it('accepts a total rounded to ten rupees', () => {
    expect(isFuelTotalConsistent({ ...AMOUNTS, totalPaise: 375_000 })).toBe(true);
  });

  it('rejects a total with a missing digit', () => {
    expect(isFuelTotalConsistent({ ...AMOUNTS, totalPaise: 37_400 })).toBe(false);
  });
});
