import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Clock, RegionalSettings } from '@/types/settings';
import type { WallClockTime } from '@/types/time';

import { memoize } from './memoize';
import { formatCount } from './text';
import { toLocalDate, toWallClock } from './timezone';
import { toCalendar } from './wall-clock';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const FIRST_SUNDAY: WallClockTime = Date.UTC(1970, 0, 4);

const getFormatter = memoize((key: string) => {
  const [locale, options] = JSON.parse(key) as [string, Intl.DateTimeFormatOptions];
  return new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
});

export function formatWallClock(
  wallClock: WallClockTime,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return getFormatter(JSON.stringify([locale, options])).format(wallClock);
}

export function formatTime(
  instant: number,
  { locale, timezone, uses24HourClock }: RegionalSettings,
): string {
  return formatWallClock(toWallClock(instant, timezone), locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
}

/** "today", "tomorrow", "yesterday" or a date, with the year only when it is not the current one. */
export function formatDay(instant: number, { now, locale, timezone }: Clock): string {
  const date = toLocalDate(instant, timezone);
  const today = toLocalDate(now, timezone);
  const relativeName = RELATIVE_DAY_NAMES[(date - today) / DAY_MS];
  if (relativeName) return relativeName;
  const isThisYear = toCalendar(date).year() === toCalendar(today).year();
  return formatWallClock(date, locale, {
    month: 'short',
    day: 'numeric',
    ...(isThisYear ? { weekday: 'short' } : { year: 'numeric' }),
  });
}

export function formatDateTime(instant: number, clock: Clock): string {
  return `${formatDay(instant, clock)}, ${formatTime(instant, clock)}`;
}

/** Rounds down to the largest whole unit. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < DAY_MS) return formatCount(Math.floor(durationMs / HOUR_MS), 'hour');
  return formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

export function formatWeekday(
  weekday: number,
  locale: string,
  width: 'narrow' | 'short' | 'long',
): string {
  return formatWallClock(FIRST_SUNDAY + weekday * DAY_MS, locale, { weekday: width });
}

export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}
