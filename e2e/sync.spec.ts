import { AppDriver } from '@/e2e/driver/AppDriver';
import { expect, test } from '@/e2e/driver/fixtures';
import { signIn } from '@/e2e/driver/signIn';
import { DEMO_FARMER_IDS } from '@/dev/demo/ids';

async function renameFarmer(app: AppDriver, farmerId: string, name: string) {
  await app.navigate('FarmerForm', { farmerId });
  await app.fill('Name', name);
  await app.press('Save');
}

test('acceptance check 9: two offline edits show as synced after reconnecting, and appear on a second device', async ({
  app,
  browser,
  devServer,
  previewUrl,
}) => {
  const phone = devServer.createPhone();
  await app.open({ apiBaseUrl: devServer.baseUrl });
  await app.navigate('SignIn');
  await signIn(app, phone);
  await expect(app.getText('Backed up')).toBeVisible();

  const secondContext = await browser.newContext();
  const secondApp = new AppDriver(await secondContext.newPage(), previewUrl);
  await secondApp.open({ apiBaseUrl: devServer.baseUrl, ledger: 'none' });
  await secondApp.press('Continue');
  await signIn(secondApp, phone);
  await secondApp.press('Farmers');
  await secondApp.page.getByRole('searchbox').fill('Deshpande');

  await app.updatePhone({ isOnline: false });
  await renameFarmer(app, DEMO_FARMER_IDS.ramesh, 'Ramesh Deshpande');
  await renameFarmer(app, DEMO_FARMER_IDS.sunil, 'Sunil Deshpande');
  await expect(app.getText('No internet · 2 waiting')).toBeVisible();

  await app.updatePhone({ isOnline: true });
  await expect(app.getText('Backed up')).toBeVisible();

  // The second device gets no input: the server's change notification makes it pull.
  await expect(secondApp.getText('Ramesh Deshpande')).toBeVisible();
  await expect(secondApp.getText('Sunil Deshpande')).toBeVisible();
  await secondContext.close();
});
