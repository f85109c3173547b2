import { screen } from '@testing-library/react-native';

import type { Ledger } from '@/db/ledger';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { addFarmer, addSession } from '@/test/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { renderApp } from '@/test/renderApp';

export const FARMER_PHONE = '+919876543210';

interface FarmerLedgerOptions {
  services?: FakeServices;
  /** Writes further records for the farmer. */
  seedAccount?: (ledger: Ledger, farmerId: string) => unknown;
}

/** Starts the app on the ledger of Ramesh, who owes ₹2,400 for one session on 10 November 2026. */
export async function renderFarmerLedger({ services, seedAccount }: FarmerLedgerOptions = {}) {
  const app = await renderApp({
    services,
    seedLedger(ledger) {
      const farmerId = addFarmer(ledger, { name: 'Ramesh', phone: FARMER_PHONE }).id;
      const sessionId = addSession(ledger, { farmerId, date: '2026-11-10' }).id;
      seedAccount?.(ledger, farmerId);
      return { farmerId, sessionId };
    },
  });
  const { farmerId } = app.seeded;
  await app.openRoute('FarmerLedger', { farmerId });
  await screen.findByRole('button', { name: 'Statement' });
  return { ...app, ...app.seeded, getFarmer: () => findFarmerBalance(app.ledger, farmerId) };
}
