import { listFarmerBalances } from '@/db/repositories/farmerBalances';
import { loadDueReminders } from '@/db/repositories/reminders';
import { addDays, toLocalDate } from '@/domain/dates';
import { addFarmer, addSession } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

function addDebtor(ledger, { ageDays, promisedInDays, ...farmer }) {
  const reminderAt =
    promisedInDays === undefined ? null : toLocalDate(addDays(TEST_TODAY, promisedInDays), 21).toISOString();
  const farmerId = addFarmer(ledger, { ...farmer, reminderAt }).id;
  return addSession(ledger, { farmerId, date: addDays(TEST_TODAY, -ageDays) });
}

describe('loadDueReminders', () => {
  it.each([
    ['omits a due of 36 days', { ageDays: 36 }, 0],
    ['lists a due of 37 days', { ageDays: 37 }, 1],
    ['lists an archived farmer', { ageDays: 37, archived: true }, 1],
    ['omits an old due that is promised for tomorrow', { ageDays: 90, promisedInDays: 1 }, 0],
    ['lists a recent due that is promised for later today', { ageDays: 5, promisedInDays: 0 }, 1],
    ['keeps listing a missed promise', { ageDays: 5, promisedInDays: -2 }, 1],
    ['ignores a promise for an earlier debt', { ageDays: 5, promisedInDays: -20 }, 0],
  ])('%s', (_, debtor, expectedCount) => {
    const ledger = createTestLedger();
    addDebtor(ledger, debtor);
    expect(loadDueReminders(ledger, 2).farmerCount).toBe(expectedCount);
  });
});

describe('collection order', () => {
  it('pages by village, then oldest due, with farmers of no village last', () => {
    const ledger = createTestLedger();
    addDebtor(ledger, { name: 'Fourth', ageDays: 99 });
    addDebtor(ledger, { name: 'Third', village: 'Wadgaon', ageDays: 50 });
    addDebtor(ledger, { name: 'Second', village: 'Rampur', ageDays: 1 });
    addDebtor(ledger, { name: 'First', village: 'Rampur', ageDays: 9 });

    const firstPage = listFarmerBalances(ledger, { sort: 'village', limit: 2 });
    const secondPage = listFarmerBalances(ledger, { sort: 'village', cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual([
      'First',
      'Second',
      'Third',
      'Fourth',
    ]);
  });
});
