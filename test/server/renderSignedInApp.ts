import { renderApp } from '@/test/renderApp';
import { createSignedInServices } from '@/test/server/signedInServices';
import type { StubApi } from '@/test/server/stubApi';

export async function renderSignedInApp(api: StubApi, { isOnline = true, seedLedger = undefined } = {}) {
  return renderApp({
    services: await createSignedInServices({ apiBaseUrl: api.baseUrl, isOnline }),
    seedLedger,
  });
}
