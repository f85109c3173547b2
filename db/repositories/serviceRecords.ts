import { and, eq, getTableColumns, inArray, isNull, ne, or } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { buildKeyset, buildPage, filterByValue, getEntryKey, type Page, type PageRequest } from '@/db/page';
import {
  createRecord,
  deleteRecord,
  findRecord,
  restoreRecord,
  runWrite,
  saveRecord,
  updateRecord,
} from '@/db/records';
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
}

/** A service, and the expense that is deleted or restored with it. */
interface ServiceIds {
  serviceId: string;
  expenseId: string | null;
}

export interface LinkableExpenseFilter {
  tractorId: string;
  date: string;
  /** An expense to include whatever its date. */
  selectedId: string | null;
}

/** Lists a task's services, newest first. */
export function listServiceRecords(
  ledger: Ledger,
  taskId: string,
  request: PageRequest = {},
): Page<ServiceDetails> {
  const keyset = buildKeyset(getEntryKey(serviceRecords), 'desc', request);
  const rows = ledger.database
    .select({ ...getTableColumns(serviceRecords), costPaise: expenses.amountPaise })
    .from(serviceRecords)
    .leftJoin(expenses, and(eq(expenses.id, serviceRecords.expenseId), eq(expenses.deleted, false)))
    .where(and(eq(serviceRecords.taskId, taskId), eq(serviceRecords.deleted, false), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.rowLimit)
    .all();
  return buildPage(rows, keyset, getEntryKey);
}

/** Lists the day's servicing and spares expenses. One workshop bill can cover several services. */
export function listLinkableExpenses(
  ledger: Ledger,
  { tractorId, date, selectedId }: LinkableExpenseFilter,
): Expense[] {
  const isCandidate = and(
    eq(expenses.date, date),
    inArray(expenses.category, ['service', 'spares']),
    or(eq(expenses.tractorId, tractorId), isNull(expenses.tractorId)),
  );
  return ledger.database
    .select()
    .from(expenses)
    .where(and(eq(expenses.deleted, false), or(isCandidate, filterByValue(expenses.id, selectedId))))
    .orderBy(expenses.createdAt)
    .all();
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
  const { date, costPaise, expenseId, expenseNote } = input;
  const exclusiveExpense = storedService && findExclusiveExpense(ledger, storedService);
  if (costPaise === null) {
    if (exclusiveExpense) deleteRecord(ledger, 'expense', exclusiveExpense.id);
    return null;
  }
  if (expenseId === null) {
    return createRecord(ledger, 'expense', {
      category: 'service',
      amountPaise: costPaise,
      date,
      tractorId,
      note: expenseNote,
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
