import { and, eq, inArray, ne, notExists, or } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByValue, UNLIMITED } from '@/db/page';
import { listAccountEntries, type AccountEntryDetails } from '@/db/repositories/accountEntries';
import { selectCostEntries, type CostEntryDetails } from '@/db/reports/entries';
import { accountEntries, costEntries, entryLinks } from '@/db/schema';
import type { BusinessDate } from '@/domain/dates';
import type { EntityType, ExpenseCategory } from '@/domain/entities';

export interface CostLinkRequest {
  date: BusinessDate;
  category: ExpenseCategory | ExpenseCategory[];
  targetTypes: readonly EntityType[];
  /** The current target, which is listed whatever its date. */
  linkedId?: string | null;
}

/** Lists the recorded costs that a new expense or settlement line could be a second copy of. */
export function listLinkableCosts(
  ledger: Ledger,
  { date, category, targetTypes, linkedId }: CostLinkRequest,
): CostEntryDetails[] {
  const isCandidate = and(
    eq(costEntries.date, date),
    inArray(costEntries.category, [category].flat()),
    inArray(costEntries.sourceType, targetTypes),
    ne(costEntries.costPaise, 0),
    // A settlement line has one link, so a line that another record counts in part cannot take a second.
    or(ne(costEntries.sourceType, 'shiftSettlement'), eq(costEntries.costPaise, costEntries.amountPaise)),
  );
  const condition = or(isCandidate, filterByValue(costEntries.id, linkedId));
  return selectCostEntries(ledger, condition, { limit: UNLIMITED }).items;
}

/** Lists the cash payments of `date` that no settlement other than `settlementId` has collected. */
export function listLinkablePayments(
  ledger: Ledger,
  date: BusinessDate,
  settlementId?: string,
): AccountEntryDetails[] {
  const otherLinks = ledger.database
    .select({ id: entryLinks.id })
    .from(entryLinks)
    .where(
      and(
        eq(entryLinks.targetId, accountEntries.id),
        settlementId ? ne(entryLinks.sourceId, settlementId) : undefined,
      ),
    );
  const condition = and(
    eq(accountEntries.date, date),
    eq(accountEntries.kind, 'payment'),
    eq(accountEntries.mode, 'cash'),
    notExists(otherLinks),
  );
  return listAccountEntries(ledger, condition, { limit: UNLIMITED }).items;
}
