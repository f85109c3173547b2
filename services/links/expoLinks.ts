import { openSettings, openURL } from 'expo-linking';

import type { Links } from '@/services/links/Links';
import { buildWhatsAppUrl } from '@/services/links/whatsApp';

export const expoLinks: Links = {
  callPhone: async (phone) => {
    await openURL(`tel:${phone}`);
  },
  sendWhatsAppText: async (message) => {
    await openURL(buildWhatsAppUrl(message));
  },
  openSystemSettings: () => openSettings(),
};
