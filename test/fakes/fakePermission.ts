import type { PermissionStatus } from '@/services/permission';

/** Granted by default. A request changes an `undetermined` status to `promptResult`. */
export function createFakePermission() {
  let status: PermissionStatus = 'granted';
  let statusAfterPrompt: PermissionStatus = 'granted';
  return {
    getPermission: async () => status,
    requestPermission: async () => {
      if (status === 'undetermined') {
        status = statusAfterPrompt;
      }
      return status;
    },
    setPermission: (nextStatus: PermissionStatus, promptResult: PermissionStatus = 'granted') => {
      status = nextStatus;
      statusAfterPrompt = promptResult;
    },
  };
}
