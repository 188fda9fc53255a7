import { QueryClient } from '@tanstack/react-query';

import type { ServiceContext } from '@/services/context';

/** Each query key starts with a `Resource`, and is fetched again when a commit changes it. */
export function createQueryClient(services: ServiceContext): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, gcTime: 0, retry: false, networkMode: 'always' },
    },
  });
  services.changedResources.subscribe((resources) => {
    for (const resource of resources) void queryClient.invalidateQueries({ queryKey: [resource] });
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
