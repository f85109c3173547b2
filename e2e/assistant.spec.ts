import { expect, test } from '@/e2e/driver/fixtures';
import { signIn } from '@/e2e/driver/signIn';

test.beforeEach(async ({ app, devServer }) => {
  await app.open({ apiBaseUrl: devServer.baseUrl });
  await app.navigate('SignIn');
  await signIn(app, devServer.createPhone());
  await expect(app.getText('To collect')).toBeVisible();
});

test('the server parses a spoken job into the session form', async ({ app }) => {
  await app.updatePhone({ speechTranscript: 'Sunil Jadhav thresher two and a half hours 900 rupees' });

  await app.press('Voice log');
  await app.press('Hold or tap to speak');
  await app.press('Release or tap when done');

  await expect(app.getText('2 h 30 min × ₹900')).toBeVisible();
  await expect(app.getControl('Farmer')).toContainText('Sunil Jadhav');
});

test('Tesseract reads a photographed bill into the fuel form', async ({ app }) => {
  await app.navigate('Scanner');

  await app.press('Take photo');

  await expect(app.getControl('Litres')).toHaveValue('40');
  await expect(app.getControl('Total')).toHaveValue('3700');
});

test('the advisor answers a typed question, and keeps the answer after a restart', async ({ app }) => {
  await app.navigate('Advisor');
  await app.fill('Type a question', 'What rate should I charge for the rotavator?');
  await app.press('Ask');
  const answer = app.getText(/^Rotavator: it costs you ₹[\d,]+ an acre/);
  await expect(answer).toBeVisible();

  await app.restart();
  await app.navigate('Advisor');

  await expect(answer).toBeVisible();
});

test('an audit tip opens the screen where it is fixed', async ({ app }) => {
  await app.navigate('Audit');

  await app.press('Collect the old dues');

  await expect(app.getText('Collection list')).toBeVisible();
});
