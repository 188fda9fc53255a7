import type { ReactNode } from 'react';

import { useClock } from '@/hooks/clock-provider';
import type { Reminder } from '@/types/reminder';
import { formatDateTime } from '@/utils/date-format';
import { capitalizeText } from '@/utils/text';

import { AppText } from '../ui/AppText';
import { FieldRow } from './FieldRow';

export function CompletedTimes({ reminder }: { reminder: Reminder }): ReactNode {
  const clock = useClock();
  const instants = { 'Was due': reminder.dueAt, Completed: reminder.completedAt ?? reminder.dueAt };
  return Object.entries(instants).map(([label, instant]) => (
    <FieldRow key={label} label={label}>
      <AppText variant="detail" color="onSurfaceVariant">
        {capitalizeText(formatDateTime(instant, clock))}
      </AppText>
    </FieldRow>
  ));
}
