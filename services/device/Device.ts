export interface Device {
  /** Returns the ISO 639 codes of the phone's languages, most preferred first. */
  getLanguageCodes: () => string[];
  /** The model name that the account's device list shows. */
  deviceName: string;
  appVersion: string;
}
