/** Hands over to another app. Each promise rejects when no app can handle the link. */
export interface Links {
  /** Opens the dialer with `phone` (E.164). */
  callPhone: (phone: string) => Promise<void>;
  /** Opens a WhatsApp chat with `text` typed in. Without `phone` (E.164), WhatsApp asks for a contact. */
  sendWhatsAppText: (message: { text: string; phone?: string }) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
