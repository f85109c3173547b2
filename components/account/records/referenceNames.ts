import type { TFunction } from 'i18next';

import { getImplementName } from '@/components/fleet/implementName';
import { getTaskName } from '@/components/maintenance/taskPresentation';
import type { Ledger } from '@/db/ledger';
import { findStoredRecords } from '@/db/records';

/** Returns the value of every `...Id` field in `value`, at any depth. */
function collectReferencedIds(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]: [string, unknown]) =>
    key.endsWith('Id') && typeof child === 'string' ? [child] : collectReferencedIds(child),
  );
}

/** Loads the name of every record that `payloads` refer to, deleted ones included, in one query per table. */
export function loadReferenceNames(
  ledger: Ledger,
  payloads: readonly object[],
  t: TFunction,
): Map<string, string> {
  const ids = collectReferencedIds(payloads);
  const namedRecords = [
    ...findStoredRecords(ledger, 'farmer', ids),
    ...findStoredRecords(ledger, 'tractor', ids),
    ...findStoredRecords(ledger, 'driver', ids),
    ...findStoredRecords(ledger, 'contract', ids).map(({ id, title }) => ({ id, name: title })),
    ...findStoredRecords(ledger, 'implement', ids).map((implement) => ({
      id: implement.id,
      name: getImplementName(implement, t),
    })),
    ...findStoredRecords(ledger, 'maintenanceTask', ids).map((task) => ({
      id: task.id,
      name: getTaskName(task, t),
    })),
  ];
  return new Map(namedRecords.map(({ id, name }) => [id, name]));
}
