import type { Dossier } from '@/db/reports/dossier';
import { html, renderDetails, renderSection, renderTable, type SafeHtml } from '@/documents/layout';
import { calculateMonthlyEmiPaise, LOAN_TERM_MONTHS, MIN_LENDING_DSCR } from '@/domain/borrowing';
import {
  COMPONENT_WEIGHTS,
  CREDIT_COMPONENT_NAMES,
  MAX_CREDIT_SCORE,
  MIN_CREDIT_SCORE,
  TARGET_TURNOVER_PAISE,
} from '@/domain/creditScore';
import type { Loan } from '@/domain/entities';
import { explainBorrowingPower, formatComponentValues, formatDscr } from '@/i18n/creditTexts';
import type { Localizer } from '@/i18n/localizer';

export function renderScoreSection({ assessment }: Dossier, localizer: Localizer): SafeHtml {
  const { t, format } = localizer;
  const values = formatComponentValues(assessment, localizer);
  const componentRows = CREDIT_COMPONENT_NAMES.map((name) => {
    const { ratio, maxPoints } = assessment.components[name];
    const points = t('credit.fraction', { value: format.number(ratio * maxPoints, 1), total: maxPoints });
    return [t(`credit.components.${name}`), values[name], format.percent(COMPONENT_WEIGHTS[name]), points];
  });

  return renderSection(t('dossier.score.title'), [
    renderTable({
      columns: [
        { heading: t('dossier.score.component'), widthPercent: 38 },
        { heading: t('dossier.score.value'), isNumeric: true },
        { heading: t('dossier.score.weight'), widthPercent: 15, isNumeric: true },
        { heading: t('dossier.score.points'), isNumeric: true },
      ],
      rows: [[t('dossier.score.base'), '', '', MIN_CREDIT_SCORE], ...componentRows],
      totalRow: [
        t('dossier.score.label'),
        '',
        '',
        t('credit.fraction', { value: assessment.score, total: MAX_CREDIT_SCORE }),
      ],
    }),
    html`<p class="secondary paragraph">
      ${t('dossier.score.method', { target: format.rupees(TARGET_TURNOVER_PAISE), openingDues: format.rupees(assessment.input.openingDuesPaise) })}
    </p>`,
  ]);
}

function renderLoanTable(loans: Loan[], { t, format }: Localizer): SafeHtml {
  return renderTable({
    columns: [
      { heading: t('credit.loans.lender'), widthPercent: 32 },
      { heading: t('credit.loans.instalment'), widthPercent: 32 },
      { heading: t('credit.loans.perMonth'), isNumeric: true },
      { heading: t('credit.loans.outstanding'), isNumeric: true },
    ],
    rows: loans.map((loan) => [
      loan.lender,
      `${format.rupees(loan.instalmentPaise)} · ${t(`credit.loans.frequencies.${loan.frequency}`)}`,
      loan.isClosed ? '–' : format.rupees(calculateMonthlyEmiPaise(loan)),
      loan.isClosed ? t('credit.loans.closed') : format.rupees(loan.outstandingPaise),
    ]),
  });
}

export function renderDebtSection({ assessment, loans }: Dossier, localizer: Localizer): SafeHtml {
  const { t, format } = localizer;
  const { averageProfitPaise, monthlyEmiPaise, dscr, borrowingPowerPaise } = assessment.capacity;
  const method = t('dossier.debt.method', {
    months: LOAN_TERM_MONTHS,
    dscr: format.number(MIN_LENDING_DSCR, 2),
  });

  return renderSection(t('dossier.debt.title'), [
    loans.length > 0 && html`<div class="paragraph">${renderLoanTable(loans, localizer)}</div>`,
    renderDetails([
      { label: t('dossier.debt.averageProfit'), value: format.rupees(averageProfitPaise) },
      { label: t('credit.monthlyEmis'), value: format.rupees(monthlyEmiPaise) },
      { label: t('credit.dscr'), value: formatDscr(dscr, localizer) },
      { label: t('credit.power.title'), value: format.rupees(borrowingPowerPaise) },
    ]),
    html`<p class="paragraph">${explainBorrowingPower(assessment, localizer)}</p>`,
    html`<p class="secondary paragraph">${method}</p>`,
  ]);
}
