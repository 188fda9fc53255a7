import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useReminderCount } from '@/hooks/reminder-queries';
import type { Category } from '@/types/reminder';

import { GroupRow } from '../ui/GroupRow';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { useCategoryEditor } from './use-category-editor';

/** Without `category`, the row counts the reminders that have none. */
export function CategoryRow({ category }: { category?: Category }): ReactNode {
  const { editCategory, removeCategory } = useCategoryEditor();
  const categoryId = category?.id ?? null;
  const activeCount = useReminderCount({ status: 'active', categoryId });
  const completedCount = useReminderCount({ status: 'completed', categoryId });
  const detail = `${activeCount ?? '–'} active · ${completedCount ?? '–'}\u00a0completed`;

  if (!category) return <GroupRow icon="inbox" label="None" detail={detail} />;
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <GroupRow
          icon="folder"
          accentColor={category.color}
          label={category.name}
          detail={detail}
          accessory={<Icon name="edit-2" size={18} />}
          onPress={() => editCategory(category)}
        />
      </View>
      <IconButton
        icon="trash-2"
        label={`Delete ${category.name}`}
        onPress={() => removeCategory(category)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
});
