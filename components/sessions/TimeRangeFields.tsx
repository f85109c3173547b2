import { useState, type ReactElement } from 'react';

import { Columns } from '@/components/common/Columns';
import { TimeBox } from '@/components/common/form/TimeBox';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { calculateDurationMinutes, toTotalMinutes, type HoursAndMinutes } from '@/domain/duration';

interface TimeRangeFieldsProps {
  /** Called whenever both times are set. */
  onDurationChange: (durationMinutes: number) => void;
}

function getTimeOfDay(time: Date): HoursAndMinutes {
  return { hours: time.getHours(), minutes: time.getMinutes() };
}

/** Calculates a duration from two times of day. The times themselves are not stored. */
export function TimeRangeFields({ onDurationChange }: TimeRangeFieldsProps): ReactElement {
  const { t } = useLocalizer();
  const [startTime, setStartTime] = useState<Date | null>(null);
  const [endTime, setEndTime] = useState<Date | null>(null);
  const endsNextDay =
    startTime && endTime && toTotalMinutes(getTimeOfDay(endTime)) < toTotalMinutes(getTimeOfDay(startTime));

  function changeTimes(start: Date | null, end: Date | null): void {
    setStartTime(start);
    setEndTime(end);
    if (start && end) onDurationChange(calculateDurationMinutes(getTimeOfDay(start), getTimeOfDay(end)));
  }

  return (
    <Columns>
      <TimeBox
        label={t('sessions.form.startTime')}
        value={startTime}
        onChange={(time) => changeTimes(time, endTime)}
      />
      <TimeBox
        label={t('sessions.form.endTime')}
        hint={endsNextDay ? t('sessions.form.nextDay') : null}
        value={endTime}
        onChange={(time) => changeTimes(startTime, time)}
      />
    </Columns>
  );
}
