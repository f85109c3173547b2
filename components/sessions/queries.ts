import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerPages, useLedgerQuery, type PagedQuery } from '@/components/common/hooks/useLedgerQuery';
import { listSessions, type SessionDetails, type SessionFilters } from '@/db/repositories/sessions';
import type { Cursor } from '@/db/page';

export function useSessions(filters: SessionFilters): PagedQuery<SessionDetails> {
  return useLedgerPages(['sessions', filters], (ledger, cursor: Cursor | null) =>
    listSessions(ledger, { ...filters, cursor }),
  );
}

export function useHasSessions(): UseQueryResult<boolean> {
  return useLedgerQuery(['hasSessions'], (ledger) => listSessions(ledger, { limit: 1 }).items.length > 0);
}
