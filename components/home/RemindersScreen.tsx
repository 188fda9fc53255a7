import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCategoriesQuery } from '@/hooks/category-queries';
import { useProGate } from '@/hooks/use-pro-gate';
import { NO_IDS, useSelection } from '@/hooks/use-selection';
import type { CategoryFilter, ReminderStatus } from '@/types/reminder';

import { AddButton } from '../ui/AddButton';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ActiveSection } from './ActiveSection';
import { AlertBanner } from './AlertBanner';
import { CategoryFilterRow } from './CategoryFilterRow';
import { CompletedSection } from './CompletedSection';
import { SectionPanel } from './SectionPanel';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';
import { StatusTabs } from './StatusTabs';

export function RemindersScreen(): ReactNode {
  const [status, setStatus] = useState<ReminderStatus>('active');
  const [chosenFilter, setChosenFilter] = useState<CategoryFilter>();
  const { data: categories = [] } = useCategoriesQuery();
  // Deleting the chosen category, or the last one, returns the filter to All.
  const isFilterOffered = categories.some(({ id }) => chosenFilter === null || id === chosenFilter);
  const categoryId = isFilterOffered ? chosenFilter : undefined;
  const selection = useSelection({ status, categoryId });
  const { selectedIds, toggleId, clearSelection } = selection;
  const isSelecting = selectedIds.size > 0;
  const requirePro = useProGate();

  const openCreate = useCallback(
    () => router.navigate({ pathname: '/reminder/new', params: categoryId ? { categoryId } : {} }),
    [categoryId],
  );

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader selection={selection} />
      ) : (
        <ScreenHeader title="Punctual" variant="display">
          <IconButton
            icon="search"
            label="Search"
            onPress={() => requirePro('search', () => router.navigate('/search'))}
          />
        </ScreenHeader>
      )}
      <StatusTabs
        status={status}
        categoryId={categoryId}
        onChange={(value) => {
          clearSelection();
          setStatus(value);
        }}
      />
      <AlertBanner />
      <CategoryFilterRow
        categories={categories}
        value={categoryId}
        onChange={(value) => {
          clearSelection();
          setChosenFilter(value);
        }}
      />
      <View style={layout.fill}>
        <SectionPanel label="Active" isVisible={status === 'active'}>
          <ActiveSection
            categoryId={categoryId}
            selectedIds={status === 'active' ? selectedIds : NO_IDS}
            onSelect={toggleId}
            onCreate={openCreate}
          />
        </SectionPanel>
        <SectionPanel label="Completed" isVisible={status === 'completed'}>
          <CompletedSection
            categoryId={categoryId}
            selectedIds={status === 'completed' ? selectedIds : NO_IDS}
            onSelect={toggleId}
          />
        </SectionPanel>
      </View>
      {isSelecting ? (
        <SelectionActions status={status} selection={selection} />
      ) : (
        <AddButton label="New reminder" onPress={openCreate} />
      )}
    </Screen>
  );
}
