import path from 'node:path';

import { auditScreen } from '@/e2e/audit/auditScreen';
import { listScreenStates, type ScreenState, showScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';
import { test } from '@/e2e/driver/fixtures';
import { screenshotOptionsSchema } from '@/e2e/screenshotOptions';

const { filters, languages, width, textPercent } = screenshotOptionsSchema.parse(
  JSON.parse(process.env.SCREENSHOT_OPTIONS ?? '{}'),
);
const fontScale = (textPercent ?? 100) / 100;

async function captureScreen({ page }: AppDriver, state: ScreenState, filePath: string) {
  await page.screenshot({ path: filePath });
  for (const defect of await auditScreen(page, state.truncatableText)) console.log(`${filePath}: ${defect}`);
}

const states = listScreenStates().filter(
  ({ feature, name }) =>
    filters.length === 0 || filters.some((filter) => filter === feature || name.startsWith(filter)),
);

if (width) test.use({ viewport: { width, height: 780 } });

for (const language of languages) {
  const directoryName = [language, width && `${width}dp`, textPercent && `text${textPercent}`]
    .filter(Boolean)
    .join('-');
  for (const state of states) {
    const filePath = path.join('screenshots', directoryName, `${state.name}.png`);

    test(filePath, async ({ app }) => {
      try {
        await showScreenState(app, { ...state, phone: { ...state.phone, fontScale } }, language);
      } finally {
        // After a failed step, the screenshot shows where it stopped.
        await captureScreen(app, state, filePath);
      }
    });
  }
}
