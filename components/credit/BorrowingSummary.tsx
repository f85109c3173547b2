import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Columns } from '@/components/common/Columns';
import { FittedText } from '@/components/common/FittedText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { StatTile } from '@/components/common/StatTile';
import { SummaryCard } from '@/components/common/SummaryCard';
import { TextButton } from '@/components/common/TextButton';
import type { CreditAssessment } from '@/db/reports/credit';
import { MIN_LENDING_DSCR } from '@/domain/borrowing';
import { explainBorrowingPower, formatDscr } from '@/i18n/creditTexts';

export function BorrowingSummary({ assessment }: { assessment: CreditAssessment }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const { dscr, monthlyEmiPaise, borrowingPowerPaise } = assessment.capacity;
  const isDscrLow = dscr !== null && dscr < MIN_LENDING_DSCR;

  return (
    <>
      <Columns>
        <StatTile
          label={t('credit.dscr')}
          value={formatDscr(dscr, localizer)}
          tone={isDscrLow ? 'danger' : 'success'}
        />
        <StatTile label={t('credit.monthlyEmis')} value={format.rupees(monthlyEmiPaise)} />
      </Columns>
      <SummaryCard>
        <AppText tone="inverse">{t('credit.power.title')}</AppText>
        <FittedText variant="display" tone="inverse">
          {format.rupees(borrowingPowerPaise)}
        </FittedText>
        <AppText variant="caption" tone="inverse">
          {explainBorrowingPower(assessment, localizer)}
        </AppText>
        {borrowingPowerPaise > 0 && (
          <TextButton
            label={t('credit.power.changeRate')}
            icon="pencil-outline"
            tone="inverse"
            className="-mb-3"
            onPress={() => navigation.navigate('InterestRateForm')}
          />
        )}
      </SummaryCard>
    </>
  );
}
