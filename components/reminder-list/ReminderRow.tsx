import { memo, useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { describeCompletion, describeSchedule } from '@/domain/reminder-labels';
import { useClock } from '@/hooks/clock-provider';
import { createStyleHook, useAppTheme } from '@/hooks/theme-provider';
import { openReminder } from '@/hooks/use-alert-navigation';
import type { Category, Reminder } from '@/types/reminder';
import { isSameValue } from '@/utils/records';

import { Touchable } from '../ui/Touchable';
import { ActiveRowContent } from './ActiveRowContent';
import { CompletedRowContent } from './CompletedRowContent';
import { RowCheckbox } from './RowCheckbox';
import { SwipeContainer } from './SwipeContainer';
import type { RowExit } from './use-row-exits';
import type { RowHandlers } from './use-row-handlers';

interface ReminderRowProps {
  reminder: Reminder;
  category?: Category;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  exit?: RowExit;
  handlers: RowHandlers;
}

/** Every fetch creates new reminder objects, so they are compared by value. */
function areRowPropsEqual(previous: ReminderRowProps, next: ReminderRowProps): boolean {
  return (
    previous.reminder.id === next.reminder.id &&
    previous.category === next.category &&
    previous.isSelected === next.isSelected &&
    previous.exit === next.exit &&
    previous.handlers === next.handlers &&
    isSameValue(previous.reminder, next.reminder)
  );
}

export const ReminderRow = memo(function ReminderRow({
  reminder,
  category,
  isSelected,
  exit,
  handlers,
}: ReminderRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const clock = useClock();
  const [swipe, setSwipe] = useState<RowExit>();

  const { id, title } = reminder;
  const isActive = reminder.status === 'active';
  const isSelecting = isSelected !== undefined;
  const toggleLabel = isActive ? 'Complete' : 'Reopen';
  const labels = isActive ? describeSchedule(reminder, clock) : describeCompletion(reminder, clock);
  const accentColor = reminder.color ?? category?.color ?? colors.primary;
  const isOverdue = 'overdue' in labels && labels.overdue !== null;
  const isBusy = swipe !== undefined || exit !== undefined;

  const toggleSelection = (): void => handlers.toggleSelection?.(id);
  const runAction = (action: RowExit): Promise<void> => handlers.runAction(reminder, action);
  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'toggle' || actionName === 'delete') void runAction(actionName);
    else if (actionName === 'select') toggleSelection();
  }

  return (
    <SwipeContainer
      isEnabled={!isSelecting && !exit}
      toggleLabel={toggleLabel}
      swipe={swipe}
      exit={exit}
      onSwipeChange={setSwipe}
      onAction={runAction}
      testID={isActive ? 'reminder-row' : 'completed-row'}
      style={[styles.card, !isActive && styles.compactCard, isSelected && styles.selectedCard]}
    >
      <Touchable
        label={null}
        accessibilityActions={[
          { name: 'toggle', label: toggleLabel },
          { name: 'delete', label: 'Delete' },
          ...(handlers.toggleSelection ? [{ name: 'select', label: 'Select' }] : []),
        ]}
        allowsRapidPresses={isSelecting}
        style={[styles.body, !isActive && styles.compactBody]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => isBusy || (isSelecting ? toggleSelection() : openReminder(id))}
        onLongPress={() => isBusy || toggleSelection()}
      >
        <View
          style={[
            isActive ? styles.bar : styles.compactBar,
            { backgroundColor: isOverdue ? colors.error : accentColor },
          ]}
        />
        {'due' in labels ? (
          <ActiveRowContent
            reminder={reminder}
            category={category}
            labels={labels}
            accentColor={accentColor}
          />
        ) : (
          <CompletedRowContent title={title} category={category} labels={labels} />
        )}
      </Touchable>
      <RowCheckbox
        label={`${isSelecting ? 'Select' : toggleLabel} ${title}`}
        isSelecting={isSelecting}
        isChecked={isSelected ?? isActive === (exit === 'toggle')}
        onPress={() => isBusy || (isSelecting ? toggleSelection() : runAction('toggle'))}
      />
    </SwipeContainer>
  );
}, areRowPropsEqual);

const useStyles = createStyleHook((colors) => ({
  card: {
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLow,
  },
  compactCard: { borderRadius: RADII.input },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.surfaceContainerHigh },
  body: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  compactBody: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.sm },
  bar: { width: 5, borderRadius: 3 },
  compactBar: { width: 3, borderRadius: 2 },
}));
