import type { Ledger } from '@/db/ledger';
import { listLinkableCosts, type CostLinkRequest } from '@/db/repositories/linkTargets';

/** A link field holds the linked record's id, this value for a separate cost, or `null` before an answer. */
export const SEPARATE_COST = 'separate';

export function getLinkedId(link: string | null): string | null {
  return link === SEPARATE_COST ? null : link;
}

/** Either default would silently miscount some cost, so the owner answers whenever a link is possible. */
export function isLinkAnswerMissing(ledger: Ledger, link: string | null, request: CostLinkRequest): boolean {
  return link === null && listLinkableCosts(ledger, request).length > 0;
}
