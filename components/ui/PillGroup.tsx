import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from './layout';
import { Pill } from './Pill';

export interface PillOption<Value> {
  label: string;
  value: Value;
  dotColor?: string;
}

interface PillGroupProps<Value> {
  label: string;
  options: PillOption<Value>[];
  value: Value;
  style?: StyleProp<ViewStyle>;
  onChange(value: Value): void;
}

export function PillGroup<Value>({
  label,
  options,
  value,
  style = layout.wrappingRow,
  onChange,
}: PillGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map(({ value: optionValue, ...option }) => (
        <Pill
          key={String(optionValue)}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...option}
        />
      ))}
    </View>
  );
}
