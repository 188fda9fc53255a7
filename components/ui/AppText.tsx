import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/typography';
import { createStyleHook } from '@/hooks/theme-provider';
import type { ColorRole } from '@/types/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorRole;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...props
}: AppTextProps): ReactNode {
  const colorStyles = useTextColorStyles();
  return <Text style={[variantStyles[variant], colorStyles[color], style]} {...props} />;
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const useTextColorStyles = createStyleHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
