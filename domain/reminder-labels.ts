import { MINUTE_MS } from '@/constants/time';
import type { Reminder, RepeatFrequency, RepeatPattern } from '@/types/reminder';
import type { Clock, RegionalSettings } from '@/types/settings';
import {
  formatDateTime,
  formatDuration,
  formatTime,
  formatWeekday,
  listWeekdays,
} from '@/utils/date-format';
import { capitalizeText } from '@/utils/text';
import { toWallClock } from '@/utils/timezone';

export const REPEAT_UNITS: Record<Exclude<RepeatFrequency, 'weekdays'>, string> = {
  hourly: 'hours',
  daily: 'days',
  weekly: 'weeks',
  monthly: 'months',
  yearly: 'years',
};

/** A label that does not apply to the reminder is null. */
export interface ScheduleLabels {
  due: string;
  overdue: string | null;
  snooze: string | null;
  repeat: string | null;
  storedTimezone: string | null;
}

export interface CompletionLabels {
  completion: string;
  repeat: string | null;
}

export function describeRepeat(
  { freq, interval, weekdays = [] }: RepeatPattern,
  { locale, firstWeekday }: RegionalSettings,
): string {
  if (freq !== 'weekdays') {
    return interval > 1 ? `Every ${interval} ${REPEAT_UNITS[freq]}` : capitalizeText(freq);
  }
  const names = listWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, locale, 'short'));
  return names.join(', ') || 'No days';
}

function describeOverdue(overdueMs: number): string | null {
  if (overdueMs < 0) return null;
  return overdueMs < MINUTE_MS ? 'Due now' : `${formatDuration(overdueMs)} overdue`;
}

function describeStoredTimezone({ dueAt, timezone }: Reminder, clock: Clock): string | null {
  if (toWallClock(dueAt, timezone) === toWallClock(dueAt, clock.timezone)) return null;
  const city = timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return `${formatTime(dueAt, { ...clock, timezone })} in ${city}`;
}

export function describeSchedule(reminder: Reminder, clock: Clock): ScheduleLabels {
  const { dueAt, snoozedUntil, repeatRule } = reminder;
  const isSnoozed = snoozedUntil !== null && snoozedUntil > clock.now;
  return {
    due: capitalizeText(formatDateTime(dueAt, clock)),
    overdue: describeOverdue(clock.now - dueAt),
    snooze: isSnoozed ? `Snoozed until ${formatTime(snoozedUntil, clock)}` : null,
    repeat: repeatRule && describeRepeat(repeatRule, clock),
    storedTimezone: repeatRule && describeStoredTimezone(reminder, clock),
  };
}

export function describeCompletion(
  { completedAt, dueAt, repeatRule }: Reminder,
  clock: Clock,
): CompletionLabels {
  return {
    completion: `Completed ${formatTime(completedAt ?? dueAt, clock)}`,
    repeat: repeatRule && describeRepeat(repeatRule, clock),
  };
}
