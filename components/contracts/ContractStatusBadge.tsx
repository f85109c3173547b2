import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { StatusTone } from '@/components/common/theme';
import type { ContractStatus } from '@/domain/contractState';

const STATUS_TONES: Record<ContractStatus, StatusTone> = {
  draft: 'neutral',
  locked: 'warning',
  active: 'success',
  completed: 'success',
  closed: 'neutral',
  defaulted: 'danger',
  cancelled: 'neutral',
};

export function ContractStatusBadge({ status }: { status: ContractStatus }): ReactElement {
  const { t } = useLocalizer();
  return <Badge label={t(`contracts.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
