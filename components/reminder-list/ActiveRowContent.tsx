import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { ScheduleLabels } from '@/domain/reminder-labels';
import type { Category, Reminder } from '@/types/reminder';

import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon, isIconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { WeekdayDiscs } from './WeekdayDiscs';

interface ActiveRowContentProps {
  reminder: Reminder;
  category?: Category;
  labels: ScheduleLabels;
  accentColor: string;
}

export function ActiveRowContent({
  reminder,
  category,
  labels,
  accentColor,
}: ActiveRowContentProps): ReactNode {
  const { title, notes, icon, repeatRule } = reminder;
  return (
    <View style={styles.content}>
      <View style={layout.row}>
        {isIconName(icon) && <Icon name={icon} size={18} tint={accentColor} />}
        <AppText variant="cardTitle" numberOfLines={2} style={layout.shrink}>
          {title}
        </AppText>
      </View>
      {notes !== '' && (
        <AppText variant="detail" color="onSurfaceVariant" numberOfLines={1}>
          {notes.split('\n', 1)[0]}
        </AppText>
      )}
      <View style={[layout.wrappingRow, styles.details]}>
        <View style={styles.dueLine}>
          <Icon name="clock" size={14} color={labels.overdue ? 'error' : 'primary'} />
          <AppText
            variant="label"
            color={labels.overdue ? 'error' : 'onSurfaceVariant'}
            style={layout.shrink}
          >
            {labels.due}
          </AppText>
        </View>
        {labels.overdue !== null && <Chip label={labels.overdue} tone="error" />}
        {labels.snooze !== null && <Chip label={labels.snooze} tone="warning" icon="bell" />}
        {labels.storedTimezone !== null && <Chip label={labels.storedTimezone} icon="globe" />}
        {category && <Chip label={category.name} dotColor={category.color} />}
        {labels.repeat !== null &&
          (repeatRule?.freq === 'weekdays' ? (
            <WeekdayDiscs label={labels.repeat} weekdays={repeatRule.weekdays} />
          ) : (
            <Chip label={labels.repeat} tone="primary" icon="repeat" />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xs },
  details: { columnGap: 6, rowGap: 6 },
  dueLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingRight: 2,
  },
});
