import { useSyncExternalStore } from 'react';

import { type BusinessDate, toBusinessDate } from '@/domain/dates';

import { useServices } from './useServices';

/** Today's business date. It is read again on every render and on a return to the foreground. */
export function useToday(): BusinessDate {
  const { appLifecycle, clock } = useServices();
  return useSyncExternalStore(appLifecycle.subscribeToForeground, () => toBusinessDate(clock.getNow()));
}
