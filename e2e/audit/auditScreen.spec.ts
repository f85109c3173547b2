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
    defect: 'an amount that wraps in its middle',
    html: '<p style="width:50px;overflow-wrap:break-word">₹9,99,99,999</p>',
    expected: 'broken word "₹9,99,99,999"',
  },
  {
    defect: 'an ellipsis',
    html: '<p style="width:30px;overflow:hidden;text-overflow:ellipsis">Statement</p>',
    expected: 'truncated text: "Statement"',
  },
  {
    defect: 'a placeholder wider than its field',
    html: '<style>::placeholder{color:#000}</style><input aria-label="Search" placeholder="Name or village" style="width:48px;height:48px">',
    expected: 'truncated text: "Name or village"',
  },
  {
    defect: 'text taller than its container',
    html: '<div style="height:20px;overflow:hidden"><p>Owes</p></div>',
    expected: 'clipped text: "Owes"',
  },
  {
    defect: 'overlapping text',
    html: '<div style="height:4px">June</div><div>July</div>',
    expected: 'overlapping text: "June" and "July"',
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
    await page.setContent(`<meta name="viewport" content="width=device-width">${html}`);

    expect(await auditScreen(page)).toEqual([expect.stringContaining(expected)]);
  });
}
