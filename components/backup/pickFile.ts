import type { Files, PickedFile } from '@/services/files/Files';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Messaging and mail apps save CSV and JSON under arbitrary MIME types, so the picker offers every file. */
export function pickAnyFile(files: Files): Promise<PickedFile | null> {
  return files.pickDocument(['*/*']);
}

export function exceedsSize(file: PickedFile, maxMegabytes: number): boolean {
  return file.sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE;
}
