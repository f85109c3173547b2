import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '../hooks/useLocalizer';
import { EmptyState } from './EmptyState';

/** Shown for a record that was deleted, here or on another phone. */
export function NotFoundState(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.close'), onPress: navigation.goBack }}
    />
  );
}
