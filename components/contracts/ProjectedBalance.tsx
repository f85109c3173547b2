import type { ReactElement } from 'react';

import { FormTotal } from '@/components/common/form/FormTotal';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useFarmerBalance } from '@/components/farmers/queries';

interface ProjectedBalanceProps {
  farmerId: string;
  chargePaise: number;
}

/** Shows the balance of the farmer's whole account after `chargePaise` is billed. */
export function ProjectedBalance({ farmerId, chargePaise }: ProjectedBalanceProps): ReactElement | null {
  const { t, format } = useLocalizer();
  const { data: farmer } = useFarmerBalance(farmerId);
  if (!farmer) return null;

  const balancePaise = farmer.balancePaise + chargePaise;
  return (
    <FormTotal
      label={t(balancePaise < 0 ? 'contracts.projection.advance' : 'contracts.projection.owes')}
      caption={farmer.name}
      value={format.rupees(Math.abs(balancePaise))}
      tone={balancePaise > 0 ? 'danger' : 'success'}
    />
  );
}
