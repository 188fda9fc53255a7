import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { toInstant, toLocalDate, toWallClock } from '@/utils/timezone';
import { floorToUnit } from '@/utils/wall-clock';

import { advanceToWeekday } from './recurrence';

const MONDAY = 1;

interface QuickTime {
  label: string;
  dueAt: number;
}

/** The next full local hour that is at least 15 minutes away. */
export function proposeDueTime(now: number, timezone: string): number {
  const earliest = now + 15 * MINUTE_MS;
  const wallClock = toWallClock(earliest, timezone);
  return earliest + Math.ceil(wallClock / HOUR_MS) * HOUR_MS - wallClock;
}

export function listQuickTimes(now: number, timezone: string): QuickTime[] {
  const minute = floorToUnit(now, MINUTE_MS);
  const today = toLocalDate(now, timezone);
  const tomorrowMorning = today + DAY_MS + 9 * HOUR_MS;
  const offersEvening = toWallClock(now, timezone) < today + 17 * HOUR_MS;
  return [
    { label: 'In 10 min', dueAt: minute + 10 * MINUTE_MS },
    { label: 'In 30 min', dueAt: minute + 30 * MINUTE_MS },
    { label: 'In 1 hour', dueAt: minute + HOUR_MS },
    ...(offersEvening
      ? [{ label: 'This evening', dueAt: toInstant(today + 18 * HOUR_MS, timezone) }]
      : []),
    { label: 'Tomorrow', dueAt: toInstant(tomorrowMorning, timezone) },
    { label: 'Next week', dueAt: toInstant(advanceToWeekday(tomorrowMorning, [MONDAY]), timezone) },
  ];
}
