import { memo, useMemo, type ReactNode } from 'react';

import { buildActiveItems, computeSectionEnds } from '@/domain/list-items';
import { useClock } from '@/hooks/clock-provider';
import { useCountsDueBefore, useReminderPagesQuery } from '@/hooks/reminder-queries';
import type { CategoryFilter } from '@/types/reminder';

import { PagedReminderList } from '../reminder-list/PagedReminderList';
import type { SelectionProps } from '../reminder-list/ReminderList';

const NO_REMINDERS = {
  icon: 'clock',
  title: 'No reminders yet',
  hint: 'Add one and Punctual will alert you on time.',
} as const;
const NO_MATCHES = {
  icon: 'filter',
  title: 'Nothing in this category',
  hint: 'Add a reminder here, or choose All.',
} as const;

interface ActiveSectionProps extends SelectionProps {
  categoryId: CategoryFilter;
  onCreate(): void;
}

export const ActiveSection = memo(function ActiveSection({
  categoryId,
  onCreate,
  ...selectionProps
}: ActiveSectionProps): ReactNode {
  const clock = useClock();
  const sectionEnds = useMemo(() => computeSectionEnds(clock), [clock]);
  const query = useReminderPagesQuery({ status: 'active', categoryId });
  const counts = useCountsDueBefore({ status: 'active', categoryId }, sectionEnds);
  const items = useMemo(
    () => buildActiveItems(query.data ?? [], sectionEnds, counts ?? []),
    [query.data, sectionEnds, counts],
  );

  return (
    <PagedReminderList
      query={query}
      items={items}
      filterKey={categoryId}
      emptyState={{
        ...(categoryId === undefined ? NO_REMINDERS : NO_MATCHES),
        action: { label: 'Create reminder', onPress: onCreate },
      }}
      {...selectionProps}
    />
  );
});
