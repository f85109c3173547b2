import type { LocalFile } from '@/services/files/Files';

export interface FileShare {
  file: LocalFile;
  /** The title of the share sheet. */
  title: string;
}

export interface WhatsAppFileShare extends FileShare {
  /** The recipient in E.164. Without it, WhatsApp asks for a contact. */
  phone?: string;
  message?: string;
}

/** Dismissing the share sheet is not an error, and Android does not report it. */
export interface Sharing {
  /** Preselects WhatsApp on Android. On iOS, or without WhatsApp, it opens the share sheet. */
  shareFileOnWhatsApp: (share: WhatsAppFileShare) => Promise<void>;
  shareFile: (share: FileShare) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
