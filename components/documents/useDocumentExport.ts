import { useRef, useState } from 'react';

import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import type { Language } from '@/domain/language';
import { getLocalizer, type Localizer } from '@/i18n/localizer';

export interface PdfDocument {
  html: string;
  /** The share sheet's title, and the file name without its extension. */
  title: string;
  /** The WhatsApp recipient, in E.164. */
  phone?: string | null;
  /** The text that accompanies the file on WhatsApp. */
  message?: string;
}

export type ExportDestination = 'whatsApp' | 'shareSheet' | 'printer';

export interface DocumentExport {
  language: Language;
  setLanguage: (language: Language) => void;
  /** The destination whose file is being rendered. */
  pendingDestination: ExportDestination | null;
  exportDocument: (destination: ExportDestination) => Promise<void>;
}

/**
 * Renders a PDF in a chosen language and hands it to another app. `createDocument` imports its
 * template dynamically. `onExported` runs after each successful handover.
 */
export function useDocumentExport(
  createDocument: (localizer: Localizer) => Promise<PdfDocument>,
  onExported?: () => void,
): DocumentExport {
  const { pdf, sharing } = useServices();
  const { runAction } = useFeedback();
  const [language, setLanguage] = useState(useLocalizer().language);
  const [pendingDestination, setPendingDestination] = useState<ExportDestination | null>(null);
  const isExportingRef = useRef(false);

  async function sendDocument(destination: ExportDestination): Promise<void> {
    const { html, title, phone, message } = await createDocument(getLocalizer(language));
    const file = await pdf.createFile({ html, fileName: `${title}.pdf` });
    if (destination === 'printer') await pdf.printFile(file);
    else if (destination === 'shareSheet') await sharing.shareFile({ file, title });
    else await sharing.shareFileOnWhatsApp({ file, title, message, phone: phone ?? undefined });
    onExported?.();
  }

  async function exportDocument(destination: ExportDestination): Promise<void> {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setPendingDestination(destination);
    await runAction(() => sendDocument(destination));
    setPendingDestination(null);
    isExportingRef.current = false;
  }

  return { language, setLanguage, pendingDestination, exportDocument };
}
