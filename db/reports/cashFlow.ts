import { and, eq } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByRange } from '@/db/page';
import { loadTotals } from '@/db/reports/totals';
import { driverAccountEntries, fuelFills, payments } from '@/db/schema';
import { sumIntegers } from '@/db/statements';
import type { CashFlowTerms } from '@/domain/cashFlow';
import type { DateRange } from '@/domain/dates';
import type { MoneyTotals } from '@/domain/totals';

function sumSuppliedDieselPaise({ database }: Ledger, range: DateRange): number {
  const row = database
    .select({ paise: sumIntegers(payments.amountPaise) })
    .from(fuelFills)
    .innerJoin(payments, and(eq(payments.id, fuelFills.paymentId), eq(payments.deleted, false)))
    .where(and(eq(fuelFills.deleted, false), filterByRange(fuelFills.date, range)))
    .get();
  return row?.paise ?? 0;
}

function sumDriverChangesPaise({ database }: Ledger, range: DateRange): number {
  const row = database
    .select({ paise: sumIntegers(driverAccountEntries.changePaise) })
    .from(driverAccountEntries)
    .where(filterByRange(driverAccountEntries.date, range))
    .get();
  return row?.paise ?? 0;
}

/** `totals` must be those of `range`. */
export function loadCashFlowTerms(
  ledger: Ledger,
  range: DateRange,
  totals: MoneyTotals = loadTotals(ledger, range),
): CashFlowTerms {
  const { receivedPaise, receivedByMode, refundsPaise, costsPaise } = totals;
  return {
    receivedPaise,
    refundsPaise,
    costsPaise,
    goodsPaise: receivedByMode.in_kind - sumSuppliedDieselPaise(ledger, range),
    driverBalanceChangePaise: sumDriverChangesPaise(ledger, range),
  };
}
