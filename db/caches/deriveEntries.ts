import type { accountEntries, costEntries, driverAccountEntries, entryLinks } from '@/db/schema';
import { calculateShiftChangePaise } from '@/domain/driverAccount';
import type {
  Contract,
  DriverEntry,
  EntityType,
  Expense,
  FarmerAdjustment,
  FuelFill,
  LedgerRecord,
  Payment,
  ShiftSettlement,
  WorkSession,
} from '@/domain/entities';

/** The cache rows of one record, before links, allocation and wage payments are applied. */
export interface DerivedEntries {
  account?: (typeof accountEntries.$inferInsert)[];
  costs?: (typeof costEntries.$inferInsert)[];
  driverAccount?: (typeof driverAccountEntries.$inferInsert)[];
  links?: (typeof entryLinks.$inferInsert)[];
}

interface EntryHeader {
  id: string;
  sourceType: EntityType;
  sourceId: string;
  date: string;
  createdAt: string;
}

function buildHeader(
  sourceType: EntityType,
  record: { id: string; date: string; createdAt: string },
): EntryHeader {
  return { id: record.id, sourceType, sourceId: record.id, date: record.date, createdAt: record.createdAt };
}

/** Follows the source record's id in the entry id of one of its lines. */
export const LINE_ID_SEPARATOR = ':';

/** The padded `index` keeps a record's lines in their order when entries sort by id. */
export function buildLineId(sourceId: string, listName: string, index: number): string {
  return [sourceId, listName, String(index).padStart(2, '0')].join(LINE_ID_SEPARATOR);
}

function deriveFromSession(session: WorkSession): DerivedEntries {
  const { id: sessionId, farmerId, contractId, tractorId, implementId, driverId, note } = session;
  const amountPaise = contractId === null ? session.amountPaise : 0;
  const references = { farmerId, sessionId, contractId, tractorId, implementId, driverId };
  const header = buildHeader('workSession', session);
  return { account: [{ kind: 'session', amountPaise, unpaidPaise: 0, note, ...header, ...references }] };
}

function deriveFromPayment(payment: Payment): DerivedEntries {
  const { farmerId, sessionId, milestoneId, contractId, amountPaise, mode, reference: note } = payment;
  const references = { farmerId, sessionId, milestoneId, contractId };
  const header = buildHeader('payment', payment);
  return {
    account: [{ kind: 'payment', amountPaise, unpaidPaise: 0, mode, note, ...header, ...references }],
  };
}

function deriveFromAdjustment(adjustment: FarmerAdjustment): DerivedEntries {
  const { farmerId, kind, amountPaise, note } = adjustment;
  const header = buildHeader('farmerAdjustment', adjustment);
  return { account: [{ ...header, farmerId, kind, amountPaise, unpaidPaise: 0, note }] };
}

function deriveFromContract(contract: Contract): DerivedEntries {
  const { id: contractId, farmerId, closureDate, closingChargePaise } = contract;
  const charge = { ...buildHeader('contract', contract), farmerId, contractId, unpaidPaise: 0 };
  const account: DerivedEntries['account'] = [];
  for (const [index, { id: milestoneId, title, doneDate, billedPaise }] of contract.milestones.entries()) {
    if (doneDate === null) continue;
    const id = buildLineId(contractId, 'charge', index);
    account.push({
      ...charge,
      id,
      kind: 'milestone',
      milestoneId,
      date: doneDate,
      amountPaise: billedPaise ?? 0,
      note: title,
    });
  }
  if (closureDate !== null && closingChargePaise) {
    const id = buildLineId(contractId, 'charge', contract.milestones.length);
    account.push({
      ...charge,
      id,
      kind: 'closing_charge',
      date: closureDate,
      amountPaise: closingChargePaise,
    });
  }
  return { account };
}

function deriveFromFuelFill(fill: FuelFill): DerivedEntries {
  const { tractorId, totalPaise: amountPaise } = fill;
  const header = buildHeader('fuelFill', fill);
  return { costs: [{ ...header, category: 'diesel', amountPaise, costPaise: amountPaise, tractorId }] };
}

function deriveFromExpense(expense: Expense): DerivedEntries {
  const { category, amountPaise, tractorId, driverId, fuelFillId, note } = expense;
  const entry = { ...buildHeader('expense', expense), amountPaise, note };
  const isDriverWage = category === 'wages' && driverId !== null;
  return {
    costs: [{ ...entry, category, costPaise: amountPaise, tractorId, driverId }],
    driverAccount: isDriverWage ? [{ ...entry, driverId, kind: 'wage_expense', changePaise: 0 }] : [],
    links: fuelFillId !== null && !isDriverWage ? [{ ...entry, targetId: fuelFillId }] : [],
  };
}

function deriveFromDriverEntry(driverEntry: DriverEntry): DerivedEntries {
  const { driverId, kind, amountPaise, note } = driverEntry;
  const entry = { ...buildHeader('driverEntry', driverEntry), driverId, amountPaise, note };
  return {
    costs: kind === 'wage' ? [{ ...entry, category: 'wages', costPaise: amountPaise }] : [],
    driverAccount: [{ ...entry, kind, changePaise: 0 }],
  };
}

function deriveFromSettlement(settlement: ShiftSettlement): DerivedEntries {
  const { driverId, tractorId } = settlement;
  const header = { ...buildHeader('shiftSettlement', settlement), driverId };
  const entries: Required<DerivedEntries> = {
    account: [],
    costs: [],
    driverAccount: [
      { ...header, kind: 'settlement', amountPaise: calculateShiftChangePaise(settlement), changePaise: 0 },
    ],
    links: [],
  };
  for (const [index, line] of settlement.expenses.entries()) {
    const { category, amountPaise, label: note } = line;
    const entry = { ...header, id: buildLineId(settlement.id, 'expense', index), amountPaise };
    const targetId = line.fuelFillId ?? line.expenseId;
    entries.costs.push({ ...entry, category, costPaise: amountPaise, tractorId, note });
    if (targetId !== null) entries.links.push({ ...entry, targetId });
  }
  for (const [index, { farmerId, amountPaise, paymentId }] of settlement.collections.entries()) {
    const entry = { ...header, id: buildLineId(settlement.id, 'collection', index), amountPaise };
    entries.account.push({ ...entry, farmerId, kind: 'collection', mode: 'cash', unpaidPaise: 0 });
    if (paymentId !== null) entries.links.push({ ...entry, targetId: paymentId });
  }
  return entries;
}

/** The entity types that carry money. */
export const SOURCE_TYPES = [
  'workSession',
  'payment',
  'farmerAdjustment',
  'contract',
  'fuelFill',
  'expense',
  'driverEntry',
  'shiftSettlement',
] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

const DERIVERS: { [Type in SourceType]: (record: LedgerRecord<Type>) => DerivedEntries } = {
  workSession: deriveFromSession,
  payment: deriveFromPayment,
  farmerAdjustment: deriveFromAdjustment,
  contract: deriveFromContract,
  fuelFill: deriveFromFuelFill,
  expense: deriveFromExpense,
  driverEntry: deriveFromDriverEntry,
  shiftSettlement: deriveFromSettlement,
};

export function deriveEntries<Type extends SourceType>(
  sourceType: Type,
  record: LedgerRecord<Type>,
): DerivedEntries {
  return record.deleted ? {} : DERIVERS[sourceType](record);
}
