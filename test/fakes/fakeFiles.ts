import type { LocalFile, PickedFile } from '@/services/files/Files';

export function createFakeFiles() {
  const contentByUri = new Map<string, Buffer>();
  let nextDocument: PickedFile | null = null;

  function storeFile(name: string, mimeType: string, content: string | Uint8Array): LocalFile {
    const uri = `file:///cache/${name}`;
    contentByUri.set(uri, Buffer.from(content));
    return { uri, name, mimeType };
  }

  function getContent(uri: string) {
    const content = contentByUri.get(uri);
    if (!content) {
      throw new Error(`No fake file exists at uri ${uri}`);
    }
    return content;
  }

  return {
    pickDocument: async () => nextDocument,
    readText: async (uri: string) => getContent(uri).toString('utf8'),
    readBytes: async (uri: string) => new Uint8Array(getContent(uri)),
    writeCacheFile: async (file: { name: string; mimeType: string; chunks: string[] }) =>
      storeFile(file.name, file.mimeType, file.chunks.join('')),
    /** Sets the file that the picker returns. Until then, the picker is cancelled. */
    setNextDocument: (name: string, mimeType: string, content: string | Uint8Array) => {
      nextDocument = { ...storeFile(name, mimeType, content), sizeBytes: Buffer.byteLength(content) };
    },
  };
}
