import { createEmitter } from '@/services/subscription';

export function createFakeNetwork(isInitiallyOnline = true) {
  const changes = createEmitter<boolean>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline: (nextIsOnline: boolean) => {
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    },
  };
}
