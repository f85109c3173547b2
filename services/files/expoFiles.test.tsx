import { expoFiles } from '@/services/files/expoFiles';
import { documentPickerModule } from '@/test/native/nativeModules';

const writeCsv = (...chunks: string[]) =>
  expoFiles.writeCacheFile({ name: 'किसान.csv', mimeType: 'text/csv', chunks });

test('a cache file holds its chunks in order', async () => {
  const { uri } = await writeCsv('रमेश,', 'Sunil');

  expect(await expoFiles.readText(uri)).toBe('रमेश,Sunil');
});

test('a cache file replaces an earlier file of the same name', async () => {
  await writeCsv('a longer first version');
  const { uri } = await writeCsv('रमेश');

  expect(await expoFiles.readText(uri)).toBe('रमेश');
});

test('a picked document is measured when its provider reports no size', async () => {
  const { uri, name } = await writeCsv('name');
  documentPickerModule.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name }] });

  expect(await expoFiles.pickDocument(['text/csv'])).toMatchObject({ uri, name, sizeBytes: 4 });
});

test('cancelling the picker resolves with null', async () => {
  expect(await expoFiles.pickDocument(['text/csv'])).toBeNull();
});
