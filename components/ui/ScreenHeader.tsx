import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT, SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { layout } from './layout';

interface ScreenHeaderProps {
  title: string;
  variant?: 'display' | 'headline';
  leadingButton?: ReactNode;
  /** Controls at the right. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'headline',
  leadingButton,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={[layout.wrappingRow, styles.header]}>
      {leadingButton}
      <AppText role="heading" variant={variant} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, alignContent: 'center', paddingHorizontal: SPACING.lg },
  title: { flexGrow: 1, flexShrink: 1, marginLeft: SPACING.xs },
});
