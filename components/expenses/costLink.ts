import type { Ledger } from '@/db/ledger';
import { isLineEntryId } from '@/db/repositories/expenseLines';
import { listLinkableCosts, type CostLinkRequest } from '@/db/repositories/linkTargets';

/** A link field holds the linked cost entry's id, this value for a separate cost, or `null` before an answer. */
export const SEPARATE_COST = 'separate';

export function getLinkedId(link: string | null): string | null {
  return link === SEPARATE_COST ? null : link;
}

/** Separates a link to a whole record, a fill or an expense, from a link to a settlement's line. */
export function splitLink(link: string | null): Record<'recordId' | 'lineEntryId', string | null> {
  return isLineEntryId(link)
    ? { recordId: null, lineEntryId: link }
    : { recordId: getLinkedId(link), lineEntryId: null };
}

/** Either default would silently miscount some cost, so the owner answers whenever a link is possible. */
export function isLinkAnswerMissing(ledger: Ledger, link: string | null, request: CostLinkRequest): boolean {
  return link === null && listLinkableCosts(ledger, request).length > 0;
}
