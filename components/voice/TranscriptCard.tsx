import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeApiError } from '@/components/account/describeApiError';
import { PendingLine } from '@/components/assistant/PendingLine';
import { SessionFormRedirect } from '@/components/assistant/SessionFormRedirect';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { type Deletion, useDeletion } from '@/components/common/hooks/useDeletion';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { IconButton } from '@/components/common/IconButton';
import { useParsedTranscript } from '@/components/voice/queries';
import {
  deletePendingTranscript,
  type PendingTranscript,
  savePendingTranscript,
} from '@/db/repositories/pendingTranscripts';

interface TranscriptCardProps {
  transcript: PendingTranscript;
  canParse: boolean;
  /** The selected transcript opens the session form as soon as it is parsed. */
  isSelected: boolean;
  onSelect: () => void;
  defaultFarmerId?: string | null;
}

function TranscriptStatus({
  transcript,
  canParse,
  isSelected,
  onSelect,
  defaultFarmerId,
}: TranscriptCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isFocused = useIsFocused();
  const { data: extracted, error, isFetching, refetch } = useParsedTranscript(transcript, canParse);

  if (isFetching) return <PendingLine label={t('voice.kept.reading')} />;
  if (error && canParse) {
    return (
      <Banner
        tone="danger"
        message={describeApiError(error, localizer)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!extracted) return <AppText variant="caption">{t('voice.kept.waiting')}</AppText>;
  if (Object.keys(extracted).length === 0)
    return <Banner tone="warning" message={t('voice.kept.notUnderstood')} />;
  if (!isSelected || !isFocused) return <Button label={t('voice.kept.review')} onPress={onSelect} />;
  return (
    <SessionFormRedirect
      extraction={{
        extracted,
        source: 'voice',
        capturedOn: transcript.spokenOn,
        transcriptId: transcript.id,
      }}
      defaultFarmerId={defaultFarmerId}
    />
  );
}

export function TranscriptCard(props: TranscriptCardProps): ReactElement {
  const { t, format } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const requestDeletion = useDeletion();
  const { transcript } = props;
  const deletion: Deletion = {
    title: t('voice.kept.deleteTitle'),
    onDelete: () => deletePendingTranscript(ledger, transcript.id),
    onUndo: () => savePendingTranscript(ledger, transcript),
  };
  return (
    <Card className="gap-2">
      <View className="flex-row gap-2">
        <View className="flex-1">
          <AppText variant="caption">{format.relativeDate(transcript.spokenOn, today)}</AppText>
          <AppText variant="title">{transcript.text}</AppText>
        </View>
        <IconButton
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => requestDeletion(deletion)}
        />
      </View>
      <TranscriptStatus {...props} />
    </Card>
  );
}
