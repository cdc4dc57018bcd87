export interface Linking {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
}
