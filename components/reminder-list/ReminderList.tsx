import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '@/constants/spacing';
import type { ListItem } from '@/domain/list-items';
import { useCategoriesQuery } from '@/hooks/category-queries';
import { NO_IDS } from '@/hooks/use-selection';

import type { ButtonProps } from '../ui/Button';
import { AnimatedCell, CellAnimationContext } from './AnimatedCell';
import { ReminderRow } from './ReminderRow';
import { SectionHeader } from './SectionHeader';
import { useRowExits } from './use-row-exits';
import { useRowHandlers } from './use-row-handlers';

export interface SelectionProps {
  selectedIds?: ReadonlySet<string>;
  /** Toggles a row. Without it the list has no selection mode. */
  onSelect?(id: string): void;
}

export interface ReminderListProps extends SelectionProps {
  items: ListItem[];
  /** The list scrolls to the top when this value changes. */
  filterKey: unknown;
  /** A button beside the first heading. */
  listAction?: ButtonProps;
  emptyView: ReactNode;
  onEndReached?(): void;
}

/** Anchoring would hide a row that is inserted at the top, and follow a repeat as it advances. */
const NO_SCROLL_ANCHORING = { disabled: true };

function getItemKey(item: ListItem): string {
  return item.key;
}

function getItemType(item: ListItem): string {
  return item.type === 'section' ? item.type : item.reminder.status;
}

export function ReminderList({
  items: latestItems,
  filterKey,
  listAction,
  emptyView,
  selectedIds = NO_IDS,
  onSelect,
  onEndReached,
}: ReminderListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { data: categories } = useCategoriesQuery();
  const { items, exits, isAnimating, runWithExit } = useRowExits(latestItems, listRef);
  const handlers = useRowHandlers(runWithExit, onSelect);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item, index }) => {
      if (item.type === 'section') {
        const { title, count, isOverdue } = item;
        return (
          <SectionHeader
            title={title}
            count={count}
            isOverdue={isOverdue}
            action={index === 0 ? listAction : undefined}
          />
        );
      }
      const { reminder } = item;
      return (
        <ReminderRow
          reminder={reminder}
          category={categories?.find(({ id }) => id === reminder.categoryId)}
          isSelected={selectedIds.size > 0 ? selectedIds.has(reminder.id) : undefined}
          exit={exits[reminder.id]}
          handlers={handlers}
        />
      );
    },
    [categories, exits, handlers, listAction, selectedIds],
  );

  if (items.length === 0) return emptyView;
  return (
    <CellAnimationContext value={isAnimating}>
      <FlashList
        ref={listRef}
        testID="reminder-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={AnimatedCell}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
      />
    </CellAnimationContext>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: ADD_BUTTON_CLEARANCE } });
