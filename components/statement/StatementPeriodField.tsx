import { type ReactElement, useState } from 'react';

import { ChipGroup } from '@/components/common/ChipGroup';
import { DateRangeBox } from '@/components/common/form/DateRangeBox';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { type DateRange, getFinancialYearRange, getMonthRange } from '@/domain/dates';

type PeriodPreset = 'allTime' | 'thisMonth' | 'financialYear' | 'custom';

interface StatementPeriodFieldProps {
  /** `null` for all time. */
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

export function StatementPeriodField({ range, onChange }: StatementPeriodFieldProps): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const [preset, setPreset] = useState<PeriodPreset>('allTime');
  const monthToDate = { from: getMonthRange(today).from, to: today };
  const rangeByPreset = {
    allTime: null,
    thisMonth: monthToDate,
    financialYear: { from: getFinancialYearRange(today).from, to: today },
    custom: range ?? monthToDate,
  };

  function selectPreset(nextPreset: PeriodPreset): void {
    setPreset(nextPreset);
    onChange(rangeByPreset[nextPreset]);
  }

  return (
    <>
      <FieldFrame label={t('statement.period')}>
        <ChipGroup<PeriodPreset>
          options={[
            { value: 'allTime', label: t('statement.allTime') },
            { value: 'thisMonth', label: t('statement.thisMonth') },
            { value: 'financialYear', label: t('statement.financialYear') },
            { value: 'custom', label: t('dates.custom') },
          ]}
          value={preset}
          onChange={selectPreset}
        />
      </FieldFrame>
      {preset === 'custom' && range && <DateRangeBox value={range} onChange={onChange} maximumDate={today} />}
    </>
  );
}
