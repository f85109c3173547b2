import type { Clock } from '@/services/clock/Clock';

export const systemClock: Clock = { getNow: () => new Date() };
