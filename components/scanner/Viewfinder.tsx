import { type ReactElement, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import type { IconAction } from '@/components/common/action';
import { AppText } from '@/components/common/AppText';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { EmptyState } from '@/components/common/states/EmptyState';
import { Touchable } from '@/components/common/Touchable';
import type { CameraHandle } from '@/services/camera/Camera';
import type { CapturedImage } from '@/services/photos/Photos';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

interface ViewfinderProps {
  onCapture: (image: CapturedImage) => void;
  galleryAction: IconAction;
}

export function Viewfinder({ onCapture, galleryAction }: ViewfinderProps): ReactElement {
  const { t } = useLocalizer();
  const { camera } = useServices();
  const { runAction } = useFeedback();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const markReady = useCallback(() => setStatus('ready'), []);

  async function capturePhoto(): Promise<void> {
    setStatus('capturing');
    await runAction(() => cameraRef.current?.capturePhoto().then(onCapture));
    markReady();
  }

  if (status === 'failed')
    return <EmptyState illustration="camera" title={t('scanner.cameraFailed')} action={galleryAction} />;
  return (
    <>
      <View className="mx-4 mt-1 flex-1 overflow-hidden rounded-3xl bg-navigation-background">
        <View className="flex-1">
          <camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={markReady}
            onError={() => setStatus('failed')}
          />
          <View pointerEvents="none" className="absolute inset-6">
            {CORNER_CLASSES.map((cornerClassName) => (
              <View
                key={cornerClassName}
                className={`absolute h-12 w-12 border-accent-bright ${cornerClassName}`}
              />
            ))}
          </View>
        </View>
        <AppText variant="label" tone="inverse" className="p-3 text-center">
          {t('scanner.hint')}
        </AppText>
      </View>
      <View className="flex-row items-center justify-evenly py-4">
        <IconButton {...galleryAction} />
        <Touchable
          aria-label={t('scanner.capture')}
          disabled={status !== 'ready'}
          onPress={capturePhoto}
          className="h-20 w-20 items-center justify-center rounded-full border-[6px] border-success-background bg-primary"
        >
          <Icon name="camera" size={32} tone="inverse" />
        </Touchable>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}
