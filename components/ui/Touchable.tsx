import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type NativeSyntheticEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useOverlays } from '@/hooks/overlay-provider';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name, or null when it is all of the text inside. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  /** Turns off `DoubleTapGuard`, for a control that stays where it is when pressed. */
  allowsRapidPresses?: boolean;
  onPress(): void;
}

export function Touchable({
  label,
  role = 'button',
  style,
  allowsRapidPresses,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const { guardedPageY } = useOverlays();

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    // A press from a keyboard or a screen reader has no position.
    if (!allowsRapidPresses && nativeEvent.pageY) guardedPageY.setValue(nativeEvent.pageY);
    onPress();
  }

  function handleKeyDown(event: NativeSyntheticEvent<{ key: string }>): void {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
      onPress={handlePress}
      // Pressable responds to Space only when its role is "button".
      onKeyDownCapture={role === 'button' ? undefined : handleKeyDown}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
