import type { Ledger } from '@/db/ledger';
import { getProfile, updateProfile } from '@/db/repositories/profile';
import { PROFILE_ID } from '@/domain/ids';
import { mergeLedgers } from '@/sync/account/mergeLedgers';
import { applyServerRestore, detachLedger } from '@/sync/account/ownership';
import { type Conflict, findConflict, resolveConflict, storeConflict } from '@/sync/conflicts';
import { applyPulledPage } from '@/sync/pull';
import { createTestLedger } from '@/test/createTestLedger';
import { buildPulledPage, buildServerRecord } from '@/test/syncBuilders';

function createNamedLedger(businessName: string) {
  const ledger = createTestLedger();
  updateProfile(ledger, { businessName });
  return ledger;
}

function createMergedLedger(firstName: string, secondName: string) {
  const ledger = createNamedLedger(firstName);
  mergeLedgers(createNamedLedger(secondName), ledger);
  return ledger;
}

const buildServerProfile = (ledger: Ledger, businessName: string, version: number) =>
  buildServerRecord('profile', getProfile(ledger), { businessName, version });

const pullProfile = (ledger: Ledger, businessName: string, version: number) =>
  applyPulledPage(ledger, buildPulledPage([buildServerProfile(ledger, businessName, version)]));

/** Chooses the other side of each conflict in turn, and returns every business name that was offered. */
function resolveProfileConflicts(ledger: Ledger) {
  const offeredNames = [getProfile(ledger).businessName];
  for (let conflict; (conflict = findConflict(ledger, PROFILE_ID));) {
    resolveConflict(ledger, conflict, 'server');
    offeredNames.push(getProfile(ledger).businessName);
  }
  return offeredNames;
}

describe('a merge into a file with an open conflict', () => {
  it('offers every unsent edit', () => {
    const ledger = createMergedLedger('First', 'Second');

    mergeLedgers(createNamedLedger('Third'), ledger);
    mergeLedgers(createNamedLedger('Fourth'), ledger);

    expect(resolveProfileConflicts(ledger)).toEqual(['Fourth', 'Third', 'Second', 'First']);
  });

  it('keeps the earlier edit when the merge is repeated after a kill', () => {
    const ledger = createMergedLedger('First', 'Second');

    mergeLedgers(createNamedLedger('Second'), ledger);

    expect(resolveProfileConflicts(ledger)).toEqual(['Second', 'First']);
  });

  it("bases the last choice on the server's version", () => {
    const ledger = createNamedLedger('Second');
    storeConflict(ledger, buildServerProfile(ledger, 'First', 4));
    mergeLedgers(createNamedLedger('Third'), ledger);

    resolveProfileConflicts(ledger);

    expect(getProfile(ledger)).toMatchObject({ businessName: 'First', version: 4, syncState: 'pending' });
  });

  it('skips no version when one choice is submitted twice', () => {
    const ledger = createMergedLedger('First', 'Second');
    mergeLedgers(createNamedLedger('Third'), ledger);
    const shownConflict = findConflict(ledger, PROFILE_ID) as Conflict;

    resolveConflict(ledger, shownConflict, 'local');
    resolveConflict(ledger, shownConflict, 'local');

    expect(resolveProfileConflicts(ledger)).toEqual(['Third', 'First']);
  });
});

describe('a merge of a detached file with an open conflict', () => {
  it.each([1, 2])('offers each version of both files once after %i run(s)', (runCount) => {
    const ledger = createNamedLedger('First');
    const detachedLedger = createMergedLedger('Second', 'Third');
    detachLedger(detachedLedger);

    for (let runIndex = 0; runIndex < runCount; runIndex++) mergeLedgers(detachedLedger, ledger);

    expect(resolveProfileConflicts(ledger)).toEqual(['Third', 'Second', 'First']);
  });
});

describe.each([
  ['an account deletion', detachLedger],
  ['a server restore', (ledger: Ledger) => applyServerRestore(ledger, '2026-11-01T00:00:00.000Z')],
])('%s after a merge', (_event, resetVersions) => {
  it('keeps every unsent edit', () => {
    const ledger = createMergedLedger('First', 'Second');
    mergeLedgers(createNamedLedger('Third'), ledger);

    resetVersions(ledger);

    expect(resolveProfileConflicts(ledger)).toEqual(['Third', 'Second', 'First']);
  });

  describe('that displaced a synced edit', () => {
    let ledger: Ledger;

    beforeEach(() => {
      ledger = createTestLedger();
      pullProfile(ledger, 'Synced', 4);
      mergeLedgers(createNamedLedger('Unsent'), ledger);
      resetVersions(ledger);
    });

    it('keeps that edit when the server no longer has it', () => {
      pullProfile(ledger, 'Outdated', 3);

      expect(resolveProfileConflicts(ledger)).toEqual(['Unsent', 'Synced']);
    });

    it('bases the choice on no version, because the server reuses the numbers', () => {
      resolveProfileConflicts(ledger);

      expect(getProfile(ledger)).toMatchObject({ businessName: 'Synced', version: 0 });
    });

    it("bases the choice on the server's version when the server still has that edit", () => {
      pullProfile(ledger, 'Synced', 1);

      resolveProfileConflicts(ledger);

      expect(getProfile(ledger).version).toBe(1);
    });
  });
});
