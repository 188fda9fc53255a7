import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { computeNextOccurrence, isRepeating } from '@/domain/recurrence';
import { useClock } from '@/hooks/clock-provider';
import type { Reminder } from '@/types/reminder';
import { formatDateTime } from '@/utils/date-format';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';

export type CompletionChoice = 'completeOccurrence' | 'markDone' | 'reschedule';

interface CompletionDialogProps {
  reminder: Reminder;
  onClose(choice: CompletionChoice | null): void;
}

export function CompletionDialog({ reminder, onClose }: CompletionDialogProps): ReactNode {
  const clock = useClock();
  const isSeries = isRepeating(reminder);
  const cancel = (): void => onClose(null);
  return (
    <Dialog
      title="This one is overdue"
      titleAccessory={<IconButton icon="x" label="Cancel" onPress={cancel} />}
      onDismiss={cancel}
    >
      <View style={styles.message}>
        <AppText numberOfLines={2}>{reminder.title}</AppText>
        <AppText variant="detail" color="error">
          Due {formatDateTime(reminder.dueAt, clock)}
        </AppText>
      </View>
      {isSeries && (
        <Button
          label="Done and schedule next"
          hint={`Next: ${formatDateTime(computeNextOccurrence(reminder, clock.now), clock)}`}
          variant="filled"
          onPress={() => onClose('completeOccurrence')}
        />
      )}
      <Button
        label="Mark done"
        hint={isSeries ? 'Ends the series' : undefined}
        variant={isSeries ? 'tonal' : 'filled'}
        onPress={() => onClose('markDone')}
      />
      <Button
        label="Reschedule…"
        hint={isSeries ? 'Moves only this one' : undefined}
        variant="tonal"
        onPress={() => onClose('reschedule')}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: SPACING.sm } });
