import { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const CREDENTIALS_KEY = 'credentials';
const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

const credentialsSchema = z.object({
  ownerId: z.string(),
  phone: z.string(),
  token: z.string(),
  issuedAt: z.iso.datetime(),
});

export type Credentials = z.output<typeof credentialsSchema>;

export async function loadCredentials(secureStorage: KeyValueStorage): Promise<Credentials | null> {
  try {
    const json = await secureStorage.getItem(CREDENTIALS_KEY);
    return json === null ? null : credentialsSchema.parse(JSON.parse(json));
  } catch {
    // The keystore can lose its key. The owner then signs in again, and the ledger must still open.
    return null;
  }
}

export function saveCredentials(secureStorage: KeyValueStorage, credentials: Credentials): Promise<void> {
  return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(CREDENTIALS_KEY);
}

/** The difference is absolute, so that a clock which was set back does not postpone the renewal. */
export function isRenewalDue({ issuedAt }: Credentials, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(issuedAt)) > RENEWAL_INTERVAL_MS;
}
