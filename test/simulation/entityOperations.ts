import type { Ledger } from '@/db/ledger';
import { type PayloadInput, updateRecord } from '@/db/records';
import type { EntityType, LedgerRecord } from '@/domain/entities';
import { deriveId, PROFILE_ID } from '@/domain/ids';
import * as builders from '@/test/builders';

interface EntityOperations<Type extends EntityType> {
  addRecord: (ledger: Ledger, fields: Partial<PayloadInput<Type>>) => LedgerRecord<Type>;
  /** Returns a change that differs for every `serial`. */
  buildChange: (serial: number) => Partial<PayloadInput<Type>>;
}

const changeName = (serial: number) => ({ name: `रमेश ${serial}` });
const changeAmount = (serial: number) => ({ amountPaise: serial * 100 });

export const ENTITY_OPERATIONS: { [Type in EntityType]: EntityOperations<Type> } = {
  profile: {
    addRecord: (ledger, fields) => updateRecord(ledger, 'profile', PROFILE_ID, fields),
    buildChange: (serial) => ({ businessName: `Patil Tractors ${serial}` }),
  },
  farmer: { addRecord: builders.addFarmer, buildChange: changeName },
  tractor: { addRecord: builders.addTractor, buildChange: changeName },
  implement: { addRecord: builders.addImplement, buildChange: changeName },
  driver: { addRecord: builders.addDriver, buildChange: changeName },
  workSession: { addRecord: builders.addSession, buildChange: changeAmount },
  payment: { addRecord: builders.addPayment, buildChange: changeAmount },
  farmerAdjustment: { addRecord: builders.addAdjustment, buildChange: changeAmount },
  fuelFill: { addRecord: builders.addFuelFill, buildChange: (serial) => ({ hourMeter: `${serial}.5` }) },
  fuelAlertDismissal: {
    addRecord: builders.addFuelAlertDismissal,
    buildChange: (serial) => ({ toFillId: deriveId(String(serial)) }),
  },
  maintenanceTask: {
    addRecord: builders.addMaintenanceTask,
    buildChange: (serial) => ({ label: `Task ${serial}` }),
  },
  serviceRecord: {
    addRecord: builders.addServiceRecord,
    buildChange: (serial) => ({ hourMeter: String(serial) }),
  },
  expense: { addRecord: builders.addExpense, buildChange: changeAmount },
  shiftSettlement: {
    addRecord: builders.addSettlement,
    buildChange: (serial) => ({ cashCollectedPaise: serial }),
  },
  driverEntry: { addRecord: builders.addDriverEntry, buildChange: changeAmount },
  contract: { addRecord: builders.addContract, buildChange: (serial) => ({ title: `Harvest ${serial}` }) },
  loan: { addRecord: builders.addLoan, buildChange: (serial) => ({ outstandingPaise: serial }) },
  creditSnapshot: { addRecord: builders.addCreditSnapshot, buildChange: (serial) => ({ dscr: serial / 7 }) },
};

export function addRecordOfType<Type extends EntityType>(ledger: Ledger, entityType: Type, serial = 1) {
  const { addRecord, buildChange } = ENTITY_OPERATIONS[entityType];
  return addRecord(ledger, buildChange(serial));
}
