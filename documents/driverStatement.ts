import type { BusinessDate } from '@/domain/dates';
import type { DriverLedgerEntry } from '@/domain/driverAccount';
import type { LedgerPeriod } from '@/domain/runningBalance';
import type { Localizer } from '@/i18n/localizer';

import { describeDriverBalance, describeDriverEntry } from './driverEntryText';
import { html, renderDocument, renderKeyFigures, renderTable, type HtmlContent, type Issuer } from './layout';

export interface DriverStatement {
  issuer: Issuer;
  driver: { name: string; balancePaise: number };
  period: LedgerPeriod<DriverLedgerEntry>;
  periodName: string;
  today: BusinessDate;
}

function buildEntryRow(entry: DriverLedgerEntry, localizer: Localizer): HtmlContent[] {
  const { t, format } = localizer;
  const details = describeDriverEntry(entry, localizer).join(' · ');
  return [
    format.date(entry.date),
    html`<strong>${t(`drivers.kinds.${entry.kind}`)}</strong>
      <p class="secondary">${details}</p>`,
    entry.changePaise > 0 && format.rupees(entry.changePaise),
    entry.changePaise < 0 && format.rupees(-entry.changePaise),
    format.rupees(entry.runningBalancePaise),
  ];
}

export function renderDriverStatement(
  { issuer, driver, period, periodName, today }: DriverStatement,
  localizer: Localizer,
): string {
  const { t, format, language } = localizer;
  const broughtForwardRow = [
    '',
    t('statement.broughtForward'),
    '',
    '',
    format.rupees(period.broughtForwardPaise),
  ];
  const table = renderTable({
    columns: [
      { heading: t('common.date'), widthPercent: 17 },
      { heading: t('statement.details') },
      { heading: t('drivers.statement.credit'), widthPercent: 15, isNumeric: true },
      { heading: t('drivers.statement.debit'), widthPercent: 15, isNumeric: true },
      { heading: t('statement.balance'), widthPercent: 15, isNumeric: true },
    ],
    rows: [
      ...(period.broughtForwardPaise === 0 ? [] : [broughtForwardRow]),
      ...period.entries.map((entry) => buildEntryRow(entry, localizer)),
    ],
    totalRow: [
      '',
      describeDriverBalance(period.closingBalancePaise, localizer),
      '',
      '',
      format.rupees(period.closingBalancePaise),
    ],
  });
  const keyFigures = renderKeyFigures([
    { label: t('common.driver'), value: driver.name },
    { label: t('drivers.statement.today'), value: describeDriverBalance(driver.balancePaise, localizer) },
  ]);

  return renderDocument({
    language,
    issuer,
    title: t('drivers.statement.title'),
    subtitle: periodName,
    body: [keyFigures, html`<section>${table}</section>`],
    footer: t('documents.footer', { date: format.date(today) }),
  });
}
