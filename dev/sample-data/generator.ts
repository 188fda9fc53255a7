import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { Backup } from '@/domain/backup-schema';
import type { Reminder } from '@/types/reminder';
import { floorToUnit } from '@/utils/wall-clock';

import { assembleBackup, DAILY, SAMPLE_CATEGORIES, SAMPLE_TAGS, type SampleClock } from './samples';

const TITLES = [
  'Pay the gas bill',
  'Take vitamins',
  'Call the dentist',
  'Water the plants',
  'Submit expenses',
  'Book the car service',
  'Buy a birthday card',
];
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** 80% are active. A fifth of those repeat daily. They span 60 days from `firstDayOffset`. */
export function generateBackup(count: number, clock: SampleClock, firstDayOffset: number): Backup {
  const reminders = Array.from({ length: count }, (_, index): Partial<Reminder> => {
    // A low-discrepancy sequence spreads the times evenly at every count.
    const fraction = (index * GOLDEN_RATIO) % 1;
    const getInstant = (dayOffset: number): number =>
      floorToUnit(clock.now + dayOffset * DAY_MS, MINUTE_MS);
    const fields = {
      title: `${TITLES[index % TITLES.length]} ${index + 1}`,
      notes: index % 3 === 0 ? 'Check the last letter for the reference number' : '',
      categoryId: SAMPLE_CATEGORIES[index % 6]?.id ?? null,
      tagIds: SAMPLE_TAGS.slice(index % 11, (index % 11) + 1),
    };
    if (index % 5 === 4) {
      const completedAt = getInstant(-60 * fraction);
      return { ...fields, status: 'completed', dueAt: completedAt, completedAt };
    }
    const activeIndex = index - Math.floor(index / 5);
    return {
      ...fields,
      dueAt: getInstant(firstDayOffset + 60 * fraction),
      repeatRule: activeIndex % 5 === 4 ? DAILY : null,
    };
  });
  return assembleBackup('generated', reminders, clock);
}
