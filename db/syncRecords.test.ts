import { InvalidRecordError } from '@/db/errors';
import { convertToLedgerRecord, convertToSyncRecord } from '@/db/syncRecords';
import { addFarmer } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

const farmer = addFarmer(createTestLedger());
const syncRecord = { ...convertToSyncRecord('farmer', farmer), version: 4 };

it('converts a row to a sync record and back', () => {
  expect(convertToLedgerRecord(syncRecord, 'synced')).toEqual({ ...farmer, syncState: 'synced', version: 4 });
});

it('normalises a timestamp to UTC with milliseconds', () => {
  const record = convertToLedgerRecord({ ...syncRecord, createdAt: '2026-06-15T05:30:00.5+05:30' }, 'synced');

  expect(record.createdAt).toBe('2026-06-15T00:00:00.500Z');
});

it('refuses an invalid payload', () => {
  expect(() => convertToLedgerRecord({ ...syncRecord, payload: {} }, 'synced')).toThrow(InvalidRecordError);
});
