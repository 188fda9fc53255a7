import type { Category } from '@/types/reminder';

import type { PillOption } from '../ui/PillGroup';

export function listCategoryOptions(categories: Category[]): PillOption<string | null>[] {
  return [
    ...categories.map(({ id, name, color }) => ({ label: name, value: id, dotColor: color })),
    { label: 'None', value: null },
  ];
}
