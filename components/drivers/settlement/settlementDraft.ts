import type { DriverRoutes } from '@/components/drivers/routes';
import { SEPARATE_COST } from '@/components/expenses/costLink';
import type { Ledger } from '@/db/ledger';
import { findRecord, findStoredRecords } from '@/db/records';
import { findDriver } from '@/db/repositories/drivers';
import { findLastTractorId, findSettlementWage } from '@/db/repositories/settlements';
import { toBusinessDate } from '@/domain/dates';
import type { Driver, ShiftSettlement } from '@/domain/entities';
import type { Language } from '@/domain/language';
import { formatPositiveRupeeInput, formatRupeeInput } from '@/domain/money';

import type { CollectionLineValues, ExpenseLineValues, SettlementValues } from './settlementSchema';

export interface SettlementDraft {
  driver: Driver;
  /** Absent for a new settlement. */
  settlementId?: string;
  initialValues: SettlementValues;
}

export function createBlankExpenseLine(ledger: Ledger): ExpenseLineValues {
  return { lineId: ledger.createId(), category: 'diesel', amount: '', label: '', link: null };
}

function buildNewValues(ledger: Ledger, driver: Driver, language: Language): SettlementValues {
  return {
    date: toBusinessDate(ledger.getNow()),
    tractorId: findLastTractorId(ledger, driver.id),
    cashCollected: '',
    collections: [],
    expenses: [createBlankExpenseLine(ledger)],
    cashHandedOver: '',
    postsWage: false,
    wage: formatPositiveRupeeInput(driver.dailyWagePaise, language),
  };
}

/** A linked line takes the farmer and amount of its payment, which may have been edited since. */
function buildCollectionValues(
  ledger: Ledger,
  { collections }: ShiftSettlement,
  language: Language,
): CollectionLineValues[] {
  const paymentIds = collections.flatMap((line) => line.paymentId ?? []);
  const payments = findStoredRecords(ledger, 'payment', paymentIds);
  return collections.map((line) => {
    const { farmerId, amountPaise } =
      payments.find(({ id, deleted }) => id === line.paymentId && !deleted) ?? line;
    return {
      lineId: line.id,
      farmerId,
      paymentId: line.paymentId,
      amount: formatRupeeInput(amountPaise, language),
    };
  });
}

function buildStoredValues(
  ledger: Ledger,
  driver: Driver,
  settlement: ShiftSettlement,
  language: Language,
): SettlementValues {
  const wage = findSettlementWage(ledger, settlement.id);
  const postsWage = wage !== null && !wage.deleted;
  return {
    date: settlement.date,
    tractorId: settlement.tractorId,
    cashCollected: formatPositiveRupeeInput(settlement.cashCollectedPaise, language),
    collections: buildCollectionValues(ledger, settlement, language),
    expenses: settlement.expenses.map((line) => ({
      lineId: line.id,
      category: line.category,
      amount: formatRupeeInput(line.amountPaise, language),
      label: line.label ?? '',
      link: line.fuelFillId ?? line.expenseId ?? SEPARATE_COST,
    })),
    cashHandedOver: formatPositiveRupeeInput(settlement.cashHandedOverPaise, language),
    postsWage,
    wage: formatPositiveRupeeInput(postsWage ? wage.amountPaise : driver.dailyWagePaise, language),
  };
}

/** Returns `null` if the driver or the edited settlement no longer exists. */
export function loadSettlementDraft(
  ledger: Ledger,
  params: DriverRoutes['SettlementForm'],
  language: Language,
): SettlementDraft | null {
  if ('settlementId' in params) {
    const settlement = findRecord(ledger, 'shiftSettlement', params.settlementId);
    const driver = settlement && findDriver(ledger, settlement.driverId);
    if (!settlement || !driver) return null;
    return {
      driver,
      settlementId: settlement.id,
      initialValues: buildStoredValues(ledger, driver, settlement, language),
    };
  }
  const driver = findDriver(ledger, params.driverId);
  return driver && { driver, initialValues: buildNewValues(ledger, driver, language) };
}
