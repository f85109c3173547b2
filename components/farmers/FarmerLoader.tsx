import type { ReactNode } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Screen } from '@/components/common/Screen';
import { QueryView } from '@/components/common/states/QueryView';
import { Skeleton } from '@/components/common/states/Skeleton';
import { useFarmerBalance } from '@/components/farmers/queries';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';

interface FarmerLoaderProps {
  farmerId: string;
  /** Renders the whole screen. */
  children: (farmer: FarmerBalance) => ReactNode;
}

/** Keeps one farmer's balance current, and renders the screen's loading, error and not-found states. */
export function FarmerLoader({ farmerId, children }: FarmerLoaderProps): ReactNode {
  const { t } = useLocalizer();
  const query = useFarmerBalance(farmerId);
  if (query.isSuccess && query.data?.id === farmerId) return children(query.data);
  return (
    <Screen title={t('common.farmer')}>
      <QueryView query={query}>{() => <Skeleton layout="detail" />}</QueryView>
    </Screen>
  );
}
