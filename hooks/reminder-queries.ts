import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ServiceContext } from '@/services/context';
import type { ListFilter, PageRange } from '@/services/database/list-repository';
import {
  countReminders,
  countRemindersDueBefore,
  listReminderIds,
  listReminders,
  loadEditableReminder,
  searchReminders,
  type EditableReminder,
} from '@/services/reminders/queries';
import type { Reminder } from '@/types/reminder';

import { useServices } from './app-context';

const FIRST_PAGE: PageRange = { offset: 0, limit: 40 };
const MAX_PAGE_SIZE = 640;

/** Pages double in size, so that fetching a long list again after a change takes few queries. */
function getNextRange(
  page: Reminder[],
  _pages: unknown,
  { offset, limit }: PageRange,
): PageRange | null {
  return page.length < limit
    ? null
    : { offset: offset + limit, limit: Math.min(2 * limit, MAX_PAGE_SIZE) };
}

function flattenPages({ pages }: InfiniteData<Reminder[]>): Reminder[] {
  return pages.flat();
}

function usePagesQuery<Filter>(
  filter: Filter,
  loadPage: (services: ServiceContext, filter: Filter, range: PageRange) => Promise<Reminder[]>,
): UseInfiniteQueryResult<Reminder[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['reminders', 'pages', filter],
    queryFn: ({ pageParam }) => loadPage(services, filter, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: getNextRange,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useReminderPagesQuery(filter: ListFilter): UseInfiniteQueryResult<Reminder[]> {
  return usePagesQuery(filter, listReminders);
}

export function useSearchPagesQuery(searchText: string): UseInfiniteQueryResult<Reminder[]> {
  return usePagesQuery(searchText, searchReminders);
}

export function useReminderCount(filter: ListFilter): number | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ['reminders', 'count', filter],
    queryFn: () => countReminders(services, filter),
    placeholderData: keepPreviousData,
  }).data;
}

export function useCountsDueBefore(filter: ListFilter, boundaries: number[]): number[] | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ['reminders', 'countsDueBefore', filter, boundaries],
    queryFn: () => countRemindersDueBefore(services, filter, boundaries),
    placeholderData: keepPreviousData,
  }).data;
}

export function useReminderIds(filter: ListFilter, isEnabled: boolean): string[] | undefined {
  const services = useServices();
  return useQuery({
    // With isEnabled in the key, the ids are released as soon as they are not needed.
    queryKey: ['reminders', 'ids', filter, isEnabled],
    queryFn: () => listReminderIds(services, filter),
    enabled: isEnabled,
  }).data;
}

export function useEditableReminderQuery(id: string): UseQueryResult<EditableReminder | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['reminders', 'editable', id],
    queryFn: () => loadEditableReminder(services, id),
  });
}
