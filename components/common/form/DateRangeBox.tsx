import type { ReactElement } from 'react';

import type { DateRange } from '@/domain/dates';

import { Columns } from '../Columns';
import { useLocalizer } from '../hooks/useLocalizer';
import { DateBox, type DateLimits } from './DateBox';

interface DateRangeBoxProps extends DateLimits {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Moving one end past the other moves both, so the range is always valid. */
export function DateRangeBox({ value, onChange, ...limits }: DateRangeBoxProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Columns>
      <DateBox
        {...limits}
        label={t('dates.from')}
        value={value.from}
        onChange={(from) => onChange({ from, to: from > value.to ? from : value.to })}
      />
      <DateBox
        {...limits}
        label={t('dates.to')}
        value={value.to}
        onChange={(to) => onChange({ from: to < value.from ? to : value.from, to })}
      />
    </Columns>
  );
}
