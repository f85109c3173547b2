import { loadProfitByTractor, loadRevenueByImplement } from '@/db/reports/breakdowns';
import { getMonthRange } from '@/domain/dates';
import { deriveImplementId } from '@/domain/ids';
import { addAdjustment, addContract, addExpense, addFarmer, addSession, addTractor } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

const range = getMonthRange(TEST_TODAY);
const implementId = deriveImplementId('plough');
let ledger;
let farmerId;
let tractorId;

beforeEach(() => {
  ledger = createTestLedger();
  farmerId = addFarmer(ledger).id;
  tractorId = addTractor(ledger).id;
});

/** The contract is closed today with a charge of ₹12,000, after one session of each of `tractorIds`. */
function addChargedContract(tractorIds) {
  const contract = addContract(ledger, { farmerId, closureDate: TEST_TODAY, closingChargePaise: 1_200_000 });
  for (const id of tractorIds) addSession(ledger, { farmerId, contractId: contract.id, tractorId: id });
}

describe('loadProfitByTractor', () => {
  it("subtracts a tractor's costs from its sessions", () => {
    addSession(ledger, { farmerId, tractorId });
    addExpense(ledger, { tractorId, amountPaise: 90_000 });

    expect(loadProfitByTractor(ledger, range)).toMatchObject([
      { tractorId, revenuePaise: 240_000, costsPaise: 90_000, netProfitPaise: 150_000 },
    ]);
  });

  it('omits the entries outside the range', () => {
    addSession(ledger, { farmerId, tractorId, date: '2026-05-31' });
    addExpense(ledger, { tractorId, date: '2026-07-01' });

    expect(loadProfitByTractor(ledger, range)).toEqual([]);
  });

  it('sums the entries without a tractor in one row', () => {
    addSession(ledger, { farmerId, tractorId });
    addAdjustment(ledger, { farmerId, kind: 'discount', amountPaise: 10_000 });
    addAdjustment(ledger, { farmerId, kind: 'write_off', amountPaise: 20_000 });
    addExpense(ledger, { amountPaise: 40_000 });

    expect(loadProfitByTractor(ledger, range)).toMatchObject([
      { tractorId, netProfitPaise: 240_000 },
      { tractorId: null, revenuePaise: -10_000, costsPaise: 40_000, netProfitPaise: -70_000 },
    ]);
  });

  it('credits a contract to the only tractor that worked on it', () => {
    addChargedContract([tractorId, tractorId]);

    expect(loadProfitByTractor(ledger, range)).toMatchObject([{ tractorId, revenuePaise: 1_200_000 }]);
  });

  it('credits a contract that two tractors shared to neither', () => {
    addChargedContract([tractorId, addTractor(ledger).id]);

    expect(loadProfitByTractor(ledger, range)[0]).toMatchObject({ tractorId: null, revenuePaise: 1_200_000 });
  });
});

describe('loadRevenueByImplement', () => {
  it("sums and counts an implement's sessions in the range", () => {
    for (const date of ['2026-05-31', '2026-06-01', '2026-06-30'])
      addSession(ledger, { farmerId, implementId, date });

    expect(loadRevenueByImplement(ledger, range)).toMatchObject([
      { implement: { kind: 'plough' }, revenuePaise: 480_000, sessionCount: 2 },
    ]);
  });

  it('sums the entries without an implement in one row', () => {
    addSession(ledger, { farmerId, implementId });
    addChargedContract([tractorId]);

    expect(loadRevenueByImplement(ledger, range)[0]).toEqual({
      implement: null,
      revenuePaise: 1_200_000,
      sessionCount: 1,
    });
  });
});
