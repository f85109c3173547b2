import { loadHubSummary } from '@/db/reports/hub';
import { addDriver, addDriverEntry } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

it("does not offset one driver's wages with another's advance", () => {
  const ledger = createTestLedger();
  addDriverEntry(ledger, { driverId: addDriver(ledger).id, kind: 'wage', amountPaise: 30_000 });
  addDriverEntry(ledger, { driverId: addDriver(ledger).id, kind: 'payout', amountPaise: 500_000 });

  expect(loadHubSummary(ledger, TEST_TODAY).owedToDriversPaise).toBe(30_000);
});

it('counts what is owed to an archived driver', () => {
  const ledger = createTestLedger();
  addDriverEntry(ledger, {
    driverId: addDriver(ledger, { archived: true }).id,
    kind: 'wage',
    amountPaise: 30_000,
  });

  expect(loadHubSummary(ledger, TEST_TODAY)).toMatchObject({ driverCount: 0, owedToDriversPaise: 30_000 });
});
