import fc from 'fast-check';

import { deleteRecord } from '@/db/records';
import { loadFarmerStatement } from '@/db/repositories/farmerStatement';
import { BILLED_KINDS } from '@/domain/allocation';
import { addDays } from '@/domain/dates';
import { ADJUSTMENT_KINDS, PAYMENT_MODES } from '@/domain/entities';
import { sumPaise } from '@/domain/money';
import * as builders from '@/test/builders';
import { buildMilestones } from '@/test/contractBuilders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

import { loadBusinessReport } from './businessReport';
import { loadDossier } from './dossier';
import { loadHomeSummary } from './home';

const FARMER_COUNT = 3;

const RECORD_WRITERS = {
  workSession: (ledger, { farmerId, date, amountPaise }) =>
    builders.addSession(ledger, { farmerId, date, quantity: '1.15', ratePaise: amountPaise }),
  payment: (ledger, { farmerId, date, amountPaise, mode }) =>
    builders.addPayment(ledger, { farmerId, date, amountPaise, mode }),
  farmerAdjustment: (ledger, { farmerId, date, amountPaise, kind }) =>
    builders.addAdjustment(ledger, { farmerId, date, amountPaise, kind }),
  expense: (ledger, { date, amountPaise }) => builders.addExpense(ledger, { date, amountPaise }),
  driverEntry: (ledger, { date, amountPaise }) => builders.addDriverEntry(ledger, { date, amountPaise }),
  fuelFill: (ledger, { date }) =>
    builders.addFuelFill(ledger, { date, litres: '40.5', pricePerLitrePaise: 9_251 }),
  shiftSettlement: (ledger, { farmerId, date, amountPaise }) =>
    builders.addSettlement(ledger, {
      date,
      cashCollectedPaise: amountPaise,
      collections: [{ id: ledger.createId(), farmerId, amountPaise }],
    }),
  contract: (ledger, { farmerId, date, amountPaise }) => {
    const [first, second] = buildMilestones(['50', '50'], ledger.createId());
    const milestones = [{ ...first, doneDate: date, billedPaise: 5_000_000 }, second];
    const contract = builders.addContract(ledger, {
      farmerId,
      milestones,
      status: 'closed',
      closureDate: date,
      closingChargePaise: amountPaise,
    });
    builders.addPayment(ledger, { farmerId, date, contractId: contract.id });
    builders.addSession(ledger, { farmerId, date, contractId: contract.id });
    return contract;
  },
};

const recordArbitrary = fc.record({
  entityType: fc.constantFrom(...Object.keys(RECORD_WRITERS)),
  farmerIndex: fc.nat(FARMER_COUNT - 1),
  ageDays: fc.oneof(fc.nat(14), fc.nat(500)),
  amountPaise: fc.integer({ min: 1, max: 5_000_000 }),
  mode: fc.constantFrom(...PAYMENT_MODES),
  kind: fc.constantFrom(...ADJUSTMENT_KINDS),
  isDeleted: fc.constantFrom(false, false, false, true),
});

/** Stores `records` in a new ledger, and loads what each screen and document shows for it. */
function loadViews(records) {
  const ledger = createTestLedger();
  const farmerIds = Array.from({ length: FARMER_COUNT }, () => builders.addFarmer(ledger).id);
  // These two sessions give every ledger enough history for a dossier.
  for (const date of [addDays(TEST_TODAY, -100), TEST_TODAY])
    builders.addSession(ledger, { farmerId: farmerIds[0], date });
  for (const { entityType, farmerIndex, ageDays, isDeleted, ...fields } of records) {
    const { id } = RECORD_WRITERS[entityType](ledger, {
      ...fields,
      farmerId: farmerIds[farmerIndex],
      date: addDays(TEST_TODAY, -ageDays),
    });
    if (isDeleted) deleteRecord(ledger, entityType, id);
  }

  const dossier = loadDossier(ledger);
  return {
    dossier,
    home: loadHomeSummary(ledger, TEST_TODAY),
    report: loadBusinessReport(ledger, dossier.period),
    statements: farmerIds.map((farmerId) => loadFarmerStatement(ledger, farmerId, dossier.period)),
  };
}

function sumField(rows, fieldName) {
  return sumPaise(rows.map((row) => row[fieldName]));
}

function sumStatementEntries(statements, kinds) {
  const entries = statements
    .flatMap((statement) => statement.entries)
    .filter(({ kind }) => kinds.includes(kind));
  return sumField(entries, 'amountPaise');
}

describe('Home, Reports, the statements and the dossier of a random ledger', () => {
  let samples;

  beforeAll(() => {
    const ledgerArbitrary = fc.array(recordArbitrary, { maxLength: 40, size: 'max' });
    samples = fc.sample(ledgerArbitrary, { seed: 5, numRuns: 40 }).map(loadViews);
  });

  it('agree on the outstanding dues', () => {
    for (const { home, report, statements, dossier } of samples) {
      const expected = sumPaise(
        statements.map(({ closingBalancePaise }) => Math.max(0, closingBalancePaise)),
      );

      expect(home.dues.outstandingPaise).toBe(expected);
      expect(sumField(report.agingBuckets, 'outstandingPaise')).toBe(expected);
      expect(sumField(dossier.aging, 'outstandingPaise')).toBe(expected);
    }
  });

  it('agree on the revenue', () => {
    for (const { report, statements, dossier } of samples) {
      const expected =
        sumStatementEntries(statements, BILLED_KINDS) - sumStatementEntries(statements, ['discount']);

      expect(report.totals.revenuePaise).toBe(expected);
      expect(sumField(report.implementRevenues, 'revenuePaise')).toBe(expected);
      expect(sumField(dossier.months, 'revenuePaise')).toBe(expected);
      expect(dossier.assessment.input.turnoverPaise).toBe(expected);
    }
  });

  it('agree on the receipts', () => {
    for (const { report, statements, dossier } of samples) {
      const expected = sumStatementEntries(statements, ['payment', 'collection']);

      expect(report.totals.receivedPaise).toBe(expected);
      expect(sumPaise(Object.values(dossier.assessment.totals.receivedByMode))).toBe(expected);
    }
  });

  it('agree on the net profit', () => {
    for (const { report, dossier } of samples) {
      const expected = sumField(report.tractorProfits, 'netProfitPaise');

      expect(report.totals.netProfitPaise).toBe(expected);
      expect(sumField(dossier.months, 'netProfitPaise')).toBe(expected);
      expect(dossier.assessment.totals.netProfitPaise).toBe(expected);
    }
  });

  it('agree on every figure of the current month', () => {
    for (const { home, report, dossier } of samples) {
      expect(report.months.at(-1)).toMatchObject(home.monthTotals);
      expect(dossier.months.at(-1)).toMatchObject(home.monthTotals);
    }
  });
});
