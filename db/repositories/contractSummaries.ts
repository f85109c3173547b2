import { and, count, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { loadContractActivities } from '@/db/contractActivities';
import type { Ledger } from '@/db/ledger';
import { buildKeyset, buildPage, getEntryKey, type Page, type PageRequest, UNLIMITED } from '@/db/page';
import { contracts, contractStatuses, farmers } from '@/db/schema';
import { type ContractState, deriveContractState } from '@/domain/contractState';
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
  const getActivity = loadContractActivities(ledger.database, contractIds);
  const summaries = rows.map(({ contract, farmerName }) => ({
    contract,
    farmerName,
    state: deriveContractState(contract, getActivity(contract), today),
  }));
  return buildPage(summaries, keyset, ({ contract }) => getEntryKey(contract));
}

/** Lists contracts with their derived state, newest first. */
export function listContracts(ledger: Ledger, request: PageRequest = {}): Page<ContractSummary> {
  return selectSummaries(ledger, undefined, { limit: PAGE_SIZE, ...request });
}

export function findContractSummary(ledger: Ledger, contractId: string): ContractSummary | null {
  return selectSummaries(ledger, eq(contracts.id, contractId), { limit: 1 }).items[0] ?? null;
}

/** Lists the farmer's `locked` and `active` contracts. */
export function listRunningContracts(ledger: Ledger, farmerId: string): ContractSummary[] {
  const condition = and(eq(contracts.status, 'locked'), eq(contracts.farmerId, farmerId));
  return selectSummaries(ledger, condition, { limit: UNLIMITED }).items.filter(
    ({ state }) => state.status !== 'completed',
  );
}

export function countActiveContracts({ database }: Ledger): number {
  const row = database
    .select({ rowCount: count() })
    .from(contractStatuses)
    .where(eq(contractStatuses.isActive, true))
    .get();
  return row?.rowCount ?? 0;
}
