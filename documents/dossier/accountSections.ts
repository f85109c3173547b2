import type { Dossier } from '@/db/reports/dossier';
import { html, renderSection, renderTable, type SafeHtml } from '@/documents/layout';
import { formatAgingBucket } from '@/domain/aging';
import { PAYMENT_MODES } from '@/domain/entities';
import { sumPaise } from '@/domain/money';
import type { MoneyTotals } from '@/domain/totals';
import type { Localizer } from '@/i18n/localizer';

import { renderMonthlyChart } from './monthlyChart';

interface Breakdown {
  title: string;
  labelHeading: string;
  parts: { label: string; paise: number }[];
}

export function renderMonthsSection({ months, assessment }: Dossier, localizer: Localizer): SafeHtml {
  const { t, format } = localizer;
  const formatAmounts = (totals: MoneyTotals): string[] =>
    [totals.revenuePaise, totals.costsPaise, totals.writeOffsPaise, totals.netProfitPaise].map(format.rupees);
  const amountHeadings = [
    t('dossier.months.revenue'),
    t('dossier.months.costs'),
    t('terms.adjustmentKinds.write_off'),
    t('dossier.months.profit'),
  ];

  return renderSection(t('dossier.months.title'), [
    renderMonthlyChart(months, localizer),
    renderTable({
      columns: [
        { heading: t('dossier.months.month'), widthPercent: 24 },
        ...amountHeadings.map((heading) => ({ heading, isNumeric: true })),
      ],
      rows: months.map((totals) => [format.monthYear(totals.month), ...formatAmounts(totals)]),
      totalRow: [t('common.total'), ...formatAmounts(assessment.totals)],
    }),
    html`<p class="secondary paragraph">${t('dossier.months.note')}</p>`,
  ]);
}

function renderBreakdown({ title, labelHeading, parts }: Breakdown, { t, format }: Localizer): SafeHtml {
  const table = renderTable({
    columns: [{ heading: labelHeading }, { heading: t('common.amount'), isNumeric: true }],
    rows: parts.map(({ label, paise }) => [label, format.rupees(paise)]),
    totalRow: [t('common.total'), format.rupees(sumPaise(parts.map(({ paise }) => paise)))],
  });
  return html`<div>${renderSection(title, table)}</div>`;
}

export function renderReceiptsAndAging({ assessment, aging }: Dossier, localizer: Localizer): SafeHtml {
  const { t } = localizer;
  const { receivedByMode, refundsPaise } = assessment.totals;
  const receiptParts = PAYMENT_MODES.map((mode) => ({
    label: t(`terms.paymentModes.${mode}`),
    paise: receivedByMode[mode],
  }));
  const refundParts =
    refundsPaise > 0 ? [{ label: t('terms.adjustmentKinds.refund'), paise: -refundsPaise }] : [];
  const agingParts = aging.map(({ bucket, outstandingPaise }) => ({
    label: formatAgingBucket(bucket),
    paise: outstandingPaise,
  }));

  const breakdowns = [
    {
      title: t('dossier.receipts.title'),
      labelHeading: t('dossier.receipts.mode'),
      parts: [...receiptParts, ...refundParts],
    },
    { title: t('dossier.aging.title'), labelHeading: t('dossier.aging.days'), parts: agingParts },
  ];
  return html`<div class="columns">
    ${breakdowns.map((breakdown) => renderBreakdown(breakdown, localizer))}
  </div>`;
}
