import { loadTotals } from '@/db/reports/totals';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import {
  deleteFuelFill,
  findFillByPayment,
  listFuelFills,
  restoreFuelFill,
  saveFuelFill,
} from '@/db/repositories/fuelFills';
import { ALL_TIME } from '@/domain/aging';
import { addFarmer, addFuelFill, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

describe('diesel supplied by a farmer', () => {
  let ledger;
  let farmerId;
  let fill;

  beforeEach(() => {
    ledger = createTestLedger();
    farmerId = addSession(ledger).farmerId;
    const ownFill = addFuelFill(ledger, { litres: '10' });
    fill = saveFuelFill(ledger, { ...ownFill, supplierFarmerId: farmerId }, ownFill.id);
  });

  function loadFigures() {
    return {
      duePaise: findFarmerBalance(ledger, farmerId).balancePaise,
      costPaise: loadTotals(ledger, ALL_TIME).costsByCategory.diesel,
    };
  }

  it('leaves ₹1,500 due on a ₹2,400 job and costs ₹900 for 10 L at ₹90', () => {
    expect(loadFigures()).toEqual({ duePaise: 150_000, costPaise: 90_000 });
  });

  it('is found from its payment', () => {
    expect(findFillByPayment(ledger, fill.paymentId).id).toBe(fill.id);
  });

  it('changes the payment when the fill is edited', () => {
    saveFuelFill(ledger, { ...fill, litres: '20', totalPaise: 180_000, supplierFarmerId: farmerId }, fill.id);

    expect(loadFigures()).toEqual({ duePaise: 60_000, costPaise: 180_000 });
  });

  it('moves the payment when the supplier changes', () => {
    const supplierFarmerId = addFarmer(ledger).id;

    saveFuelFill(ledger, { ...fill, supplierFarmerId }, fill.id);

    expect([farmerId, supplierFarmerId].map((id) => findFarmerBalance(ledger, id).balancePaise)).toEqual([
      240_000, -90_000,
    ]);
  });

  it('deletes the payment when the supplier is removed', () => {
    saveFuelFill(ledger, { ...fill, supplierFarmerId: null }, fill.id);

    expect(loadFigures()).toEqual({ duePaise: 240_000, costPaise: 90_000 });
  });

  it('deletes the payment with the fill', () => {
    deleteFuelFill(ledger, fill.id);

    expect(loadFigures()).toEqual({ duePaise: 240_000, costPaise: 0 });
  });

  it('restores the payment with the fill', () => {
    deleteFuelFill(ledger, fill.id);

    restoreFuelFill(ledger, fill.id);

    expect(loadFigures()).toEqual({ duePaise: 150_000, costPaise: 90_000 });
  });
});

it('pages the fills of one date newest first', () => {
  const ledger = createTestLedger();
  const { tractorId } = addFuelFill(ledger, { hourMeter: '100' });
  addFuelFill(ledger, { tractorId, hourMeter: '110' });
  addFuelFill(ledger, { tractorId, hourMeter: '120' });

  const firstPage = listFuelFills(ledger, tractorId, { limit: 2 });
  const secondPage = listFuelFills(ledger, tractorId, { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map((fill) => fill.hourMeter)).toEqual([
    '120',
    '110',
    '100',
  ]);
});
