import type { Ledger } from '@/db/ledger';
import { memoizePerDatabase } from '@/db/statements';
import type { RecordMetadata } from '@/domain/entities';

type VersionsByRecordId = Map<string, number>;

/** One map per open form, oldest first. */
const getPins = memoizePerDatabase(() => new Set<VersionsByRecordId>());

/**
 * Until the returned function is called, an edit of a record that a pull replaces starts from the replaced version.
 * A form holds the values that it loaded, so saving it must conflict with the pulled edit, not overwrite it.
 */
export function pinBaseVersions(ledger: Ledger): () => void {
  const pins = getPins(ledger.database);
  const versions: VersionsByRecordId = new Map();
  pins.add(versions);
  return () => {
    pins.delete(versions);
  };
}

export function trackReplacedVersion(ledger: Ledger, { id, version }: RecordMetadata): void {
  for (const versions of getPins(ledger.database)) {
    if (!versions.has(id)) versions.set(id, version);
  }
}

/** Returns the server version that an edit of the record starts from. */
export function getBaseVersion(ledger: Ledger, { id, version }: RecordMetadata): number {
  const [oldestPin] = getPins(ledger.database);
  return oldestPin?.get(id) ?? version;
}
