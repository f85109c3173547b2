import { createNavigationContainerRef } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import type { RootRoutes } from '@/app/routes';
import type { Services } from '@/services/Services';

const navigationRef = createNavigationContainerRef<RootRoutes>();

/** Each set is imported dynamically, because native modules throw on import in a browser. */
async function createDevServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { startPreview } = await import('@/dev/preview/startPreview');
    return startPreview(navigationRef);
  } else {
    const { createPhoneServices } = await import('@/dev/createPhoneServices');
    return createPhoneServices();
  }
}

const servicesPromise = createDevServices();

export function DevApp(): ReactElement {
  return <App services={use(servicesPromise)} navigationRef={navigationRef} />;
}
