import type { Ledger } from '@/db/ledger';
import { findRecord } from '@/db/records';
import { getRefundablePaise } from '@/db/repositories/contracts';
import { type FarmerBalance, findFarmerBalance } from '@/db/repositories/farmerBalances';
import { getBalanceExcludingEntry } from '@/db/repositories/farmerLedger';
import type { AdjustmentKind, FarmerAdjustment } from '@/domain/entities';

import type { PaymentRoutes } from './routes';

export interface AdjustmentDraft {
  /** `null` for a new adjustment. */
  adjustment: FarmerAdjustment | null;
  farmer: FarmerBalance;
  kind: AdjustmentKind;
  /** The farmer's balance without this adjustment. */
  balancePaise: number;
  /** The amount of `kind` that brings `balancePaise` to zero, or 0 when there is none. */
  settlingPaise: number;
  initialAmountPaise: number;
}

function getSettlingPaise(kind: AdjustmentKind, balancePaise: number): number {
  if (kind === 'opening_due') return 0;
  return Math.max(0, kind === 'refund' ? -balancePaise : balancePaise);
}

/** Returns `null` when the farmer or the edited adjustment no longer exists. */
export function loadAdjustmentDraft(
  ledger: Ledger,
  params: PaymentRoutes['AdjustmentForm'],
): AdjustmentDraft | null {
  const adjustment =
    'adjustmentId' in params ? findRecord(ledger, 'farmerAdjustment', params.adjustmentId) : null;
  const source = 'kind' in params ? params : adjustment;
  const farmer = source && findFarmerBalance(ledger, source.farmerId);
  if (!farmer) return null;

  const { kind } = source;
  const balancePaise = getBalanceExcludingEntry(ledger, farmer.id, adjustment?.id);
  const settlingPaise = getSettlingPaise(kind, balancePaise);
  const suggestedPaise = kind === 'refund' ? getRefundablePaise(ledger, farmer.id) : settlingPaise;
  const initialAmountPaise = adjustment?.amountPaise ?? suggestedPaise;
  return { adjustment, farmer, kind, balancePaise, settlingPaise, initialAmountPaise };
}
