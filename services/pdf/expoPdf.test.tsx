import { File, Paths } from 'expo-file-system';

import { expoPdf } from '@/services/pdf/expoPdf';
import { printModule } from '@/test/native/nativeModules';

const createStatement = (html = 'statement') =>
  expoPdf.createFile({ html, fileName: 'Ramesh S/o Mohan.pdf' });

printModule.printToFileAsync.mockImplementation(async (options) => {
  const file = new File(Paths.cache, 'generated-name.pdf');
  file.write((options as { html: string }).html);
  return { uri: file.uri };
});

test("a document is printed on A4 whatever the phone's font scale", async () => {
  await createStatement();

  expect(printModule.printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
});

test('the file is renamed for the farmer, in the cache directory', async () => {
  const { uri } = await createStatement();

  expect(uri).toBe(`${Paths.cache.uri}Ramesh%20S%20o%20Mohan.pdf`);
});

test('a second document replaces a file of the same name', async () => {
  await createStatement('first');
  const { uri } = await createStatement('second');

  expect(await new File(uri).text()).toBe('second');
});

test('closing the print dialog is not an error', async () => {
  printModule.print.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(expoPdf.printFile(await createStatement())).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  printModule.print.mockRejectedValueOnce(new Error('Printing job failed'));

  await expect(expoPdf.printFile(await createStatement())).rejects.toThrow('Printing job failed');
});
