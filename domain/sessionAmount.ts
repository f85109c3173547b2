import type { WorkSession } from './entities';
import { calculateAmountPaise, calculateHourlyAmountPaise } from './money';

export type SessionWork = Pick<WorkSession, 'unit' | 'quantity' | 'durationMinutes' | 'ratePaise'>;

export function calculateSessionAmountPaise({
  unit,
  quantity,
  durationMinutes,
  ratePaise,
}: SessionWork): number {
  return unit === 'hour'
    ? calculateHourlyAmountPaise(durationMinutes ?? 0, ratePaise)
    : calculateAmountPaise(quantity ?? '0', ratePaise);
}
