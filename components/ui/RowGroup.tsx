import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { AppText } from './AppText';

/** A rounded group of rows with dividers, under an optional subhead. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <AppText role="heading" aria-level={2} variant="label" color="primary">
          {title}
        </AppText>
      ) : null}
      <View style={styles.group}>
        {Children.map(
          children,
          (child, index) => child && <View style={index > 0 && styles.divider}>{child}</View>,
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { gap: SPACING.sm, marginHorizontal: SPACING.gutter, marginBottom: SPACING.gutter },
  group: {
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLow,
  },
  divider: { borderTopWidth: 1, borderColor: colors.outlineVariant },
}));
