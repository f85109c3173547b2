import { groupItems } from './collections';
import type { BusinessDate } from './dates';
import { sumPaise } from './money';

/** The charges that are revenue. */
export const BILLED_KINDS = ['session', 'milestone', 'closing_charge'] as const;
export const CHARGE_KINDS = [...BILLED_KINDS, 'opening_due', 'refund'] as const;
/** A `collection` is cash that a driver collected from the farmer, recorded in a shift settlement. */
export const RECEIPT_KINDS = ['payment', 'collection'] as const;
export const CREDIT_KINDS = [...RECEIPT_KINDS, 'discount', 'write_off'] as const;
export type AccountEntryKind = (typeof CHARGE_KINDS)[number] | (typeof CREDIT_KINDS)[number];

/** From the most specific link to the least specific. */
const LINK_FIELDS = ['sessionId', 'milestoneId', 'contractId'] as const;

/** On a charge the three ids say what it bills; on a credit they say what it pays. */
export interface AllocatableEntry {
  kind: AccountEntryKind;
  amountPaise: number;
  sessionId: string | null;
  milestoneId: string | null;
  contractId: string | null;
}

export interface Allocation<Entry> {
  entry: Entry;
  /** The part of a charge that no credit covers; 0 for a credit. */
  unpaidPaise: number;
}

export interface AccountSummary {
  /** Positive when the farmer owes; negative for an advance. */
  balancePaise: number;
  /** Billed work and opening dues. */
  chargedPaise: number;
  /** Payments and collections, less refunds. */
  receivedPaise: number;
  oldestUnpaidDate: BusinessDate | null;
}

export const PAID_STATUSES = ['unpaid', 'partial', 'paid'] as const;
export type PaidStatus = (typeof PAID_STATUSES)[number];

interface Remainder<Entry = AllocatableEntry> {
  entry: Entry;
  paise: number;
}

export function isCharge(kind: AccountEntryKind): boolean {
  return CHARGE_KINDS.some((chargeKind) => chargeKind === kind);
}

export function getBalanceChangePaise(entry: Pick<AllocatableEntry, 'kind' | 'amountPaise'>): number {
  return isCharge(entry.kind) ? entry.amountPaise : -entry.amountPaise;
}

export function getPaidStatus(amountPaise: number, unpaidPaise: number): PaidStatus {
  if (unpaidPaise === 0) return 'paid';
  return unpaidPaise === amountPaise ? 'unpaid' : 'partial';
}

/** Reduces `source` and `targets`, in order, by equal amounts until either side is exhausted. */
function offsetRemainders(source: { paise: number }, targets: readonly Remainder[]): void {
  for (const target of targets) {
    const offsetPaise = Math.min(source.paise, target.paise);
    source.paise -= offsetPaise;
    target.paise -= offsetPaise;
  }
}

const isCredit = ({ entry }: Remainder): boolean => !isCharge(entry.kind);

function applyLinks(remainders: readonly Remainder[]): void {
  const credits = remainders.filter(isCredit);
  const charges = remainders.filter(({ entry }) => isCharge(entry.kind));
  for (const field of LINK_FIELDS) {
    const chargesByLink = groupItems(charges, ({ entry }) => entry[field]);
    for (const credit of credits.filter(({ entry }) => entry[field] !== null)) {
      offsetRemainders(credit, chargesByLink.get(credit.entry[field]) ?? []);
    }
  }
}

/** Cancels earlier credits, the latest first. Money that pays a linked charge is returned only when no other is left. */
function applyRefunds(remainders: readonly Remainder[]): void {
  for (const [index, refund] of remainders.entries()) {
    if (refund.entry.kind !== 'refund') continue;

    const unlinkedParts = remainders.map((whole) => ({ whole, ...whole }));
    applyLinks(unlinkedParts);
    const earlierParts = unlinkedParts.slice(0, index).filter(isCredit).reverse();
    for (const { paise, whole } of earlierParts) {
      const returnedPaise = Math.min(refund.paise, paise);
      refund.paise -= returnedPaise;
      whole.paise -= returnedPaise;
    }
    offsetRemainders(
      refund,
      earlierParts.map(({ whole }) => whole),
    );
  }
}

/** Returns what remains of each entry after refunds and linked credits are applied. */
export function applyRefundsAndLinks<Entry extends AllocatableEntry>(
  entries: readonly Entry[],
): Record<'remainders' | 'charges' | 'credits', Remainder<Entry>[]> {
  const remainders = entries.map((entry) => ({ entry, paise: entry.amountPaise }));
  applyRefunds(remainders);
  applyLinks(remainders);
  return {
    remainders,
    charges: remainders.filter(({ entry }) => isCharge(entry.kind)),
    credits: remainders.filter(isCredit),
  };
}

/**
 * Applies one farmer's credits to their charges. `entries` must be oldest first, and the result keeps that order.
 * A refund cancels credits before it, a linked credit covers what it links, and the rest covers the oldest
 * charge first.
 */
export function allocateCredits<Entry extends AllocatableEntry>(
  entries: readonly Entry[],
): Allocation<Entry>[] {
  const { remainders, charges, credits } = applyRefundsAndLinks(entries);
  offsetRemainders({ paise: sumPaise(credits.map(({ paise }) => paise)) }, charges);
  return remainders.map(({ entry, paise }) => ({ entry, unpaidPaise: isCharge(entry.kind) ? paise : 0 }));
}

export function summarizeAccount(
  allocations: readonly Allocation<AllocatableEntry & { date: BusinessDate }>[],
): AccountSummary {
  const sumKinds = (...kinds: AccountEntryKind[]): number =>
    sumPaise(allocations.map(({ entry }) => (kinds.includes(entry.kind) ? entry.amountPaise : 0)));
  return {
    balancePaise: sumPaise(allocations.map(({ entry }) => getBalanceChangePaise(entry))),
    chargedPaise: sumKinds(...BILLED_KINDS, 'opening_due'),
    receivedPaise: sumKinds(...RECEIPT_KINDS) - sumKinds('refund'),
    oldestUnpaidDate: allocations.find(({ unpaidPaise }) => unpaidPaise > 0)?.entry.date ?? null,
  };
}
