import { and, eq, getTableColumns, ne } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { readEntryPage, type Page, type PageRequest } from '@/db/page';
import { deleteRecord, findRecord, restoreRecord, runWrite, saveRecord, updateRecord } from '@/db/records';
import type { CostEntryDetails } from '@/db/reports/entries';
import { saveExpense } from '@/db/repositories/expenses';
import { listLinkableCosts } from '@/db/repositories/linkTargets';
import { expenses, serviceRecords } from '@/db/schema';
import type { Expense, MaintenanceTask, Payload, ServiceRecord } from '@/domain/entities';

export interface ServiceDetails extends ServiceRecord {
  costPaise: number | null;
}

export interface ServiceInput extends Omit<Payload<'serviceRecord'>, 'taskId'> {
  /** The amount of the expense with `expenseId`, or of a new one. `null` leaves the service without an expense. */
  costPaise: number | null;
  /** The note of a new expense. */
  expenseNote: string;
  /** The settlement line that records the same cost as a new expense. */
  lineEntryId?: string | null;
}

/** A service, and the expense that is deleted or restored with it. */
interface ServiceIds {
  serviceId: string;
  expenseId: string | null;
}

export interface ServiceCostRequest {
  tractorId: string;
  date: string;
  /** A cost entry to include whatever its date. */
  linkedId?: string | null;
}

/** Lists a task's services, newest first. */
export function listServiceRecords(
  ledger: Ledger,
  taskId: string,
  request: PageRequest = {},
): Page<ServiceDetails> {
  const columns = { ...getTableColumns(serviceRecords), costPaise: expenses.amountPaise };
  const query = ledger.database
    .select(columns)
    .from(serviceRecords)
    .leftJoin(expenses, and(eq(expenses.id, serviceRecords.expenseId), eq(expenses.deleted, false)));
  const condition = and(eq(serviceRecords.taskId, taskId), eq(serviceRecords.deleted, false));
  return readEntryPage(query.$dynamic(), columns, condition, request);
}

/** Lists the day's servicing and spares that a service's cost could repeat. One bill can cover several services. */
export function listLinkableServiceCosts(
  ledger: Ledger,
  { tractorId, date, linkedId }: ServiceCostRequest,
): CostEntryDetails[] {
  const costs = listLinkableCosts(ledger, {
    date,
    category: ['service', 'spares'],
    targetTypes: ['expense', 'shiftSettlement'],
    linkedId,
  });
  // A line carries the tractor of its shift, but the driver can have paid for any tractor.
  return costs.filter((cost) => cost.sourceType !== 'expense' || [null, tractorId].includes(cost.tractorId));
}

/** Returns the service's expense, unless another service shares it. */
export function findExclusiveExpense(ledger: Ledger, { id, expenseId }: ServiceRecord): Expense | null {
  if (expenseId === null) return null;
  const isOtherService = and(
    eq(serviceRecords.expenseId, expenseId),
    ne(serviceRecords.id, id),
    eq(serviceRecords.deleted, false),
  );
  const otherService = ledger.database.select().from(serviceRecords).where(isOtherService).limit(1).get();
  return otherService ? null : findRecord(ledger, 'expense', expenseId);
}

/** Creates, updates or deletes the expense so that it matches `input`, and returns its id. */
function saveServiceExpense(
  ledger: Ledger,
  tractorId: string,
  input: ServiceInput,
  storedService: ServiceRecord | null,
): string | null {
  const { date, costPaise, expenseId, expenseNote, lineEntryId = null } = input;
  const exclusiveExpense = storedService && findExclusiveExpense(ledger, storedService);
  if (costPaise === null) {
    if (exclusiveExpense) deleteRecord(ledger, 'expense', exclusiveExpense.id);
    return null;
  }
  if (expenseId === null) {
    return saveExpense(ledger, {
      category: 'service',
      amountPaise: costPaise,
      date,
      tractorId,
      note: expenseNote,
      lineEntryId,
    }).id;
  }
  const changes =
    expenseId === exclusiveExpense?.id ? { amountPaise: costPaise, date } : { amountPaise: costPaise };
  return updateRecord(ledger, 'expense', expenseId, changes).id;
}

/** Saves a service of `task` and its expense in one transaction. */
export function saveService(
  ledger: Ledger,
  task: MaintenanceTask,
  input: ServiceInput,
  serviceId: string = ledger.createId(),
): ServiceRecord {
  return runWrite(ledger, () => {
    const expenseId = saveServiceExpense(
      ledger,
      task.tractorId,
      input,
      findRecord(ledger, 'serviceRecord', serviceId),
    );
    return saveRecord(
      ledger,
      'serviceRecord',
      { taskId: task.id, date: input.date, hourMeter: input.hourMeter, expenseId },
      serviceId,
    );
  });
}

export function deleteService(ledger: Ledger, { serviceId, expenseId }: ServiceIds): void {
  runWrite(ledger, () => {
    deleteRecord(ledger, 'serviceRecord', serviceId);
    if (expenseId !== null) deleteRecord(ledger, 'expense', expenseId);
  });
}

export function restoreService(ledger: Ledger, { serviceId, expenseId }: ServiceIds): void {
  runWrite(ledger, () => {
    restoreRecord(ledger, 'serviceRecord', serviceId);
    if (expenseId !== null) restoreRecord(ledger, 'expense', expenseId);
  });
}
