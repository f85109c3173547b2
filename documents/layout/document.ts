import type { Profile } from '@/domain/entities';
import type { Language } from '@/domain/language';
import { formatPhone } from '@/domain/phone';

import { html, type HtmlContent, type SafeHtml } from './html';
import { STYLESHEET } from './stylesheet';

export type Issuer = Pick<Profile, 'businessName' | 'ownerName' | 'phone' | 'address'>;

export interface DocumentLayout {
  language: Language;
  issuer: Issuer;
  title: string;
  /** Shown under the title, for example the date or the period. */
  subtitle: string;
  body: HtmlContent;
  footer: string;
}

function renderIssuer({ businessName, ownerName, phone, address }: Issuer): SafeHtml {
  const contactLine = [businessName && ownerName, phone && formatPhone(phone)].filter(Boolean).join(' · ');
  return html`<div>
    <p class="issuer-name">${businessName ?? ownerName}</p>
    <p class="secondary">${contactLine}</p>
    <p class="secondary multiline">${address}</p>
  </div>`;
}

/** Renders a complete, self-contained A4 document: it loads no script, font or image. */
export function renderDocument({ language, issuer, title, subtitle, body, footer }: DocumentLayout): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLESHEET}
      </head>
      <body>
        <header>
          ${renderIssuer(issuer)}
          <div>
            <h1>${title}</h1>
            <p class="secondary">${subtitle}</p>
          </div>
        </header>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`.markup;
}
