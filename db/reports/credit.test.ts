import { deleteRecord } from '@/db/records';
import { listCreditSnapshots, saveCreditSnapshot } from '@/db/repositories/creditSnapshots';
import { addAdjustment, addExpense, addFarmer, addLoan, addPayment, addSession } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

import { loadCreditAssessment } from './credit';
import { loadDossier } from './dossier';

// On TEST_TODAY the credit window starts on 1 July 2025.
const BEFORE_WINDOW = '2025-06-30';
const WINDOW_START = '2025-07-01';

let ledger;
let farmerId;

beforeEach(() => {
  ledger = createTestLedger();
  farmerId = addFarmer(ledger).id;
});

function billWork(date, rupees) {
  return addSession(ledger, { farmerId, date, quantity: '1', ratePaise: rupees * 100 });
}

/** Gives the ledger twelve months of history without billing anything. */
function addHistory() {
  billWork(BEFORE_WINDOW, 0);
  billWork(TEST_TODAY, 0);
}

describe('loadCreditAssessment', () => {
  it('returns null without sessions', () => {
    expect(loadCreditAssessment(ledger)).toBeNull();
  });

  it('does not count the idle time since the latest entry as history', () => {
    billWork('2026-01-31', 1_000);
    billWork('2026-03-01', 1_000);

    expect(loadCreditAssessment(ledger)).toBeNull();
  });

  it('does not count a future entry as history', () => {
    billWork(TEST_TODAY, 1_000);
    billWork('2026-12-01', 1_000);

    expect(loadCreditAssessment(ledger)).toBeNull();
  });

  it('counts only the turnover of the window', () => {
    addHistory();
    billWork(BEFORE_WINDOW, 5_000);
    billWork(WINDOW_START, 1_000);

    expect(loadCreditAssessment(ledger).input.turnoverPaise).toBe(100_000);
  });

  it('averages ₹6,00,000 earned in five months of a year to ₹50,000', () => {
    for (const date of [WINDOW_START, '2025-10-05', '2025-11-05', '2026-04-05', '2026-05-05'])
      billWork(date, 120_000);

    expect(loadCreditAssessment(ledger)).toMatchObject({
      input: { activeMonthCount: 5, monthCount: 12 },
      capacity: { averageProfitPaise: 5_000_000 },
    });
  });

  it('calculates the DSCR from the open loans', () => {
    addHistory();
    billWork(TEST_TODAY, 360_000);
    addLoan(ledger, { instalmentPaise: 1_200_000 });
    addLoan(ledger, { isClosed: true });

    expect(loadCreditAssessment(ledger).capacity.dscr).toBe(2.5);
  });

  it('subtracts refunds from the recovered amount', () => {
    addHistory();
    billWork(TEST_TODAY, 1_000);
    addPayment(ledger, { farmerId, amountPaise: 100_000 });
    addAdjustment(ledger, { farmerId, kind: 'refund', amountPaise: 25_000 });

    expect(loadCreditAssessment(ledger).components.recovery.ratio).toBe(0.75);
  });
});

describe('opening dues in the recovery rate', () => {
  let openingDue;

  beforeEach(() => {
    addHistory();
    openingDue = addAdjustment(ledger, { farmerId, date: '2025-01-01', amountPaise: 20_000_000 });
  });

  it('gives 0.5 for ₹2,00,000 of opening dues collected and ₹2,00,000 billed and unpaid', () => {
    addPayment(ledger, { farmerId, date: WINDOW_START, amountPaise: 20_000_000 });
    billWork(TEST_TODAY, 200_000);

    expect(loadCreditAssessment(ledger).components.recovery.ratio).toBe(0.5);
  });

  it('excludes the part that was paid before the window', () => {
    addPayment(ledger, { farmerId, date: BEFORE_WINDOW, amountPaise: 15_000_000 });

    expect(loadCreditAssessment(ledger).input.openingDuesPaise).toBe(5_000_000);
  });

  it('ignores an earlier payment that was linked to a session', () => {
    const { id: sessionId } = billWork(BEFORE_WINDOW, 1_000);
    addPayment(ledger, { farmerId, sessionId, date: BEFORE_WINDOW, amountPaise: 100_000 });

    expect(loadCreditAssessment(ledger).input.openingDuesPaise).toBe(20_000_000);
  });

  it('excludes a deleted opening due', () => {
    deleteRecord(ledger, 'farmerAdjustment', openingDue.id);

    expect(loadCreditAssessment(ledger).input.openingDuesPaise).toBe(0);
  });
});

describe('loadDossier', () => {
  beforeEach(() => {
    billWork('2026-02-10', 1_000);
    billWork(TEST_TODAY, 1_000);
  });

  it('starts the period in the month of the first session', () => {
    expect(loadDossier(ledger).period).toEqual({ from: '2026-02-01', to: TEST_TODAY });
  });

  it('extends the period to a cost that precedes the first session', () => {
    addExpense(ledger, { date: '2025-12-20' });

    expect(loadDossier(ledger).period.from).toBe('2025-12-01');
  });
});

describe('saveCreditSnapshot', () => {
  beforeEach(() => {
    addHistory();
    saveCreditSnapshot(ledger, loadCreditAssessment(ledger));
  });

  it('stores the same figures once a day', () => {
    saveCreditSnapshot(ledger, loadCreditAssessment(ledger));

    expect(listCreditSnapshots(ledger, 10)).toHaveLength(1);
  });

  it('keeps the earlier snapshot when the figures change', () => {
    billWork(TEST_TODAY, 1_000);

    saveCreditSnapshot(ledger, loadCreditAssessment(ledger));

    expect(listCreditSnapshots(ledger, 10)).toMatchObject([
      { turnover12mPaise: 100_000 },
      { turnover12mPaise: 0 },
    ]);
  });
});
