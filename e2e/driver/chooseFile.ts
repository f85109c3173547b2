import type { AppDriver } from '@/e2e/driver/AppDriver';

/** Presses "Choose file" and answers the picker with `content`. */
export async function chooseFile(app: AppDriver, name: string, content: string | Buffer) {
  const pendingChooser = app.page.waitForEvent('filechooser');
  await app.press(app.t('backup.chooseFile'));
  await (
    await pendingChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  await app.getControl(app.t('backup.chooseFile')).waitFor({ state: 'hidden' });
}
