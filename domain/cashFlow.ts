import type { MoneyTotals } from './totals';

export interface CashFlowTerms extends Pick<MoneyTotals, 'receivedPaise' | 'refundsPaise' | 'costsPaise'> {
  /** Payments in kind, except diesel: that is in both `receivedPaise` and `costsPaise`, and cancels out. */
  goodsPaise: number;
  /** Positive for wages and expenses not yet paid to drivers; negative for advances and cash that they hold. */
  driverBalanceChangePaise: number;
}

/** Returns the money that reached the owner, less the money that the owner paid. */
export function calculateCashFlowPaise(terms: CashFlowTerms): number {
  const { receivedPaise, goodsPaise, refundsPaise, costsPaise, driverBalanceChangePaise } = terms;
  return receivedPaise - goodsPaise - refundsPaise - costsPaise + driverBalanceChangePaise;
}
