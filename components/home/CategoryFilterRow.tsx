import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { Category, CategoryFilter } from '@/types/reminder';

import { listCategoryOptions } from '../categories/category-options';
import { layout } from '../ui/layout';
import { PillGroup } from '../ui/PillGroup';

interface CategoryFilterRowProps {
  categories: Category[];
  value: CategoryFilter;
  onChange(value: CategoryFilter): void;
}

export function CategoryFilterRow({ categories, ...props }: CategoryFilterRowProps): ReactNode {
  if (categories.length === 0) return null;
  const options = [{ label: 'All', value: undefined }, ...listCategoryOptions(categories)];
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <PillGroup
        label="Filter by category"
        options={options}
        style={[layout.row, styles.pills]}
        {...props}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  pills: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
});
