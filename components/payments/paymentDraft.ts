import { z } from 'zod';

import type { FieldSchemas } from '@/components/common/form/fieldSchemas';
import {
  findPaymentTarget,
  getLinkId,
  listPaymentTargets,
  type PaymentLink,
} from '@/components/payments/paymentTargets';
import { findRecord } from '@/db/findRecords';
import type { Ledger } from '@/db/ledger';
import { getBalanceExcludingEntry } from '@/db/repositories/farmerLedger';
import { toBusinessDate } from '@/domain/dates';
import { type Payload, type Payment, PAYMENT_MODES, type PaymentMode } from '@/domain/entities';
import { formatPositiveRupeeInput } from '@/domain/money';
import type { Localizer } from '@/i18n/localizer';

/** With `paymentId` the form edits that payment; the other parameters prefill a new one. */
export interface PaymentFormParams {
  paymentId?: string;
  farmerId?: string;
  sessionId?: string;
  contractId?: string;
  milestoneId?: string;
  amountPaise?: number;
  mode?: PaymentMode;
}

export type PaymentFormValues = {
  farmerId: string | null;
  amountPaise: string;
  mode: PaymentMode;
  date: string;
  reference: string;
  linkId: string | null;
  discountsRemainder: boolean;
};

export type PaymentFormOutput = Omit<Payload<'payment'>, keyof PaymentLink> &
  Pick<PaymentFormValues, 'linkId' | 'discountsRemainder'>;

export interface PaymentDraft {
  /** `null` for a new payment. */
  payment: Payment | null;
  /** It stays selectable even when its target is fully paid. */
  initialLink: PaymentLink;
  /** False while the amount is only a suggestion, which follows the farmer and the link. */
  isAmountChosen: boolean;
  values: PaymentFormValues;
}

export function createPaymentSchema(
  fields: FieldSchemas,
  { t }: Localizer,
): z.ZodType<PaymentFormOutput, PaymentFormValues> {
  return z.object({
    farmerId: fields.choice(t('common.farmer')),
    amountPaise: fields.amount(t('common.amount')),
    mode: z.enum(PAYMENT_MODES),
    date: z.string(),
    reference: fields.optional(fields.text(t('payments.reference'))),
    linkId: z.string().nullable(),
    discountsRemainder: z.boolean(),
  });
}

/** Returns what is left of the linked target, and otherwise the whole balance. */
export function getSuggestedPaymentPaise(
  ledger: Ledger,
  farmerId: string | null,
  linkId: string | null,
  localizer: Localizer,
): number {
  if (farmerId === null) return 0;
  const target = findPaymentTarget(listPaymentTargets(ledger, farmerId, localizer), linkId);
  return target?.unpaidPaise ?? getBalanceExcludingEntry(ledger, farmerId);
}

/** Returns `null` when `params.paymentId` names a payment that no longer exists. */
export function loadPaymentDraft(
  ledger: Ledger,
  params: PaymentFormParams,
  localizer: Localizer,
): PaymentDraft | null {
  const payment = params.paymentId ? findRecord(ledger, 'payment', params.paymentId) : null;
  if (params.paymentId && !payment) return null;

  const {
    farmerId = null,
    sessionId = null,
    contractId = null,
    milestoneId = null,
    mode = 'cash',
    amountPaise,
  } = payment ?? params;
  const initialLink = { sessionId, contractId, milestoneId };
  const linkId = getLinkId(initialLink);
  const initialAmountPaise = amountPaise ?? getSuggestedPaymentPaise(ledger, farmerId, linkId, localizer);
  return {
    payment,
    initialLink,
    isAmountChosen: amountPaise !== undefined,
    values: {
      farmerId,
      amountPaise: formatPositiveRupeeInput(initialAmountPaise, localizer.language),
      mode,
      date: payment?.date ?? toBusinessDate(ledger.getNow()),
      reference: payment?.reference ?? '',
      linkId,
      discountsRemainder: false,
    },
  };
}
