import type { Reminder, ReminderDraft, RepeatPattern, RepeatRule } from '@/types/reminder';
import type { Clock } from '@/types/settings';
import { toInstant, toLocalDate, toWallClock } from '@/utils/timezone';

import { proposeDueTime } from './quick-times';
import { advanceToWeekday, getAnchoredRule } from './recurrence';

export function createNewDraft({ now, timezone }: Clock): ReminderDraft {
  return {
    title: '',
    notes: '',
    dueAt: proposeDueTime(now, timezone),
    categoryId: null,
    icon: null,
    color: null,
    repeat: null,
    tagNames: [],
  };
}

/** Moves `dueAt` to the first listed day when `repeat` is a weekday rule. */
export function alignDueTime(
  dueAt: number,
  repeat: RepeatPattern | null,
  timezone: string,
): number {
  if (!repeat?.weekdays) return dueAt;
  return toInstant(advanceToWeekday(toWallClock(dueAt, timezone), repeat.weekdays), timezone);
}

export function createBlankReminder(id: string, timezone: string, now: number): Reminder {
  return {
    id,
    title: '',
    notes: '',
    dueAt: now,
    timezone,
    status: 'active',
    completedAt: null,
    categoryId: null,
    icon: null,
    color: null,
    repeatRule: null,
    snoozedUntil: null,
    sourceReminderId: null,
    createdAt: now,
    updatedAt: now,
    tagIds: [],
  };
}

/** Drops the anchors and whatever `freq` ignores, so that equivalent patterns compare equal. */
export function toRepeatPattern({ freq, interval, weekdays = [] }: RepeatPattern): RepeatPattern {
  return freq === 'weekdays'
    ? { freq, interval: 1, weekdays: [...weekdays].sort() }
    : { freq, interval };
}

/** Restarts the series at the edited due time. */
function restartRule(
  current: Reminder,
  edited: Reminder,
  pattern: RepeatPattern,
): RepeatRule | null {
  const keepsAnchorDay =
    current.repeatRule?.freq === pattern.freq &&
    toLocalDate(current.dueAt, current.timezone) === toLocalDate(edited.dueAt, edited.timezone);
  const anchorDay = keepsAnchorDay && getAnchoredRule(current)?.anchorDay;
  const repeatRule = { ...toRepeatPattern(pattern), ...(anchorDay && { anchorDay }) };
  return getAnchoredRule({ ...edited, repeatRule });
}

/** Writes the changed fields onto the stored reminder. `timezone` is the phone's. */
export function applyDraftChanges(
  current: Reminder,
  { repeat, ...fields }: Partial<Omit<ReminderDraft, 'tagNames'>>,
  timezone: string,
): Reminder {
  const isTimeChanged = fields.dueAt !== undefined && fields.dueAt !== current.dueAt;
  const edited = { ...current, ...fields, ...(isTimeChanged && { timezone, snoozedUntil: null }) };
  if (!isTimeChanged && repeat === undefined) return edited;
  const pattern = repeat === undefined ? current.repeatRule : repeat;
  return { ...edited, repeatRule: pattern && restartRule(current, edited, pattern) };
}
