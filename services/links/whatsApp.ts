/** WhatsApp identifies a chat by the digits of its E.164 `phone`, without the plus sign. */
export function toWhatsAppNumber(phone: string): string {
  return phone.replace(/\D/g, '');
}

export function buildWhatsAppUrl({ text, phone = '' }: { text: string; phone?: string }): string {
  return `https://wa.me/${toWhatsAppNumber(phone)}?text=${encodeURIComponent(text)}`;
}
