import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import {
  buildKeyset,
  buildPage,
  filterByValue,
  getEntryKey,
  type Page,
  type PageRequest,
  UNLIMITED,
} from '@/db/page';
import { accountEntries, contracts, farmers } from '@/db/schema';
import { isInJsonArray, sumIntegers } from '@/db/statements';
import { groupItems } from '@/domain/collections';
import { type ContractActivity, type ContractState, deriveContractState } from '@/domain/contractState';
import { toBusinessDate } from '@/domain/dates';
import type { Contract } from '@/domain/entities';

/** About four screens of contract cards. */
const PAGE_SIZE = 20;

export interface ContractSummary {
  contract: Contract;
  /** `null` until sync delivers the farmer. */
  farmerName: string | null;
  state: ContractState;
}

/** The sums of the account entries that refer to one milestone, or to the contract itself (`milestoneId` null). */
interface ActivityRow {
  contractId: string | null;
  milestoneId: string | null;
  sessionCount: number;
  paymentsPaise: number;
  unpaidPaise: number;
}

function selectActivityRows(ledger: Ledger, contractIds: string[]): ActivityRow[] {
  const { contractId, milestoneId, kind, amountPaise, unpaidPaise } = accountEntries;
  return ledger.database
    .select({
      contractId,
      milestoneId,
      sessionCount: sumIntegers(eq(kind, 'session')),
      paymentsPaise: sumIntegers(amountPaise, eq(kind, 'payment')),
      unpaidPaise: sumIntegers(unpaidPaise),
    })
    .from(accountEntries)
    .where(isInJsonArray(contractId, JSON.stringify(contractIds)))
    .groupBy(contractId, milestoneId)
    .all();
}

function buildActivity(rows: ActivityRow[]): ContractActivity {
  const contractRow = rows.find(({ milestoneId }) => milestoneId === null);
  return {
    sessionCount: contractRow?.sessionCount ?? 0,
    tokenPaidPaise: contractRow?.paymentsPaise ?? 0,
    closingUnpaidPaise: contractRow?.unpaidPaise ?? 0,
    unpaidPaiseByMilestoneId: new Map(rows.map((row) => [row.milestoneId, row.unpaidPaise])),
  };
}

function selectSummaries(
  ledger: Ledger,
  condition: SQL | undefined,
  request: PageRequest,
): Page<ContractSummary> {
  const keyset = buildKeyset(getEntryKey(contracts), 'desc', request);
  const rows = ledger.database
    .select({ contract: getTableColumns(contracts), farmerName: farmers.name })
    .from(contracts)
    .leftJoin(farmers, eq(farmers.id, contracts.farmerId))
    .where(and(eq(contracts.deleted, false), condition, keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.rowLimit)
    .all();

  const today = toBusinessDate(ledger.getNow());
  const contractIds = rows.map(({ contract }) => contract.id);
  const activityRows = groupItems(selectActivityRows(ledger, contractIds), (row) => row.contractId);
  const summaries = rows.map(({ contract, farmerName }) => {
    const activity = buildActivity(activityRows.get(contract.id) ?? []);
    return { contract, farmerName, state: deriveContractState(contract, activity, today) };
  });
  return buildPage(summaries, keyset, ({ contract }) => getEntryKey(contract));
}

/** Lists contracts with their derived state, newest first. */
export function listContracts(ledger: Ledger, request: PageRequest = {}): Page<ContractSummary> {
  return selectSummaries(ledger, undefined, { limit: PAGE_SIZE, ...request });
}

export function findContractSummary(ledger: Ledger, contractId: string): ContractSummary | null {
  return selectSummaries(ledger, eq(contracts.id, contractId), { limit: 1 }).items[0] ?? null;
}

/** Lists the `locked` and `active` contracts, of one farmer if `farmerId` is given. */
export function listRunningContracts(ledger: Ledger, farmerId?: string): ContractSummary[] {
  const condition = and(eq(contracts.status, 'locked'), filterByValue(contracts.farmerId, farmerId));
  return selectSummaries(ledger, condition, { limit: UNLIMITED }).items.filter(
    ({ state }) => state.status !== 'completed',
  );
}

export function countActiveContracts(ledger: Ledger): number {
  return listRunningContracts(ledger).filter(({ state }) => state.status === 'active').length;
}
