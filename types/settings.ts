import type { ThemePreference } from './theme';

export interface Preferences {
  theme: ThemePreference;
  materialYou: boolean;
  snoozeMinutes: number;
  analyticsEnabled: boolean;
  hasExplainedPermissions: boolean;
}

export interface Settings extends Preferences {
  isPro: boolean;
  /** The permissions and timezone under which the pending triggers were created. */
  alertEnvironment: string;
}

export interface RegionalSettings {
  locale: string;
  timezone: string;
  uses24HourClock: boolean;
  /** 0 (Sunday) to 6. */
  firstWeekday: number;
}

export interface Clock extends RegionalSettings {
  now: number;
}
