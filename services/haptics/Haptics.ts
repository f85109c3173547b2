/** Neither function throws on a phone without a vibration motor. */
export interface Haptics {
  notifySuccess: () => void;
  notifyError: () => void;
}
