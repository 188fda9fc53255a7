import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCategoriesQuery } from '@/hooks/category-queries';

import { listCategoryOptions } from '../categories/category-options';
import { useCategoryEditor } from '../categories/use-category-editor';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { PillGroup } from '../ui/PillGroup';
import { ExpandableField } from './ExpandableField';
import type { UpdateDraft } from './use-draft';

export const CategoryField = memo(function CategoryField({
  categoryId,
  onChange,
}: {
  categoryId: string | null;
  onChange: UpdateDraft;
}): ReactNode {
  const { data: categories = [] } = useCategoriesQuery();
  const { addCategory } = useCategoryEditor();
  const category = categories.find(({ id }) => id === categoryId);
  const selectCategory = (id: string | null): void => onChange({ categoryId: id });
  return (
    <ExpandableField label="Category" value={category?.name} dotColor={category?.color}>
      <PillGroup
        label="Category"
        options={listCategoryOptions(categories)}
        value={categoryId}
        onChange={selectCategory}
      />
      <View style={layout.row}>
        <Button label="New category" onPress={() => addCategory(selectCategory)} />
      </View>
    </ExpandableField>
  );
});
