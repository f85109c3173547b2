import type { Agreement } from '@/db/reports/agreement';
import { formatAmountInWords } from '@/documents/amountInWords';
import { renderDetails, renderTable, type SafeHtml } from '@/documents/layout';
import { DEFAULT_THRESHOLD_DAYS } from '@/domain/contractState';
import { calculateMilestoneShares, sumPercents } from '@/domain/contractTerms';
import type { Contract } from '@/domain/entities';
import { sumPaise } from '@/domain/money';
import type { Localizer } from '@/i18n/localizer';

import { renderParties } from './parties';

/** The days within which a refund or a final payment is due. */
const SETTLEMENT_DAYS = 15;

export interface Clause {
  title: string;
  paragraphs: string[];
  /** A table or panels below the paragraphs. */
  attachment?: SafeHtml;
}

function renderScope(contract: Contract, { t, format }: Localizer): SafeHtml {
  return renderDetails([
    { label: t('agreement.scope.work'), value: [contract.title, contract.scope].filter(Boolean).join('\n') },
    { label: t('agreement.scope.land'), value: contract.landDescription ?? '' },
    {
      label: t('agreement.scope.quantity'),
      value: contract.unit === 'fixed' ? null : format.quantity(contract.area, contract.unit),
    },
  ]);
}

function renderMilestoneTable(contract: Contract, { t, format }: Localizer): SafeHtml {
  const milestones = calculateMilestoneShares(contract);
  return renderTable({
    columns: [
      { heading: t('agreement.milestones.stage') },
      { heading: t('agreement.milestones.dueDate'), widthPercent: 17 },
      { heading: t('agreement.milestones.share'), widthPercent: 12, isNumeric: true },
      { heading: t('common.amount'), widthPercent: 18, isNumeric: true },
      { heading: t('agreement.milestones.afterToken'), widthPercent: 22, isNumeric: true },
    ],
    rows: milestones.map(({ title, dueDate, percent, sharePaise, afterTokenPaise }) => [
      title,
      format.date(dueDate),
      `${format.decimal(percent)}%`,
      format.rupees(sharePaise),
      format.rupees(afterTokenPaise),
    ]),
    totalRow: [
      t('common.total'),
      '',
      `${format.decimal(sumPercents(milestones))}%`,
      format.rupees(sumPaise(milestones.map(({ sharePaise }) => sharePaise))),
      format.rupees(sumPaise(milestones.map(({ afterTokenPaise }) => afterTokenPaise))),
    ],
  });
}

export async function buildClauses(agreement: Agreement, localizer: Localizer): Promise<Clause[]> {
  const { t, format, language } = localizer;
  const { contract } = agreement;
  const price = {
    amount: format.rupees(contract.totalValuePaise),
    words: await formatAmountInWords(contract.totalValuePaise, language),
  };
  const token = {
    amount: format.rupees(contract.tokenAdvancePaise),
    words: await formatAmountInWords(contract.tokenAdvancePaise, language),
  };

  return [
    {
      title: t('agreement.parties.title'),
      paragraphs: [t('agreement.parties.text', { date: format.date(contract.date) })],
      attachment: renderParties(agreement, localizer),
    },
    {
      title: t('agreement.scope.title'),
      paragraphs: [t('agreement.scope.text')],
      attachment: renderScope(contract, localizer),
    },
    { title: t('agreement.price.title'), paragraphs: [t('agreement.price.text', price)] },
    {
      title: t('agreement.token.title'),
      paragraphs: [
        t('agreement.token.text', token),
        t('agreement.token.withdrawal', { days: SETTLEMENT_DAYS }),
      ],
    },
    {
      title: t('agreement.milestones.title'),
      paragraphs: [t('agreement.milestones.text')],
      attachment: renderMilestoneTable(contract, localizer),
    },
    { title: t('agreement.diesel.title'), paragraphs: [t(`agreement.diesel.${contract.dieselSupplier}`)] },
    { title: t('agreement.weather.title'), paragraphs: [t('agreement.weather.text')] },
    {
      title: t('agreement.default.title'),
      paragraphs: [t('agreement.default.text', { days: DEFAULT_THRESHOLD_DAYS })],
    },
    {
      title: t('agreement.termination.title'),
      paragraphs: [t('agreement.termination.text', { days: SETTLEMENT_DAYS })],
    },
    { title: t('agreement.disputes.title'), paragraphs: [t('agreement.disputes.text')] },
  ];
}
