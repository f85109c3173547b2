import type { ReactElement } from 'react';
import { ActivityIndicator, Image } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { COLORS } from '@/components/common/theme';

import { usePhotoUri } from './usePhotoUri';

export function BillPhoto({ uri }: { uri: string }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Image
      accessible
      aria-label={t('fuel.photo.title')}
      source={{ uri }}
      resizeMode="contain"
      className="aspect-[3/4] w-full rounded-2xl bg-surface"
    />
  );
}

export function SavedBillPhoto({ photoId }: { photoId: string }): ReactElement {
  const { t } = useLocalizer();
  const { data: uri, isFetching, refetch } = usePhotoUri(photoId);
  if (uri) return <BillPhoto uri={uri} />;
  if (isFetching)
    return <ActivityIndicator aria-label={t('common.loading')} color={COLORS.primary} className="h-20" />;
  return (
    <Banner
      icon="image-off-outline"
      message={t('fuel.photo.unavailable')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
