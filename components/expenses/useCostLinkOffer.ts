import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { findCostMatchingFill, linkCostToFill } from '@/db/repositories/fillLinks';
import type { FuelFill } from '@/domain/entities';

import { describeCost } from './describeCost';

/** Returns a function that asks whether a saved fill repeats diesel entered on another form, and links the two. */
export function useCostLinkOffer(): (fill: FuelFill) => Promise<void> {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const ledger = useLedger();
  const requestConfirmation = useConfirmation();
  const { runAction } = useFeedback();

  return async (fill) => {
    const cost = findCostMatchingFill(ledger, fill);
    if (!cost) return;
    const details = [
      t('terms.expenseCategories.diesel'),
      format.date(cost.date),
      describeCost(cost, localizer),
    ];
    const isSameCost = await requestConfirmation({
      icon: 'gas-station',
      title: t('expenses.link.question'),
      message: `${details.filter(Boolean).join(' · ')}\n${t('expenses.link.hint')}`,
      confirmLabel: t('expenses.link.same', { amount: format.rupees(cost.amountPaise) }),
      cancelLabel: t('expenses.link.separate'),
    });
    if (isSameCost) await runAction(() => linkCostToFill(ledger, cost, fill.id));
  };
}
