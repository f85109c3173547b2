export interface LocalFile {
  uri: string;
  /** The file name with its extension. */
  name: string;
  mimeType: string;
}

export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

export interface Files {
  /** Opens the system picker. Resolves with `null` when the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedFile | null>;
  /** Reads the file at `uri` as UTF-8. */
  readText: (uri: string) => Promise<string>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Writes the text of `chunks` as UTF-8 to the cache directory, replacing any file called `name`. */
  writeCacheFile: (file: { name: string; mimeType: string; chunks: string[] }) => Promise<LocalFile>;
}
