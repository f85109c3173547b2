import type { Dossier } from '@/db/reports/dossier';
import {
  html,
  renderDetails,
  renderDocument,
  renderKeyFigures,
  renderSection,
  renderSignatures,
  renderTable,
  type SafeHtml,
} from '@/documents/layout';
import { MAX_CREDIT_SCORE } from '@/domain/creditScore';
import { formatDscr } from '@/i18n/creditTexts';
import type { Localizer } from '@/i18n/localizer';

import { renderMonthsSection, renderReceiptsAndAging } from './accountSections';
import { renderDebtSection, renderScoreSection } from './creditSections';

function renderSummary({ assessment }: Dossier, localizer: Localizer): SafeHtml {
  const { t, format } = localizer;
  return renderKeyFigures([
    { label: t('dossier.score.label'), value: `${assessment.score} / ${MAX_CREDIT_SCORE}` },
    { label: t('dossier.months.revenue'), value: format.rupees(assessment.totals.revenuePaise) },
    { label: t('dossier.months.profit'), value: format.rupees(assessment.totals.netProfitPaise) },
    { label: t('credit.dscr'), value: formatDscr(assessment.capacity.dscr, localizer) },
  ]);
}

function renderBusinessSection({ assessment, tractors }: Dossier, { t, format }: Localizer): SafeHtml {
  const tractorTable = renderTable({
    columns: [
      { heading: t('common.tractor') },
      { heading: t('dossier.business.registration') },
      { heading: t('dossier.business.horsepower'), isNumeric: true },
    ],
    rows: tractors.map(({ name, regNo, hp }) => [name, regNo ?? '–', hp]),
  });
  return renderSection(t('dossier.business.title'), [
    renderDetails([
      { label: t('dossier.business.activityLabel'), value: t('dossier.business.activity') },
      { label: t('dossier.business.since'), value: format.date(assessment.firstSessionDate) },
      { label: t('dossier.business.sessionCount'), value: format.number(assessment.totals.sessionCount) },
    ]),
    tractors.length > 0 && html`<div class="paragraph">${tractorTable}</div>`,
  ]);
}

function renderDeclaration({ profile }: Dossier, { t }: Localizer): SafeHtml {
  return renderSection(t('dossier.declaration.title'), [
    html`<p>${t('dossier.declaration.text')}</p>`,
    renderSignatures([
      { label: t('dossier.declaration.placeAndDate'), value: null },
      { label: t('dossier.declaration.signature'), value: profile.ownerName },
    ]),
  ]);
}

const SECTION_RENDERERS = [
  renderSummary,
  renderBusinessSection,
  renderScoreSection,
  renderDebtSection,
  renderMonthsSection,
  renderReceiptsAndAging,
  renderDeclaration,
];

/** Renders the HTML of the dossier that the owner gives to a lender. */
export function renderDossier(dossier: Dossier, localizer: Localizer): string {
  const { t, format, language } = localizer;
  const sections = SECTION_RENDERERS.map((renderer) => renderer(dossier, localizer));
  return renderDocument({
    language,
    issuer: dossier.profile,
    title: t('dossier.title'),
    subtitle: format.dateRange(dossier.period),
    body: sections.map((section) => html`<div class="compact unbroken">${section}</div>`),
    footer: t('dossier.footer', { date: format.date(dossier.period.to) }),
  });
}
