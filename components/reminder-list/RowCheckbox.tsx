import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

interface RowCheckboxProps {
  label: string;
  isChecked: boolean;
  /** A square selects the row, and a circle completes it. */
  isSelecting: boolean;
  onPress(): void;
}

export function RowCheckbox({ isChecked, isSelecting, ...props }: RowCheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      allowsRapidPresses={isSelecting}
      style={[layout.touchTarget, styles.target]}
      {...props}
    >
      <View style={[styles.box, isSelecting && styles.square, isChecked && styles.checked]}>
        {isChecked && <Icon name="check" size={16} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { paddingLeft: SPACING.sm, paddingRight: SPACING.lg },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  square: { borderRadius: 6 },
  checked: { backgroundColor: colors.primary },
}));
