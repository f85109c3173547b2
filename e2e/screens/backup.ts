import { deriveId, PROFILE_ID } from '@/domain/ids';
import type { ScreenState } from '@/e2e/catalogue';
import { type AppDriver, TODAY } from '@/e2e/driver/AppDriver';
import { chooseFile } from '@/e2e/driver/chooseFile';
import type { ApiStub } from '@/e2e/driver/previewServer';
import { restartSignedIn } from '@/e2e/driver/signIn';
import { buildErrorResponse } from '@/test/server/stubApi';

const EXPORTED_AT = '2026-11-01T13:10:00.000Z';
const EMAIL = 'patil.tractors@example.com';
const UNSUBSCRIBED = { json: { email: null, lastSentAt: null } };
const SUBSCRIBED = { json: { email: EMAIL, lastSentAt: EXPORTED_AT } };

const METADATA = { createdAt: EXPORTED_AT, updatedAt: EXPORTED_AT, deleted: false };
const BACKUP = {
  format: 'halbahi-backup',
  formatVersion: 1,
  exportedAt: EXPORTED_AT,
  ownerId: null,
  records: [
    {
      ...METADATA,
      id: PROFILE_ID,
      entityType: 'profile',
      payload: { businessName: 'Jadhav Harvesters', currency: 'INR' },
    },
    ...['Dattu Bhujbal', 'Anil More', 'Vijay Kale'].map((name) => ({
      ...METADATA,
      id: deriveId(name),
      entityType: 'farmer',
      payload: { name, archived: false },
    })),
  ],
};

async function chooseBackup(app: AppDriver, changes = {}) {
  await app.navigate('Restore');
  await chooseFile(app, 'halbahi-backup-2026-11-01.json', JSON.stringify({ ...BACKUP, ...changes }));
}

async function openDeletedRecords(app: AppDriver) {
  const deletionDates = {
    payments: TODAY,
    work_sessions: TODAY,
    expenses: '2026-11-17',
    fuel_fills: '2026-11-02',
  };
  for (const [table, date] of Object.entries(deletionDates)) {
    await app.executeSql(
      `update ${table} set deleted = 1, updated_at = '${date}T03:00:00.000Z' where id = (select min(id) from ${table})`,
    );
  }
  await app.navigate('RecentlyDeleted');
}

async function requestCode(app: AppDriver, email = EMAIL, stub: ApiStub = { status: 204 }) {
  await app.stubApi('/backup/email/request', stub);
  await app.fill(app.t('backup.email.address'), email);
  await app.press(app.t('backup.email.sendCode'));
}

function defineEmailState(name: string, status: ApiStub, arrange?: ScreenState['arrange']): ScreenState {
  return {
    name,
    ledger: 'empty',
    api: { '/backup/email': status },
    arrange: async (app) => {
      await app.navigate('BackupEmail');
      await arrange?.(app);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'home-backup-overdue',
    arrange: async (app) => {
      await app.updatePhone({ now: '2026-11-26T10:00:00+05:30' });
      await app.restart();
    },
  },
  {
    name: 'settings-data',
    ledger: 'empty',
    api: { '/capabilities': { json: { photos: true, backupEmail: true } } },
    arrange: async (app) => {
      await restartSignedIn(app);
      await app.openTab('Settings');
      await app.getText(app.t('backup.email.title')).waitFor();
      await app.scrollTo(app.t('backup.section'));
    },
  },
  { name: 'backup-file-ready', arrange: (app) => app.navigate('BackupFile') },
  {
    name: 'backup-file-confirmation',
    arrange: async (app) => {
      await app.navigate('BackupFile');
      await app.press(app.t('backup.file.create'));
      await app.takeOutput();
    },
  },
  { name: 'backup-file-empty', ledger: 'empty', arrange: (app) => app.navigate('BackupFile') },
  { name: 'restore-start', ledger: 'empty', arrange: (app) => app.navigate('Restore') },
  { name: 'restore-preview', ledger: 'empty', arrange: chooseBackup },
  {
    name: 'restore-nothing-new',
    ledger: 'empty',
    arrange: async (app) => {
      await chooseBackup(app);
      await app.press(app.t('backup.restore.confirm'));
      await app.getText(app.t('backup.restore.done')).waitFor();
      await chooseBackup(app);
    },
  },
  {
    name: 'restore-other-owner',
    arrange: async (app) => {
      await chooseBackup(app);
      await app.press(app.t('backup.restore.confirm'));
    },
  },
  { name: 'restore-damaged', ledger: 'empty', arrange: (app) => chooseBackup(app, { records: [{}] }) },
  {
    name: 'restore-newer-format',
    ledger: 'empty',
    arrange: (app) => chooseBackup(app, { formatVersion: 2 }),
  },
  { name: 'export-ready', arrange: (app) => app.navigate('CsvExport') },
  {
    name: 'export-empty',
    ledger: 'empty',
    arrange: async (app) => {
      await app.navigate('CsvExport');
      await app.press(app.t('dates.custom'));
      await app.press(app.t('backup.export.share'));
    },
  },
  { name: 'deleted-list', arrange: openDeletedRecords },
  {
    name: 'deleted-confirmation',
    arrange: async (app) => {
      await openDeletedRecords(app);
      await app.press(new RegExp(`^${app.t('account.entityTypes.workSession')} · `));
    },
  },
  { name: 'deleted-empty', ledger: 'empty', arrange: (app) => app.navigate('RecentlyDeleted') },
  defineEmailState('backup-email-loading', 'pending'),
  defineEmailState('backup-email-error', { status: 502 }),
  defineEmailState('backup-email-off', UNSUBSCRIBED),
  defineEmailState('backup-email-invalid', UNSUBSCRIBED, (app) => requestCode(app, 'patil@')),
  defineEmailState('backup-email-undelivered', UNSUBSCRIBED, (app) =>
    requestCode(app, EMAIL, buildErrorResponse(503, 'delivery_failed')),
  ),
  defineEmailState('backup-email-code', UNSUBSCRIBED, requestCode),
  defineEmailState('backup-email-code-incorrect', UNSUBSCRIBED, async (app) => {
    await app.stubApi(
      '/backup/email/verify',
      buildErrorResponse(400, 'code_incorrect', { remainingAttempts: 4 }),
    );
    await requestCode(app);
    await app.fill(app.t('account.code.label'), '111111');
  }),
  defineEmailState('backup-email-on', SUBSCRIBED),
  defineEmailState('backup-email-stop', SUBSCRIBED, (app) => app.press(app.t('backup.email.stop'))),
];
