import { File, Paths } from 'expo-file-system';

import { yieldToEventLoop } from '@/domain/yieldToEventLoop';
import { sanitizeFileName } from '@/services/files/fileName';
import type { Files } from '@/services/files/Files';

export const expoFiles: Files = {
  pickDocument: async (mimeTypes) => {
    const { getDocumentAsync } = await import('expo-document-picker');
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? new File(asset.uri).size,
    };
  },
  readText: (uri) => new File(uri).text(),
  readBytes: (uri) => new File(uri).bytes(),
  writeCacheFile: async ({ name, mimeType, chunks }) => {
    const fileName = sanitizeFileName(name);
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    for (const chunk of chunks) {
      file.write(chunk, { append: true });
      await yieldToEventLoop();
    }
    return { uri: file.uri, name: fileName, mimeType };
  },
};
