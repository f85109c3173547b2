import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DonutChart } from '@/components/charts/DonutChart';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ColorToken } from '@/components/common/theme';
import { ReportCard } from '@/components/reports/ReportCard';
import type { BusinessReport } from '@/db/reports/businessReport';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/domain/entities';

const CATEGORY_COLORS: Record<ExpenseCategory, ColorToken> = {
  diesel: 'primary',
  spares: 'chart-orange',
  service: 'accent-bright',
  wages: 'illustration-background',
  other: 'border-strong',
};

export function CostsCard({ report: { range, totals } }: { report: BusinessReport }): ReactElement | null {
  const { t, format } = useLocalizer();
  const { navigate } = useNavigation();
  const { costsPaise, costsByCategory } = totals;
  if (costsPaise === 0) return null;
  return (
    <ReportCard
      label={t('reports.costs')}
      value={format.rupees(costsPaise)}
      onPress={() => navigate('CostEntries', { range })}
    >
      <DonutChart
        slices={EXPENSE_CATEGORIES.filter((category) => costsByCategory[category] > 0).map((category) => ({
          label: t(`terms.expenseCategories.${category}`),
          value: costsByCategory[category],
          valueText: format.rupees(costsByCategory[category]),
          color: CATEGORY_COLORS[category],
          onPress: () => navigate('CostEntries', { range, category }),
        }))}
      />
    </ReportCard>
  );
}
