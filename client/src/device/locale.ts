/** The system settings. They can change while the app is in the background, so read a property where it is used. */
export interface Locale {
  readonly languageTag: string;
  /** ISO 3166-1 alpha-2. */
  readonly region: string;
  /** IANA name. */
  readonly timeZone: string;
  readonly uses24HourClock: boolean;
}
