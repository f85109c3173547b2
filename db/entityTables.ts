import * as schema from '@/db/schema';
import type { EntityType, LedgerRecord } from '@/domain/entities';

/** The table of every synced entity. A selected row is that entity's `LedgerRecord`. */
export const ENTITY_TABLES = {
  profile: schema.profiles,
  farmer: schema.farmers,
  tractor: schema.tractors,
  implement: schema.farmImplements,
  driver: schema.drivers,
  workSession: schema.workSessions,
  payment: schema.payments,
  farmerAdjustment: schema.farmerAdjustments,
  fuelFill: schema.fuelFills,
  fuelAlertDismissal: schema.fuelAlertDismissals,
  maintenanceTask: schema.maintenanceTasks,
  serviceRecord: schema.serviceRecords,
  expense: schema.expenses,
  shiftSettlement: schema.shiftSettlements,
  driverEntry: schema.driverEntries,
  contract: schema.contracts,
  loan: schema.loans,
  creditSnapshot: schema.creditSnapshots,
} satisfies { [Type in EntityType]: { $inferSelect: LedgerRecord<Type> } };
