import dayjs, { extend, type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { WallClockTime } from '@/types/time';

extend(utc);

/** Exposes the calendar fields and calendar arithmetic of a wall-clock time. */
export function toCalendar(wallClock: WallClockTime): Dayjs {
  return dayjs.utc(wallClock);
}

export function floorToUnit(time: number, unitMs: number): number {
  return Math.floor(time / unitMs) * unitMs;
}

/** Takes the date of `date` and the hour and minute of `time`. */
export function combineDateAndTime(date: WallClockTime, time: WallClockTime): WallClockTime {
  return floorToUnit(date, DAY_MS) + floorToUnit(time, MINUTE_MS) - floorToUnit(time, DAY_MS);
}

/** Returns `YYYY-MM-DDTHH:mm`. */
export function serializeWallClock(wallClock: WallClockTime): string {
  return new Date(wallClock).toISOString().slice(0, 16);
}

/** The inverse of `serializeWallClock`. Returns NaN for malformed text. */
export function parseWallClock(text: string): WallClockTime {
  return Date.parse(`${text}:00Z`);
}
