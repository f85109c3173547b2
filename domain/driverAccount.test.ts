import {
  calculateDriverChanges,
  calculateShiftChangePaise,
  type DriverAccountAmounts,
  type DriverAccountKind,
} from './driverAccount';

describe('calculateShiftChangePaise', () => {
  const expenses = [{ amountPaise: 80_000 }];

  it('makes the owner owe what the driver spent beyond the cash collected', () => {
    expect(calculateShiftChangePaise({ cashCollectedPaise: 50_000, cashHandedOverPaise: 0, expenses })).toBe(
      30_000,
    );
  });

  it('is 0 once the driver hands over the net', () => {
    expect(
      calculateShiftChangePaise({ cashCollectedPaise: 500_000, cashHandedOverPaise: 420_000, expenses }),
    ).toBe(0);
  });
});

describe('a wage expense', () => {
  const buildEntry = (kind: DriverAccountKind, amountPaise: number, date = '2026-06-01') => ({
    kind,
    amountPaise,
    date,
  });
  const listChanges = (...entries: DriverAccountAmounts[]) =>
    calculateDriverChanges(entries).map(({ changePaise }) => changePaise);

  it('pays no more than the posted wages', () => {
    expect(listChanges(buildEntry('wage', 500), buildEntry('wage_expense', 800))).toEqual([500, -500]);
  });

  it('does not pay wages that an earlier wage expense paid', () => {
    expect(
      listChanges(buildEntry('wage', 500), buildEntry('wage_expense', 300), buildEntry('wage_expense', 300)),
    ).toEqual([500, -300, -200]);
  });

  it('does not pay wages that an advance paid', () => {
    expect(
      listChanges(buildEntry('payout', 200), buildEntry('wage', 500), buildEntry('wage_expense', 500)),
    ).toEqual([-200, 500, -300]);
  });

  it('pays wages in full after a payout that reimbursed own-pocket expenses', () => {
    expect(
      listChanges(
        buildEntry('wage', 500),
        buildEntry('settlement', 300),
        buildEntry('payout', 300),
        buildEntry('wage_expense', 500),
      ),
    ).toEqual([500, 300, -300, -500]);
  });

  it('pays a wage of the same date that was entered after it', () => {
    expect(listChanges(buildEntry('wage_expense', 500), buildEntry('wage', 500))).toEqual([-500, 500]);
  });

  it('does not pay the wage of a later date', () => {
    expect(listChanges(buildEntry('wage_expense', 500), buildEntry('wage', 500, '2026-06-02'))).toEqual([
      0, 500,
    ]);
  });
});
