/** `undetermined`: the system will show its prompt. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionSource {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Converts the permission response that every Expo module returns. */
export function toPermissionStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}
