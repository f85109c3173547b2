import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/createDeviceServices';

/** Set by app.config.ts. Only a development build can lack `API_BASE_URL`: metro.config.js fails a release. */
const buildSettingsSchema = z.object({
  apiBaseUrl: z
    .string()
    .default('')
    .transform((url) => url.replace(/\/$/, '')),
  hasFirebaseConfig: z.boolean().default(false),
});

const services = createDeviceServices(buildSettingsSchema.parse(Constants.expoConfig?.extra ?? {}));

registerRootComponent(() => createElement(App, { services }));
