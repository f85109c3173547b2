import type { Ledger } from '@/db/ledger';
import { parsePayload } from '@/db/payloads';
import { getTimestampAfter } from '@/db/records';
import type { SyncRecord } from '@/db/syncRecords';

/** Parsing gives every payload the same key order. */
function serializeContent({ entityType, payload, deleted }: SyncRecord): string {
  return JSON.stringify([deleted, parsePayload(entityType, payload)]);
}

/** Compares what the user sees of two versions of one record, and ignores their timestamps. */
export function hasSameContent(first: SyncRecord, second: SyncRecord): boolean {
  return serializeContent(first) === serializeContent(second);
}

/** Returns `fields` with each `null` replaced by the value in `source`. */
export function fillBlankFields<Fields extends object>(fields: Fields, source: Fields): Fields {
  const filledFields = Object.entries(fields).filter(([, value]) => value !== null);
  return { ...source, ...Object.fromEntries(filledFields) };
}

/** Returns the `updatedAt` of an edit that replaces all of `versions`. */
export function getSupersedingTimestamp(ledger: Ledger, versions: { updatedAt: string }[]): string {
  return getTimestampAfter(ledger, Math.max(...versions.map(({ updatedAt }) => Date.parse(updatedAt))));
}
