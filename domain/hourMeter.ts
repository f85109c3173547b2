import Big from 'big.js';

/** The hour meter as read at a fill or a service. */
export interface MeterReading {
  id: string;
  hourMeter: string;
  isNewMeter: boolean;
}

/** Engine hours continue across meter replacements, whereas readings restart from zero. */
export interface EngineHours {
  currentHours: string;
  /** The highest reading of the meter that is installed now. */
  currentReading: string;
  hoursByReadingId: Map<string, string>;
}

export interface ReadingViolation {
  kind: 'too_low' | 'too_high';
  /** The adjacent reading that the value conflicts with. */
  limit: string;
}

/** `readings` belong to one tractor and are in entry order. */
export function calculateEngineHours(initialHourMeter: string, readings: MeterReading[]): EngineHours {
  const hoursByReadingId = new Map<string, string>();
  let highestHours = new Big(initialHourMeter);
  let meterOffset = new Big(0);
  for (const reading of readings) {
    if (reading.isNewMeter) meterOffset = highestHours;
    const hours = meterOffset.plus(reading.hourMeter);
    if (hours.gt(highestHours)) highestHours = hours;
    hoursByReadingId.set(reading.id, hours.toFixed());
  }
  return {
    currentHours: highestHours.toFixed(),
    currentReading: highestHours.minus(meterOffset).toFixed(),
    hoursByReadingId,
  };
}

/** A fill's reading must lie strictly between those of the adjacent fills on the same meter. */
export function findReadingViolation(
  reading: Omit<MeterReading, 'id'>,
  { previous, next }: { previous?: Omit<MeterReading, 'id'>; next?: Omit<MeterReading, 'id'> },
): ReadingViolation | null {
  const value = new Big(reading.hourMeter);
  if (previous && !reading.isNewMeter && value.lte(previous.hourMeter)) {
    return { kind: 'too_low', limit: previous.hourMeter };
  }
  if (next && !next.isNewMeter && value.gte(next.hourMeter)) {
    return { kind: 'too_high', limit: next.hourMeter };
  }
  return null;
}
