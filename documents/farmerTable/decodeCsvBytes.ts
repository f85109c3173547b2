export const MAX_CSV_MEGABYTES = 5;

export type CsvRejection = 'workbook' | 'utf16' | 'notUtf8';

const SIGNATURES: [bytes: number[], rejection: CsvRejection][] = [
  // A ZIP archive (.xlsx, .ods) and an OLE compound file (.xls).
  [[0x50, 0x4b, 0x03, 0x04], 'workbook'],
  [[0xd0, 0xcf, 0x11, 0xe0], 'workbook'],
  [[0xff, 0xfe], 'utf16'],
  [[0xfe, 0xff], 'utf16'],
];

/** Decodes UTF-8, or names the reason why `bytes` are something else. */
export function decodeCsvBytes(bytes: Uint8Array): { text: string } | { rejection: CsvRejection } {
  const match = SIGNATURES.find(([signature]) => signature.every((byte, index) => bytes[index] === byte));
  if (match) return { rejection: match[1] };
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside every Latin letter.
    return text.slice(0, 2).includes('\0') ? { rejection: 'utf16' } : { text };
  } catch {
    return { rejection: 'notUtf8' };
  }
}
