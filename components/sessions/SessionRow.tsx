import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import type { StatusTone } from '@/components/common/theme';
import { ImplementDisc } from '@/components/fleet/ImplementDisc';
import { getImplementName } from '@/components/fleet/implementName';
import type { SessionDetails } from '@/db/repositories/sessions';
import type { PaidStatus } from '@/domain/allocation';

const PAID_STATUS_TONES: Record<PaidStatus, StatusTone> = {
  paid: 'success',
  partial: 'warning',
  unpaid: 'danger',
};

interface SessionRowProps {
  session: SessionDetails;
  /** Replaces the implement and the measure. */
  subtitle?: string;
}

function SessionAmount({ session: { amountPaise, unpaidPaise, paidStatus } }: SessionRowProps): ReactElement {
  const { t, format } = useLocalizer();
  if (paidStatus === null) return <Badge label={t('contracts.contract')} />;

  const label =
    paidStatus === 'partial'
      ? t('payments.amountLeft', { amount: format.rupees(unpaidPaise) })
      : t(`sessions.paidStatus.${paidStatus}`);
  return (
    <>
      <AppText variant="strong">{format.rupees(amountPaise)}</AppText>
      <Badge label={label} tone={PAID_STATUS_TONES[paidStatus]} />
    </>
  );
}

export function SessionRow({ session, subtitle }: SessionRowProps): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const { implement } = session;
  const implementName = implement ? getImplementName(implement, t) : t('farmers.entry.work');

  return (
    <ListRow
      title={session.farmerName ?? t('common.farmer')}
      subtitle={subtitle ?? `${implementName} · ${format.workMeasure(session)}`}
      leading={<ImplementDisc kind={implement?.kind ?? 'custom'} size={48} />}
      trailing={<SessionAmount session={session} />}
      syncState={session.syncState}
      onPress={() => navigation.navigate('SessionForm', { sessionId: session.id })}
    />
  );
}
