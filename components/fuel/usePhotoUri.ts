import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/components/common/hooks/useServices';

/** The data is `null` while the photo is not on this phone. */
export function usePhotoUri(photoId: string): UseQueryResult<string | null> {
  const { photos } = useServices();
  return useQuery({ queryKey: ['photoUri', photoId], queryFn: () => photos.findPhotoUri(photoId) });
}
