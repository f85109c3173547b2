import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconAction } from './action';
import { AppText } from './AppText';
import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { useLocalizer } from './hooks/useLocalizer';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** False on the five tabs. */
  hasBackButton?: boolean;
  headerAction?: IconAction;
}

export function Header({ title, subtitle, hasBackButton = true, headerAction }: HeaderProps): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  // An empty side only centres the title, so a narrow layout gives its width to the title.
  const sideClassName = isNarrow ? '' : 'w-12';
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
      <View className={sideClassName}>
        {hasBackButton && (
          <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
        )}
      </View>
      <View className="flex-1">
        <AppText
          role="heading"
          variant={isNarrow ? 'strong' : 'title'}
          numberOfLines={2}
          className="text-center"
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={2} className="text-center">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className={sideClassName}>{headerAction && <IconButton {...headerAction} />}</View>
    </View>
  );
}
