import type { ReactElement } from 'react';

import { ChipRow } from '@/components/common/ChipRow';
import { FilterChip } from '@/components/common/FilterChip';
import { DateRangeBox } from '@/components/common/form/DateRangeBox';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { useImplements, useTractors } from '@/components/fleet/queries';
import { buildImplementOption } from '@/components/sessions/implementOption';
import { listPeriodOptions, type SessionPeriod } from '@/components/sessions/sessionPeriods';
import type { SessionFilters } from '@/db/repositories/sessions';
import { PAID_STATUSES } from '@/domain/allocation';

export interface ChipFilters extends Required<
  Pick<SessionFilters, 'paidStatus' | 'range' | 'implementId' | 'tractorId'>
> {
  period: SessionPeriod | null;
}

export const NO_FILTERS: ChipFilters = {
  paidStatus: null,
  period: null,
  range: null,
  implementId: null,
  tractorId: null,
};

interface SessionFilterBarProps {
  filters: ChipFilters;
  onChange: (filters: ChipFilters) => void;
}

export function SessionFilterBar({ filters, onChange }: SessionFilterBarProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { data: tractors = [] } = useTractors();
  const { data: farmImplements = [] } = useImplements();
  const periodOptions = listPeriodOptions(useToday(), localizer);

  function changePeriod(period: SessionPeriod | null): void {
    onChange({
      ...filters,
      period,
      range: periodOptions.find(({ value }) => value === period)?.range ?? null,
    });
  }

  return (
    <>
      <ChipRow>
        <FilterChip
          label={t('sessions.paidFilter')}
          options={PAID_STATUSES.map((value) => ({ value, label: t(`sessions.paidStatus.${value}`) }))}
          value={filters.paidStatus}
          onChange={(paidStatus) => onChange({ ...filters, paidStatus })}
        />
        <FilterChip
          label={t('common.date')}
          options={periodOptions}
          value={filters.period}
          onChange={changePeriod}
        />
        <FilterChip
          label={t('common.implement')}
          options={farmImplements.map((implement) => buildImplementOption(implement, t))}
          value={filters.implementId}
          onChange={(implementId) => onChange({ ...filters, implementId })}
        />
        {tractors.length > 0 && (
          <FilterChip
            label={t('common.tractor')}
            options={tractors.map(({ id, name }) => ({ value: id, label: name }))}
            value={filters.tractorId}
            onChange={(tractorId) => onChange({ ...filters, tractorId })}
          />
        )}
      </ChipRow>
      {filters.period === 'custom' && filters.range && (
        <DateRangeBox value={filters.range} onChange={(range) => onChange({ ...filters, range })} />
      )}
    </>
  );
}
