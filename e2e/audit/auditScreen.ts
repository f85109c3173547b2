import type { Page } from '@playwright/test';

import { findBrokenWords } from '@/e2e/audit/findBrokenWords';
import { findClippedTexts } from '@/e2e/audit/findClippedTexts';
import { findContrastDefects } from '@/e2e/audit/findContrastDefects';
import { findControlDefects } from '@/e2e/audit/findControlDefects';
import { findOverflowDefects } from '@/e2e/audit/findOverflowDefects';
import { findOverlappingTexts } from '@/e2e/audit/findOverlappingTexts';
import { listConsoleErrors } from '@/e2e/audit/listConsoleErrors';
import { CONTROL_SELECTOR } from '@/e2e/driver/AppDriver';

/** Returns a line for each defect on the current screen. Only a text containing `truncatableText` may be truncated. */
export async function auditScreen(page: Page, truncatableText?: string): Promise<string[]> {
  const texts = page
    .getByText(/[\p{L}\p{N}]/u)
    .or(page.locator('input:not([type=checkbox]), textarea'))
    .filter({ visible: true });
  const controls = page.locator(
    `:is(${CONTROL_SELECTOR}):not([aria-hidden=true], [aria-hidden=true] *):visible`,
  );
  const formCount = await page.getByTestId('form-screen').filter({ visible: true }).count();
  const adCount = await page.getByTestId('ad-banner').filter({ visible: true }).count();

  const defects = [
    ...(await texts.evaluateAll(findContrastDefects)),
    ...(await texts.evaluateAll(findBrokenWords)),
    ...(await texts.evaluateAll(findClippedTexts)),
    ...(await texts.evaluateAll(findOverlappingTexts)),
    ...(await controls.evaluateAll(findControlDefects)),
    ...(await texts.or(controls).evaluateAll(findOverflowDefects)),
    ...(await listConsoleErrors(page)),
  ];
  if (formCount > 0 && adCount > 0) defects.push('ad banner on a form');
  return [...new Set(defects)].filter(
    (defect) => !(truncatableText && defect.startsWith('truncated text') && defect.includes(truncatableText)),
  );
}
