import path from 'node:path';

import { openLedger } from '@/db/ledger';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { getProfile, updateProfile } from '@/db/repositories/profile';
import { farmImplements } from '@/db/schema';
import { runWithoutFsync } from '@/db/writeAheadLog';
import { addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { createTemporaryDirectory } from '@/test/temporaryDirectory';

const listImplementRows = () => createTestLedger().database.select().from(farmImplements).all();

it('starts with eight built-in implements that are not pending', () => {
  expect(listImplementRows()).toEqual(
    Array(8).fill(expect.objectContaining({ syncState: 'synced', version: 0 })),
  );
});

it('creates identical defaults on two phones', () => {
  expect(listImplementRows()).toEqual(listImplementRows());
});

it('keeps an edited default when the ledger opens again', () => {
  const ledger = createTestLedger();
  updateProfile(ledger, { businessName: 'Patil Tractors' });

  expect(getProfile(openLedger(ledger)).businessName).toBe('Patil Tractors');
});

it('keeps records and balances after the file is closed', () => {
  const filePath = path.join(createTemporaryDirectory(), 'ledger.db');
  const ledger = createTestLedger({ filePath });
  const { farmerId } = addSession(ledger);
  ledger.close();

  const reopenedLedger = createTestLedger({ filePath });
  const farmer = findFarmerBalance(reopenedLedger, farmerId);
  reopenedLedger.close();

  expect(farmer?.balancePaise).toBe(240_000);
});

it('makes commits durable again after runWithoutFsync throws', () => {
  const SYNCHRONOUS_FULL = 2;
  const ledger = createTestLedger();

  expect(() => runWithoutFsync(ledger.database, () => addSession(ledger, { date: 'invalid' }))).toThrow(
    'date',
  );

  expect(ledger.database.get('pragma synchronous')).toEqual({ synchronous: SYNCHRONOUS_FULL });
});
