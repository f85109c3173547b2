import type { z } from 'zod';

import { contractSchema } from './contract';
import { driverEntrySchema, driverSchema, expenseSchema, shiftSettlementSchema } from './costs';
import { creditSnapshotSchema, loanSchema } from './credit';
import { farmerAdjustmentSchema, farmerSchema, paymentSchema, workSessionSchema } from './farmerAccount';
import {
  fuelAlertDismissalSchema,
  fuelFillSchema,
  implementSchema,
  maintenanceTaskSchema,
  serviceRecordSchema,
  tractorSchema,
} from './fleet';
import { profileSchema } from './profile';

export * from './contract';
export * from './costs';
export * from './credit';
export * from './farmerAccount';
export * from './fleet';

/** The payload schema of every synced entity, by entity type. */
export const PAYLOAD_SCHEMAS = {
  profile: profileSchema,
  farmer: farmerSchema,
  tractor: tractorSchema,
  implement: implementSchema,
  driver: driverSchema,
  workSession: workSessionSchema,
  payment: paymentSchema,
  farmerAdjustment: farmerAdjustmentSchema,
  fuelFill: fuelFillSchema,
  fuelAlertDismissal: fuelAlertDismissalSchema,
  maintenanceTask: maintenanceTaskSchema,
  serviceRecord: serviceRecordSchema,
  expense: expenseSchema,
  shiftSettlement: shiftSettlementSchema,
  driverEntry: driverEntrySchema,
  contract: contractSchema,
  loan: loanSchema,
  creditSnapshot: creditSnapshotSchema,
};

export type EntityType = keyof typeof PAYLOAD_SCHEMAS;
export const ENTITY_TYPES = Object.keys(PAYLOAD_SCHEMAS) as EntityType[];

export const SYNC_STATES = ['pending', 'synced', 'conflict', 'rejected'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

export interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  syncState: SyncState;
  /** The server version that this row is based on; 0 before the first sync. */
  version: number;
}

export type Payload<Type extends EntityType> = z.output<(typeof PAYLOAD_SCHEMAS)[Type]>;
export type LedgerRecord<Type extends EntityType> = RecordMetadata & Payload<Type>;

export type Profile = LedgerRecord<'profile'>;
export type Farmer = LedgerRecord<'farmer'>;
export type Tractor = LedgerRecord<'tractor'>;
export type Implement = LedgerRecord<'implement'>;
export type Driver = LedgerRecord<'driver'>;
export type WorkSession = LedgerRecord<'workSession'>;
export type Payment = LedgerRecord<'payment'>;
export type FarmerAdjustment = LedgerRecord<'farmerAdjustment'>;
export type FuelFill = LedgerRecord<'fuelFill'>;
export type MaintenanceTask = LedgerRecord<'maintenanceTask'>;
export type ServiceRecord = LedgerRecord<'serviceRecord'>;
export type Expense = LedgerRecord<'expense'>;
export type ShiftSettlement = LedgerRecord<'shiftSettlement'>;
export type DriverEntry = LedgerRecord<'driverEntry'>;
export type Contract = LedgerRecord<'contract'>;
export type Loan = LedgerRecord<'loan'>;
export type CreditSnapshot = LedgerRecord<'creditSnapshot'>;
