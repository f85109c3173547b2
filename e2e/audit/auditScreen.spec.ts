import { expect, test } from '@playwright/test';

import { auditScreen } from '@/e2e/audit/auditScreen';

const DEFECTIVE_PAGES = [
  { defect: 'grey text', html: '<p style="color:#666">Owes</p>', expected: 'contrast 5.74:1' },
  {
    defect: 'white text on the light end of a gradient',
    html: '<div style="background:linear-gradient(#000,#19d7b7)"></div><p style="color:#fff">Save</p>',
    expected: 'contrast 1.8',
  },
  {
    defect: 'a small target',
    html: '<button style="width:48px;height:40px">Call</button>',
    expected: 'target of 48 × 40 dp',
  },
  {
    defect: 'an icon button without a label',
    html: '<button style="width:48px;height:48px">&#xF0415;</button>',
    expected: 'no label',
  },
  {
    defect: 'text wider than the screen',
    html: '<p style="width:500px">Ramesh</p>',
    expected: 'horizontal overflow',
  },
  {
    defect: 'a console error',
    html: '<script>console.error("failure")</script>',
    expected: 'console error: failure',
  },
  {
    defect: 'an ad on a form',
    html: '<p data-testid="form-screen">Name</p><p data-testid="ad-banner">Ad</p>',
    expected: 'ad banner on a form',
  },
];

for (const { defect, html, expected } of DEFECTIVE_PAGES) {
  test(`the audit reports ${defect}`, async ({ page }) => {
    await page.setContent(html);

    expect(await auditScreen(page)).toEqual([expect.stringContaining(expected)]);
  });
}
