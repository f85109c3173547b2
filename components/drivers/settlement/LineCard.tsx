import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconButton } from '@/components/common/IconButton';

interface LineCardProps {
  title: string;
  onRemove: () => void;
  children: ReactNode;
}

/** The fields of one removable settlement line. Its 16 dp padding matches the gutter that a `ChipRow` spans. */
export function LineCard({ title, onRemove, children }: LineCardProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <View className="overflow-hidden rounded-2xl border border-border">
      <View className="flex-row items-center gap-2 bg-surface pl-4">
        <AppText role="heading" variant="strong" className="flex-1">
          {title}
        </AppText>
        <IconButton icon="close" label={t('drivers.settlement.removeLine', { title })} onPress={onRemove} />
      </View>
      <View className="gap-3 px-4 py-3">{children}</View>
    </View>
  );
}
