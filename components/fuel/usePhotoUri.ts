import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccountManager } from '@/components/account/useAccountManager';
import { useServices } from '@/components/common/hooks/useServices';
import { loadPhotoUri } from '@/sync/photos/transferPhoto';

/** The data is `null` when the photo is not on this phone and cannot be downloaded. */
export function usePhotoUri(photoId: string): UseQueryResult<string | null> {
  const services = useServices();
  const accountManager = useAccountManager();
  return useQuery({
    queryKey: ['photoUri', photoId],
    queryFn: () => loadPhotoUri(services, accountManager.getToken(), photoId),
  });
}
