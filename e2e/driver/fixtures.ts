/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its first parameter. */
import { test as baseTest, type Page } from '@playwright/test';

import { AppDriver } from '@/e2e/driver/AppDriver';
import { apiStubs, startPreviewServer } from '@/e2e/driver/previewServer';
import { type DevServer, SERVER_START_TIMEOUT_MS, startDevServer } from '@/test/server/devServer';

export { expect } from '@playwright/test';

interface WorkerFixtures {
  /** Starts only in a worker whose tests use it. */
  devServer: DevServer;
  previewUrl: string;
  previewPage: Page;
}

/** Stops the app, and erases everything that the previous test left. */
async function resetPreview(page: Page, previewUrl: string) {
  await page.goto(`${previewUrl}/blank`);
  await page.evaluate(async () => {
    localStorage.clear();
    await Promise.all([caches.delete('databases'), caches.delete('photos')]);
  });
  await Promise.all([
    page.mouse.up(),
    page.unrouteAll(),
    page.clearConsoleMessages(),
    page.clearPageErrors(),
  ]);
  apiStubs.clear();
}

export const test = baseTest.extend<{ app: AppDriver }, WorkerFixtures>({
  devServer: [
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],
  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  // A worker's tests share one page, because Chromium compiles the bundle again for each new one.
  previewPage: [
    async ({ browser }, provide, { project }) => {
      const { actionTimeout = 0, contextOptions, timezoneId, viewport } = project.use;
      const page = await browser.newPage({ ...contextOptions, timezoneId, viewport });
      page.setDefaultTimeout(actionTimeout);
      page.setDefaultNavigationTimeout(project.timeout);
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ previewPage, previewUrl, viewport }, provide) => {
    await resetPreview(previewPage, previewUrl);
    if (viewport) await previewPage.setViewportSize(viewport);
    await provide(previewPage);
  },
  app: async ({ page, previewUrl }, provide) => provide(new AppDriver(page, previewUrl)),
});
