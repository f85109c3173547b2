import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';
import { chooseFile } from '@/e2e/driver/chooseFile';

const VALID_CSV = `Name,Village,Mobile,Balance,Date
Ramesh Yadav,Wadgaon,9876543210,"1,25,000",02/04/2026
Dnyaneshwar Bhausaheb Gaikwad,Shirur,9822045678,8450.50,15/06/2026
Sunita Jadhav,Wadgaon,,3200,
Anil More,Nhavare,,,`;
const INVALID_CSV = `${VALID_CSV}
Dattu Bhujbal,Shirur,,12,500
Vijay Kale,Shirur,98220,1.250,
Anil More,Nhavare,,500,
,Shirur,,900,`;

function defineImportState(
  name: string,
  content: string | Buffer,
  arrange?: ScreenState['arrange'],
): ScreenState {
  return {
    name,
    ledger: 'empty',
    arrange: async (app) => {
      await app.saveRecords([
        { type: 'farmer', payload: { name: 'Sunita Jadhav', village: 'Wadgaon', archived: false } },
      ]);
      await app.navigate('FarmerImport');
      await chooseFile(app, 'Kharif dues.csv', content);
      await arrange?.(app);
    },
  };
}

async function enterFarmer(app: AppDriver, name: string, dues: string) {
  await app.fill(app.t('common.name'), name);
  await app.fill(app.t('terms.adjustmentKinds.opening_due'), dues);
  await app.press(app.t('farmerImport.notebook.saveAndNext'));
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'notebook-start', ledger: 'empty', arrange: (app) => app.navigate('NotebookEntry') },
  {
    name: 'notebook-entries',
    ledger: 'empty',
    arrange: async (app) => {
      await app.navigate('NotebookEntry');
      await app.fill(app.t('common.village'), 'Wadgaon');
      await enterFarmer(app, 'Ramesh Yadav', '8000');
      await enterFarmer(app, 'Sunita Jadhav', '12450');
    },
  },
  {
    name: 'notebook-invalid',
    ledger: 'empty',
    arrange: async (app) => {
      await app.navigate('NotebookEntry');
      await enterFarmer(app, '', '12k');
    },
  },
  { name: 'import-start', ledger: 'empty', arrange: (app) => app.navigate('FarmerImport') },
  {
    name: 'import-reading',
    ledger: 'empty',
    arrange: async (app) => {
      await app.navigate('FarmerImport');
      // Reading the chosen file never finishes.
      await app.page.evaluate('void (Blob.prototype.arrayBuffer = () => new Promise(() => {}))');
      await chooseFile(app, 'Kharif dues.csv', VALID_CSV);
    },
  },
  defineImportState('import-preview', VALID_CSV),
  defineImportState('import-preview-rows', VALID_CSV, (app) => app.scrollTo(app.t('farmerImport.hasHeader'))),
  defineImportState('import-column-picker', VALID_CSV, (app) =>
    app.press(app.t('terms.adjustmentKinds.opening_due')),
  ),
  defineImportState('import-problems', INVALID_CSV),
  defineImportState('import-problems-columns', INVALID_CSV, (app) =>
    app.press(app.t('farmerImport.checkColumns')),
  ),
  defineImportState('import-no-header', 'Ramesh Yadav,8000\nAnil More,500'),
  defineImportState('import-no-dues', 'Name\nRamesh Yadav'),
  defineImportState('import-nothing-new', 'Name,Village\nSunita Jadhav,Wadgaon'),
  defineImportState('import-rejected', Buffer.from(`\ufeff${VALID_CSV}`, 'utf16le')),
  defineImportState('import-done', VALID_CSV, (app) => app.press(app.t('farmerImport.confirm'))),
];
