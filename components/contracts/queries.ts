import type { UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, useLedgerPages, useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import type { Cursor } from '@/db/page';
import {
  type ContractDetails,
  findContractDetails,
  getRefundablePaise,
  listLinkableContracts,
} from '@/db/repositories/contracts';
import { type ContractSummary, listContracts } from '@/db/repositories/contractSummaries';
import type { Contract } from '@/domain/entities';

export function useContracts(): PagedQuery<ContractSummary> {
  return useLedgerPages(['contracts'], (ledger, cursor: Cursor | null) => listContracts(ledger, { cursor }));
}

export function useContractDetails(contractId: string): UseQueryResult<ContractDetails | null> {
  return useLedgerQuery(['contract', contractId], (ledger) => findContractDetails(ledger, contractId));
}

export function useLinkableContracts(
  farmerId: string | null,
  linkedId: string | null,
): UseQueryResult<Contract[]> {
  return useLedgerQuery(['linkableContracts', farmerId, linkedId], (ledger) =>
    farmerId === null ? [] : listLinkableContracts(ledger, farmerId, linkedId),
  );
}

export function useRefundablePaise(farmerId: string): UseQueryResult<number> {
  return useLedgerQuery(['refundablePaise', farmerId], (ledger) => getRefundablePaise(ledger, farmerId));
}
