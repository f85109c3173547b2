import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { listLockViolations, sumPercents } from '@/domain/contractTerms';
import type { Contract } from '@/domain/entities';

/** Explains why Lock is disabled. Renders nothing for a draft that can be locked. */
export function LockViolationBanner({ contract }: { contract: Contract }): ReactElement | null {
  const { t, format } = useLocalizer();
  const percent = format.decimal(sumPercents(contract.milestones));
  const messages = listLockViolations(contract).map((violation) =>
    t(`contracts.lockViolations.${violation}`, { percent }),
  );
  if (messages.length === 0) return null;

  return <Banner tone="warning" title={t('contracts.lockViolations.title')} message={messages.join('\n')} />;
}
