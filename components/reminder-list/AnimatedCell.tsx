import { createContext, use, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

export const CELL_MOVE_DURATION_MS = 180;
const CELL_TRANSITION = {
  transitionProperty: 'top',
  transitionDuration: `${CELL_MOVE_DURATION_MS}ms`,
} as const;

/** True only around a row's exit. At other times a cell moves because it was recycled. */
export const CellAnimationContext = createContext(false);

export function AnimatedCell({ style, ...props }: ViewProps): ReactNode {
  return <Animated.View style={[style, use(CellAnimationContext) && CELL_TRANSITION]} {...props} />;
}
