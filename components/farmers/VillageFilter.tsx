import type { ReactElement } from 'react';

import { FilterChip } from '@/components/common/FilterChip';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useVillages } from '@/components/farmers/queries';

interface VillageFilterProps {
  village: string | null;
  onChange: (village: string | null) => void;
}

export function VillageFilter({ village, onChange }: VillageFilterProps): ReactElement | null {
  const { t } = useLocalizer();
  const { data: villages = [] } = useVillages();
  if (villages.length === 0 && village === null) return null;
  return (
    <FilterChip
      label={t('common.village')}
      options={villages.map(({ name }) => ({ value: name, label: name }))}
      value={village}
      onChange={onChange}
    />
  );
}
