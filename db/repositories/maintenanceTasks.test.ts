import { deleteRecord, findRecord, updateRecord } from '@/db/records';
import {
  addStandardTasks,
  countMaintenanceTasks,
  findTaskStatus,
  listTaskStatuses,
} from '@/db/repositories/maintenanceTasks';
import { saveTractor } from '@/db/repositories/tractors';
import { addFuelFill, addMaintenanceTask, addServiceRecord, addTractor } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

let ledger;
let tractorId;
let taskId;

beforeEach(() => {
  ledger = createTestLedger();
  tractorId = addTractor(ledger, { initialHourMeter: '100' }).id;
  taskId = addMaintenanceTask(ledger, { tractorId, intervalHours: 250, lastDoneHours: '100' }).id;
});

it('makes a task due when a fill reaches its hours', () => {
  addFuelFill(ledger, { tractorId, hourMeter: '350' });

  expect(findTaskStatus(ledger, taskId).state).toBe('due');
});

it('clears an overdue task when 1200 is corrected to 120', () => {
  const fill = addFuelFill(ledger, { tractorId, hourMeter: '1200' });

  updateRecord(ledger, 'fuelFill', fill.id, { hourMeter: '120' });

  expect(findTaskStatus(ledger, taskId).state).toBe('ok');
});

it('starts a new cycle at a service', () => {
  const service = addServiceRecord(ledger, { taskId, hourMeter: '360' });

  expect(findTaskStatus(ledger, taskId)).toMatchObject({ state: 'ok', dueHours: '610', cycleId: service.id });
});

it('returns to the previous cycle when a service is deleted', () => {
  deleteRecord(ledger, 'serviceRecord', addServiceRecord(ledger, { taskId, hourMeter: '360' }).id);

  expect(findTaskStatus(ledger, taskId)).toMatchObject({ dueHours: '350', cycleId: taskId });
});

it('counts a service without a reading from the fill before it', () => {
  addFuelFill(ledger, { tractorId, hourMeter: '355' });
  addServiceRecord(ledger, { taskId, hourMeter: null });
  addFuelFill(ledger, { tractorId, hourMeter: '400' });

  expect(findTaskStatus(ledger, taskId).dueHours).toBe('605');
});

it('converts a service on a new meter to engine hours', () => {
  addFuelFill(ledger, { tractorId, hourMeter: '2340' });
  addFuelFill(ledger, { tractorId, hourMeter: '5', isNewMeter: true });
  addServiceRecord(ledger, { taskId, hourMeter: '12' });

  expect(findTaskStatus(ledger, taskId).lastService.engineHours).toBe('2352');
});

it('lists the most urgent task first', () => {
  addMaintenanceTask(ledger, { tractorId, type: 'greasing', intervalHours: 50 });
  addFuelFill(ledger, { tractorId, hourMeter: '140' });

  expect(listTaskStatuses(ledger).map(({ task }) => task.type)).toEqual(['greasing', 'engine_oil']);
});

it('counts an overdue task among the due ones', () => {
  addMaintenanceTask(ledger, { tractorId, type: 'greasing', intervalHours: 50 });
  addFuelFill(ledger, { tractorId, hourMeter: '350' });

  expect(countMaintenanceTasks(ledger)).toEqual({ taskCount: 2, dueTaskCount: 2, overdueTaskCount: 1 });
});

it('leaves out the tasks of an archived tractor', () => {
  updateRecord(ledger, 'tractor', tractorId, { archived: true });

  expect(listTaskStatuses(ledger)).toEqual([]);
});

it('does not duplicate the standard tasks when they are added twice', () => {
  const tractor = addTractor(ledger);

  addStandardTasks(ledger, tractor);
  addStandardTasks(ledger, tractor);

  expect(listTaskStatuses(ledger, [tractor])).toHaveLength(3);
});

it('moves a task with a correction of the starting value that it counts from', () => {
  saveTractor(ledger, { ...findRecord(ledger, 'tractor', tractorId), initialHourMeter: '1000' }, tractorId);

  expect(findTaskStatus(ledger, taskId)).toMatchObject({ state: 'ok', dueHours: '1250' });
});

it('keeps counting from the starting point when an older service is entered', () => {
  addServiceRecord(ledger, { taskId, date: '2026-01-10', hourMeter: '20' });

  expect(findTaskStatus(ledger, taskId).dueHours).toBe('350');
});
