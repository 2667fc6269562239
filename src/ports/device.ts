export interface Device {
  /** ISO 3166 code of the phone's region. */
  getRegionCode(): string;
  /** ISO 639 code of the phone's language. */
  getLanguageCode(): string;
  createUuid(): string;
  /** Calls `listener` each time the app returns to the foreground. */
  addForegroundListener(listener: () => void): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the system browser. */
  openUrl(url: string): Promise<void>;
}
