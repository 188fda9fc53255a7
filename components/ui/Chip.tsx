import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

const TEXT_COLORS = {
  neutral: 'onSurfaceVariant',
  primary: 'onPrimaryContainer',
  error: 'onErrorContainer',
  warning: 'onWarningContainer',
} as const;

interface ChipProps {
  label: string;
  tone?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  dotColor?: string;
}

export const Chip = memo(function Chip({
  label,
  tone = 'neutral',
  icon,
  dotColor,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.chip, styles[tone]]}>
      {icon && <Icon name={icon} size={12} color={TEXT_COLORS[tone]} />}
      {dotColor ? <ColorDot color={dotColor} /> : null}
      <AppText variant="chip" color={TEXT_COLORS[tone]} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.card,
  },
  neutral: { backgroundColor: colors.surfaceVariant },
  primary: { backgroundColor: colors.primaryContainer },
  error: { backgroundColor: colors.errorContainer },
  warning: { backgroundColor: colors.warningContainer },
}));
