import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { PermissionSource, PermissionStatus } from '@/services/permission';

import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

export interface Permission {
  /** `null` until the system has answered. */
  status: PermissionStatus | null;
  requestPermission: () => void;
  openSettings: () => void;
}

/** Tracks a permission. It is read again when the user returns from the system settings or another screen. */
export function usePermission(source: PermissionSource): Permission {
  const { appLifecycle, links } = useServices();
  const { runAction } = useFeedback();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      const refreshStatus = (): void => void runAction(() => source.getPermission().then(setStatus));
      refreshStatus();
      return appLifecycle.subscribeToForeground(refreshStatus);
    }, [appLifecycle, runAction, source]),
  );

  return {
    status,
    requestPermission: () => runAction(() => source.requestPermission().then(setStatus)),
    openSettings: () => runAction(links.openSystemSettings),
  };
}
