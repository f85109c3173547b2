import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { StatusTone } from '@/components/common/theme';
import type { CreditAssessment } from '@/db/reports/credit';
import {
  CREDIT_COMPONENT_NAMES,
  type CreditBand,
  MAX_CREDIT_SCORE,
  MIN_CREDIT_SCORE,
} from '@/domain/creditScore';
import { formatComponentValues } from '@/i18n/creditTexts';

import { ScoreGauge } from './ScoreGauge';

const BAND_TONES: Record<CreditBand, StatusTone> = {
  strong: 'success',
  good: 'success',
  fair: 'warning',
  weak: 'danger',
};

export function ScoreSummary({ assessment }: { assessment: CreditAssessment }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { score, band, components } = assessment;
  const rating = t(`credit.bands.${band}`);
  const componentValues = formatComponentValues(assessment, localizer);

  return (
    <>
      <ScoreGauge
        score={score}
        minScore={MIN_CREDIT_SCORE}
        maxScore={MAX_CREDIT_SCORE}
        rating={rating}
        tone={BAND_TONES[band]}
        accessibilityLabel={t('credit.gauge', { score, max: MAX_CREDIT_SCORE, rating })}
      />
      <AppText variant="caption" className="-mt-2 text-center">
        {t('credit.selfRecorded')}
      </AppText>
      <Card className="gap-1">
        {CREDIT_COMPONENT_NAMES.map((name) => (
          <View key={name} accessible>
            <DetailRow label={t(`credit.components.${name}`)} value={componentValues[name]} />
            <ProgressBar fraction={components[name].ratio} />
          </View>
        ))}
      </Card>
    </>
  );
}
