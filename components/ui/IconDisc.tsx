import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/theme-provider';

import { Icon, type IconName } from './Icon';

const TONES = {
  neutral: ['surfaceVariant', 'onSurfaceVariant'],
  tonal: ['primaryContainer', 'onPrimaryContainer'],
  filled: ['primary', 'onPrimary'],
  danger: ['errorContainer', 'onErrorContainer'],
} as const;

export interface IconDiscProps {
  icon: IconName;
  tone?: keyof typeof TONES;
}

export function IconDisc({ icon, tone = 'neutral' }: IconDiscProps): ReactNode {
  const { colors } = useAppTheme();
  const [background, foreground] = TONES[tone];
  return (
    <View style={[discStyles.disc, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

export const discStyles = StyleSheet.create({
  disc: {
    minWidth: 40,
    minHeight: 40,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
