import Big from 'big.js';

/** A fill or a service. `hourMeter` is `null` when the meter was not read. */
export interface MeterEvent {
  hourMeter: string | null;
  isNewMeter: boolean;
}

export interface MeterReading extends MeterEvent {
  hourMeter: string;
}

/** Engine hours continue across meter replacements, whereas readings restart from zero. */
export interface EngineHours<Event> {
  currentHours: string;
  /** The highest reading of the meter that is installed now. */
  currentReading: string;
  events: (Event & { engineHours: string })[];
}

export interface ReadingViolation {
  kind: 'too_low' | 'too_high';
  /** The adjacent reading that the value conflicts with. */
  limit: string;
}

/** `events` belong to one tractor and are in entry order. An event without a reading takes the hours so far. */
export function calculateEngineHours<Event extends MeterEvent>(
  initialHourMeter: string,
  events: Event[],
): EngineHours<Event> {
  const eventsWithHours: EngineHours<Event>['events'] = [];
  let highestHours = new Big(initialHourMeter);
  let meterOffset = new Big(0);
  for (const event of events) {
    if (event.isNewMeter) meterOffset = highestHours;
    const hours = event.hourMeter === null ? highestHours : meterOffset.plus(event.hourMeter);
    if (hours.gt(highestHours)) highestHours = hours;
    eventsWithHours.push({ ...event, engineHours: hours.toFixed() });
  }
  return {
    currentHours: highestHours.toFixed(),
    currentReading: highestHours.minus(meterOffset).toFixed(),
    events: eventsWithHours,
  };
}

/** A fill's reading must lie strictly between those of the adjacent fills on the same meter. */
export function findReadingViolation(
  reading: MeterReading,
  { previous, next }: { previous?: MeterReading; next?: MeterReading },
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
