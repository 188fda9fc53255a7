/** Thursday 2027-01-07 10:15 in Europe/Berlin. */
export const NOW = Date.parse('2027-01-07T10:15+01:00');

/** Parses `HH:mm[:ss]` on 7 January, or `MM-DD HH:mm`, as Berlin winter time in 2027. */
export function parseTime(text) {
  const [time, date = '01-07'] = text.split(' ').reverse();
  return Date.parse(`2027-${date}T${time}+01:00`);
}

export const DAILY = { freq: 'daily', interval: 1 };
export const WEEKLY = { freq: 'weekly', interval: 1 };
export const MONTHLY = { freq: 'monthly', interval: 1 };

/** The id is derived from the title. A `completedAt` makes the reminder completed. */
export function buildReminder(title, dueTime = '11:00', fields = {}) {
  return {
    id: title.replace(/\W/g, '-').slice(0, 64),
    title,
    notes: '',
    dueAt: typeof dueTime === 'string' ? parseTime(dueTime) : dueTime,
    timezone: 'Europe/Berlin',
    status: fields.completedAt ? 'completed' : 'active',
    completedAt: null,
    categoryId: null,
    icon: null,
    color: null,
    repeatRule: null,
    snoozedUntil: null,
    sourceReminderId: null,
    createdAt: parseTime('01-01 12:00'),
    updatedAt: parseTime('01-01 12:00'),
    ...fields,
  };
}

/** "Item 1" to "Item <count>", an hour apart from 11:00. */
export function buildReminders(count, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildReminder(`Item ${index + 1}`, parseTime('11:00') + index * 3_600_000, fields),
  );
}

export function buildCategory(name, fields = {}) {
  return { id: name, name, color: '#2F7FDB', sortOrder: 0, createdAt: NOW, ...fields };
}

export function buildBackup(records = {}) {
  return {
    formatVersion: 1,
    exportedAt: NOW,
    reminders: [],
    categories: [],
    tags: [],
    reminderTags: [],
    ...records,
  };
}
