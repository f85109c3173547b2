import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FittedText } from '@/components/common/FittedText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SummaryCard } from '@/components/common/SummaryCard';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/domain/entities';
import { sumPaise } from '@/domain/money';

interface CostSummaryProps {
  costsByCategory: Record<ExpenseCategory, number>;
  /** The active filter. With `null`, the card shows the total and its split. */
  category: ExpenseCategory | null;
}

export function CostSummary({ costsByCategory, category }: CostSummaryProps): ReactElement | null {
  const { t, format } = useLocalizer();
  const totalPaise = sumPaise(Object.values(costsByCategory));
  if (totalPaise === 0) return null;

  const spentCategories = EXPENSE_CATEGORIES.filter((name) => costsByCategory[name] > 0).sort(
    (first, second) => costsByCategory[second] - costsByCategory[first],
  );
  return (
    <SummaryCard>
      <AppText tone="inverse">
        {t(category ? `terms.expenseCategories.${category}` : 'expenses.total')}
      </AppText>
      <FittedText variant="display" tone="inverse">
        {format.rupees(category ? costsByCategory[category] : totalPaise)}
      </FittedText>
      {category ? (
        <AppText variant="caption" tone="inverse">
          {t('expenses.share', {
            percent: format.percent(costsByCategory[category] / totalPaise),
            amount: format.rupees(totalPaise),
          })}
        </AppText>
      ) : (
        spentCategories.map((name) => (
          <View key={name} accessible className="gap-0.5 pt-1.5">
            <View className="flex-row justify-between gap-3">
              <AppText variant="caption" tone="inverse" className="flex-1">
                {t(`terms.expenseCategories.${name}`)}
              </AppText>
              <AppText variant="label" tone="inverse">
                {format.rupees(costsByCategory[name])}
              </AppText>
            </View>
            <View className="h-1.5 rounded-full bg-background/20">
              <View
                className="h-1.5 min-w-1.5 rounded-full bg-accent-bright"
                style={{ width: `${(100 * costsByCategory[name]) / totalPaise}%` }}
              />
            </View>
          </View>
        ))
      )}
    </SummaryCard>
  );
}
