import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { getDevApiBaseUrl } from '@/dev/apiAddress';
import { addDemoLedger } from '@/dev/demo';
import { PlaceholderAdBanner } from '@/dev/PlaceholderAdBanner';
import { trackOpenLedger } from '@/dev/trackOpenLedger';
import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/Services';

/** The real adapters, pointed at the dev server, with the placeholder ad and a demo item in the dev menu. */
export async function createPhoneServices(): Promise<Services> {
  const apiBaseUrl = getDevApiBaseUrl(Constants.expoConfig?.hostUri ?? 'localhost');
  const services = createDeviceServices({ apiBaseUrl });
  const { databaseFiles, getOpenLedger } = trackOpenLedger(services);
  await registerDevMenuItems([
    { name: 'Load the demo ledger', callback: () => addDemoLedger(getOpenLedger()), shouldCollapse: true },
  ]);
  return { ...services, databaseFiles, AdBanner: PlaceholderAdBanner };
}
