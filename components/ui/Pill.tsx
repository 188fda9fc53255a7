import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { AppText } from './AppText';
import { Choice } from './Choice';
import { ColorDot } from './ColorDot';
import { layout } from './layout';

interface PillProps {
  label: string;
  role?: 'radio' | 'button';
  isSelected: boolean;
  dotColor?: string;
  onPress(): void;
}

export function Pill({ dotColor, ...props }: PillProps): ReactNode {
  const styles = usePillStyles();
  const { label, isSelected } = props;
  return (
    <Choice {...props}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {dotColor ? <ColorDot color={dotColor} /> : null}
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
          style={layout.shrink}
        >
          {label}
        </AppText>
      </View>
    </Choice>
  );
}

export const usePillStyles = createStyleHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 48,
    maxWidth: '100%',
    minHeight: 36,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerHigh,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
