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
    selectDuplicates: database
      .select({ id: entryLinks.id })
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

/** Replaces the links of `writtenIds` with `links`, and returns every link whose entry may now count differently. */
export function replaceLinks(
  database: Database,
  writtenIds: readonly string[],
  links: readonly EntryLink[],
): EntryLink[] {
  const { deleteBySource, selectByTarget } = getStatements(database);
  const removedLinks = deleteBySource.all({ ids: JSON.stringify(writtenIds) });
  upsertRows(database, entryLinks, links);
  const targetIds = [...removedLinks, ...links].map((link) => link.targetId);
  return selectByTarget.all({ ids: JSON.stringify([...writtenIds, ...targetIds]) });
}

/**
 * Returns the ids of the `links` whose money is counted elsewhere: by the target if it exists, and otherwise
 * by the first entry that links the same target. A deleted or missing target thus neither loses nor doubles money.
 */
export function findDuplicateEntryIds(database: Database, links: readonly EntryLink[]): Set<string> {
  if (links.length === 0) return new Set();
  const ids = JSON.stringify(links.map((link) => link.id));
  const duplicates = getStatements(database).selectDuplicates.all({ ids });
  return new Set(duplicates.map((link) => link.id));
}
