import type { LocalFile } from '@/services/files/Files';

export interface Pdf {
  /** Renders `html` to an A4 file in the cache directory. `fileName` includes `.pdf` and is sanitised here. */
  createFile: (document: { html: string; fileName: string }) => Promise<LocalFile>;
  /** Opens the system print dialog, which also previews `file`. Cancelling is not an error. */
  printFile: (file: LocalFile) => Promise<void>;
}
