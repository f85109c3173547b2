import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AuditTip } from '@/api/assistant';
import { useTipNavigation } from '@/components/audit/useTipNavigation';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { UnscaledText } from '@/components/common/UnscaledText';

export function TipCard({ tip, rank }: { tip: AuditTip; rank: number }): ReactElement {
  const { t, format } = useLocalizer();
  const openTip = useTipNavigation();
  const {
    key,
    stakePaise,
    isEstimate,
    scoreGain = 0,
    parameters: { name, percent },
  } = tip;
  const amount = format.rupees(stakePaise);
  return (
    <Card onPress={() => openTip(tip)} className="flex-row items-center gap-3">
      <View className="h-8 w-8 items-center justify-center self-start rounded-full bg-navigation-background">
        <UnscaledText variant="strong" tone="inverse">
          {rank}
        </UnscaledText>
      </View>
      <View className="flex-1 gap-1">
        <AppText variant="strong">{t(`audit.tips.${key}.title`, { name, percent })}</AppText>
        {(stakePaise > 0 || scoreGain > 0) && (
          <View className="flex-row flex-wrap gap-1.5">
            {stakePaise > 0 && (
              <Badge tone="warning" label={isEstimate ? t('audit.estimate', { amount }) : amount} />
            )}
            {scoreGain > 0 && <Badge tone="success" label={t('audit.scoreGain', { points: scoreGain })} />}
          </View>
        )}
        <AppText variant="caption">{t(`audit.tips.${key}.message`, { name, percent })}</AppText>
      </View>
      <Chevron />
    </Card>
  );
}
