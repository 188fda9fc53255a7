import { notifyManager, QueryClient } from '@tanstack/react-query';

import type { Resource, ServiceContext } from '@/services/context';

/** A query whose key starts with a `Resource` is fetched again when a commit changes it. */
export function createQueryClient(services: ServiceContext): QueryClient {
  // The default scheduler, setTimeout, delays each render by up to a frame.
  notifyManager.setScheduler((callback) => queueMicrotask(callback));
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, gcTime: 0, retry: false, networkMode: 'always' },
    },
  });
  services.changedResources.subscribe((resources) => {
    // The database runs queries in order, and the rows matter more than their counts.
    for (const isPageQuery of [true, false]) {
      void queryClient.invalidateQueries({
        predicate: ({ queryKey: [resource, kind] }) =>
          resources.includes(resource as Resource) && (kind === 'pages') === isPageQuery,
      });
    }
  });
  return queryClient;
}

/** Resolves when the fetches that are in flight have settled. It starts none. */
export function waitForQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: ['reminders'], fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}
