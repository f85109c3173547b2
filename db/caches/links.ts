import { and, eq, gt, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';
import { entryLinks, expenses, fuelFills, payments } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, upsertRows } from '@/db/statements';

type EntryLink = typeof entryLinks.$inferSelect;

const getStatements = memoizePerDatabase((database) => {
  const ids = sql.placeholder('ids');
  const siblings = alias(entryLinks, 'siblings');
  const firstSiblingId = database
    .select({ id: sql`min(${siblings.id})` })
    .from(siblings)
    .where(eq(siblings.targetId, entryLinks.targetId));
  return {
    deleteBySource: database
      .delete(entryLinks)
      .where(isInJsonArray(entryLinks.sourceId, ids))
      .returning()
      .prepare(),
    selectByTarget: database
      .select()
      .from(entryLinks)
      .where(isInJsonArray(entryLinks.targetId, ids))
      .prepare(),
    selectExpensesByFill: database
      .select({ id: expenses.id })
      .from(expenses)
      .where(isInJsonArray(expenses.fuelFillId, ids))
      .prepare(),
    selectDuplicates: database
      .select({
        id: entryLinks.id,
        targetCostPaise: sql<number | null>`case
          when not ${fuelFills.deleted} then ${fuelFills.totalPaise}
          when not ${expenses.deleted} then ${expenses.amountPaise} end`,
      })
      .from(entryLinks)
      .leftJoin(payments, eq(payments.id, entryLinks.targetId))
      .leftJoin(expenses, eq(expenses.id, entryLinks.targetId))
      .leftJoin(fuelFills, eq(fuelFills.id, sql`coalesce(${expenses.fuelFillId}, ${entryLinks.targetId})`))
      .where(
        and(
          isInJsonArray(entryLinks.id, ids),
          or(
            eq(payments.deleted, false),
            eq(expenses.deleted, false),
            eq(fuelFills.deleted, false),
            gt(entryLinks.id, firstSiblingId),
          ),
        ),
      )
      .prepare(),
  };
});

/** A line that links one of these expenses, even a deleted one, is counted through the expense's fill. */
function listExpenseIdsByFill(database: Database, fillIds: readonly string[]): string[] {
  if (fillIds.length === 0) return [];
  const rows = getStatements(database).selectExpensesByFill.all({ ids: JSON.stringify(fillIds) });
  return rows.map((expense) => expense.id);
}

/**
 * Replaces the links of `writtenIds` with `links`, and returns every link whose entry may now count differently.
 * `fillIds` are the fuel fills among `writtenIds`.
 */
export function replaceLinks(
  database: Database,
  writtenIds: readonly string[],
  links: readonly EntryLink[],
  fillIds: readonly string[],
): EntryLink[] {
  const { deleteBySource, selectByTarget } = getStatements(database);
  const removedLinks = deleteBySource.all({ ids: JSON.stringify(writtenIds) });
  upsertRows(database, entryLinks, links);
  const targetIds = [...removedLinks, ...links].map((link) => link.targetId);
  const expenseIds = listExpenseIdsByFill(database, fillIds);
  return selectByTarget.all({ ids: JSON.stringify([...writtenIds, ...targetIds, ...expenseIds]) });
}

/**
 * Finds the `links` whose money is counted elsewhere: by the target if it exists, and otherwise by the first
 * entry that links the same target. A deleted or missing target thus neither loses nor doubles money.
 * Maps each entry id to the amount of the fill or expense that counts it, or to `null` if there is none.
 */
export function findDuplicateEntries(
  database: Database,
  links: readonly EntryLink[],
): Map<string, number | null> {
  if (links.length === 0) return new Map();
  const ids = JSON.stringify(links.map((link) => link.id));
  const duplicates = getStatements(database).selectDuplicates.all({ ids });
  return new Map(duplicates.map(({ id, targetCostPaise }) => [id, targetCostPaise]));
}
