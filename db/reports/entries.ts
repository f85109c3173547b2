import { and, eq, getTableColumns, gt, inArray, notInArray, or, type SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByRange, filterByValue, readEntryPage, type Page, type PageRequest } from '@/db/page';
import { loadTotals } from '@/db/reports/totals';
import { listAccountEntries, type AccountEntryDetails } from '@/db/repositories/accountEntries';
import { accountEntries, costEntries, drivers, fuelFills, tractors, type CostEntry } from '@/db/schema';
import { sumIntegers } from '@/db/statements';
import { BILLED_KINDS, RECEIPT_KINDS } from '@/domain/allocation';
import type { DateRange } from '@/domain/dates';
import type { ExpenseCategory } from '@/domain/entities';
import { EMPTY_SUMS } from '@/domain/totals';

export interface CostFilters {
  range?: DateRange | null;
  category?: ExpenseCategory | null;
  tractorId?: string | null;
}

export interface CostEntryDetails extends CostEntry {
  tractorName: string | null;
  driverName: string | null;
  /** `null` unless the source is a fuel fill. */
  litres: string | null;
}

/** Lists the charges and discounts that sum to the revenue of `range`, newest first. */
export function listRevenueEntries(
  ledger: Ledger,
  request: PageRequest & { range: DateRange },
): Page<AccountEntryDetails> {
  const condition = and(
    inArray(accountEntries.kind, [...BILLED_KINDS, 'discount']),
    gt(accountEntries.amountPaise, 0),
    filterByRange(accountEntries.date, request.range),
  );
  return listAccountEntries(ledger, condition, request);
}

/** Lists the payments and driver collections that sum to the amount received in `range`, newest first. */
export function listReceiptEntries(
  ledger: Ledger,
  request: PageRequest & { range: DateRange },
): Page<AccountEntryDetails> {
  const condition = and(
    inArray(accountEntries.kind, RECEIPT_KINDS),
    filterByRange(accountEntries.date, request.range),
  );
  return listAccountEntries(ledger, condition, request);
}

/** Lists the write-offs of `range`, newest first. */
export function listWriteOffEntries(
  ledger: Ledger,
  request: PageRequest & { range: DateRange },
): Page<AccountEntryDetails> {
  const condition = and(
    eq(accountEntries.kind, 'write_off'),
    filterByRange(accountEntries.date, request.range),
  );
  return listAccountEntries(ledger, condition, request);
}

/** Lists the entries of `range` that are neither sessions nor receipts: contract bills and adjustments. */
export function listOtherAccountEntries(
  ledger: Ledger,
  request: PageRequest & { range: DateRange },
): Page<AccountEntryDetails> {
  const condition = and(
    notInArray(accountEntries.kind, ['session', ...RECEIPT_KINDS]),
    filterByRange(accountEntries.date, request.range),
  );
  return listAccountEntries(ledger, condition, request);
}

function buildCostCondition({ range, category, tractorId }: CostFilters): SQL | undefined {
  return and(
    filterByRange(costEntries.date, range),
    filterByValue(costEntries.category, category),
    filterByValue(costEntries.tractorId, tractorId),
  );
}

const COST_DETAIL_COLUMNS = {
  ...getTableColumns(costEntries),
  tractorName: tractors.name,
  driverName: drivers.name,
  litres: fuelFills.litres,
};

/** Lists the cost entries that satisfy `condition`, newest first. */
export function selectCostEntries(
  ledger: Ledger,
  condition: SQL | undefined,
  request: PageRequest,
): Page<CostEntryDetails> {
  const query = ledger.database
    .select(COST_DETAIL_COLUMNS)
    .from(costEntries)
    .leftJoin(tractors, eq(tractors.id, costEntries.tractorId))
    .leftJoin(drivers, eq(drivers.id, costEntries.driverId))
    .leftJoin(fuelFills, eq(fuelFills.id, costEntries.sourceId));
  return readEntryPage(query.$dynamic(), COST_DETAIL_COLUMNS, condition, request);
}

/**
 * Lists the entries whose `costPaise` sums to the costs, newest first. `includeAllExpenses` adds the expenses
 * that another record counts in full, so that they can still be opened.
 */
export function listCostEntries(
  ledger: Ledger,
  request: PageRequest & CostFilters & { includeAllExpenses?: boolean } = {},
): Page<CostEntryDetails> {
  const isListed = or(
    gt(costEntries.costPaise, 0),
    request.includeAllExpenses ? eq(costEntries.sourceType, 'expense') : undefined,
  );
  return selectCostEntries(ledger, and(buildCostCondition(request), isListed), request);
}

/** Sums the costs of `range` by category, for one tractor if `tractorId` is given. */
export function loadCostsByCategory(
  ledger: Ledger,
  range: DateRange,
  tractorId?: string | null,
): Record<ExpenseCategory, number> {
  if (!tractorId) return loadTotals(ledger, range).costsByCategory;

  const rows = ledger.database
    .select({ category: costEntries.category, costPaise: sumIntegers(costEntries.costPaise) })
    .from(costEntries)
    .where(buildCostCondition({ range, tractorId }))
    .groupBy(costEntries.category)
    .all();
  return {
    ...EMPTY_SUMS.costsByCategory,
    ...Object.fromEntries(rows.map((row) => [row.category, row.costPaise])),
  };
}
