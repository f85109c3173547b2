import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FittedText } from '@/components/common/FittedText';
import { Icon } from '@/components/common/Icon';
import type { Tone } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';

interface ReportCardProps {
  label: string;
  value: string;
  tone?: Tone;
  /** Opens the entries behind `value`. */
  onPress: () => void;
  children: ReactNode;
}

export function ReportCard({ label, value, tone, onPress, children }: ReportCardProps): ReactElement {
  return (
    <Card className="gap-1">
      <Touchable onPress={onPress} className="flex-row items-center">
        <View className="flex-1">
          <AppText variant="caption">{label}</AppText>
          <FittedText variant="heading" tone={tone}>
            {value}
          </FittedText>
        </View>
        <Icon name="chevron-right" tone="secondary" />
      </Touchable>
      {children}
    </Card>
  );
}
