import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Image, View } from 'react-native';

import type { ScanDocumentType } from '@/api/assistant';
import { hasErrorCode } from '@/api/errors';
import { AssistantErrorState } from '@/components/assistant/AssistantErrorState';
import { PendingLine } from '@/components/assistant/PendingLine';
import { SessionFormRedirect } from '@/components/assistant/SessionFormRedirect';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useScan } from '@/components/scanner/queries';
import { buildFuelFillPrefill, buildSlipExtraction } from '@/components/scanner/scanPrefill';
import type { CapturedImage } from '@/services/photos/Photos';

interface ScanOutcomeProps {
  image: CapturedImage;
  documentType: ScanDocumentType;
}

/** Sends `image`, then opens the prefilled form or says why it cannot. */
export function ScanOutcome({ image, documentType }: ScanOutcomeProps): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: scan, error, isFetching, refetch } = useScan(image, documentType);
  const isReadable = Object.keys(scan?.fuelBill ?? scan?.session ?? {}).length > 0;

  useEffect(() => {
    if (scan?.fuelBill && isReadable && isFocused) {
      navigation.dispatch(
        StackActions.replace('FuelFillForm', { prefill: buildFuelFillPrefill(scan, today) }),
      );
    }
  }, [isFocused, isReadable, navigation, scan, today]);

  if (hasErrorCode(error, 'feature_unavailable'))
    return <EmptyState illustration="camera" title={t('scanner.notInstalled')} />;
  if ((scan && !isReadable) || hasErrorCode(error, 'unsupported_media_type')) {
    return (
      <EmptyState
        illustration="search"
        title={t('scanner.unreadable.title')}
        message={t('scanner.unreadable.message')}
      />
    );
  }
  if (error && !isFetching) return <AssistantErrorState error={error} onRetry={refetch} />;
  return (
    <>
      <View className="min-h-40 grow overflow-hidden rounded-3xl bg-surface">
        <Image source={{ uri: image.uri }} resizeMode="contain" className="absolute inset-0" />
      </View>
      {scan?.session && isFocused ? (
        <SessionFormRedirect extraction={buildSlipExtraction(scan, today)} />
      ) : (
        <View className="items-center">
          <PendingLine label={t('scanner.reading')} />
        </View>
      )}
    </>
  );
}
