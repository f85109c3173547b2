import { findRecord } from '@/db/records';
import {
  deleteService,
  findExclusiveExpense,
  listServiceRecords,
  restoreService,
  saveService,
} from '@/db/repositories/serviceRecords';
import { addMaintenanceTask } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

const INPUT = {
  date: '2026-06-10',
  hourMeter: '350',
  costPaise: 320_000,
  expenseId: null,
  expenseNote: 'Engine oil',
};

let ledger;
let task;
let service;
let expenseId;

beforeEach(() => {
  ledger = createTestLedger();
  task = addMaintenanceTask(ledger);
  service = saveService(ledger, task, INPUT);
  expenseId = service.expenseId;
});

it('stores the cost as a servicing expense of the tractor', () => {
  expect(findRecord(ledger, 'expense', expenseId)).toMatchObject({
    category: 'service',
    amountPaise: 320_000,
    tractorId: task.tractorId,
  });
});

it('changes the expense when the service is edited', () => {
  saveService(ledger, task, { ...INPUT, expenseId, date: '2026-06-09', costPaise: 300_000 }, service.id);

  expect(findRecord(ledger, 'expense', expenseId)).toMatchObject({
    date: '2026-06-09',
    amountPaise: 300_000,
  });
});

it('deletes the expense when the cost is cleared', () => {
  saveService(ledger, task, { ...INPUT, expenseId, costPaise: null }, service.id);

  expect(findRecord(ledger, 'expense', expenseId)).toBeNull();
});

it('keeps an expense that another service shares when the cost is cleared', () => {
  saveService(ledger, task, { ...INPUT, expenseId });

  saveService(ledger, task, { ...INPUT, expenseId, costPaise: null }, service.id);

  expect(findRecord(ledger, 'expense', expenseId)).not.toBeNull();
});

it('deletes an exclusive expense with its service', () => {
  deleteService(ledger, { serviceId: service.id, expenseId: findExclusiveExpense(ledger, service).id });

  expect(findRecord(ledger, 'expense', expenseId)).toBeNull();
});

it('restores a service with its cost', () => {
  deleteService(ledger, { serviceId: service.id, expenseId });

  restoreService(ledger, { serviceId: service.id, expenseId });

  expect(listServiceRecords(ledger, task.id).items).toMatchObject([{ costPaise: 320_000 }]);
});
