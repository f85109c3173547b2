export function createFakeLinks() {
  const links = {
    calledPhones: [] as string[],
    whatsAppMessages: [] as { text: string; phone?: string }[],
    settingsOpenCount: 0,
    callPhone: async (phone: string) => {
      links.calledPhones.push(phone);
    },
    sendWhatsAppText: async (message: { text: string; phone?: string }) => {
      links.whatsAppMessages.push(message);
    },
    openSystemSettings: async () => {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}
