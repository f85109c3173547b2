import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { RootRoutes } from '@/app/routes';
import type { Ledger } from '@/db/ledger';
import type { Language } from '@/domain/language';
import { savePreferences } from '@/store/preferencesStorage';
import { openActiveLedgerFile } from '@/sync/account/ledgerFiles';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';

interface RenderAppOptions<Seeded> {
  services?: FakeServices;
  language?: Language;
  /** Stores no preferences: a first launch, or a restart with `services` that an earlier render used. */
  keepsPreferences?: boolean;
  /** Writes records before the app starts. */
  seedLedger?: (ledger: Ledger) => Seeded;
}

/** Starts the whole app, with its real navigator and real SQLite, on fake device services. */
export async function renderApp<Seeded = undefined>({
  services = createFakeServices(),
  language = 'en',
  keepsPreferences = false,
  seedLedger,
}: RenderAppOptions<Seeded> = {}) {
  if (!keepsPreferences)
    await savePreferences(services.settingsStorage, { language, hasFinishedOnboarding: true });
  // A second handle on the app's database file. The running app is not notified of writes made through it.
  const { ledger } = await openActiveLedgerFile(services);
  const seeded = seedLedger?.(ledger) as Seeded;

  const navigationRef = createNavigationContainerRef<RootRoutes>();
  const view = render(<App services={services} navigationRef={navigationRef} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  return {
    services,
    ledger,
    seeded,
    view,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    openRoute: <Name extends keyof RootRoutes>(name: Name, params?: RootRoutes[Name]) =>
      act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } })),
  };
}
