import type { ExpenseCategory, PaymentMode } from './entities';
import { sumPaise } from './money';

/** The sums of one period's entries. */
export interface PeriodSums {
  /** Contract sessions included. */
  sessionCount: number;
  /** Sessions, done milestones and closing charges, before discounts. Opening dues are never billed. */
  billedPaise: number;
  discountsPaise: number;
  writeOffsPaise: number;
  openingDuesPaise: number;
  refundsPaise: number;
  receivedByMode: Record<PaymentMode, number>;
  costsByCategory: Record<ExpenseCategory, number>;
}

export interface MoneyTotals extends PeriodSums {
  revenuePaise: number;
  receivedPaise: number;
  costsPaise: number;
  /** Before loan instalments. */
  netProfitPaise: number;
}

export const EMPTY_SUMS: PeriodSums = {
  sessionCount: 0,
  billedPaise: 0,
  discountsPaise: 0,
  writeOffsPaise: 0,
  openingDuesPaise: 0,
  refundsPaise: 0,
  receivedByMode: { cash: 0, upi: 0, bank: 0, in_kind: 0 },
  costsByCategory: { diesel: 0, spares: 0, service: 0, wages: 0, other: 0 },
};

/** The one definition of the figures that Home, the reports and the dossier show. */
export function calculateTotals(sums: PeriodSums): MoneyTotals {
  const revenuePaise = sums.billedPaise - sums.discountsPaise;
  const receivedPaise = sumPaise(Object.values(sums.receivedByMode));
  const costsPaise = sumPaise(Object.values(sums.costsByCategory));
  return {
    ...sums,
    revenuePaise,
    receivedPaise,
    costsPaise,
    netProfitPaise: revenuePaise - sums.writeOffsPaise - costsPaise,
  };
}
