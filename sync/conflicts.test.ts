import type { Ledger } from '@/db/ledger';
import { findStoredRecord, updateRecord } from '@/db/records';
import { getProfile } from '@/db/repositories/profile';
import type { Payment } from '@/domain/entities';
import { PROFILE_ID } from '@/domain/ids';
import { applyServerRestore } from '@/sync/account/ownership';
import { type Conflict, findConflict, resolveConflict, storeConflict } from '@/sync/conflicts';
import { applyPulledPage } from '@/sync/pull';
import { addPayment } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { buildPulledPage, buildServerRecord } from '@/test/syncBuilders';

let ledger: Ledger;
let payment: Payment;

beforeEach(() => {
  ledger = createTestLedger();
  payment = addPayment(ledger, { amountPaise: 30_000 });
});

function createConflict(serverChanges: Partial<Payment> = {}) {
  storeConflict(
    ledger,
    buildServerRecord('payment', payment, { amountPaise: 20_000, version: 4, ...serverChanges }),
  );
  return findConflict(ledger, payment.id) as Conflict;
}

const findPayment = () => findStoredRecord(ledger, 'payment', payment.id);

describe('a conflict', () => {
  it.each([
    ['local', 30_000],
    ['server', 20_000],
  ] as const)("stores the %s side as a new edit of the server's version", (side, amountPaise) => {
    resolveConflict(ledger, createConflict(), side);

    expect(findPayment()).toMatchObject({ amountPaise, version: 4, syncState: 'pending' });
    expect(findConflict(ledger, payment.id)).toBeNull();
  });

  it('dates the choice after a version from a clock that is years ahead', () => {
    resolveConflict(ledger, createConflict({ updatedAt: '2030-01-01T00:00:00.000Z' }), 'local');

    expect(findPayment()?.updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });

  it('bases the choice on the version that was shown, not on a later one', () => {
    const shownConflict = createConflict();
    createConflict({ amountPaise: 10_000, version: 5 });

    resolveConflict(ledger, shownConflict, 'local');

    expect(findPayment()?.version).toBe(4);
  });

  it('remains open when the record is edited again', () => {
    createConflict();

    updateRecord(ledger, 'payment', payment.id, { amountPaise: 35_000 });

    expect(findConflict(ledger, payment.id)?.local.payload.amountPaise).toBe(35_000);
  });

  it('needs no choice once both sides are equal', () => {
    createConflict();

    expect(createConflict({ amountPaise: 30_000, version: 5 })).toBeNull();
  });
});

describe('a profile from onboarding', () => {
  function storeAccountProfile(businessName: string) {
    storeConflict(
      ledger,
      buildServerRecord('profile', getProfile(ledger), { businessName, upiId: 'patil@ybl' }),
    );
  }

  it("takes the account's value for a field that was left blank", () => {
    updateRecord(ledger, 'profile', PROFILE_ID, { businessName: 'Patil Tractors' });

    storeAccountProfile('Patil Tractors');

    expect(getProfile(ledger)).toMatchObject({ upiId: 'patil@ybl', syncState: 'pending' });
  });

  it("keeps the account's UPI ID when the user chooses this phone's business name", () => {
    updateRecord(ledger, 'profile', PROFILE_ID, { businessName: 'Patil and Sons' });
    storeAccountProfile('Patil Tractors');

    resolveConflict(ledger, findConflict(ledger, PROFILE_ID) as Conflict, 'local');

    expect(getProfile(ledger)).toMatchObject({ businessName: 'Patil and Sons', upiId: 'patil@ybl' });
  });
});

describe('a profile that was synced before a server restore', () => {
  it('does not take back a UPI ID that the user removed', () => {
    const outdatedProfile = buildServerRecord('profile', getProfile(ledger), { upiId: 'patil@ybl' });
    applyPulledPage(ledger, buildPulledPage([outdatedProfile]));
    updateRecord(ledger, 'profile', PROFILE_ID, { upiId: null });
    applyServerRestore(ledger, '2026-11-01T00:00:00.000Z');

    storeConflict(ledger, outdatedProfile);

    expect(getProfile(ledger)).toMatchObject({ upiId: null, syncState: 'conflict' });
  });
});
