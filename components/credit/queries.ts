import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { type CreditAssessment, findHistorySpan, loadCreditAssessment } from '@/db/reports/credit';
import { listCreditSnapshots } from '@/db/repositories/creditSnapshots';
import { listLoans } from '@/db/repositories/loans';
import type { HistorySpan } from '@/domain/creditHistory';
import type { CreditSnapshot, Loan } from '@/domain/entities';

const MAX_SNAPSHOT_COUNT = 12;

export interface CreditOverview {
  assessment: CreditAssessment | null;
  historySpan: HistorySpan | null;
  loans: Loan[];
  snapshots: CreditSnapshot[];
}

export function useCreditOverview(): UseQueryResult<CreditOverview> {
  return useLedgerQuery(['creditOverview'], (ledger) => ({
    assessment: loadCreditAssessment(ledger),
    historySpan: findHistorySpan(ledger),
    loans: listLoans(ledger),
    snapshots: listCreditSnapshots(ledger, MAX_SNAPSHOT_COUNT),
  }));
}
