import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';
import sirv from 'sirv';

import { AppDriver } from '@/e2e/driver/AppDriver';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ app: AppDriver }, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      if (!existsSync(EXPORT_DIRECTORY)) {
        throw new Error(`${EXPORT_DIRECTORY} does not exist. Run "npm run export:preview".`);
      }
      const server = createServer(sirv(EXPORT_DIRECTORY, { maxAge: 3_600 })).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, previewUrl }, provide) => provide(new AppDriver(page, previewUrl)),
});
