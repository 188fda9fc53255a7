import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { RowExit } from './use-row-exits';

export const SWIPE_TILE_WIDTH = 80;

export function SwipeTile({
  action,
  toggleLabel,
}: {
  action: RowExit;
  toggleLabel: string;
}): ReactNode {
  const styles = useStyles();
  const isDelete = action === 'delete';
  const color = isDelete ? 'onError' : 'surface';
  return (
    <View aria-hidden style={[styles.tile, styles[action]]}>
      <Icon name={isDelete ? 'trash-2' : 'check-circle'} color={color} />
      <AppText variant="chip" color={color} maxFontSizeMultiplier={1.3}>
        {isDelete ? 'Delete' : toggleLabel}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    position: 'absolute',
    top: 0,
    bottom: SPACING.sm,
    width: SWIPE_TILE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.card,
  },
  toggle: { left: SPACING.gutter, backgroundColor: colors.success },
  delete: { right: SPACING.gutter, backgroundColor: colors.error },
}));
