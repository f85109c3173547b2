import { eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { readEntryPage, type Page, type PageRequest } from '@/db/page';
import {
  accountEntries,
  contracts,
  drivers,
  farmers,
  farmImplements,
  workSessions,
  type AccountEntry,
} from '@/db/schema';
import type { Implement, WorkSession } from '@/domain/entities';

/** A charge or credit with everything that a row or a statement line shows. */
export interface AccountEntryDetails extends AccountEntry {
  farmerName: string | null;
  driverName: string | null;
  contractTitle: string | null;
  /** `null` unless `kind` is `session`. */
  work: Pick<WorkSession, 'unit' | 'quantity' | 'durationMinutes' | 'ratePaise'> | null;
  implement: Pick<Implement, 'kind' | 'name'> | null;
}

const { unit, quantity, durationMinutes, ratePaise } = workSessions;
const DETAIL_COLUMNS = {
  ...getTableColumns(accountEntries),
  farmerName: farmers.name,
  driverName: drivers.name,
  contractTitle: contracts.title,
  work: { unit, quantity, durationMinutes, ratePaise },
  implement: { kind: farmImplements.kind, name: farmImplements.name },
};

/** Lists the account entries that satisfy `condition`, newest first. */
export function listAccountEntries(
  ledger: Ledger,
  condition: SQL | undefined,
  request: PageRequest,
): Page<AccountEntryDetails> {
  const query = ledger.database
    .select(DETAIL_COLUMNS)
    .from(accountEntries)
    .leftJoin(farmers, eq(farmers.id, accountEntries.farmerId))
    .leftJoin(drivers, eq(drivers.id, accountEntries.driverId))
    .leftJoin(contracts, eq(contracts.id, accountEntries.contractId))
    .leftJoin(workSessions, eq(workSessions.id, accountEntries.sourceId))
    .leftJoin(farmImplements, eq(farmImplements.id, accountEntries.implementId));
  return readEntryPage(query.$dynamic(), DETAIL_COLUMNS, condition, request);
}
