import type { BusinessDate } from './dates';
import type { DriverEntryKind } from './entities';
import { sumPaise } from './money';
import type { RunningBalance } from './runningBalance';

/** A `wage_expense` is an expense of category `wages` that names the driver. */
export type DriverAccountKind = DriverEntryKind | 'settlement' | 'wage_expense';

export interface DriverAccountAmounts {
  kind: DriverAccountKind;
  date: BusinessDate;
  /** For a settlement, its signed balance change. For every other kind, the positive amount entered. */
  amountPaise: number;
}

export interface DriverBalanceChange<Entry> {
  entry: Entry;
  /** Positive when the entry increases what the owner owes. */
  changePaise: number;
}

export interface ShiftAmounts {
  cashCollectedPaise: number;
  cashHandedOverPaise: number;
  expenses: readonly { amountPaise: number }[];
}

export interface DriverLedgerEntry extends DriverAccountAmounts, RunningBalance {
  /** The id of the settlement, driver entry or expense. */
  id: string;
  changePaise: number;
  note: string | null;
  /** `null` unless `kind` is `settlement`. */
  shift: ShiftAmounts | null;
}

export type DriverBalanceState = 'ownerOwes' | 'driverOwes' | 'settled';

export function getDriverBalanceState(balancePaise: number): DriverBalanceState {
  if (balancePaise === 0) return 'settled';
  return balancePaise > 0 ? 'ownerOwes' : 'driverOwes';
}

/** Sums each direction separately, so that one driver's advance does not offset another's wages. */
export function sumDriverBalances(
  drivers: readonly { balancePaise: number }[],
): Record<'ownerOwesPaise' | 'driversOwePaise', number> {
  return {
    ownerOwesPaise: sumPaise(drivers.map(({ balancePaise }) => Math.max(balancePaise, 0))),
    driversOwePaise: sumPaise(drivers.map(({ balancePaise }) => Math.max(-balancePaise, 0))),
  };
}

export function sumLinesPaise(lines: readonly { amountPaise: number }[]): number {
  return sumPaise(lines.map((line) => line.amountPaise));
}

export function calculateShiftNetPaise(shift: ShiftAmounts): number {
  return shift.cashCollectedPaise - sumLinesPaise(shift.expenses);
}

/** Positive when the owner owes the driver for the shift; negative when the driver still holds cash. */
export function calculateShiftChangePaise(shift: ShiftAmounts): number {
  return shift.cashHandedOverPaise - calculateShiftNetPaise(shift);
}

/**
 * Calculates the balance change of each of one driver's `entries`, which must be oldest first.
 * A wage expense pays the wages posted up to its date that are still unpaid. Any excess is a wage earned and
 * paid at once: a cost that leaves the balance unchanged.
 */
export function calculateDriverChanges<Entry extends DriverAccountAmounts>(
  entries: readonly Entry[],
): DriverBalanceChange<Entry>[] {
  const wagesByDate = new Map<string, number>();
  for (const { kind, date, amountPaise } of entries) {
    if (kind === 'wage') wagesByDate.set(date, (wagesByDate.get(date) ?? 0) + amountPaise);
  }

  let wagesPaise = 0;
  let shiftBalancePaise = 0;
  let payoutsPaise = 0;
  return entries.map((entry) => {
    // A day's wage counts from the start of that day, whichever entry was typed first.
    wagesPaise += wagesByDate.get(entry.date) ?? 0;
    wagesByDate.delete(entry.date);

    switch (entry.kind) {
      case 'wage':
        return { entry, changePaise: entry.amountPaise };
      case 'settlement':
      case 'handover':
        shiftBalancePaise += entry.amountPaise;
        return { entry, changePaise: entry.amountPaise };
      case 'payout':
        payoutsPaise += entry.amountPaise;
        return { entry, changePaise: -entry.amountPaise };
      case 'wage_expense': {
        // Payouts reimburse out-of-pocket expenses before they pay wages.
        const wagePayoutsPaise = Math.max(0, payoutsPaise - Math.max(0, shiftBalancePaise));
        const changePaise = Math.max(-entry.amountPaise, Math.min(0, wagePayoutsPaise - wagesPaise));
        wagesPaise += changePaise;
        return { entry, changePaise };
      }
    }
  });
}
