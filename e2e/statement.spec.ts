import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { runWrite } from '@/db/records';
import { loadFarmerStatement } from '@/db/repositories/farmerStatement';
import { updateProfile } from '@/db/repositories/profile';
import { renderStatement } from '@/documents/statement';
import { addDays } from '@/domain/dates';
import { deriveImplementId } from '@/domain/ids';
import { getLocalizer } from '@/i18n/localizer';
import { addFarmer, addPayment, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

const ENTRY_COUNT = 300;
const ENTRY_ROW_PATTERN = /\d+ \w+ 20\d\d +(Rotavator|Payment) .*₹[\d,]+ +₹[\d,]+$/gm;

/** Each job adds ₹400 to the balance, which ends at ₹60,000. */
function renderLongStatement() {
  const ledger = createTestLedger();
  updateProfile(ledger, { businessName: '<b>A&B</b>', upiId: 'ab@okaxis', phone: '+919822012345' });
  const farmerId = addFarmer(ledger, { name: 'लक्ष्मी', fatherName: 'முருகன்', village: 'Rampur' }).id;
  runWrite(ledger, () => {
    for (let index = 0; index < ENTRY_COUNT / 2; index++) {
      const date = addDays('2026-01-01', index);
      addSession(ledger, { farmerId, date, implementId: deriveImplementId('rotavator') });
      addPayment(ledger, { farmerId, date, amountPaise: 200_000 });
    }
  });
  return renderStatement(loadFarmerStatement(ledger, farmerId, null), getLocalizer('en'));
}

test.describe('a statement of 300 entries', () => {
  test.describe.configure({ mode: 'default' });
  let pdf: Buffer;
  let bodyText: string;
  let pageTexts: string[];

  test.beforeAll(async ({ browser }, testInfo) => {
    const page = await browser.newPage();
    await page.setContent(await renderLongStatement());
    bodyText = await page.innerText('body');
    pdf = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('statement.pdf') });
    pageTexts = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' })
      .split('\f')
      .slice(0, -1);
    await page.close();
  });

  test('prints every entry whole, on one line', () => {
    expect(pageTexts.join('\n').match(ENTRY_ROW_PATTERN)).toHaveLength(ENTRY_COUNT);
  });

  test('repeats the column headings on each page', () => {
    expect(pageTexts.length).toBeGreaterThan(1);
    expect(pageTexts.filter((text) => !/Date +Details +Billed/.test(text))).toEqual([]);
  });

  test('shows names as they were typed', () => {
    expect(bodyText).toMatch(/<b>A&B<\/b>.*लक्ष्मी.*முருகன்/s);
  });

  test('has a QR code on its first page that decodes to the UPI link', () => {
    const image = PNG.sync.read(
      execFileSync('pdftoppm', ['-png', '-singlefile', '-r', '110', '-'], { input: pdf }),
    );
    const qrCode = decodeQrCode(new Uint8ClampedArray(image.data), image.width, image.height);
    expect(qrCode?.data).toBe('upi://pay?pa=ab@okaxis&pn=%3Cb%3EA%26B%3C%2Fb%3E&am=60000&cu=INR');
  });
});
