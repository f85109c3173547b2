import { sql } from 'drizzle-orm';

import { updateRecord } from '@/db/records';
import { addFarmer } from '@/test/builders';
import { createTestLedger, TEST_TODAY, type TestLedger } from '@/test/createTestLedger';
import { importCsvText } from '@/test/importCsvText';
import { listBalances } from '@/test/ledgerContent';

let ledger: TestLedger;

beforeEach(() => {
  ledger = createTestLedger();
});

describe('importFarmers', () => {
  it('adds each farmer with opening dues dated today', async () => {
    await importCsvText(ledger);

    expect(listBalances(ledger)).toMatchObject([
      { name: 'Ramesh Yadav', balancePaise: 12_500_000, oldestUnpaidDate: TEST_TODAY },
      { name: 'सुरेश पाटील', balancePaise: 85_050 },
      { name: 'Anil More', balancePaise: 0 },
    ]);
  });

  it('dates opening dues from the date column', async () => {
    await importCsvText(ledger, 'Name,Dues,Date\nRamesh,500,02/03/2025');

    expect(listBalances(ledger)).toMatchObject([{ oldestUnpaidDate: '2025-03-02' }]);
  });

  it('adds nothing on a later day, even for a farmer who was renamed since', async () => {
    await importCsvText(ledger);
    updateRecord(ledger, 'farmer', listBalances(ledger)[0].id, { name: 'Rameshwar Yadav' });
    const expectedBalances = listBalances(ledger);
    ledger.setNow('2026-07-01');

    expect(await importCsvText(ledger)).toBe(0);
    expect(listBalances(ledger)).toEqual(expectedBalances);
  });

  it('skips a farmer who was added through the form', async () => {
    addFarmer(ledger, { name: 'ramesh yadav', village: 'Wadgaon' });

    expect(await importCsvText(ledger)).toBe(2);
  });

  it('adds a namesake who has another phone number', async () => {
    addFarmer(ledger, { name: 'Ramesh Yadav', village: 'Wadgaon', phone: '+919822045678' });

    expect(await importCsvText(ledger)).toBe(3);
  });

  it('adds no farmer when storing the dues fails', async () => {
    ledger.database.run(
      sql`create trigger fail_insert before insert on farmer_adjustments begin select raise(abort, 'write failed'); end`,
    );

    await expect(importCsvText(ledger)).rejects.toMatchObject({ message: 'write failed' });
    expect(ledger.database.all(sql`select id from farmers`)).toEqual([]);
  });
});
