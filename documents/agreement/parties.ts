import type { Agreement } from '@/db/reports/agreement';
import { html, type LabelledValue, renderDetails, type SafeHtml } from '@/documents/layout';
import { formatPhone } from '@/domain/phone';
import type { Localizer } from '@/i18n/localizer';

/** A detail that the ledger lacks keeps its row, so that it can be filled in by hand. */
function renderParty(role: string, details: LabelledValue[]): SafeHtml {
  return html`<div class="panel">
    <strong>${role}</strong>
    ${renderDetails(details.map(({ label, value }) => ({ label, value: value ?? '' })))}
  </div>`;
}

export function renderParties({ issuer, farmer }: Agreement, { t }: Localizer): SafeHtml {
  const contractorPanel = renderParty(t('agreement.contractor'), [
    { label: t('common.name'), value: issuer.ownerName },
    { label: t('agreement.business'), value: issuer.businessName },
    { label: t('agreement.address'), value: issuer.address },
    { label: t('common.phone'), value: issuer.phone && formatPhone(issuer.phone) },
  ]);
  const farmerPanel = renderParty(t('common.farmer'), [
    { label: t('common.name'), value: farmer.name },
    { label: t('agreement.fatherName'), value: farmer.fatherName },
    { label: t('common.village'), value: farmer.village },
    { label: t('common.phone'), value: farmer.phone && formatPhone(farmer.phone) },
  ]);
  return html`<div class="columns">${contractorPanel}${farmerPanel}</div>`;
}

export function renderAttestation({ issuer, farmer }: Agreement, { t }: Localizer): SafeHtml {
  const signatories = [
    { role: t('agreement.contractor'), name: issuer.ownerName, lastLabel: t('common.date') },
    { role: t('common.farmer'), name: farmer.name, lastLabel: t('common.date') },
    ...[1, 2].map((number) => ({
      role: t('agreement.witness', { number }),
      name: null,
      lastLabel: t('common.village'),
    })),
  ];
  const columns = signatories.map(
    ({ role, name, lastLabel }) =>
      html`<div>
        <strong>${role}</strong>
        <div class="blank-box secondary">${t('agreement.signature')}</div>
        <p class="writing-line">${name ?? html`<span class="secondary">${t('common.name')}</span>`}</p>
        <p class="writing-line secondary">${lastLabel}</p>
      </div>`,
  );
  return html`<section><strong>${t('agreement.attestation')}</strong></section>
    <section class="columns">${columns}</section>`;
}
