export interface DeviceLocale {
  /** BCP-47 tags, most preferred first. */
  getLanguageTags(): string[]
  /** ISO 3166-1 alpha-2 code. */
  getCountryCode(): string
  uses24HourClock(): boolean
}
