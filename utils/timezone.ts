import { DAY_MS, SECOND_MS } from '@/constants/time';
import type { WallClockTime } from '@/types/time';

import { memoize } from './memoize';
import { floorToUnit } from './wall-clock';

/** Returns a function from an instant to the UTC offset of `timezone`, in milliseconds. */
const getOffsetResolver = memoize((timezone: string) => {
  // No timeZoneName: Hermes on iOS mislabels the digits of "GMT+1" in formatToParts.
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: timezone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });

  function computeOffset(instant: number): number {
    const parts = formatter.formatToParts(instant);
    const getField = (type: Intl.DateTimeFormatPartTypes): number =>
      Number(parts.find((part) => part.type === type)?.value);
    const wallClock = Date.UTC(
      getField('year'),
      getField('month') - 1,
      getField('day'),
      getField('hour') % 24,
      getField('minute'),
      getField('second'),
    );
    return wallClock - floorToUnit(instant, SECOND_MS);
  }

  // Intl is slow, so it runs once per UTC day, except on a day that contains a transition.
  const getMidnightOffset = memoize(computeOffset);
  return (instant: number): number => {
    const midnight = floorToUnit(instant, DAY_MS);
    const offset = getMidnightOffset(midnight);
    return offset === getMidnightOffset(midnight + DAY_MS) ? offset : computeOffset(instant);
  };
});

export function isKnownTimezone(timezone: string): boolean {
  try {
    getOffsetResolver(timezone);
    return true;
  } catch {
    return false;
  }
}

export function toWallClock(instant: number, timezone: string): WallClockTime {
  return instant + getOffsetResolver(timezone)(instant);
}

/** A time in a DST gap moves forward by the gap. A time in an overlap is the earlier instant. */
export function toInstant(wallClock: WallClockTime, timezone: string): number {
  const getOffset = getOffsetResolver(timezone);
  const offsetBefore = getOffset(wallClock - DAY_MS);
  const validOffset = [offsetBefore, getOffset(wallClock + DAY_MS)].find(
    (offset) => getOffset(wallClock - offset) === offset,
  );
  return wallClock - (validOffset ?? offsetBefore);
}

/** The date of `instant` in `timezone`, at 00:00. */
export function toLocalDate(instant: number, timezone: string): WallClockTime {
  return floorToUnit(toWallClock(instant, timezone), DAY_MS);
}
