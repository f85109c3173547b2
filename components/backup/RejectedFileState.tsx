import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';

export interface RejectedFile {
  fileName: string;
  /** Names the cause and the remedy. */
  message: string;
}

export function RejectedFileState({ fileName, message }: RejectedFile): ReactElement {
  const { t } = useLocalizer();
  return (
    <ScrollBody>
      <EmptyState illustration="warning" title={t('backup.fileRejected')} message={message}>
        <Badge label={fileName} />
      </EmptyState>
    </ScrollBody>
  );
}
