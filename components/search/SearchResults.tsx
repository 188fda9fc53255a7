import { useMemo, type ReactNode } from 'react';

import { buildSection } from '@/domain/list-items';
import { useReminderPagesQuery } from '@/hooks/reminder-queries';

import { PagedReminderList } from '../reminder-list/PagedReminderList';

export function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const active = useReminderPagesQuery({ status: 'active', searchText });
  const completed = useReminderPagesQuery({ status: 'completed', searchText });
  // The Completed group follows the last page of the Active group.
  const isActiveLoaded = active.isSuccess && !active.hasNextPage;

  const items = useMemo(
    () => [
      ...buildSection({ title: 'Active' }, active.data ?? []),
      ...buildSection({ title: 'Completed' }, (isActiveLoaded && completed.data) || []),
    ],
    [active.data, completed.data, isActiveLoaded],
  );

  return (
    <PagedReminderList
      query={isActiveLoaded ? completed : active}
      items={items}
      filterKey={searchText}
      emptyState={{ icon: 'search', title: 'No matches', hint: 'Try fewer or different words.' }}
    />
  );
}
