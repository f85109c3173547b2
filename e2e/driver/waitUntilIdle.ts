import type { Page } from '@playwright/test';

/** A screen that animates forever, such as a skeleton, counts as idle after this time. */
const TIMEOUT_MS = 3_000;

/** Waits until the DOM has not changed for `idleMs`. */
export async function waitUntilIdle(page: Page, idleMs = 100) {
  await page.evaluate(
    async (limits) => {
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      const deadline = performance.now() + limits.timeoutMs;
      while (hasChanged && performance.now() < deadline) {
        hasChanged = false;
        await new Promise((resolve) => setTimeout(resolve, limits.idleMs));
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    { idleMs, timeoutMs: TIMEOUT_MS },
  );
}
