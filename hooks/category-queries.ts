import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCategories } from '@/services/categories';
import type { Category } from '@/types/reminder';

import { useServices } from './app-context';

export function useCategoriesQuery(): UseQueryResult<Category[]> {
  const services = useServices();
  return useQuery({ queryKey: ['categories'], queryFn: () => listCategories(services) });
}
