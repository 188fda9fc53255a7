import { useState, type ReactNode } from 'react';

import { ACCENT_COLORS } from '@/constants/colors';
import { useServices } from '@/hooks/app-context';
import { useCategoriesQuery } from '@/hooks/category-queries';
import { openPaywall } from '@/hooks/use-pro-gate';
import { saveCategory } from '@/services/categories';
import type { Category } from '@/types/reminder';

import { ColorPicker } from '../ui/ColorPicker';
import { InputDialog } from '../ui/InputDialog';

interface CategoryDialogProps {
  /** Undefined for a new category. */
  category?: Category;
  onSaved?(id: string): void;
  onClose(): void;
}

export function CategoryDialog({ category, onSaved, onClose }: CategoryDialogProps): ReactNode {
  const services = useServices();
  const { data: categories = [] } = useCategoriesQuery();
  const unusedColor = ACCENT_COLORS.find(({ value }) =>
    categories.every((other) => other.color !== value),
  );
  const [color, setColor] = useState<string>(
    category?.color ?? (unusedColor ?? ACCENT_COLORS[0]).value,
  );

  async function saveName(name: string): Promise<string | undefined> {
    const result = await saveCategory(services, { id: category?.id, name, color });
    if (result.status === 'invalid') return result.errors.name;
    if (result.status === 'proRequired') openPaywall(result.feature);
    else onSaved?.(result.category.id);
  }

  return (
    <InputDialog
      title={category ? 'Edit category' : 'New category'}
      label="Name"
      initialText={category?.name ?? ''}
      onSave={saveName}
      onClose={onClose}
    >
      <ColorPicker value={color} onChange={setColor} />
    </InputDialog>
  );
}
