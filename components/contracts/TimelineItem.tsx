import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconDisc } from '@/components/common/IconDisc';
import { RowValue } from '@/components/common/RowValue';
import { SplitRow } from '@/components/common/SplitRow';
import type { StatusTone } from '@/components/common/theme';

interface TimelineItemProps {
  icon: IconName;
  tone: StatusTone;
  title: string;
  subtitle: string;
  amount: string;
  /** The payment status in words, shown below `amount`. */
  statusText: string | null;
  isDropped?: boolean;
  isLast: boolean;
  children?: ReactNode;
}

export function TimelineItem({
  icon,
  tone,
  title,
  subtitle,
  amount,
  statusText,
  isDropped,
  isLast,
  children,
}: TimelineItemProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconDisc icon={icon} tone={tone} size={40} />
        {!isLast && <View className={`w-0.5 flex-1 ${tone === 'success' ? 'bg-accent' : 'bg-border'}`} />}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
        <SplitRow
          trailing={
            <RowValue value={amount} caption={statusText} captionTone={tone} isStruckThrough={isDropped} />
          }
        >
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption">{subtitle}</AppText>
        </SplitRow>
        {children}
      </View>
    </View>
  );
}
