import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ScoreGauge } from '@/components/credit/ScoreGauge';
import { MAX_FLEET_SCORE } from '@/domain/fleetScore';

const MIN_GOOD_SCORE = 75;
const MIN_FAIR_SCORE = 50;
const RATING_TONES = { good: 'success', fair: 'warning', poor: 'danger' } as const;

function getRating(score: number): keyof typeof RATING_TONES {
  if (score >= MIN_GOOD_SCORE) return 'good';
  return score >= MIN_FAIR_SCORE ? 'fair' : 'poor';
}

export function FleetScoreGauge({ score }: { score: number }): ReactElement {
  const { t } = useLocalizer();
  const rating = getRating(score);
  const ratingText = t(`reports.fleetScore.ratings.${rating}`);
  return (
    <ScoreGauge
      score={score}
      minScore={0}
      maxScore={MAX_FLEET_SCORE}
      rating={ratingText}
      tone={RATING_TONES[rating]}
      accessibilityLabel={`${t('reports.fleetScore.title')}: ${score}, ${ratingText}`}
    />
  );
}
