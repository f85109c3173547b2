import { type ReactElement, useState } from 'react';

import { SCAN_DOCUMENT_TYPES, type ScanDocumentType } from '@/api/assistant';
import { AssistantGate } from '@/components/assistant/AssistantGate';
import { useAssistantBlocker } from '@/components/assistant/useAssistantBlocker';
import type { Action, IconAction } from '@/components/common/action';
import { Button } from '@/components/common/Button';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { usePermission } from '@/components/common/hooks/usePermission';
import { useServices } from '@/components/common/hooks/useServices';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { Skeleton } from '@/components/common/states/Skeleton';
import { TopTabs } from '@/components/common/TopTabs';
import { CameraPermission } from '@/components/scanner/CameraPermission';
import { ScanOutcome } from '@/components/scanner/ScanOutcome';
import { Viewfinder } from '@/components/scanner/Viewfinder';
import type { CapturedImage } from '@/services/photos/Photos';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useLocalizer();
  const { camera, photos } = useServices();
  const { runAction } = useFeedback();
  const permission = usePermission(camera);
  const blocker = useAssistantBlocker();
  const [documentType, setDocumentType] = useState<ScanDocumentType>('fuel_bill');
  const [image, setImage] = useState<CapturedImage | null>(null);
  const title = t('scanner.title');

  const galleryAction: IconAction = {
    icon: 'image-outline',
    label: t('scanner.gallery'),
    onPress: () => runAction(() => photos.pickPhoto().then(setImage)),
  };
  const typeAction: Action = {
    label: t('assistant.typeInstead'),
    onPress: () => navigation.replace(documentType === 'fuel_bill' ? 'FuelFillForm' : 'SessionForm'),
  };

  if (image) {
    const footer = (
      <>
        <Button icon="camera-retake-outline" label={t('scanner.retake')} onPress={() => setImage(null)} />
        <Button variant="outline" {...typeAction} />
      </>
    );
    return (
      <Screen title={title} footer={footer}>
        <ScrollBody>
          <AssistantGate>
            <ScanOutcome image={image} documentType={documentType} />
          </AssistantGate>
        </ScrollBody>
      </Screen>
    );
  }
  if (permission.status !== 'granted') {
    return (
      <Screen title={title} headerAction={galleryAction}>
        {permission.status === null ? (
          <Skeleton layout="cards" />
        ) : (
          <CameraPermission permission={permission} typeAction={typeAction} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={blocker && <Button variant="outline" {...typeAction} />}>
      <AssistantGate>
        <TopTabs
          value={documentType}
          onChange={setDocumentType}
          options={SCAN_DOCUMENT_TYPES.map((type) => ({
            value: type,
            label: t(`scanner.documents.${type}.title`),
          }))}
        />
        <Viewfinder onCapture={setImage} galleryAction={galleryAction} />
      </AssistantGate>
    </Screen>
  );
}
