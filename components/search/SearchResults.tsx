import { useMemo, type ReactNode } from 'react';

import { buildSection } from '@/domain/list-items';
import { useSearchPagesQuery } from '@/hooks/reminder-queries';
import type { Reminder, ReminderStatus } from '@/types/reminder';

import { PagedReminderList } from '../reminder-list/PagedReminderList';

export function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const query = useSearchPagesQuery(searchText);
  const items = useMemo(() => {
    const selectMatches = (status: ReminderStatus): Reminder[] =>
      query.data?.filter((reminder) => reminder.status === status) ?? [];
    return [
      ...buildSection({ title: 'Active' }, selectMatches('active')),
      ...buildSection({ title: 'Completed' }, selectMatches('completed')),
    ];
  }, [query.data]);

  return (
    <PagedReminderList
      query={query}
      items={items}
      filterKey={searchText}
      emptyState={{ icon: 'search', title: 'No matches', hint: 'Try fewer or different words.' }}
    />
  );
}
