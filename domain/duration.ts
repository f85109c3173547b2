export const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** A duration, or a time of day on the 24-hour clock. */
export interface HoursAndMinutes {
  hours: number;
  minutes: number;
}

export function toTotalMinutes({ hours, minutes }: HoursAndMinutes): number {
  return hours * MINUTES_PER_HOUR + minutes;
}

export function splitDuration(durationMinutes: number): HoursAndMinutes {
  return {
    hours: Math.floor(durationMinutes / MINUTES_PER_HOUR),
    minutes: durationMinutes % MINUTES_PER_HOUR,
  };
}

/** An `endTime` before `startTime` falls on the next day. Equal times give 0. */
export function calculateDurationMinutes(startTime: HoursAndMinutes, endTime: HoursAndMinutes): number {
  return (toTotalMinutes(endTime) - toTotalMinutes(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
