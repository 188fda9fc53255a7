import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompletionLabels } from '@/domain/reminder-labels';
import type { Category } from '@/types/reminder';

import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

interface CompletedRowContentProps {
  title: string;
  category?: Category;
  labels: CompletionLabels;
}

export function CompletedRowContent({
  title,
  category,
  labels,
}: CompletedRowContentProps): ReactNode {
  return (
    <View style={styles.content}>
      <AppText variant="label" color="onSurfaceVariant" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={layout.wrappingRow}>
        <AppText variant="caption" color="onSurfaceVariant">
          {labels.completion}
        </AppText>
        {labels.repeat !== null && (
          <View role="img" aria-label={labels.repeat}>
            <Icon name="repeat" size={12} color="primary" />
          </View>
        )}
        {category && <Chip label={category.name} dotColor={category.color} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
  title: { alignSelf: 'flex-start', maxWidth: '100%' },
});
