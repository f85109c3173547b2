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

/** Each method also resolves when the user dismisses the share sheet, so success does not mean that anything was sent. */
export interface Sharing {
  /** Preselects WhatsApp on Android. On iOS, or without WhatsApp, it opens the share sheet. */
  shareFileOnWhatsApp: (share: WhatsAppFileShare) => Promise<void>;
  shareFile: (share: FileShare) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
