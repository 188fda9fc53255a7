import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ACCENT_COLORS, ON_ACCENT_COLOR } from '@/constants/colors';

import { Choice } from './Choice';
import { Icon } from './Icon';
import { discStyles } from './IconDisc';
import { layout } from './layout';

interface ColorPickerProps {
  value: string | null;
  /** Further options, after the colors. */
  children?: ReactNode;
  onChange(color: string): void;
}

export function ColorPicker({
  value: selectedColor,
  children,
  onChange,
}: ColorPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Color" style={layout.grid}>
      {ACCENT_COLORS.map(({ name, value }) => (
        <Choice
          key={value}
          label={name}
          isSelected={value === selectedColor}
          onPress={() => onChange(value)}
        >
          <View style={[discStyles.disc, { backgroundColor: value }]}>
            {value === selectedColor && <Icon name="check" tint={ON_ACCENT_COLOR} />}
          </View>
        </Choice>
      ))}
      {children}
    </View>
  );
}
