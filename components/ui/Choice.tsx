import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from './layout';
import { Touchable } from './Touchable';

interface ChoiceProps {
  label: string;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected: boolean;
  children: ReactNode;
  onPress(): void;
}

/** The touch target and the semantics of one option. `children` draw it. */
export function Choice({ role = 'radio', isSelected, ...props }: ChoiceProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      allowsRapidPresses
      style={[layout.touchTarget, styles.choice]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: '100%' } });
