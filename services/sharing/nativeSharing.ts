import { Platform, Share } from 'react-native';

import { toWhatsAppNumber } from '@/services/links/whatsApp';
import type { FileShare, Sharing, WhatsAppFileShare } from '@/services/sharing/Sharing';

async function shareFile({ file, title }: FileShare): Promise<void> {
  const { shareAsync } = await import('expo-sharing');
  await shareAsync(file.uri, { mimeType: file.mimeType, dialogTitle: title });
}

/** Resolves with `false` when neither WhatsApp nor WhatsApp Business is installed. */
async function shareThroughAndroidIntent({
  file,
  title,
  phone,
  message,
}: WhatsAppFileShare): Promise<boolean> {
  const { default: SocialShare, Social } = await import('react-native-share');
  const whatsAppVariants = [
    { packageName: 'com.whatsapp', social: Social.Whatsapp },
    { packageName: 'com.whatsapp.w4b', social: Social.Whatsappbusiness },
  ] as const;

  for (const { packageName, social } of whatsAppVariants) {
    // Without this check, `shareSingle` opens the Play Store and reports success.
    const { isInstalled } = await SocialShare.isPackageInstalled(packageName);
    if (isInstalled) {
      await SocialShare.shareSingle({
        social,
        title,
        url: file.uri,
        type: file.mimeType,
        // The native module tests for the presence of these keys, so they cannot be `undefined`.
        ...(message && { message }),
        ...(phone && { whatsAppNumber: toWhatsAppNumber(phone) }),
      });
      return true;
    }
  }
  return false;
}

export const nativeSharing: Sharing = {
  shareFile,
  shareFileOnWhatsApp: async (share) => {
    const isShared = Platform.OS === 'android' && (await shareThroughAndroidIntent(share));
    if (!isShared) {
      await shareFile(share);
    }
  },
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
