import { eq, gt } from 'drizzle-orm';

import { decodeRows } from '@/db/decodeRows';
import type { Ledger } from '@/db/ledger';
import type { Page, PageRequest } from '@/db/page';
import { loadOutstandingDues } from '@/db/reports/dues';
import { type FarmerBalance, listFarmerBalances } from '@/db/repositories/farmerBalances';
import type { FarmerFilters } from '@/db/repositories/farmerFilters';
import { sumFarmerDues } from '@/db/repositories/farmerTotals';
import { listTaskStatuses, type TaskStatus } from '@/db/repositories/maintenanceTasks';
import { farmerBalances, farmers } from '@/db/schema';
import type { Debtor } from '@/domain/notificationPlan';

const DUE_REMINDER_FILTERS: FarmerFilters = { reminderDueOnly: true, archived: null };

export interface DueReminders {
  /** At most `farmerLimit` of `farmerCount`. */
  farmers: FarmerBalance[];
  farmerCount: number;
  tasks: TaskStatus[];
  /** True when any debt or maintenance task can cause a reminder, now or later. */
  hasReminderSources: boolean;
}

/** Lists every farmer who owes, with only the columns that the notification plan reads. */
export function listDebtors(ledger: Ledger): Debtor[] {
  const { id, name, reminderAt } = farmers;
  const { balancePaise, oldestUnpaidDate } = farmerBalances;
  const columns = { id, name, reminderAt, balancePaise, oldestUnpaidDate };
  const query = ledger.database
    .select(columns)
    .from(farmerBalances)
    .innerJoin(farmers, eq(id, farmerBalances.farmerId))
    .where(gt(balancePaise, 0));
  return decodeRows(columns, query.values());
}

/** Lists the farmers to call today: promised payments first, then the highest dues. */
export function listFarmersToRemind(ledger: Ledger, request: PageRequest): Page<FarmerBalance> {
  return listFarmerBalances(ledger, { ...DUE_REMINDER_FILTERS, ...request, sort: 'latestPromise' });
}

export function loadDueReminders(ledger: Ledger, farmerLimit: number): DueReminders {
  const taskStatuses = listTaskStatuses(ledger);
  return {
    farmers: listFarmersToRemind(ledger, { limit: farmerLimit }).items,
    farmerCount: sumFarmerDues(ledger, DUE_REMINDER_FILTERS).farmerCount,
    tasks: taskStatuses.filter(({ state }) => state !== 'ok'),
    hasReminderSources: taskStatuses.length > 0 || loadOutstandingDues(ledger).farmerCount > 0,
  };
}
