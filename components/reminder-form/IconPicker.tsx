import type { ReactNode } from 'react';
import { View } from 'react-native';

import { REMINDER_ICONS } from '@/constants/icons';

import { Choice } from '../ui/Choice';
import { IconDisc } from '../ui/IconDisc';
import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';

interface IconPickerProps {
  value: string | null;
  onChange(icon: string | null): void;
}

export function IconPicker({ value: selectedIcon, onChange }: IconPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Icon" style={layout.grid}>
      {REMINDER_ICONS.map(({ name, value }) => (
        <Choice
          key={value}
          label={name}
          isSelected={value === selectedIcon}
          onPress={() => onChange(value)}
        >
          <IconDisc icon={value} tone={value === selectedIcon ? 'filled' : 'neutral'} />
        </Choice>
      ))}
      <Pill label="No icon" isSelected={selectedIcon === null} onPress={() => onChange(null)} />
    </View>
  );
}
