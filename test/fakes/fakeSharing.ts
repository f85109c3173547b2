import type { FileShare, WhatsAppFileShare } from '@/services/sharing/Sharing';

export function createFakeSharing() {
  const whatsAppShares: WhatsAppFileShare[] = [];
  const fileShares: FileShare[] = [];
  const sharedTexts: string[] = [];
  return {
    whatsAppShares,
    fileShares,
    sharedTexts,
    shareFileOnWhatsApp: async (share: WhatsAppFileShare) => {
      whatsAppShares.push(share);
    },
    shareFile: async (share: FileShare) => {
      fileShares.push(share);
    },
    shareText: async (text: string) => {
      sharedTexts.push(text);
    },
  };
}
