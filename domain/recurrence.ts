import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { ReminderSchedule, RepeatRule } from '@/types/reminder';
import type { WallClockTime } from '@/types/time';
import { toInstant, toWallClock } from '@/utils/timezone';
import { floorToUnit, parseWallClock, serializeWallClock, toCalendar } from '@/utils/wall-clock';

type Series = ReminderSchedule & { repeatRule: RepeatRule };

export function isRepeating<Schedule extends ReminderSchedule>(
  schedule: Schedule,
): schedule is Schedule & Series {
  return schedule.repeatRule !== null;
}

function isMonthBased({ freq }: RepeatRule): boolean {
  return freq === 'monthly' || freq === 'yearly';
}

/** The first date on or after `wallClock` whose weekday is listed, at the same time of day. */
export function advanceToWeekday(wallClock: WallClockTime, weekdays: number[]): WallClockTime {
  const currentWeekday = toCalendar(wallClock).day();
  const dayCounts = weekdays.map((weekday) => (weekday - currentWeekday + 7) % 7);
  return dayCounts.length === 0 ? wallClock : wallClock + Math.min(...dayCounts) * DAY_MS;
}

interface WallClockSequence {
  getOccurrence(index: number): WallClockTime;
  /** An index such that no lower one has a distinct occurrence after `wallClock`. */
  estimateIndex(wallClock: WallClockTime): number;
}

function createMonthSequence(anchor: WallClockTime, rule: RepeatRule): WallClockSequence {
  const monthStep = rule.interval * (rule.freq === 'yearly' ? 12 : 1);
  const anchorDay = rule.anchorDay ?? toCalendar(anchor).date();
  const firstMonth = toCalendar(anchor).date(1);
  return {
    getOccurrence(index) {
      const month = firstMonth.add(index * monthStep, 'month');
      return month.date(Math.min(anchorDay, month.daysInMonth())).valueOf();
    },
    estimateIndex(wallClock) {
      const date = toCalendar(wallClock);
      const monthCount = (date.year() - firstMonth.year()) * 12 + date.month() - firstMonth.month();
      return Math.floor(monthCount / monthStep);
    },
  };
}

function createDaySequence(anchor: WallClockTime, rule: RepeatRule): WallClockSequence {
  const { freq, interval, weekdays = [] } = rule;
  const stepMs = DAY_MS * (freq === 'weekdays' ? 1 : interval * (freq === 'weekly' ? 7 : 1));
  return {
    getOccurrence(index) {
      const wallClock = anchor + index * stepMs;
      return freq === 'weekdays' ? advanceToWeekday(wallClock, weekdays) : wallClock;
    },
    estimateIndex: (wallClock) => Math.floor((wallClock - anchor) / stepMs),
  };
}

function getAnchor({ dueAt, timezone, repeatRule }: Series): WallClockTime {
  if (repeatRule.anchorDateTime) return parseWallClock(repeatRule.anchorDateTime);
  const start = floorToUnit(dueAt, MINUTE_MS);
  const wallClock = toWallClock(start, timezone);
  // A wall-clock time cannot denote the later instant of a DST overlap. An hourly series that
  // starts there keeps its phase by counting from one interval earlier.
  return repeatRule.freq === 'hourly' && toInstant(wallClock, timezone) !== start
    ? toWallClock(start - repeatRule.interval * HOUR_MS, timezone)
    : wallClock;
}

/** The first occurrence strictly after `max(now, dueAt)`, in constant time. */
export function computeNextOccurrence(series: Series, now: number): number {
  const { timezone, repeatRule: rule } = series;
  const threshold = Math.max(now, series.dueAt);
  const anchor = getAnchor(series);

  if (rule.freq === 'hourly') {
    const start = toInstant(anchor, timezone);
    const stepMs = rule.interval * HOUR_MS;
    return start + Math.max(0, Math.floor((threshold - start) / stepMs) + 1) * stepMs;
  }

  const sequence = (isMonthBased(rule) ? createMonthSequence : createDaySequence)(anchor, rule);
  // The search starts one day early, because a DST gap can move an occurrence past the threshold.
  const startIndex = sequence.estimateIndex(toWallClock(threshold, timezone) - DAY_MS);
  for (let index = Math.max(0, startIndex); ; index++) {
    const occurrence = toInstant(sequence.getOccurrence(index), timezone);
    if (occurrence > threshold) return occurrence;
  }
}

/** The rule with explicit anchors, so that moving `dueAt` does not shift the series. */
export function getAnchoredRule(schedule: ReminderSchedule): RepeatRule | null {
  if (!isRepeating(schedule)) return null;
  const anchor = getAnchor(schedule);
  const rule = { ...schedule.repeatRule, anchorDateTime: serializeWallClock(anchor) };
  if (isMonthBased(rule)) rule.anchorDay ??= toCalendar(anchor).date();
  return rule;
}
