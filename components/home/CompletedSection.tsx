import { memo, useMemo, type ReactNode } from 'react';

import { buildCompletedItems } from '@/domain/list-items';
import { useClock } from '@/hooks/clock-provider';
import { useReminderPagesQuery } from '@/hooks/reminder-queries';
import type { CategoryFilter } from '@/types/reminder';

import { PagedReminderList } from '../reminder-list/PagedReminderList';
import type { SelectionProps } from '../reminder-list/ReminderList';
import { useReminderActions } from '../reminder-list/use-reminder-actions';

interface CompletedSectionProps extends SelectionProps {
  categoryId: CategoryFilter;
}

export const CompletedSection = memo(function CompletedSection({
  categoryId,
  ...selectionProps
}: CompletedSectionProps): ReactNode {
  const clock = useClock();
  const actions = useReminderActions();
  const query = useReminderPagesQuery({ status: 'completed', categoryId });
  const items = useMemo(() => buildCompletedItems(query.data ?? [], clock), [query.data, clock]);
  const clearAction = useMemo(
    () => ({ label: 'Clear completed', onPress: () => actions.clearCompleted(categoryId) }),
    [actions, categoryId],
  );

  return (
    <PagedReminderList
      query={query}
      items={items}
      filterKey={categoryId}
      listAction={clearAction}
      emptyState={{
        icon: 'check-circle',
        title:
          categoryId === undefined ? 'Nothing completed yet' : 'Nothing completed in this category',
        hint: 'Reminders you tick off are kept here.',
      }}
      {...selectionProps}
    />
  );
});
