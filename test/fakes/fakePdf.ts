import type { LocalFile } from '@/services/files/Files';

export function createFakePdf() {
  const createdFiles: (LocalFile & { html: string })[] = [];
  const printedFiles: LocalFile[] = [];
  return {
    createdFiles,
    printedFiles,
    createFile: async ({ html, fileName }: { html: string; fileName: string }) => {
      const file = { uri: `file:///cache/${fileName}`, name: fileName, mimeType: 'application/pdf' };
      createdFiles.push({ ...file, html });
      return file;
    },
    printFile: async (file: LocalFile) => {
      printedFiles.push(file);
    },
  };
}
