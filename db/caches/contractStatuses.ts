import { sql } from 'drizzle-orm';

import { loadContractActivities } from '@/db/contractActivities';
import type { Database } from '@/db/database';
import { contracts, contractStatuses } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, upsertRows } from '@/db/statements';
import { deriveContractState } from '@/domain/contractState';

const getSelectStatement = memoizePerDatabase((database) =>
  database
    .select()
    .from(contracts)
    .where(isInJsonArray(contracts.farmerId, sql.placeholder('ids')))
    .prepare(),
);

/** Stores which contracts of these farmers are active. Their credits must already be allocated. */
export function refreshContractStatuses(database: Database, farmerIds: readonly string[]): void {
  const farmerContracts = getSelectStatement(database).all({ ids: JSON.stringify(farmerIds) });
  if (farmerContracts.length === 0) return;

  const getActivity = loadContractActivities(
    database,
    farmerContracts.map(({ id }) => id),
  );
  const rows = farmerContracts.map((contract) => {
    // The status is the same on every date.
    const { status } = deriveContractState(contract, getActivity(contract), contract.date);
    return { contractId: contract.id, isActive: !contract.deleted && status === 'active' };
  });
  upsertRows(database, contractStatuses, rows);
}
