import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { AppText } from '../ui/AppText';
import { IconDisc } from '../ui/IconDisc';
import { layout } from '../ui/layout';

const FEATURES = [
  { icon: 'layers', label: 'Unlimited reminders and categories' },
  { icon: 'repeat', label: 'Repeats, from hourly to yearly' },
  { icon: 'tag', label: 'Tags, icons and colors' },
  { icon: 'search', label: 'Search across everything' },
  { icon: 'archive', label: 'Backups for your next phone' },
] as const;

export function ProFeatureList(): ReactNode {
  return (
    <View style={styles.list}>
      {FEATURES.map(({ icon, label }) => (
        <View key={icon} style={[layout.row, styles.feature]}>
          <IconDisc icon={icon} tone="tonal" />
          <AppText style={layout.fill}>{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  feature: { gap: SPACING.md },
});
