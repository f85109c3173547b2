import { chooseFile } from '@/dev/preview/dom';
import { previewOutputs, type PreviewOutput } from '@/dev/preview/outputs';
import { sanitizeFileName } from '@/services/files/fileName';
import type { Files, LocalFile } from '@/services/files/Files';
import type { Links } from '@/services/links/Links';
import type { Pdf } from '@/services/pdf/Pdf';
import type { Sharing } from '@/services/sharing/Sharing';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function createTextFile(name: string, mimeType: string, text: string): LocalFile {
  return { name: sanitizeFileName(name), mimeType, uri: URL.createObjectURL(new Blob([text])) };
}

async function emitFileOutput(file: LocalFile, output: PreviewOutput): Promise<void> {
  previewOutputs.emit({ ...output, file: { ...file, content: await previewFiles.readText(file.uri) } });
}

export const previewFiles: Files = {
  pickDocument: async (mimeTypes) => {
    const file = await chooseFile(mimeTypes.join(','));
    return (
      file && { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size }
    );
  },
  readText: async (uri) => (await readBlob(uri)).text(),
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  writeCacheFile: async ({ name, mimeType, chunks }) => createTextFile(name, mimeType, chunks.join('')),
};

export const previewPdf: Pdf = {
  createFile: async ({ html, fileName }) => createTextFile(fileName, 'application/pdf', html),
  printFile: (file) => emitFileOutput(file, { target: 'Print' }),
};

export const previewSharing: Sharing = {
  shareFileOnWhatsApp: ({ file, phone, message }) =>
    emitFileOutput(file, { target: 'WhatsApp', phone, text: message }),
  shareFile: ({ file }) => emitFileOutput(file, { target: 'Share sheet' }),
  shareText: async (text) => previewOutputs.emit({ target: 'Share sheet', text }),
};

export const previewLinks: Links = {
  callPhone: async (phone) => previewOutputs.emit({ target: 'Dialer', phone }),
  sendWhatsAppText: async (message) => previewOutputs.emit({ target: 'WhatsApp', ...message }),
  openSystemSettings: async () => previewOutputs.emit({ target: 'System settings' }),
};
