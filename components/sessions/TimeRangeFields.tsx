import { useState, type ReactElement } from 'react';

import { Columns } from '@/components/common/Columns';
import { SelectBox } from '@/components/common/form/SelectBox';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { DateTimeDialog } from '@/components/common/overlay/DateTimeDialog';
import { calculateDurationMinutes, toTotalMinutes, type HoursAndMinutes } from '@/domain/duration';

const BOUNDARIES = ['startTime', 'endTime'] as const;
type Boundary = (typeof BOUNDARIES)[number];

interface TimeRangeFieldsProps {
  /** Called whenever both times are set. */
  onDurationChange: (durationMinutes: number) => void;
}

function getTimeOfDay(time: Date): HoursAndMinutes {
  return { hours: time.getHours(), minutes: time.getMinutes() };
}

/** Calculates a duration from two times of day. The times themselves are not stored. */
export function TimeRangeFields({ onDurationChange }: TimeRangeFieldsProps): ReactElement {
  const { t, format } = useLocalizer();
  const { clock } = useServices();
  const [times, setTimes] = useState<Partial<Record<Boundary, Date>>>({});
  const [openBoundary, setOpenBoundary] = useState<Boundary | null>(null);
  const endsNextDay =
    times.startTime &&
    times.endTime &&
    toTotalMinutes(getTimeOfDay(times.endTime)) < toTotalMinutes(getTimeOfDay(times.startTime));

  function changeTime(boundary: Boundary, time: Date): void {
    const nextTimes = { ...times, [boundary]: time };
    const { startTime, endTime } = nextTimes;
    setTimes(nextTimes);
    setOpenBoundary(null);
    if (startTime && endTime)
      onDurationChange(calculateDurationMinutes(getTimeOfDay(startTime), getTimeOfDay(endTime)));
  }

  return (
    <>
      <Columns>
        {BOUNDARIES.map((boundary) => (
          <SelectBox
            key={boundary}
            label={t(`sessions.form.${boundary}`)}
            text={times[boundary] && format.time(times[boundary])}
            hint={boundary === 'endTime' && endsNextDay ? t('sessions.form.nextDay') : null}
            icon="clock-outline"
            onPress={() => setOpenBoundary(boundary)}
          />
        ))}
      </Columns>
      {openBoundary && (
        <DateTimeDialog
          mode="time"
          title={t(`sessions.form.${openBoundary}`)}
          value={times[openBoundary] ?? clock.getNow()}
          onConfirm={(time) => changeTime(openBoundary, time)}
          onCancel={() => setOpenBoundary(null)}
        />
      )}
    </>
  );
}
