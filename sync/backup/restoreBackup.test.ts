import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import type { Ledger } from '@/db/ledger';
import { deleteRecord, findRecord, updateRecord } from '@/db/records';
import { loadTotals } from '@/db/reports/totals';
import { listDrivers } from '@/db/repositories/drivers';
import { getProfile, updateProfile } from '@/db/repositories/profile';
import { createRandom } from '@/dev/demo/random';
import { ALL_TIME } from '@/domain/aging';
import { BATCH_SIZE } from '@/domain/batches';
import { deriveImplementId } from '@/domain/ids';
import { assignOwner } from '@/sync/account/ownership';
import { parseBackup } from '@/sync/backup/parseBackup';
import { planRestore, restoreBackup } from '@/sync/backup/restoreBackup';
import { createBackupText, restoreBackupText } from '@/test/backupHelpers';
import { addFarmer, addPayment } from '@/test/builders';
import { createTestLedger, type TestLedger } from '@/test/createTestLedger';
import { importCsvText } from '@/test/importCsvText';
import { buildContentKey, listAllRecords, listBalances } from '@/test/ledgerContent';
import { createSimulatedUser } from '@/test/simulation/simulatedUser';

let source: TestLedger;
let target: TestLedger;

beforeEach(() => {
  source = createTestLedger();
  target = createTestLedger({ now: '2026-07-01' });
});

const restoreSource = async () => restoreBackupText(target, await createBackupText(source));

function readLedgerState(ledger: Ledger) {
  return {
    records: listAllRecords(ledger).map(buildContentKey),
    farmerBalances: listBalances(ledger),
    driverBalances: new Map(listDrivers(ledger).map(({ id, balancePaise }) => [id, balancePaise])),
    totals: loadTotals(ledger, ALL_TIME),
  };
}

describe('restoring a backup', () => {
  it('reproduces every record and balance, including a payment saved a moment before', async () => {
    const actionsArbitrary = fc.array(
      fc.constantFrom('addRecord', 'addRecord', 'editRecord', 'toggleDeletion'),
      { minLength: 20, maxLength: 40 },
    );
    const property = fc.asyncProperty(fc.nat(), actionsArbitrary, async (seed, actions) => {
      const [original, restored] = [createTestLedger(), createTestLedger()];
      const user = createSimulatedUser(createRandom(seed));
      for (const action of actions) user[action](original);
      addPayment(original, { farmerId: listBalances(original)[0]?.id ?? addFarmer(original).id });

      await restoreBackupText(restored, await createBackupText(original));

      expect(readLedgerState(restored)).toEqual(readLedgerState(original));
    });
    await fc.assert(property, { seed: 8, numRuns: 12 });
  });

  it('reproduces a table that spans batches', async () => {
    const rows = Array.from({ length: BATCH_SIZE * 2 }, (_, index) => `Ramesh ${index},${index}`);
    await importCsvText(source, ['Name,Dues', ...rows].join('\n'));

    await restoreSource();

    expect(listBalances(target)).toHaveLength(rows.length);
  });

  it('changes nothing the second time', async () => {
    addPayment(source);
    updateProfile(source, { businessName: 'Patil Tractors' });
    await restoreSource();

    expect(await restoreSource()).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 3 });
  });

  it('applies an edit that is newer in the file', async () => {
    const { id } = addPayment(source);
    await restoreSource();
    updateRecord(source, 'payment', id, { amountPaise: 700 });

    await restoreSource();

    expect(findRecord(target, 'payment', id)).toMatchObject({ amountPaise: 700, syncState: 'pending' });
  });

  it('keeps a deletion that is newer than the file', async () => {
    const { id } = addPayment(source);
    await restoreSource();
    deleteRecord(target, 'payment', id);

    await restoreSource();

    expect(findRecord(target, 'payment', id)).toBeNull();
  });

  it('keeps an edit that was made after the preview', async () => {
    const { id } = addPayment(source);
    await restoreSource();
    updateRecord(source, 'payment', id, { amountPaise: 700 });
    const plan = await planRestore(target, await parseBackup(await createBackupText(source)));
    updateRecord(target, 'payment', id, { amountPaise: 900 });

    restoreBackup(target, plan);

    expect(findRecord(target, 'payment', id).amountPaise).toBe(900);
  });

  it('replaces an untouched default', async () => {
    const implementId = deriveImplementId('rotavator');
    updateRecord(source, 'implement', implementId, { defaultRatePaise: 120_000 });

    await restoreSource();

    expect(findRecord(target, 'implement', implementId).defaultRatePaise).toBe(120_000);
  });

  it('replaces the values of a fresh onboarding, except where the file is blank', async () => {
    updateProfile(source, { businessName: 'Patil Tractors', address: 'Shirur' });
    updateProfile(target, { businessName: 'Patil', upiId: 'patil@ybl' });

    await restoreSource();

    expect(getProfile(target)).toMatchObject({
      businessName: 'Patil Tractors',
      address: 'Shirur',
      upiId: 'patil@ybl',
    });
  });

  it('keeps a newer profile in the ledger that the file came from', async () => {
    addFarmer(source);
    updateProfile(source, { upiId: 'old@ybl' });
    const text = await createBackupText(source);
    updateProfile(source, { upiId: 'new@ybl' });

    await restoreBackupText(source, text);

    expect(getProfile(source).upiId).toBe('new@ybl');
  });

  it("identifies another account's file by its business name", async () => {
    updateProfile(source, { businessName: 'Jadhav Harvesters' });
    assignOwner(source, { ownerId: randomUUID(), phone: '+919876543210' });
    assignOwner(target, { ownerId: randomUUID(), phone: '+919822045678' });

    expect(await restoreSource()).toMatchObject({ isOtherOwner: true, businessName: 'Jadhav Harvesters' });
  });

  it("keeps the owner's UPI ID when another business's newer file is merged", async () => {
    addFarmer(target);
    updateProfile(target, { businessName: 'Patil Tractors', upiId: 'patil@ybl' });
    source.setNow('2026-08-01');
    updateProfile(source, { businessName: 'Jadhav Harvesters', upiId: 'jadhav@ybl' });

    await restoreSource();

    expect(getProfile(target).upiId).toBe('patil@ybl');
  });

  it('accepts a file that an editor reformatted', async () => {
    addPayment(source);
    const text = `\ufeff${JSON.stringify(JSON.parse(await createBackupText(source)), null, 2).replaceAll('\n', '\r\n')}`;

    expect(await restoreBackupText(target, text)).toMatchObject({ addedCount: 2 });
  });

  it.each([
    ['a truncated file', (text) => text.slice(0, -40), 'damaged'],
    ['an invalid payload', (text) => text.replace('100000', '-1'), 'damaged'],
    ['an unknown entity type', (text) => text.replace('"payment"', '"gift"'), 'damaged'],
    ['a repeated id', (text) => text.replace(/\n.*,/, '$&$&'), 'damaged'],
    ['a newer format', (text) => text.replace('"formatVersion":1', '"formatVersion":2'), 'newerFormat'],
    ['other JSON', () => '{"records":[]}', 'notBackup'],
    ['a CSV file', () => 'Name,Dues', 'notBackup'],
  ])('rejects %s and changes nothing', async (_, alterText, reason) => {
    addPayment(source);

    await expect(restoreBackupText(target, alterText(await createBackupText(source)))).rejects.toMatchObject({
      reason,
    });
    expect(listBalances(target)).toEqual([]);
  });
});
