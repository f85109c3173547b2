import type { LocalFile } from '@/services/files/Files';

export function createFakePdf() {
  const createdFiles: (LocalFile & { html: string })[] = [];
  return {
    createdFiles,
    createFile: async ({ html, fileName }: { html: string; fileName: string }) => {
      const file = { uri: `file:///cache/${fileName}`, name: fileName, mimeType: 'application/pdf' };
      createdFiles.push({ ...file, html });
      return file;
    },
    printFile: async () => undefined,
  };
}
