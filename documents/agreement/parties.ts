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
  function renderSignatory(role: string, name: string | null, extraLabel: string): SafeHtml {
    return html`<div>
      <strong>${role}</strong>
      <div class="blank-box secondary">${t('agreement.signature')}</div>
      ${renderDetails([
        { label: t('common.name'), value: name ?? '' },
        { label: extraLabel, value: '' },
      ])}
    </div>`;
  }

  const parties = [
    renderSignatory(t('agreement.contractor'), issuer.ownerName, t('common.date')),
    renderSignatory(t('common.farmer'), farmer.name, t('common.date')),
  ];
  const witnesses = [1, 2].map((number) =>
    renderSignatory(t('agreement.witness', { number }), null, t('agreement.address')),
  );
  return html`<section class="unbroken">
    <p><strong>${t('agreement.attestation')}</strong></p>
    <section class="columns">${parties}</section>
    <section class="columns">${witnesses}</section>
  </section>`;
}
