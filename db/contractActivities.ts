import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { accountEntries } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, sumIntegers } from '@/db/statements';
import { groupItems } from '@/domain/collections';
import type { ContractActivity } from '@/domain/contractState';
import type { Contract } from '@/domain/entities';

/** Each row sums the account entries that refer to one milestone, or to the contract itself (`milestoneId` null). */
const getSelectStatement = memoizePerDatabase((database) => {
  const { contractId, farmerId, milestoneId, kind, amountPaise, unpaidPaise } = accountEntries;
  return database
    .select({
      contractId,
      farmerId,
      milestoneId,
      sessionCount: sumIntegers(eq(kind, 'session')),
      paymentsPaise: sumIntegers(amountPaise, eq(kind, 'payment')),
      unpaidPaise: sumIntegers(unpaidPaise),
    })
    .from(accountEntries)
    .where(isInJsonArray(contractId, sql.placeholder('ids')))
    .groupBy(contractId, farmerId, milestoneId)
    .prepare();
});

/** Loads the activity of `contractIds` in one query, and returns a getter for each of those contracts. */
export function loadContractActivities(
  database: Database,
  contractIds: readonly string[],
): (contract: Contract) => ContractActivity {
  const allRows = getSelectStatement(database).all({ ids: JSON.stringify(contractIds) });
  const rowsByContractId = groupItems(allRows, (row) => row.contractId);
  return (contract) => {
    const rows = rowsByContractId.get(contract.id)?.filter((row) => row.farmerId === contract.farmerId) ?? [];
    const contractRow = rows.find(({ milestoneId }) => milestoneId === null);
    return {
      sessionCount: contractRow?.sessionCount ?? 0,
      tokenPaidPaise: contractRow?.paymentsPaise ?? 0,
      closingUnpaidPaise: contractRow?.unpaidPaise ?? 0,
      unpaidPaiseByMilestoneId: new Map(rows.map((row) => [row.milestoneId, row.unpaidPaise])),
    };
  };
}
