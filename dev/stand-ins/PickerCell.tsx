import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { discStyles } from '@/components/ui/IconDisc';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { useAppTheme } from '@/hooks/theme-provider';
import type { RegionalSettings } from '@/types/settings';
import type { WallClockTime } from '@/types/time';

export interface PickerViewProps extends RegionalSettings {
  value: WallClockTime;
  onChange(value: WallClockTime): void;
}

interface PickerCellProps {
  label: string;
  text: string;
  isSelected: boolean;
  style: ViewStyle;
  onPress(): void;
}

/** A day of the calendar or a number on the clock face. */
export function PickerCell({ text, isSelected, style, ...props }: PickerCellProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-pressed={isSelected}
      allowsRapidPresses
      style={[layout.touchTarget, style]}
      {...props}
    >
      <View style={[discStyles.disc, isSelected && { backgroundColor: colors.primary }]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'onSurface'}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}
