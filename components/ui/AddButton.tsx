import type { ReactNode } from 'react';

import { ADD_BUTTON_SIZE, RADII, SPACING } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

export function AddButton(props: { label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[layout.touchTarget, styles.button]} {...props}>
      <Icon name="plus" size={30} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
}));
