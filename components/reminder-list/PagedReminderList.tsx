import { useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { waitForQueries } from '@/hooks/query-client';

import { LoadError } from '../ui/LoadError';
import { LoadingState } from '../ui/LoadingState';
import { StateMessage, type StateMessageProps } from '../ui/StateMessage';
import { ReminderList, type ReminderListProps } from './ReminderList';

interface PagedReminderListProps extends Omit<ReminderListProps, 'emptyView' | 'onEndReached'> {
  query: UseInfiniteQueryResult<unknown>;
  emptyState: StateMessageProps;
}

/** Adds the loading, error and empty states and the paging of `query` to a list. */
export function PagedReminderList({
  query,
  emptyState,
  ...listProps
}: PagedReminderListProps): ReactNode {
  const queryClient = useQueryClient();
  if (query.isError)
    return <LoadError subject="your reminders" onRetry={() => queryClient.invalidateQueries()} />;
  if (query.isPending) return <LoadingState />;

  async function loadNextPage(): Promise<void> {
    // Cancelling a refetch for the next page would leave the loaded pages out of date.
    await waitForQueries(queryClient);
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ReminderList
      emptyView={<StateMessage {...emptyState} />}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      {...listProps}
    />
  );
}
