import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { TextButton } from '@/components/common/TextButton';
import { MAX_PHOTO_SIDE_PIXELS } from '@/domain/limits';
import type { CapturedImage } from '@/services/photos/Photos';

import { BillPhoto, SavedBillPhoto } from './BillPhoto';
import type { FuelFillForm } from './fuelFillSchema';

export function FuelPhotoField({ form }: { form: FuelFillForm }): ReactElement {
  const { t } = useLocalizer();
  const { camera, links, photos } = useServices();
  const { runAction } = useFeedback();
  const [photoId, newPhoto] = useWatch({ control: form.control, name: ['photoId', 'newPhoto'] });
  const requestConfirmation = useConfirmation();

  function replacePhoto(image: CapturedImage | null): void {
    form.setValue('photoId', null, { shouldDirty: true });
    form.setValue('newPhoto', image, { shouldDirty: true });
  }

  async function attachPhoto(getImage: () => Promise<CapturedImage | null>): Promise<void> {
    const image = await getImage();
    if (image) replacePhoto(await photos.compressPhoto(image, MAX_PHOTO_SIDE_PIXELS));
  }

  async function takePhoto(): Promise<void> {
    if ((await camera.requestPermission()) === 'granted') return attachPhoto(photos.takePhoto);

    const shouldOpenSettings = await requestConfirmation({
      icon: 'camera-off-outline',
      title: t('fuel.photo.cameraDeniedTitle'),
      message: t('fuel.photo.cameraDenied'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await links.openSystemSettings();
  }

  return (
    <FieldFrame label={t('fuel.photo.title')} isOptional>
      {newPhoto && <BillPhoto uri={newPhoto.uri} />}
      {photoId !== null && <SavedBillPhoto photoId={photoId} />}
      {newPhoto || photoId !== null ? (
        <TextButton
          icon="close"
          tone="danger"
          label={t('fuel.photo.remove')}
          onPress={() => replacePhoto(null)}
        />
      ) : (
        <Columns>
          <Button
            variant="outline"
            icon="camera-outline"
            label={t('fuel.photo.take')}
            onPress={() => runAction(takePhoto)}
          />
          <Button
            variant="outline"
            icon="image-outline"
            label={t('fuel.photo.pick')}
            onPress={() => runAction(() => attachPhoto(photos.pickPhoto))}
          />
        </Columns>
      )}
    </FieldFrame>
  );
}
