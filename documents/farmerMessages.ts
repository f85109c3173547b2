import type { AccountEntryDetails } from '@/db/repositories/accountEntries';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import type { AccountParties, FarmerReceipt } from '@/db/repositories/farmerStatement';
import { describeAccountEntry } from '@/documents/accountEntryText';
import { getBalanceStatus } from '@/domain/balanceStatus';
import type { Localizer } from '@/i18n/localizer';

/** The UPI ID travels as text: payment apps refuse a link to a personal ID. */
function composeMessage({ profile, farmer }: AccountParties, bodyLines: string[], { t }: Localizer): string {
  const { upiId, businessName, ownerName } = profile;
  const lines = [
    t('statement.receipt.greeting', { name: farmer.name }),
    ...bodyLines,
    upiId && farmer.balancePaise > 0 && t('statement.upi.payTo', { upiId }),
    businessName ?? ownerName,
  ];
  return lines.filter(Boolean).join('\n');
}

function buildBalanceLine({ balancePaise }: FarmerBalance, { t, format }: Localizer): string {
  const label = t(`statement.today.${getBalanceStatus(balancePaise)}`);
  return balancePaise === 0 ? label : `${label}: ${format.rupees(Math.abs(balancePaise))}`;
}

function buildReceiptLine(entry: AccountEntryDetails, localizer: Localizer): string {
  const { t, format } = localizer;
  const date = format.date(entry.date);
  const amount = format.rupees(entry.amountPaise);
  if (entry.mode)
    return t('statement.receipt.payment', { date, amount, mode: t(`terms.paymentModes.${entry.mode}`) });

  const { title, detail } = describeAccountEntry(entry, localizer);
  const work = entry.amountPaise === 0 ? `${title}, ${detail}` : `${title}, ${detail} = ${amount}`;
  return t('statement.receipt.work', { date, work });
}

export function buildReceiptMessage(receipt: FarmerReceipt, localizer: Localizer): string {
  const entryLines = receipt.entries.map((entry) => buildReceiptLine(entry, localizer));
  return composeMessage(receipt, [...entryLines, buildBalanceLine(receipt.farmer, localizer)], localizer);
}

/** Builds the text that accompanies a statement PDF. */
export function buildStatementMessage(parties: AccountParties, localizer: Localizer): string {
  return composeMessage(parties, [buildBalanceLine(parties.farmer, localizer)], localizer);
}

export function buildReminderMessage(parties: AccountParties, localizer: Localizer): string {
  const { t, format } = localizer;
  return composeMessage(
    parties,
    [t('reminders.message', { amount: format.rupees(parties.farmer.balancePaise) })],
    localizer,
  );
}
