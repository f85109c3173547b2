import type { Ledger } from '@/db/ledger';
import { listContractPayables } from '@/db/repositories/contracts';
import { listUnpaidCharges } from '@/db/repositories/farmerLedger';
import { describeAccountEntry } from '@/documents/accountEntryText';
import type { Payment } from '@/domain/entities';
import type { Localizer } from '@/i18n/localizer';

export type PaymentLink = Pick<Payment, 'sessionId' | 'contractId' | 'milestoneId'>;

/** A session, token or milestone that a payment can be linked to. */
export interface PaymentTarget {
  link: PaymentLink;
  title: string;
  unpaidPaise: number;
  /** A token is agreed but not charged, so it is not part of the farmer's balance. */
  isToken: boolean;
}

export const NO_PAYMENT_LINK: PaymentLink = { sessionId: null, contractId: null, milestoneId: null };

/** Returns the most specific id of `link`, which identifies it in the form. */
export function getLinkId({ sessionId, milestoneId, contractId }: PaymentLink): string | null {
  return sessionId ?? milestoneId ?? contractId;
}

export function findPaymentTarget(
  targets: PaymentTarget[],
  linkId: string | null,
): PaymentTarget | undefined {
  return targets.find(({ link }) => getLinkId(link) === linkId);
}

export function listPaymentTargets(ledger: Ledger, farmerId: string, localizer: Localizer): PaymentTarget[] {
  const { t, format } = localizer;
  const contractTargets = listContractPayables(ledger, farmerId).map(
    ({ contractId, contractTitle, milestoneId, milestoneTitle, unpaidPaise }) => ({
      link: { ...NO_PAYMENT_LINK, contractId, milestoneId },
      title: `${milestoneTitle ?? t('payments.token')} · ${contractTitle}`,
      unpaidPaise,
      isToken: milestoneId === null,
    }),
  );
  const sessionTargets = listUnpaidCharges(ledger, farmerId)
    .filter(({ kind }) => kind === 'session')
    .map((entry) => ({
      link: { ...NO_PAYMENT_LINK, sessionId: entry.sourceId },
      title: `${describeAccountEntry(entry, localizer).title} · ${format.date(entry.date)}`,
      unpaidPaise: entry.unpaidPaise,
      isToken: false,
    }));
  return [...contractTargets, ...sessionTargets];
}
