import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '@/constants/spacing';
import { useCategoriesQuery } from '@/hooks/category-queries';

import { AddButton } from '../ui/AddButton';
import { LoadError } from '../ui/LoadError';
import { LoadingState } from '../ui/LoadingState';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StateMessage } from '../ui/StateMessage';
import { CategoryRow } from './CategoryRow';
import { useCategoryEditor } from './use-category-editor';

function CategoryList(): ReactNode {
  const { data: categories, isError, refetch } = useCategoriesQuery();
  if (isError) return <LoadError subject="your categories" onRetry={refetch} />;
  if (!categories) return <LoadingState />;
  if (categories.length === 0) {
    return (
      <StateMessage
        icon="folder"
        title="No categories yet"
        hint="Tap + to group your reminders, for example into Bills, Health and Work."
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <RowGroup>
        {categories.map((category) => (
          <CategoryRow key={category.id} category={category} />
        ))}
        <CategoryRow />
      </RowGroup>
    </ScrollView>
  );
}

export function CategoriesScreen(): ReactNode {
  const { addCategory } = useCategoryEditor();
  return (
    <Screen>
      <ScreenHeader title="Categories" />
      <CategoryList />
      <AddButton label="Add category" onPress={addCategory} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: ADD_BUTTON_CLEARANCE } });
