import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { scanDocument, type ScanDocumentType, type ScanResult } from '@/api/assistant';
import { useApiClient } from '@/components/account/useAccountManager';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { MAX_PHOTO_SIDE_PIXELS } from '@/domain/limits';
import type { CapturedImage } from '@/services/photos/Photos';

export interface Scan extends ScanResult {
  /** The compressed image that was sent. */
  photo: CapturedImage;
}

export function useScan(image: CapturedImage, documentType: ScanDocumentType): UseQueryResult<Scan> {
  const client = useApiClient();
  const { photos } = useServices();
  const { language } = useLocalizer();
  return useQuery({
    queryKey: ['scan', documentType, image.uri],
    queryFn: async () => {
      const photo = await photos.compressPhoto(image, MAX_PHOTO_SIDE_PIXELS);
      const result = await scanDocument(client, {
        image: await photos.createFormPart(photo),
        documentType,
        language,
      });
      return { ...result, photo };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
