import { DAY_MS } from '@/constants/time';
import type { Reminder } from '@/types/reminder';
import type { Clock } from '@/types/settings';
import { formatDay } from '@/utils/date-format';
import { capitalizeText } from '@/utils/text';
import { toInstant, toLocalDate } from '@/utils/timezone';

export interface SectionItem {
  type: 'section';
  key: string;
  title: string;
  count?: number;
  isOverdue?: boolean;
}

export type ListItem = SectionItem | { type: 'reminder'; key: string; reminder: Reminder };

const ACTIVE_SECTION_TITLES = ['Overdue', 'Today', 'Tomorrow', 'Next 7 days', 'Later'];

/** The exclusive end of each Active section, as an instant. */
export function computeSectionEnds({ now, timezone }: Clock): number[] {
  const today = toLocalDate(now, timezone);
  const midnights = [1, 2, 8].map((dayCount) => toInstant(today + dayCount * DAY_MS, timezone));
  return [now + 1, ...midnights, Number.MAX_SAFE_INTEGER];
}

/** A heading followed by its rows, or nothing when there are no rows. */
export function buildSection(
  heading: Omit<SectionItem, 'type' | 'key'>,
  reminders: Reminder[],
): ListItem[] {
  if (reminders.length === 0) return [];
  return [
    { type: 'section', key: `section:${heading.title}`, ...heading },
    ...reminders.map((reminder): ListItem => ({ type: 'reminder', key: reminder.id, reminder })),
  ];
}

/** `cumulativeCounts` has, for each section end, the number of reminders that are due before it. */
export function buildActiveItems(
  reminders: Reminder[],
  sectionEnds: number[],
  cumulativeCounts: number[],
): ListItem[] {
  return ACTIVE_SECTION_TITLES.flatMap((title, index) => {
    const start = sectionEnds[index - 1] ?? -Infinity;
    const end = sectionEnds[index] ?? Infinity;
    const count = (cumulativeCounts[index] ?? 0) - (cumulativeCounts[index - 1] ?? 0);
    const rows = reminders.filter(({ dueAt }) => dueAt >= start && dueAt < end);
    return buildSection(
      { title, count: Math.max(count, rows.length), isOverdue: index === 0 },
      rows,
    );
  });
}

export function buildCompletedItems(reminders: Reminder[], clock: Clock): ListItem[] {
  const days = new Map<number, { title: string; rows: Reminder[] }>();
  for (const reminder of reminders) {
    const completedAt = reminder.completedAt ?? reminder.dueAt;
    const date = toLocalDate(completedAt, clock.timezone);
    const day = days.get(date) ?? {
      title: capitalizeText(formatDay(completedAt, clock)),
      rows: [],
    };
    day.rows.push(reminder);
    days.set(date, day);
  }
  return [...days.values()].flatMap(({ title, rows }) => buildSection({ title }, rows));
}
