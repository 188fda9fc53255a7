import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import type { Selection } from '@/hooks/use-selection';
import type { ReminderStatus } from '@/types/reminder';

import { useReminderActions } from '../reminder-list/use-reminder-actions';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

const COMMON_BUTTONS = [
  { label: 'Move', icon: 'folder', action: 'moveIds' },
  { label: 'Delete', icon: 'trash-2', action: 'deleteIds' },
] as const;

const BUTTONS = {
  active: [
    { label: 'Complete', icon: 'check-circle', action: 'completeIds' },
    { label: 'Reschedule', icon: 'calendar', action: 'rescheduleIds' },
    ...COMMON_BUTTONS,
  ],
  completed: [{ label: 'Reopen', icon: 'rotate-ccw', action: 'reopenIds' }, ...COMMON_BUTTONS],
} as const;

export function SelectionActions({
  status,
  selection,
}: {
  status: ReminderStatus;
  selection: Selection;
}): ReactNode {
  const styles = useStyles();
  const actions = useReminderActions();
  const runExclusively = useExclusiveTask();
  return (
    <View role="toolbar" aria-label="Selected reminders" style={[layout.grid, styles.bar]}>
      {BUTTONS[status].map(({ label, icon, action }) => (
        <Touchable
          key={label}
          label={label}
          style={[layout.touchTarget, styles.button]}
          onPress={() =>
            runExclusively(async () => {
              if (await actions[action]([...selection.selectedIds])) selection.clearSelection();
            })
          }
        >
          <Icon name={icon} color="onPrimaryContainer" />
          <AppText variant="chip" color="onPrimaryContainer">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.sm,
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  button: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
}));
