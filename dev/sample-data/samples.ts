import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { BACKUP_FORMAT_VERSION, type Backup } from '@/domain/backup-schema';
import { alignDueTime, createBlankReminder } from '@/domain/reminder-draft';
import type { Reminder, RepeatRule } from '@/types/reminder';
import type { Clock } from '@/types/settings';
import { toInstant, toLocalDate } from '@/utils/timezone';
import { floorToUnit } from '@/utils/wall-clock';

export type SampleClock = Pick<Clock, 'now' | 'timezone'>;

export const DAILY: RepeatRule = { freq: 'daily', interval: 1 };
export const SAMPLE_CATEGORIES = [
  { id: 'health', name: 'Health', color: '#3F9645' },
  { id: 'bills', name: 'Bills', color: '#D9661A' },
  { id: 'school', name: 'School', color: '#D6559A' },
  { id: 'work', name: 'Work', color: '#2F7FDB' },
];
export const SAMPLE_TAGS = ['medication', 'home', 'school', 'family'];

/** Completes partial reminders, and adds the sample categories and tags. */
export function assembleBackup(
  idPrefix: string,
  partialReminders: Partial<Reminder>[],
  { now, timezone }: SampleClock,
): Backup {
  const reminders = partialReminders.map((fields, index) => ({
    ...createBlankReminder(`${idPrefix}-${index}`, timezone, now),
    ...fields,
  }));
  return {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: now,
    reminders,
    categories: SAMPLE_CATEGORIES.map((category, sortOrder) => ({
      ...category,
      sortOrder,
      createdAt: now,
    })),
    tags: SAMPLE_TAGS.map((name) => ({ id: name, name })),
    reminderTags: reminders.flatMap(({ id, tagIds }) =>
      tagIds.map((tagId) => ({ reminderId: id, tagId })),
    ),
  };
}

export function createSampleBackup(clock: SampleClock): Backup {
  const { now, timezone } = clock;
  const getInstant = (dayOffset: number, hour: number): number =>
    toInstant(toLocalDate(now, timezone) + dayOffset * DAY_MS + hour * HOUR_MS, timezone);
  const createCompletion = (dayOffset: number, hour: number): Partial<Reminder> => ({
    status: 'completed',
    dueAt: getInstant(dayOffset, hour),
    completedAt: getInstant(dayOffset, hour) + 4 * MINUTE_MS,
  });
  const quarterHour = floorToUnit(now, 15 * MINUTE_MS);
  const schoolDays: RepeatRule = { freq: 'weekdays', interval: 1, weekdays: [1, 2, 3, 4, 5] };
  const tablet = {
    title: 'Blood pressure tablet',
    categoryId: 'health',
    icon: 'heart',
    repeatRule: DAILY,
    tagIds: ['medication'],
  };

  return assembleBackup(
    'sample',
    [
      {
        ...tablet,
        notes: '10 mg, with water',
        dueAt: quarterHour - 15 * MINUTE_MS,
        snoozedUntil: now + 10 * MINUTE_MS,
      },
      {
        title: 'Return library books',
        categoryId: 'school',
        dueAt: getInstant(-2, 17),
        tagIds: ['school'],
      },
      {
        title: 'Send the quarterly report',
        categoryId: 'work',
        dueAt: quarterHour + 2.75 * HOUR_MS,
      },
      {
        title: 'Antibiotic',
        categoryId: 'health',
        dueAt: quarterHour + 3.75 * HOUR_MS,
        repeatRule: { freq: 'hourly', interval: 8 },
        tagIds: ['medication'],
      },
      {
        title: 'Pack school lunches',
        categoryId: 'school',
        dueAt: alignDueTime(getInstant(1, 7.25), schoolDays, timezone),
        repeatRule: schoolDays,
        tagIds: ['school', 'family'],
      },
      {
        title: 'Pay rent',
        notes: 'Standing order ends this month\nReference: flat 4B',
        categoryId: 'bills',
        icon: 'home',
        dueAt: getInstant(1, 9),
        repeatRule: { freq: 'monthly', interval: 1 },
        tagIds: ['home'],
      },
      { title: '歯医者の予約を確認する', categoryId: 'health', dueAt: getInstant(3, 10.5) },
      {
        title:
          'Call the insurer about the claim for the cracked windscreen, and ask whether the excess can be waived this time',
        icon: 'phone',
        color: '#0E9494',
        dueAt: getInstant(4, 14),
      },
      { title: 'دفع فاتورة الكهرباء', categoryId: 'bills', dueAt: getInstant(6, 18) },
      {
        title: 'Mum’s birthday 🎂',
        icon: 'gift',
        color: '#8B6FD6',
        dueAt: getInstant(40, 9),
        repeatRule: { freq: 'yearly', interval: 1 },
        tagIds: ['family'],
      },
      { title: 'Renew passport', dueAt: getInstant(400, 9) },
      { ...tablet, ...createCompletion(-1, 10), sourceReminderId: 'sample-0' },
      { ...tablet, ...createCompletion(-2, 10), sourceReminderId: 'sample-0' },
      {
        title: 'Sign the field trip form',
        categoryId: 'school',
        tagIds: ['school'],
        ...createCompletion(-1, 19),
      },
      { title: 'Pay the water bill', categoryId: 'bills', ...createCompletion(-2, 12) },
      { title: 'Купить подарок', ...createCompletion(-5, 16) },
    ],
    clock,
  );
}
