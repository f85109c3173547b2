import { File, Paths } from 'expo-file-system';

import { sanitizeFileName } from '@/services/files/fileName';
import type { Pdf } from '@/services/pdf/Pdf';

/** In points. expo-print defaults to US Letter. */
const A4_SIZE = { width: 595, height: 842 };

/** In points. iOS ignores CSS `@page` margins, and Android ignores these. */
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** The Android WebView otherwise applies the phone's font scale to the document. */
const TEXT_ZOOM_PERCENT = 100;

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE;
}

export const expoPdf: Pdf = {
  createFile: async ({ html, fileName }) => {
    const { printToFileAsync } = await import('expo-print');
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE,
      margins: IOS_MARGINS,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    const name = sanitizeFileName(fileName);
    const destination = new File(Paths.cache, name);
    await new File(uri).move(destination, { overwrite: true });
    return { uri: destination.uri, name, mimeType: 'application/pdf' };
  },
  printFile: async ({ uri }) => {
    const { printAsync } = await import('expo-print');
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isCancellation(error)) {
        throw error;
      }
    }
  },
};
