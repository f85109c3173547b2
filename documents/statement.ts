import { describeFarmer } from '@/components/farmers/describeFarmer';
import type { FarmerLedgerEntry } from '@/db/repositories/farmerLedger';
import type { FarmerStatement } from '@/db/repositories/farmerStatement';
import { describeAccountEntry, describeRunningBalance } from '@/documents/accountEntryText';
import { html, type HtmlContent, renderDocument, renderTable, type SafeHtml } from '@/documents/layout';
import { renderQrCode } from '@/documents/layout/qrCode';
import { isCharge } from '@/domain/allocation';
import { getBalanceStatus } from '@/domain/balanceStatus';
import { mapInBatches } from '@/domain/batches';
import { formatPhone } from '@/domain/phone';
import { buildUpiLink, getUpiPayee, MAX_UPI_AMOUNT_PAISE } from '@/domain/upi';
import type { Localizer } from '@/i18n/localizer';

function renderSummary({ farmer }: FarmerStatement, { t, format }: Localizer): SafeHtml {
  const status = getBalanceStatus(farmer.balancePaise);
  return html`<section class="columns">
    <div class="panel">
      <p class="large">${farmer.name}</p>
      <p>${describeFarmer(farmer, t)}</p>
      <p>${farmer.phone && formatPhone(farmer.phone)}</p>
    </div>
    <div class="panel numeric ${status === 'owes' ? 'danger' : 'success'}">
      <p>${t(`statement.today.${status}`)}</p>
      <p class="key-amount">${format.rupees(Math.abs(farmer.balancePaise))}</p>
    </div>
  </section>`;
}

/** Asks for today's balance, whatever the statement's period. */
function renderPaymentRequest(
  { profile, farmer }: FarmerStatement,
  { t, format }: Localizer,
): SafeHtml | null {
  const payee = getUpiPayee(profile);
  if (!payee || farmer.balancePaise <= 0) return null;
  const link = buildUpiLink({ ...payee, amountPaise: farmer.balancePaise });
  const limitNotice =
    farmer.balancePaise > MAX_UPI_AMOUNT_PAISE &&
    t('statement.upi.limit', { amount: format.rupees(MAX_UPI_AMOUNT_PAISE) });
  return html`<section class="columns panel">
    <div>
      <h2>${t('statement.upi.title')}</h2>
      <p>${t('statement.upi.instruction')}</p>
      <p class="key-amount">${payee.upiId}</p>
      <p>${limitNotice}</p>
      <a class="link" href="${link}">${link}</a>
    </div>
    ${renderQrCode(link)}
  </section>`;
}

function formatBalanceCell(balancePaise: number, localizer: Localizer): string {
  return balancePaise < 0
    ? describeRunningBalance(balancePaise, localizer)
    : localizer.format.rupees(balancePaise);
}

function buildEntryRow(entry: FarmerLedgerEntry, localizer: Localizer): HtmlContent[] {
  const { title, detail } = describeAccountEntry(entry, localizer);
  const amount = localizer.format.rupees(entry.amountPaise);
  return [
    localizer.format.date(entry.date),
    html`<strong>${title}</strong> <span class="secondary">${detail}</span>`,
    isCharge(entry.kind) && amount,
    !isCharge(entry.kind) && `−${amount}`,
    formatBalanceCell(entry.runningBalancePaise, localizer),
  ];
}

async function renderEntryTable(statement: FarmerStatement, localizer: Localizer): Promise<SafeHtml> {
  const { t, format } = localizer;
  const { range, entries, broughtForwardPaise, chargesPaise, creditsPaise, closingBalancePaise } = statement;
  const rows = await mapInBatches(entries, (batch) => batch.map((entry) => buildEntryRow(entry, localizer)));
  if (rows.length === 0) rows.push([null, t('statement.noEntries')]);
  if (range) {
    rows.unshift([
      format.date(range.from),
      t('statement.broughtForward'),
      null,
      null,
      formatBalanceCell(broughtForwardPaise, localizer),
    ]);
  }
  const table = renderTable({
    columns: [
      { heading: t('common.date'), widthPercent: 15 },
      { heading: t('statement.details') },
      { heading: t('statement.charged'), widthPercent: 16, isNumeric: true },
      { heading: t('statement.credited'), widthPercent: 17, isNumeric: true },
      { heading: t('statement.balance'), widthPercent: 16, isNumeric: true },
    ],
    rows,
    totalRow: [
      null,
      t('common.total'),
      format.rupees(chargesPaise),
      format.rupees(-creditsPaise),
      formatBalanceCell(closingBalancePaise, localizer),
    ],
  });
  return html`<section>${table}</section>`;
}

/** The balance and the way to pay it precede the entries, so they are on the first page of a long statement. */
export async function renderStatement(statement: FarmerStatement, localizer: Localizer): Promise<string> {
  const { language, t, format } = localizer;
  return renderDocument({
    language,
    issuer: statement.profile,
    title: t('statement.documentTitle'),
    subtitle: statement.range ? format.dateRange(statement.range) : format.date(statement.issueDate),
    body: [
      renderSummary(statement, localizer),
      renderPaymentRequest(statement, localizer),
      await renderEntryTable(statement, localizer),
    ],
    footer: t('documents.footer', { date: format.date(statement.issueDate) }),
  });
}
