export type RepeatFrequency = 'hourly' | 'daily' | 'weekly' | 'monthly' | 'yearly' | 'weekdays';

/** The part of a repeat rule that the user chooses. */
export interface RepeatPattern {
  freq: RepeatFrequency;
  /** Ignored when `freq` is "weekdays". */
  interval: number;
  /** 0 (Sunday) to 6. */
  weekdays?: number[];
}

export interface RepeatRule extends RepeatPattern {
  /** Day of the month for monthly and yearly rules, before clamping to the month's length. */
  anchorDay?: number;
  /** Start of the series as `YYYY-MM-DDTHH:mm` in the reminder's timezone. Defaults to `dueAt`. */
  anchorDateTime?: string;
}

export type ReminderStatus = 'active' | 'completed';

/** All instants are UTC milliseconds. */
export interface Reminder {
  id: string;
  title: string;
  notes: string;
  dueAt: number;
  timezone: string;
  status: ReminderStatus;
  completedAt: number | null;
  categoryId: string | null;
  icon: string | null;
  color: string | null;
  repeatRule: RepeatRule | null;
  snoozedUntil: number | null;
  /** On a history record, the id of the repeating reminder that it was copied from. */
  sourceReminderId: string | null;
  createdAt: number;
  updatedAt: number;
  tagIds: string[];
}

export type ReminderSchedule = Pick<Reminder, 'dueAt' | 'timezone' | 'repeatRule'>;

/** The fields that the form edits. */
export interface ReminderDraft extends Pick<
  Reminder,
  'title' | 'notes' | 'dueAt' | 'categoryId' | 'icon' | 'color'
> {
  repeat: RepeatPattern | null;
  tagNames: string[];
}

/** `before` is null for an insertion, and `after` is null for a deletion. */
export interface ReminderChange {
  id: string;
  before: Reminder | null;
  after: Reminder | null;
}

/** The changes that one action made for one reminder. Undo reverts all of them or none. */
export type ChangeGroup = ReminderChange[];

export interface Category {
  id: string;
  name: string;
  color: string;
  sortOrder: number;
  createdAt: number;
}

/** A category id, null for reminders with no category, or undefined for all reminders. */
export type CategoryFilter = string | null | undefined;

export interface Tag {
  id: string;
  name: string;
}
