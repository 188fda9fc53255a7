import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/theme-provider';

export function LoadingState(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: SPACING.xl } });
