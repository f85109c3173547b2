import { saveCredentials } from '@/sync/account/credentials';
import { openActiveLedgerFile } from '@/sync/account/ledgerFiles';
import { assignOwner } from '@/sync/account/ownership';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { STUB_OWNER } from '@/test/server/stubApi';

/** Returns a phone on which the stub API's owner signed in earlier. */
export async function createSignedInServices(options?: Parameters<typeof createFakeServices>[0]) {
  const services = createFakeServices(options);
  const { ledger } = await openActiveLedgerFile(services);
  assignOwner(ledger, STUB_OWNER);
  await saveCredentials(services.secureStorage, {
    ...STUB_OWNER,
    token: 'first-token',
    issuedAt: services.clock.getNow().toISOString(),
  });
  return services;
}
