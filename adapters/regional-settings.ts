import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { RegionalSettings } from '@/types/settings';

export function getRegionalSettings(): RegionalSettings {
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    locale: getLocales()[0].languageTag,
    timezone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? false,
    firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
  };
}
