import type { Agreement } from '@/db/reports/agreement';
import { html, renderDocument, renderSection, type SafeHtml } from '@/documents/layout';
import type { Localizer } from '@/i18n/localizer';

import { buildClauses, type Clause } from './clauses';
import { renderAttestation } from './parties';

const REFERENCE_LENGTH = 8;
const UUID_VERSION_INDEX = 14;

/** Returns random digits of `contractId`. A UUID of version 7 starts with its creation time. */
function getAgreementReference(contractId: string): string {
  const isTimeOrdered = contractId[UUID_VERSION_INDEX] === '7';
  const digits = isTimeOrdered ? contractId.slice(-REFERENCE_LENGTH) : contractId.slice(0, REFERENCE_LENGTH);
  return digits.toUpperCase();
}

function renderClause({ title, paragraphs, attachment }: Clause, index: number): SafeHtml {
  const content = [paragraphs.map((paragraph) => html`<p class="paragraph">${paragraph}</p>`), attachment];
  const section = renderSection(`${index + 1}. ${title}`, content);
  return html`<div class="unbroken">${section}</div>`;
}

/** Renders the HTML of the agreement that both parties sign. */
export async function renderAgreement(agreement: Agreement, localizer: Localizer): Promise<string> {
  const { t, format, language } = localizer;
  const { id, date, status } = agreement.contract;
  const clauses = (await buildClauses(agreement, localizer)).map(renderClause);
  const reference = t('agreement.reference', {
    reference: getAgreementReference(id),
    date: format.date(date),
  });
  const notice =
    (status === 'draft' || status === 'cancelled') &&
    html`<section class="panel danger"><strong>${t(`agreement.${status}Notice`)}</strong></section>`;

  return renderDocument({
    language,
    issuer: agreement.issuer,
    title: t('agreement.title'),
    subtitle: reference,
    body: [
      notice,
      html`<section class="blank-box secondary">${t('agreement.stamp')}</section>`,
      clauses.slice(0, -1),
      // The last clause shares a page with the signatures, so that no signed page is without terms.
      html`<div class="unbroken">${clauses.at(-1)}${renderAttestation(agreement, localizer)}</div>`,
    ],
    footer: `${t('agreement.title')} · ${reference}`,
  });
}
