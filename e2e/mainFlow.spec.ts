import { listConsoleErrors } from '@/e2e/audit/listConsoleErrors';
import { expect, test } from '@/e2e/driver/fixtures';
import { TRANSLATED_LANGUAGES } from '@/i18n/translations';

for (const language of TRANSLATED_LANGUAGES) {
  test(`a new owner goes from first launch to a statement on WhatsApp, offline, in "${language}"`, async ({
    app,
  }) => {
    await app.open({ language, ledger: 'none', phone: { isOnline: false } });
    const { t, format } = app;

    await test.step('continue offline', async () => {
      await app.press(t('common.continue'));
      await app.press(t('account.signIn.continueOffline'));
      await app.fill(t('settings.profile.businessName'), 'Patil Tractors');
      await app.fill(t('settings.upi.title'), 'patil@examplebank');
      await app.press(t('onboarding.business.start'));
    });

    await test.step('save a session of 2 acres at ₹1,200 for a new farmer', async () => {
      await app.press(t('common.tabs.sessions'));
      await app.press(t('sessions.empty.action'));
      await app.press(t('common.farmer'));
      await app.press(t('farmers.add'));
      await app.fill(t('common.name'), 'Ramesh Yadav');
      await app.press(t('farmers.save'));
      await app.fill(t('sessions.form.quantity'), '2');
      await app.fill(t('sessions.ratePer.acre'), '1200');
      await expect(app.getText(format.rupees(240_000))).toBeVisible();
      await app.press(t('common.save'));
    });

    await test.step('save a payment of ₹1,000', async () => {
      await app.press(t('payments.add'));
      await app.fill(t('common.amount'), '1000');
      await app.press(t('common.save'));
      await expect(app.getText(format.rupees(140_000))).toBeVisible();
    });

    await test.step('send the statement', async () => {
      await app.press(t('statement.title'));
      await app.press(t('documents.sendOnWhatsApp'));
      const output = await app.takeOutput();
      expect(output?.target).toBe('WhatsApp');
      expect(output?.file?.content).toContain(
        'pa=patil@examplebank&amp;pn=Patil%20Tractors&amp;am=1400&amp;',
      );
    });

    expect(await listConsoleErrors(app.page)).toEqual([]);
  });
}
