import path from 'node:path';

import { auditScreen } from '@/e2e/audit/auditScreen';
import { listScreenStates, showScreenState } from '@/e2e/catalogue';
import { test } from '@/e2e/driver/fixtures';
import { waitUntilIdle } from '@/e2e/driver/waitUntilIdle';
import { screenshotOptionsSchema } from '@/e2e/screenshotOptions';

const { filters, languages, width, textPercent } = screenshotOptionsSchema.parse(
  JSON.parse(process.env.SCREENSHOT_OPTIONS ?? '{}'),
);

/** Runs in the page. Like a phone's font scale, it enlarges text but neither icons nor spacing. */
function scaleText(scale: number) {
  const sizes = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea')]
    .filter((element) => !/^\p{Private_Use}$/u.test(element.textContent ?? ''))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

const states = listScreenStates().filter(
  ({ feature, name }) =>
    filters.length === 0 || filters.some((filter) => filter === feature || name.startsWith(filter)),
);

for (const language of languages) {
  const directoryName = [language, width && `${width}dp`, textPercent && `text${textPercent}`]
    .filter(Boolean)
    .join('-');
  for (const state of states) {
    const filePath = path.join('screenshots', directoryName, `${state.name}.png`);

    test(filePath, async ({ app, page }) => {
      if (width) await page.setViewportSize({ width, height: 780 });
      try {
        await showScreenState(app, state, language);
        if (textPercent) {
          await page.evaluate(scaleText, textPercent / 100);
          await waitUntilIdle(page);
        }
      } finally {
        // After a failed step, the picture shows where it stopped.
        await page.screenshot({ path: filePath });
        for (const defect of await auditScreen(page)) console.log(`${filePath}: ${defect}`);
      }
    });
  }
}
