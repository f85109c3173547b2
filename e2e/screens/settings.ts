import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';

async function typeUpiId(app: AppDriver, upiId: string, buttonLabel: string) {
  await app.navigate('UpiIdForm');
  await app.fill(app.t('settings.upi.title'), upiId);
  await app.press(buttonLabel);
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'settings-default', arrange: (app) => app.openTab('Settings') },
  { name: 'settings-empty', ledger: 'empty', arrange: (app) => app.openTab('Settings') },
  { name: 'settings-language', arrange: (app) => app.navigate('LanguageSettings') },
  { name: 'settings-profile', arrange: (app) => app.navigate('ProfileForm') },
  { name: 'settings-bigha', arrange: (app) => app.navigate('BighaSizeForm') },
  { name: 'settings-upi-invalid', arrange: (app) => typeUpiId(app, 'patil', app.t('common.save')) },
  { name: 'settings-upi-discard', arrange: (app) => typeUpiId(app, 'patil@ybl', app.t('common.back')) },
  { name: 'settings-upi-saved', arrange: (app) => typeUpiId(app, 'patil@ybl', app.t('common.save')) },
];
