import type { Ledger } from '@/db/ledger';
import { findStoredRecord } from '@/db/records';
import type { Payment } from '@/domain/entities';
import { queueConflicts } from '@/sync/conflicts';
import {
  type ConflictVersion,
  type ConflictVersions,
  findConflictVersions,
  keepVersion,
} from '@/sync/conflictVersions';
import { addPayment } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { buildServerRecord } from '@/test/syncBuilders';

const UNSENT_CHANGES = { amountPaise: 20_000, version: 3, updatedAt: '2030-01-01T00:00:00.000Z' };
const SERVER_CHANGES = { amountPaise: 30_000, version: 4, updatedAt: '2020-01-01T00:00:00.000Z' };

let ledger: Ledger;
let payment: Payment;
let conflict: ConflictVersions;

beforeEach(() => {
  ledger = createTestLedger();
  payment = addPayment(ledger, { amountPaise: 10_000 });
  queueConflicts(ledger, [
    { ...buildServerRecord('payment', payment, UNSENT_CHANGES), isUnsent: true },
    buildServerRecord('payment', payment, SERVER_CHANGES),
  ]);
  conflict = findConflictVersions(ledger, payment.id) as ConflictVersions;
});

function keepAmount(amountPaise: number) {
  const version = conflict.versions.find(({ payload }) => payload.amountPaise === amountPaise);
  keepVersion(ledger, conflict, version as ConflictVersion);
}

const findPayment = () => findStoredRecord(ledger, 'payment', payment.id);

describe('findConflictVersions', () => {
  it('lists the local and the queued versions, newest first', () => {
    expect(conflict.versions.map(({ payload }) => payload.amountPaise)).toEqual([20_000, 10_000, 30_000]);
  });

  it('attributes the local and the unsent version to this device', () => {
    expect(conflict.versions.map((version) => version.isFromThisDevice)).toEqual([true, true, false]);
  });
});

describe('keepVersion', () => {
  it.each([10_000, 20_000, 30_000])(
    'stores %i paise as an edit of the last queued version',
    (amountPaise) => {
      keepAmount(amountPaise);

      expect(findPayment()).toMatchObject({ amountPaise, version: 4, syncState: 'pending' });
    },
  );

  it('leaves no version in the queue', () => {
    keepAmount(10_000);

    expect(findConflictVersions(ledger, payment.id)).toBeNull();
  });

  it('dates the edit after a version that is neither chosen nor the base', () => {
    keepAmount(10_000);

    expect(findPayment()?.updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });
});
