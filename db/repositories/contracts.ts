import { and, eq, sql } from 'drizzle-orm';

import { RecordNotFoundError } from '@/db/errors';
import type { Ledger } from '@/db/ledger';
import { findStoredRecord, findStoredRecords, type PayloadInput, saveRecord } from '@/db/records';
import {
  type ContractSummary,
  findContractSummary,
  listRunningContracts,
} from '@/db/repositories/contractSummaries';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { workSessions } from '@/db/schema';
import { sumIntegers } from '@/db/statements';
import { applyContractTransition, type ContractTransition } from '@/domain/contractTransitions';
import { MINUTES_PER_HOUR } from '@/domain/duration';
import type { Contract } from '@/domain/entities';
import { MAX_DECIMAL_PLACES } from '@/domain/limits';
import { sumPaise } from '@/domain/money';

export type ContractTermsInput = Omit<
  PayloadInput<'contract'>,
  'status' | 'closureDate' | 'closingChargePaise'
>;

/** The work of the linked sessions that are measured in the contract's unit. */
export interface ContractProgress {
  quantity: string;
  durationMinutes: number;
  /** The share of the contract's `area`. It can exceed 1. */
  ratio: number;
}

export interface ContractDetails extends ContractSummary {
  progress: ContractProgress;
}

/** A token (`milestoneId` null) or a done milestone that a payment can be linked to. */
export interface ContractPayable {
  contractId: string;
  contractTitle: string;
  milestoneId: string | null;
  milestoneTitle: string | null;
  unpaidPaise: number;
}

/** Throws if `id` names a contract that is no longer a draft: locked terms are read-only. */
export function saveContractDraft(
  ledger: Ledger,
  terms: ContractTermsInput,
  id: string = ledger.createId(),
): Contract {
  const status = findStoredRecord(ledger, 'contract', id)?.status ?? 'draft';
  if (status !== 'draft')
    throw new Error(`Contract ${id} has status "${status}", so its terms are read-only`);
  return saveRecord(ledger, 'contract', { ...terms, status }, id);
}

export function transitionContract(
  ledger: Ledger,
  contractId: string,
  transition: ContractTransition,
): Contract {
  const summary = findContractSummary(ledger, contractId);
  if (!summary) throw new RecordNotFoundError('contract', contractId);
  return saveRecord(
    ledger,
    'contract',
    applyContractTransition(summary.contract, summary.state, transition),
    contractId,
  );
}

function loadProgress(ledger: Ledger, { id, unit, area }: Contract): ContractProgress {
  const sums = ledger.database
    .select({
      quantity: sql<number>`round(total(${workSessions.quantity}), ${MAX_DECIMAL_PLACES})`,
      durationMinutes: sumIntegers(workSessions.durationMinutes),
    })
    .from(workSessions)
    .where(and(eq(workSessions.contractId, id), eq(workSessions.unit, unit), eq(workSessions.deleted, false)))
    .get();
  const { quantity = 0, durationMinutes = 0 } = sums ?? {};
  const completedArea = unit === 'hour' ? durationMinutes / MINUTES_PER_HOUR : quantity;
  return { quantity: String(quantity), durationMinutes, ratio: completedArea / Number(area) };
}

export function findContractDetails(ledger: Ledger, contractId: string): ContractDetails | null {
  const summary = findContractSummary(ledger, contractId);
  return summary && { ...summary, progress: loadProgress(ledger, summary.contract) };
}

/** Lists the unpaid tokens and done milestones of the farmer's running contracts. */
export function listContractPayables(ledger: Ledger, farmerId: string): ContractPayable[] {
  const payables = listRunningContracts(ledger, farmerId).flatMap(({ contract, state }) => {
    const reference = { contractId: contract.id, contractTitle: contract.title };
    return [
      { ...reference, milestoneId: null, milestoneTitle: null, unpaidPaise: state.tokenUnpaidPaise },
      ...state.milestones.map(({ id, title, unpaidPaise }) => ({
        ...reference,
        milestoneId: id,
        milestoneTitle: title,
        unpaidPaise,
      })),
    ];
  });
  return payables.filter(({ unpaidPaise }) => unpaidPaise > 0);
}

/** Lists the farmer's running contracts, and the contract `linkedId` even if it has ended. */
export function listLinkableContracts(ledger: Ledger, farmerId: string, linkedId: string | null): Contract[] {
  const runningContracts = listRunningContracts(ledger, farmerId).map(({ contract }) => contract);
  if (linkedId === null || runningContracts.some(({ id }) => id === linkedId)) return runningContracts;
  return [...runningContracts, ...findStoredRecords(ledger, 'contract', [linkedId])];
}

/** Returns the part of the farmer's advance that is not the token of a running contract. */
export function getRefundablePaise(ledger: Ledger, farmerId: string): number {
  const balancePaise = findFarmerBalance(ledger, farmerId)?.balancePaise ?? 0;
  const tokensPaise = sumPaise(
    listRunningContracts(ledger, farmerId).map(({ state }) => state.tokenUnusedPaise),
  );
  return Math.max(0, -balancePaise - tokensPaise);
}
