import { v5 as createUuidV5 } from 'uuid';

import type { ImplementKind, MaintenanceType } from './entities';

/** Changing this value would duplicate every derived record on the next sync. */
const ID_NAMESPACE = '8f0c7a52-3d1e-4b6a-9c47-5e2b1d90a6f3';

/** Derives a UUID v5 from `parts`, so that two offline phones create the same record only once. */
export function deriveId(...parts: string[]): string {
  return createUuidV5(JSON.stringify(parts), ID_NAMESPACE);
}

export const PROFILE_ID = deriveId('profile');

export function deriveImplementId(kind: ImplementKind): string {
  return deriveId('implement', kind);
}

export function deriveMaintenanceTaskId(tractorId: string, type: MaintenanceType): string {
  return deriveId('maintenanceTask', tractorId, type);
}

export function deriveFuelAlertDismissalId(fromFillId: string, toFillId: string): string {
  return deriveId('fuelAlertDismissal', fromFillId, toFillId);
}

export function deriveDailyWageId(driverId: string, date: string): string {
  return deriveId('driverEntry', driverId, date);
}
