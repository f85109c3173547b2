import type { Page } from '@playwright/test';

/** Chromium logs every failed request, and the offline and error states fail theirs on purpose. */
const API_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection).*\/api\//;

/**
 * react-native-web calls the `onLayout` handler that it read before a timeout, so FlashList can receive the index of
 * a row that a search has just removed (Shopify/flash-list#2291). React Native reads the handler at dispatch, and
 * drops the events of an unmounted view. The same error during a render is still logged.
 */
const STALE_LAYOUT_ERROR = 'Error: index out of bounds, not enough layouts';

export async function listConsoleErrors(page: Page): Promise<string[]> {
  const consoleErrors = (await page.consoleMessages())
    .filter((message) => message.type() === 'error')
    .map((message) => `${message.text()} ${message.location().url}`)
    .filter((text) => !API_FAILURE_PATTERN.test(text));
  const uncaughtErrors = (await page.pageErrors()).map(String).filter((text) => text !== STALE_LAYOUT_ERROR);
  return [...consoleErrors, ...uncaughtErrors].map((text) => `console error: ${text.slice(0, 500)}`);
}
