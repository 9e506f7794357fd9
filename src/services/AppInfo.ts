/** Facts about this build and this phone. */
export interface AppInfo {
  readonly version: string;
  /** A generic name such as "iPhone 15", shown in the linked device list. */
  readonly deviceLabel: string;
  /** BCP 47 tag of the phone's preferred locale. */
  readonly locale: string;
  readonly uses24HourClock: boolean;
}
