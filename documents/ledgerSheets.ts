import { getImplementName } from '@/components/fleet/implementName';
import type { Ledger } from '@/db/ledger';
import type { Page, PageRequest } from '@/db/page';
import { listCostEntries, listOtherAccountEntries, listReceiptEntries } from '@/db/reports/entries';
import { listFarmerBalances } from '@/db/repositories/farmerBalances';
import { listSessions } from '@/db/repositories/sessions';
import { describeAccountEntry } from '@/documents/accountEntryText';
import type { DateRange } from '@/domain/dates';
import { formatDecimalInput } from '@/domain/decimalInput';
import { MINUTES_PER_HOUR } from '@/domain/duration';
import type { WorkSession } from '@/domain/entities';
import { MAX_DECIMAL_PLACES } from '@/domain/limits';
import { formatRupeeInput } from '@/domain/money';
import { formatPhone } from '@/domain/phone';
import type { Localizer } from '@/i18n/localizer';

export const SHEET_KINDS = ['sessions', 'payments', 'expenses', 'otherEntries', 'balances'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

export type SheetRow = (string | null)[];
type SheetRequest = PageRequest & { range: DateRange };
type PageLoader<Item> = (ledger: Ledger, request: SheetRequest) => Page<Item>;

interface Sheet {
  headings: string[];
  loadRows: PageLoader<SheetRow>;
}

function defineSheet<Item>(
  loadPage: PageLoader<Item>,
  columns: [heading: string, getCell: (item: Item) => string | null][],
): Sheet {
  return {
    headings: columns.map(([heading]) => heading),
    loadRows(ledger, request) {
      const { items, nextCursor } = loadPage(ledger, request);
      return { items: items.map((item) => columns.map(([, getCell]) => getCell(item))), nextCursor };
    },
  };
}

/**
 * For lists that run newest first and whose cursor starts with a date. SQLite starts its index scan at `range.to`,
 * not at the cursor, so reading every page of an unchanged range would take quadratic time.
 */
function limitRangeToCursor<Item>(loadPage: PageLoader<Item>): PageLoader<Item> {
  return (ledger, { range, ...request }) =>
    loadPage(ledger, {
      ...request,
      range: { from: range.from, to: String(request.cursor?.[0] ?? range.to) },
    });
}

function getQuantity({ quantity, durationMinutes }: WorkSession): string {
  return quantity ?? String(Number(((durationMinutes ?? 0) / MINUTES_PER_HOUR).toFixed(MAX_DECIMAL_PLACES)));
}

/** A leading plus would start a formula. The inner space keeps Excel from reading the digits as a number. */
function formatPhoneCell(phone: string): string {
  return formatPhone(phone).replace('+91 ', '').replace('+', '00');
}

/** Dates are ISO, and amounts are ungrouped, non-negative rupees, so that a spreadsheet can sort and sum them. */
export function buildSheets(localizer: Localizer): Record<SheetKind, Sheet> {
  const { t, language } = localizer;
  const formatAmount = (paise: number): string => formatRupeeInput(paise, language);
  return {
    sessions: defineSheet(limitRangeToCursor(listSessions), [
      [t('common.date'), (session) => session.date],
      [t('common.farmer'), (session) => session.farmerName],
      [t('common.village'), (session) => session.village],
      [t('common.tractor'), (session) => session.tractorName],
      [t('common.implement'), ({ implement }) => implement && getImplementName(implement, t)],
      [t('account.fields.quantity'), (session) => formatDecimalInput(getQuantity(session), language)],
      [t('account.fields.defaultUnit'), (session) => t(`terms.units.${session.unit}`)],
      // A contract bills its sessions through its milestones.
      [
        t('account.fields.ratePaise'),
        ({ contractId, ratePaise }) => (contractId ? null : formatAmount(ratePaise)),
      ],
      [t('common.amount'), ({ contractId, amountPaise }) => formatAmount(contractId ? 0 : amountPaise)],
      [t('backup.export.columns.unpaid'), (session) => formatAmount(session.unpaidPaise)],
      [t('common.note'), (session) => session.note],
    ]),
    payments: defineSheet(limitRangeToCursor(listReceiptEntries), [
      [t('common.date'), (receipt) => receipt.date],
      [t('common.farmer'), (receipt) => receipt.farmerName],
      [t('common.amount'), (receipt) => formatAmount(receipt.amountPaise)],
      [t('account.fields.mode'), ({ mode }) => mode && t(`terms.paymentModes.${mode}`)],
      [t('account.fields.reference'), (receipt) => receipt.note],
      [t('common.driver'), (receipt) => receipt.driverName],
      [t('account.fields.contractId'), (receipt) => receipt.contractTitle],
    ]),
    expenses: defineSheet(limitRangeToCursor(listCostEntries), [
      [t('common.date'), (cost) => cost.date],
      [t('account.fields.kind'), (cost) => t(`terms.expenseCategories.${cost.category}`)],
      [t('common.amount'), (cost) => formatAmount(cost.costPaise)],
      [t('common.tractor'), (cost) => cost.tractorName],
      [t('common.driver'), (cost) => cost.driverName],
      [t('common.note'), (cost) => cost.note],
    ]),
    otherEntries: defineSheet(limitRangeToCursor(listOtherAccountEntries), [
      [t('common.date'), (entry) => entry.date],
      [t('common.farmer'), (entry) => entry.farmerName],
      [t('account.fields.kind'), (entry) => describeAccountEntry(entry, localizer).title],
      [t('common.amount'), (entry) => formatAmount(entry.amountPaise)],
      [t('common.note'), (entry) => entry.contractTitle ?? entry.note],
    ]),
    balances: defineSheet(
      (ledger, request) => listFarmerBalances(ledger, { ...request, sort: 'name', archived: null }),
      [
        [t('common.name'), (farmer) => farmer.name],
        [t('account.fields.fatherName'), (farmer) => farmer.fatherName],
        [t('common.village'), (farmer) => farmer.village],
        [t('common.phone'), ({ phone }) => phone && formatPhoneCell(phone)],
        [t('backup.export.columns.billed'), (farmer) => formatAmount(farmer.chargedPaise)],
        [t('backup.export.columns.received'), (farmer) => formatAmount(farmer.receivedPaise)],
        [
          t('backup.export.columns.waived'),
          (farmer) => formatAmount(farmer.chargedPaise - farmer.receivedPaise - farmer.balancePaise),
        ],
        [t('farmers.balance.owes'), (farmer) => formatAmount(Math.max(0, farmer.balancePaise))],
        [t('farmers.balance.advance'), (farmer) => formatAmount(Math.max(0, -farmer.balancePaise))],
      ],
    ),
  };
}
