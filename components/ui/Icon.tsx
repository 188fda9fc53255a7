import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactNode } from 'react';

import { useAppTheme } from '@/hooks/theme-provider';
import type { ColorRole } from '@/types/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A literal color that overrides `color`. */
  tint?: string;
}

export function isIconName(name: string | null): name is IconName {
  return name !== null && Object.hasOwn(Feather.glyphMap, name);
}

/** Decorative. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'onSurfaceVariant',
  tint,
}: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <Feather aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
});
