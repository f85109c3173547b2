import { and, eq, getTableColumns, gt, isNull, lt, or, sql, type SQL } from 'drizzle-orm';

import { InvalidRecordError } from '@/db/errors';
import type { Ledger } from '@/db/ledger';
import { filterByRange, filterByValue, readEntryPage, type Page, type PageRequest } from '@/db/page';
import { parsePayload } from '@/db/payloads';
import { saveRecord, type PayloadInput } from '@/db/records';
import {
  accountEntries,
  farmers,
  farmerSearchKeys,
  farmImplements,
  sessionSearchKeys,
  tractors,
  workSessions,
} from '@/db/schema';
import { countMatches, matchesRecord, parseSearchQuery, selectMatchingIds } from '@/db/searchQuery';
import { isInJsonArray } from '@/db/statements';
import { getPaidStatus, type PaidStatus } from '@/domain/allocation';
import type { DateRange } from '@/domain/dates';
import type { Implement, WorkSession } from '@/domain/entities';
import { calculateSessionAmountPaise, type SessionWork } from '@/domain/sessionAmount';

export type SessionInput = Omit<PayloadInput<'workSession'>, 'amountPaise'>;

export interface SessionDetails extends WorkSession {
  /** `null` until sync delivers the farmer. */
  farmerName: string | null;
  village: string | null;
  tractorName: string | null;
  implement: Pick<Implement, 'kind' | 'name'> | null;
  unpaidPaise: number;
  /** `null` for a contract session, which bills nothing. */
  paidStatus: PaidStatus | null;
}

export interface SessionFilters {
  /** Matches the session's note, and the farmer's name, father's name, village and phone. */
  search?: string;
  tractorId?: string | null;
  implementId?: string | null;
  contractId?: string | null;
  range?: DateRange | null;
  paidStatus?: PaidStatus | null;
}

const { amountPaise, unpaidPaise } = accountEntries;
const PAID_STATUS_CONDITIONS: Record<PaidStatus, SQL | undefined> = {
  paid: and(eq(unpaidPaise, 0), isNull(accountEntries.contractId)),
  partial: and(gt(unpaidPaise, 0), lt(unpaidPaise, amountPaise)),
  unpaid: and(gt(unpaidPaise, 0), eq(unpaidPaise, amountPaise)),
};

/** Keeps only the measure that `unit` uses, and requires it. */
function normalizeWork({ unit, quantity, durationMinutes, ratePaise }: SessionWork): SessionWork {
  if (unit === 'fixed') return { unit, ratePaise, quantity: '1', durationMinutes: null };
  if (unit === 'hour' && durationMinutes !== null)
    return { unit, ratePaise, quantity: null, durationMinutes };
  if (unit !== 'hour' && quantity !== null) return { unit, ratePaise, quantity, durationMinutes: null };
  throw new InvalidRecordError('workSession', [unit === 'hour' ? 'durationMinutes' : 'quantity']);
}

/** Creates a session, or replaces the one with this `id`. The amount is calculated from the rate. */
export function saveSession(ledger: Ledger, input: SessionInput, id?: string): WorkSession {
  const session = parsePayload('workSession', { ...input, amountPaise: 0 });
  const work = normalizeWork(session);
  const amountPaise = calculateSessionAmountPaise(work);
  return saveRecord(ledger, 'workSession', { ...session, ...work, amountPaise }, id);
}

/** The join condition. The kind is tested first, which saves a lookup for every other entry. */
export const IS_ENTRY_OF_SESSION = and(
  eq(accountEntries.kind, 'session'),
  eq(workSessions.id, accountEntries.id),
);

const DETAIL_COLUMNS = {
  ...getTableColumns(workSessions),
  // The sort key comes from the entry, whose indexes supply the order.
  id: accountEntries.id,
  date: accountEntries.date,
  createdAt: accountEntries.createdAt,
  farmerName: farmers.name,
  village: farmers.village,
  tractorName: tractors.name,
  implement: { kind: farmImplements.kind, name: farmImplements.name },
  unpaidPaise,
};

function selectSessions(
  ledger: Ledger,
  condition: SQL | undefined,
  request: PageRequest,
): Page<SessionDetails> {
  // CROSS JOIN keeps `accountEntries` as the outer table. A deleted session has no row in it.
  const query = ledger.database
    .select(DETAIL_COLUMNS)
    .from(accountEntries)
    .crossJoin(workSessions)
    .leftJoin(farmers, eq(farmers.id, workSessions.farmerId))
    .leftJoin(tractors, eq(tractors.id, workSessions.tractorId))
    .leftJoin(farmImplements, eq(farmImplements.id, workSessions.implementId));
  const page = readEntryPage(query.$dynamic(), DETAIL_COLUMNS, and(IS_ENTRY_OF_SESSION, condition), request);
  const items = page.items.map((row) => ({
    ...row,
    paidStatus: row.contractId === null ? getPaidStatus(row.amountPaise, row.unpaidPaise) : null,
  }));
  return { ...page, items };
}

const COMMON_MATCH_COUNT = 40;
const SEARCH_TARGETS = [
  { table: farmerSearchKeys, recordId: accountEntries.farmerId },
  { table: sessionSearchKeys, recordId: accountEntries.id },
];

/** A common query fills a page soonest by testing sessions in date order; a rare one, by looking up its matches. */
function filterBySearch({ database }: Ledger, search: string | undefined): SQL | undefined {
  const queryKeys = parseSearchQuery(search);
  if (queryKeys.length === 0) return undefined;
  const isCommon = SEARCH_TARGETS.some(
    ({ table }) =>
      countMatches(database, selectMatchingIds(table, queryKeys, COMMON_MATCH_COUNT)) === COMMON_MATCH_COUNT,
  );
  const conditions = SEARCH_TARGETS.map(({ table, recordId }) =>
    isCommon
      ? matchesRecord(table, recordId, queryKeys)
      : sql`${recordId} in (${selectMatchingIds(table, queryKeys)})`,
  );
  return or(...conditions);
}

/** Lists sessions, newest first. */
export function listSessions(
  ledger: Ledger,
  request: SessionFilters & PageRequest = {},
): Page<SessionDetails> {
  const condition = and(
    filterByValue(accountEntries.tractorId, request.tractorId),
    filterByValue(accountEntries.implementId, request.implementId),
    filterByValue(accountEntries.contractId, request.contractId),
    filterByRange(accountEntries.date, request.range),
    request.paidStatus ? PAID_STATUS_CONDITIONS[request.paidStatus] : undefined,
    filterBySearch(ledger, request.search),
  );
  return selectSessions(ledger, condition, request);
}

/** Returns the sessions with these `ids`, newest first. */
export function findSessions(ledger: Ledger, ids: readonly string[]): SessionDetails[] {
  if (ids.length === 0) return [];
  return selectSessions(ledger, isInJsonArray(accountEntries.id, JSON.stringify(ids)), { limit: ids.length })
    .items;
}
