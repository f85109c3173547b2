import type { UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, useLedgerPages, useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import type { Cursor } from '@/db/page';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import { type DueReminders, listFarmersToRemind, loadDueReminders } from '@/db/repositories/reminders';

/** Home shows this many farmers and this many tasks. */
export const HOME_REMINDER_COUNT = 2;

export function useDueReminders(): UseQueryResult<DueReminders> {
  return useLedgerQuery(['dueReminders'], (ledger) => loadDueReminders(ledger, HOME_REMINDER_COUNT));
}

export function useFarmersToRemind(): PagedQuery<FarmerBalance> {
  return useLedgerPages<FarmerBalance, Cursor>(['farmersToRemind'], (ledger, cursor) =>
    listFarmersToRemind(ledger, { cursor }),
  );
}
